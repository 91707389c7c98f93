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
import { grainNotes, holeNotes, legendOf } from './legend';
import { markCells, markedLayer, markOnMap } from './marks';
import type { Lattice, MapPlot, PlotLayer } from './Plot';
import { POSITION_COLUMNS } from './plotPoints';
import type { PlotSource } from './plotSource';

/** The layers that the map opens with: those that the checks use, or else whatever there is. */
export function defaultLayers({ layers, mainLayers }: Survey): Layer[] {
  return mainLayers.length > 0 ? mainLayers : layers;
}

async function layerOf(source: PlotSource, name: Layer, job: Job): Promise<PlotLayer & { unset: number }> {
  const { x, y } = await toPlane(source.survey.coordinates, positionsOf(source.traces, name), job);
  const codes = name === 'cdp' ? source.codes.slice() : new Uint8Array(x.length).fill(1);
  let unset = 0;
  await inSlices(job, source.survey.isLocal ? 0 : x.length, (from, to) => {
    for (let trace = from; trace < to; trace++) {
      if (x[trace] !== 0 || y[trace] !== 0) continue;
      codes[trace] = 0;
      unset++;
    }
  });
  return { name, x, y, codes, unset };
}

/** A stray is marked where it lies, so its cell is left empty. */
function latticeOf(
  { survey: { grid, numbering }, traces, strays, grain }: PlotSource,
  cdp: PlotLayer,
): Lattice | null {
  if (!grid || !numbering) return null;
  const codes = cdp.codes.slice();
  for (const stray of strays.trace) {
    const at = bisectLeft(traces.trace, stray);
    if (traces.trace[at] === stray) codes[at] = 0;
  }
  const { inline, crossline } = traces;
  return {
    inline,
    crossline,
    codes,
    transform: grid.transform,
    inlines: numbering.rows,
    crosslines: numbering.columns,
    grain,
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
export async function mapPlot(source: PlotSource, shown: Layer[], job: Job): Promise<MapPlot | null> {
  const { survey } = source;
  const layers = [];
  for (const name of LAYERS) {
    if (shown.includes(name) && survey.layers.includes(name)) layers.push(await layerOf(source, name, job));
  }
  if (layers.length === 0) return null;

  const hasCdp = layers[0].name === 'cdp';
  const lattice = hasCdp ? latticeOf(source, layers[0]) : null;
  const layer = markedLayer(layers);
  const marks = [
    await markOnMap('dead', source.dead, layer, survey, job),
    ...(lattice ? [await markCells('hole', lattice.transform, source.holes, job)] : []),
    await markOnMap('duplicate', source.duplicates, layer, survey, job),
    ...(lattice ? [await markOnMap('stray', source.strays, layer, survey, job)] : []),
  ];

  const isThinned = source.traces.count < survey.dataTraces;
  const notes = layers
    .filter(({ unset }) => unset > 0)
    .map(
      ({ name, unset }) =>
        `Not on the map: ${isThinned ? 'traces' : countOf(unset, 'trace')} with ${LAYER_NOUNS[name]} X and Y both zero.`,
    );
  if (hasCdp && survey.possiblyUnassigned.coordinates) {
    notes.push('CDP X and Y are possibly unassigned in revision 0, so these may not be positions.');
  }
  // A thinned survey may have left its strays out of its layers.
  const strays = marks.filter(({ kind }) => isThinned && kind === 'stray');
  const frame = await frameBulk(layers, job, strays);
  if (frame.all.left === frame.all.right && frame.all.bottom === frame.all.top && source.traces.count > 1) {
    notes.push('Every position shown is the same.');
  }
  return {
    kind: 'map',
    layers,
    lattice,
    marks,
    frame,
    legend: legendOf(source, layers, marks),
    notes: [...notes, ...(lattice ? holeNotes(source) : []), ...grainNotes(source)],
    coordinates: survey.coordinates,
    landmarks: await landmarksOf(source, layers, job),
  };
}
