import { inSlices, type Job } from '@/src/utils/job';

import { type Bins, cellCount, type LineNumbers } from './binTraces';

export type Cell = [inline: number, crossline: number];

export interface Gaps {
  /** Cells that traces enclose, and the cells of lines with no trace at all. */
  holes: number;
  /** Cells beyond a ragged outline. */
  outside: number;
  absentInlines: number;
  absentCrosslines: number;
  /** The first cells of each kind. */
  holeCells: Cell[];
  outsideCells: Cell[];
}

const [ENCLOSED, FILLED, ON_ABSENT_LINE, OUTSIDE] = [0, 1, 2, 3];
const CELLS_PER_STEP = 65_536;

/** A byte for each cell, inline by inline: at most 100 for each trace, since a sparser grid is not searched. */
async function paintCells(traces: LineNumbers, bins: Bins, job: Job) {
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
async function floodOutside(cells: Uint8Array, width: number, job: Job): Promise<number> {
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

/** The cells that a scan cut off at the bound never reached: the rest of the line that it stopped in. */
function unreachedCells(traces: LineNumbers, { inlines, crosslines }: Bins): number[] {
  const axes = [
    { numbers: traces.inline, ...inlines, stride: crosslines.count },
    { numbers: traces.crossline, ...crosslines, stride: 1 },
  ];
  const [slow, fast] = inlines.isSorted ? axes : axes.reverse();
  if (slow.count === 1 || fast.count === 1) return [];
  const last = slow.numbers.length - 1;
  const lineStart = ((slow.numbers[last] - slow.first) / slow.step) * slow.stride;
  const [began, stopped] = [slow.numbers.indexOf(slow.numbers[last]), last].map(
    (trace) => (fast.numbers[trace] - fast.first) / fast.step,
  );
  const unreached: number[] = [];
  // With one bin read, the line's direction is unknown, so both sides may be unreached.
  if (stopped <= began) for (let at = 0; at < stopped; at++) unreached.push(lineStart + at * fast.stride);
  if (stopped >= began)
    for (let at = stopped + 1; at < fast.count; at++) unreached.push(lineStart + at * fast.stride);
  return unreached;
}

/**
 * The empty cells of the grid at the file's own line steps. Null when the scan stopped at the inventory bound in
 * a file that is not sorted by line, since any empty cell may then be filled later.
 */
export async function findGaps(
  traces: LineNumbers,
  bins: Bins,
  { isTruncated, mostListed }: { isTruncated: boolean; mostListed: number },
  job: Job,
): Promise<Gaps | null> {
  const { inlines, crosslines } = bins;
  const width = crosslines.count;
  let missing = cellCount(bins) - bins.count;
  if (missing === 0)
    return { holes: 0, outside: 0, absentInlines: 0, absentCrosslines: 0, holeCells: [], outsideCells: [] };
  if (isTruncated && !inlines.isSorted && !crosslines.isSorted) return null;

  const { cells, ...absent } = await paintCells(traces, bins, job);
  let outside = await floodOutside(cells, width, job);
  for (const at of isTruncated ? unreachedCells(traces, bins) : []) {
    if (cells[at] !== FILLED) missing--;
    if (cells[at] === OUTSIDE) outside--;
    cells[at] = FILLED;
  }

  async function list(count: number, isOutside: boolean): Promise<Cell[]> {
    const listed: Cell[] = [];
    const wanted = Math.min(count, mostListed);
    const visit = (from: number, to: number): void => {
      for (let at = from, isDone = listed.length === wanted; at < to && !isDone; at++) {
        const cell = cells[at];
        if (cell === FILLED || (cell === OUTSIDE) !== isOutside) continue;
        const row = Math.floor(at / width);
        isDone =
          listed.push([
            inlines.first + row * inlines.step,
            crosslines.first + (at - row * width) * crosslines.step,
          ]) === wanted;
      }
    };
    await inSlices(job, cells.length, visit, CELLS_PER_STEP / 4);
    return listed;
  }
  const holes = missing - outside;
  return {
    holes,
    outside,
    ...absent,
    holeCells: await list(holes, false),
    outsideCells: await list(outside, true),
  };
}
