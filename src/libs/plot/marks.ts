import { type Cell, cellPosition, type GridTransform } from '@/src/libs/geometry';
import { inSlices, type Job } from '@/src/utils/job';

import { DEAD_CODE } from './palette';
import type { CodedPoints, MarkKind, Marks, PlotLayer } from './Plot';
import type { PlotSource } from './plotSource';

/** Up to this many marks of a kind are drawn large. More would hide the survey. */
export const FEW_MARKS = 300;

/** Where a trace is marked: at its CDP, or else at its receiver, since many traces share a source. */
export function markedLayer(layers: PlotLayer[]): PlotLayer {
  return layers[0].name === 'cdp' ? layers[0] : layers[layers.length - 1];
}

/** Marks those of `traces` that the layer places. */
export async function markTraces(
  kind: MarkKind,
  layer: CodedPoints,
  traces: number[],
  job: Job,
): Promise<Marks> {
  const [x, y] = [new Float64Array(traces.length), new Float64Array(traces.length)];
  let count = 0;
  await inSlices(job, traces.length, (from, to) => {
    for (let at = from; at < to; at++) {
      const trace = traces[at];
      if (layer.codes[trace] === 0) continue;
      x[count] = layer.x[trace];
      y[count++] = layer.y[trace];
    }
  });
  return { kind, x: x.subarray(0, count), y: y.subarray(0, count) };
}

export async function markCells(
  kind: MarkKind,
  transform: GridTransform,
  cells: Cell[],
  job: Job,
): Promise<Marks> {
  const [x, y] = [new Float64Array(cells.length), new Float64Array(cells.length)];
  const place = (from: number, to: number): void => {
    for (let at = from; at < to; at++) [x[at], y[at]] = cellPosition(transform, cells[at][0], cells[at][1]);
  };
  await inSlices(job, cells.length, place, 2048);
  return { kind, x, y };
}

/** The faults that every plot shows, in the order of drawing. Holes need a grid to be placed on. */
export async function markFaults(
  { dead, duplicates, holes }: PlotSource,
  layer: CodedPoints,
  transform: GridTransform | null,
  job: Job,
): Promise<Marks[]> {
  // Many dead bins show by their colour; a few, or dead traces in live bins, would be overlooked.
  const overlooked = dead.filter((trace) => dead.length <= FEW_MARKS || layer.codes[trace] !== DEAD_CODE);
  return [
    await markTraces('dead', layer, overlooked, job),
    ...(transform ? [await markCells('hole', transform, holes, job)] : []),
    await markTraces('duplicate', layer, duplicates, job),
  ];
}
