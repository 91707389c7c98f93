import { inSlices, type Job } from '@/src/utils/job';

import { type Bins, cellCount, type LineNumbers } from './binTraces';

const ENCLOSED = 0;
export const FILLED = 1;
const ON_ABSENT_LINE = 2;
export const OUTSIDE = 3;

const CELLS_PER_STEP = 65_536;

/** A byte for each cell, inline by inline: at most 100 for each trace, since a sparser grid is not searched. */
export async function paintCells(traces: LineNumbers, bins: Bins, job: Job) {
  const { inlines, crosslines } = bins;
  const width = crosslines.count;
  const hasRow = new Uint8Array(inlines.count);
  const emptyRow = new Uint8Array(width).fill(ON_ABSENT_LINE);
  const places = new Float64Array(bins.count);
  let [presentRows, presentColumns] = [0, 0];
  await inSlices(job, bins.count, (from, to) => {
    const { inline, crossline } = traces;
    const { first: firstRow, step: rowStep } = inlines;
    const { first: firstColumn, step: columnStep } = crosslines;
    for (let bin = from, { firstTrace } = bins; bin < to; bin++) {
      const trace = firstTrace[bin];
      const row = (inline[trace] - firstRow) / rowStep;
      const column = (crossline[trace] - firstColumn) / columnStep;
      if (!hasRow[row]) presentRows += hasRow[row] = 1;
      if (emptyRow[column] !== ENCLOSED) {
        emptyRow[column] = ENCLOSED;
        presentColumns++;
      }
      places[bin] = row * width + column;
    }
  });

  const cells = new Uint8Array(cellCount(bins)).fill(ON_ABSENT_LINE);
  await inSlices(job, inlines.count, (from, to) => {
    for (let row = from; row < to; row++) if (hasRow[row]) cells.set(emptyRow, row * width);
  });
  await inSlices(job, bins.count, (from, to) => {
    for (let bin = from; bin < to; bin++) cells[places[bin]] = FILLED;
  });
  return { cells, absentInlines: inlines.count - presentRows, absentCrosslines: width - presentColumns };
}

/** Floods the empty cells that can be reached from the grid's edge, a run at a time, and counts them. */
export async function floodOutside(cells: Uint8Array, width: number, job: Job): Promise<number> {
  const seeds: number[] = [];
  const seedRuns = (from: number, to: number, step: number): void => {
    for (let at = from, wasEmpty = false; at < to; at += step) {
      const isEmpty = cells[at] === ENCLOSED;
      if (isEmpty && !wasEmpty) seeds.push(at);
      wasEmpty = isEmpty;
    }
  };
  const height = cells.length / width;
  // A single line has no outside: each of its empty cells is on an absent line.
  if (width === 1 || height === 1) return 0;
  for (const start of [0, cells.length - width]) {
    await inSlices(job, width, (from, to) => seedRuns(start + from, start + to, 1), CELLS_PER_STEP);
  }
  for (const start of [0, width - 1]) {
    await inSlices(
      job,
      height,
      (from, to) => seedRuns(start + from * width, to * width, width),
      CELLS_PER_STEP,
    );
  }

  let flooded = 0;
  for (let work = 0; seeds.length > 0; work += 16) {
    let from = seeds.pop()!;
    if (cells[from] !== ENCLOSED) continue;
    const rowStart = from - (from % width);
    let to = from;
    while (from > rowStart && cells[from - 1] === ENCLOSED) from--;
    while (to < rowStart + width && cells[to] === ENCLOSED) to++;
    cells.fill(OUTSIDE, from, to);
    flooded += to - from;
    if (rowStart > 0) seedRuns(from - width, to - width, 1);
    if (rowStart + width < cells.length) seedRuns(from + width, to + width, 1);
    if ((work += to - from) < CELLS_PER_STEP) continue;
    work = 0;
    await job.checkpoint();
  }
  return flooded;
}
