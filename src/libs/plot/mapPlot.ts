import { bisectLeft } from 'd3-array';

import { rowsAt } from '@/src/libs/columns';
import {
  cellPosition,
  keyColumns,
  KEYS,
  type Layer,
  LAYER_NOUNS,
  LAYERS,
  listKeys,
  positionsOf,
  type Survey,
  toPlane,
} from '@/src/libs/geometry';
import { countOf, formatCount, formatValue } from '@/src/utils/formatNumber';
import { inSlices, type Job } from '@/src/utils/job';

import { frameBulk } from './frameBulk';
import { captionsOf } from './legend';
import { markCells, markedLayer, markOnMap } from './marks';
import type { Lattice, MapPlot, Marks, PlotLayer, Shading } from './Plot';
import { POSITION_COLUMNS } from './plotPoints';
import type { PlotSource } from './plotSource';

/** The layers that the map opens with: those that the checks use, or else whatever there is. */
export function defaultLayers({ layers, mainLayers }: Survey): Layer[] {
  return mainLayers.length > 0 ? mainLayers : layers;
}

async function layerOf(
  source: PlotSource,
  name: Layer,
  job: Job,
  shading?: Shading,
): Promise<PlotLayer & { unset: number }> {
  const { x, y } = await toPlane(source.survey.coordinates, positionsOf(source.traces, name), job);
  const paint = shading || name === 'cdp' ? undefined : name;
  const codes = paint ? new Uint8Array(x.length).fill(1) : (shading ?? source).codes.slice();
  let unset = 0;
  await inSlices(job, source.survey.isLocal ? 0 : x.length, (from, to) => {
    for (let trace = from; trace < to; trace++) {
      if (x[trace] !== 0 || y[trace] !== 0) continue;
      codes[trace] = 0;
      unset++;
    }
  });
  return { name, x, y, codes, paint, isGraded: shading?.isGraded, unset };
}

/** The codes of the plotted traces, with the known strays left out. */
export async function withoutStrays(
  { traces, strays }: PlotSource,
  all: Uint8Array,
  job: Job,
): Promise<Uint8Array> {
  const codes = all.slice();
  const leaveOut = (from: number, to: number): void => {
    for (const stray of strays.trace.subarray(from, to)) {
      const at = bisectLeft(traces.trace, stray);
      if (traces.trace[at] === stray) codes[at] = 0;
    }
  };
  await inSlices(job, strays.count, leaveOut, 1024);
  return codes;
}

function latticeOf(
  { survey: { grid, numbering }, traces, blocks }: PlotSource,
  { codes, isGraded }: PlotLayer,
): Lattice | null {
  if (!grid || !numbering) return null;
  const { inline, crossline } = traces;
  return {
    inline,
    crossline,
    codes,
    isGraded,
    transform: grid.transform,
    inlines: numbering.rows,
    crosslines: numbering.columns,
    grain: blocks?.grain ?? 1,
  };
}

async function landmarksOf(
  { survey, inventory }: PlotSource,
  layers: PlotLayer[],
  job: Job,
): Promise<MapPlot['landmarks']> {
  const { grid, line, kind, coordinates } = survey;
  if (grid && layers[0].name === 'cdp') {
    return grid.corners.map(({ inline, crossline }) => ({
      at: cellPosition(grid.transform, inline, crossline),
      lines: [`IL ${formatValue(inline)}`, `XL ${formatValue(crossline)}`],
    }));
  }
  if (!line || !layers.some(({ name }) => name === line.layer)) return [];
  const keys = listKeys(survey.keys).slice(0, kind === 'shots' ? 1 : 2);
  const traces = [line.start.trace, line.end.trace];
  const ends = await rowsAt(inventory, [...POSITION_COLUMNS, ...keyColumns(survey.keys)], traces);
  const { x, y } = await toPlane(coordinates, positionsOf(ends, line.layer), job);
  return traces.map((trace, at) => ({
    at: [x[at], y[at]],
    lines:
      keys.length > 0
        ? keys.map((key) => `${KEYS[key].short} ${formatValue(ends[KEYS[key].column][at])}`)
        : [`Trace ${formatCount(trace + 1)}`],
  }));
}

/** The map of some of a survey's layers. Null when the file has none of them. */
export async function mapPlot(
  source: PlotSource,
  shown: Layer[],
  job: Job,
  shading?: Shading,
): Promise<MapPlot | null> {
  const { survey, course, blocks } = source;
  const names = LAYERS.filter((name) => shown.includes(name) && survey.layers.includes(name));
  if (names.length === 0) return null;
  const layer = markedLayer(names.map((name) => ({ name })));
  const layers = [];
  const sound = [];
  for (const name of names) {
    const made = await layerOf(source, name, job, name === layer ? shading : undefined);
    layers.push(made);
    sound.push({ ...made, codes: await withoutStrays(source, made.codes, job) });
  }

  const hasCdp = layer === 'cdp';
  // A stray is marked where it lies, so its cell is left empty, unless it stands for a whole block.
  const lattice = hasCdp ? latticeOf(source, (blocks ? layers : sound)[0]) : null;
  const judged = lattice ? 'cdp' : names.find((name) => name === survey.line?.layer);
  const holes = lattice
    ? await markCells('hole', lattice.transform, source.holes, job)
    : judged && course?.holes;
  const marks: Marks[] = [
    await markOnMap('dead', source.dead, layer, survey, job),
    ...(holes ? [holes] : []),
    await markOnMap('duplicate', source.duplicates, layer, survey, job),
  ];
  if (judged) {
    marks.push(await markOnMap('freeze', source.freezes, judged, survey, job));
    marks.push(await markOnMap('jump', source.jumps, judged, survey, job));
    marks.push(await markOnMap('stray', source.strays, judged, survey, job));
  }

  const notes = layers
    .filter(({ unset }) => unset > 0)
    .map(
      ({ name, unset }) =>
        `Not on the map: ${blocks ? 'traces' : countOf(unset, 'trace')} with ${LAYER_NOUNS[name]} X and Y both zero.`,
    );
  if (hasCdp && survey.possiblyUnassigned.coordinates) {
    notes.push('CDP X and Y are possibly unassigned in revision 0, so these may not be positions.');
  }
  const strays = [];
  for (const name of names) strays.push(await markOnMap('stray', source.strays, name, survey, job));
  const frame = await frameBulk(sound, strays, job);
  if (frame.all.left === frame.all.right && frame.all.bottom === frame.all.top && source.traces.count > 1) {
    notes.push('Every position shown is the same.');
  }
  const { farCount } = frame;
  const far = `${countOf(farCount, 'point')} ${farCount === 1 ? 'lies' : 'lie'} far from the rest.`;
  const captions = captionsOf(source, { kind: 'map', layers, marks }, shading);
  const landmarks = await landmarksOf(source, layers, job);
  return {
    kind: 'map',
    title: 'Map',
    layers,
    lattice,
    marks,
    frame,
    ...captions,
    caveats: [...captions.caveats, ...(farCount > 0 ? [far] : [])],
    notes: [...notes, ...captions.notes],
    coordinates: survey.coordinates,
    landmarks,
    outlines: lattice ? [{ shape: 'area', points: landmarks.map(({ at }) => at), paint: 'inkMuted' }] : [],
  };
}
