import {
  cellPosition,
  findStrays,
  type Layer,
  LAYERS,
  positionsOf,
  type Survey,
  toPlane,
} from '@/src/libs/geometry';
import { countOf, formatCount, formatValue } from '@/src/utils/formatNumber';
import { inSlices, type Job } from '@/src/utils/job';

import { frameBulk } from './frameBulk';
import { holeNotes, legendOf } from './legend';
import { markedLayer, markFaults, markTraces } from './marks';
import type { Lattice, MapPlot, PlotLayer } from './Plot';
import type { PlotSource } from './plotSource';

const POSITION_NAMES: Record<Layer, string> = { cdp: 'CDP', source: 'source', receiver: 'receiver' };

/** The CDPs, unless the file has other positions and these are zero, possibly unassigned or those of shots. */
export function defaultLayers({ layers, possiblyUnassigned, numbering }: Survey): Layer[] {
  const others = layers.filter((layer) => layer !== 'cdp');
  const isDoubtful = possiblyUnassigned.coordinates || numbering?.isShots;
  const trustsCdp = layers.includes('cdp') && (!isDoubtful || others.length === 0);
  return trustsCdp ? ['cdp'] : others;
}

async function layerOf(source: PlotSource, name: Layer, job: Job): Promise<PlotLayer & { unset: number }> {
  const { x, y } = await toPlane(source.survey.coordinates, positionsOf(source.traces, name), job);
  const codes = name === 'cdp' ? source.codes.slice() : new Uint8Array(x.length).fill(1);
  let unset = 0;
  await inSlices(job, x.length, (from, to) => {
    for (let trace = from; trace < to; trace++) {
      if (x[trace] !== 0 || y[trace] !== 0) continue;
      codes[trace] = 0;
      unset++;
    }
  });
  return { name, x, y, codes, unset };
}

async function latticeOf({ survey, traces, bins }: PlotSource, cdp: PlotLayer, job: Job) {
  if (!survey.grid || !bins) return null;
  const { transform } = survey.grid;
  const strays = await findStrays({ ...traces, x: cdp.x, y: cdp.y }, bins, transform, job);
  const codes = cdp.codes.slice();
  for (let at = 0; at < strays.length; at++) codes[strays[at]] = 0;
  const { inline, crossline } = traces;
  const { inlines, crosslines } = bins;
  const lattice: Lattice = { inline, crossline, codes, transform, inlines, crosslines, isSparse: false };
  return { lattice, strays: await markTraces('stray', cdp, strays, job) };
}

function landmarksOf({ survey, traces }: PlotSource, layers: PlotLayer[]): MapPlot['landmarks'] {
  const { grid, line, numbering } = survey;
  const pair = (inline: number, crossline: number): string[] => [
    `IL ${formatValue(inline)}`,
    `XL ${formatValue(crossline)}`,
  ];
  if (grid && layers[0].name === 'cdp') {
    return grid.corners.map(({ inline, crossline }) => ({
      at: cellPosition(grid.transform, inline, crossline),
      lines: pair(inline, crossline),
    }));
  }
  const layer = layers.find(({ name }) => name === line?.layer);
  if (!layer) return [];
  let [first, last] = [0, traces.count - 1];
  while (layer.codes[first] === 0) first++;
  while (layer.codes[last] === 0) last--;
  return [first, last].map((trace) => ({
    at: [layer.x[trace], layer.y[trace]],
    lines:
      numbering?.shape === 'line'
        ? pair(traces.inline[trace], traces.crossline[trace])
        : [`Trace ${formatCount(traces.traceIndexOf(trace) + 1)}`],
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
  const fitted = hasCdp ? await latticeOf(source, layers[0], job) : null;
  const faults = await markFaults(source, markedLayer(layers), fitted?.lattice.transform ?? null, job);
  const marks = fitted ? [...faults, fitted.strays] : faults;
  const notes = layers
    .filter(({ unset }) => unset > 0)
    .map(
      ({ name, unset }) =>
        `Not on the map: ${countOf(unset, 'trace')} with ${POSITION_NAMES[name]} X and Y both zero.`,
    );
  if (hasCdp && survey.possiblyUnassigned.coordinates) {
    notes.push('CDP X and Y are possibly unassigned in revision 0, so these may not be positions.');
  }
  const frame = await frameBulk(layers, job);
  if (frame.all.left === frame.all.right && frame.all.bottom === frame.all.top && source.traces.count > 1) {
    notes.push('Every position shown is the same.');
  }
  return {
    kind: 'map',
    layers,
    lattice: fitted?.lattice ?? null,
    marks,
    frame,
    legend: legendOf(source, layers, marks),
    notes: fitted ? [...notes, ...holeNotes(source)] : notes,
    coordinates: survey.coordinates,
    landmarks: landmarksOf(source, layers),
  };
}
