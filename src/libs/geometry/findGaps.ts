import { inSlices, type Job } from '@/src/utils/job';

import { type Bins, cellCount, type LineNumbers } from './binTraces';
import { FILLED, floodOutside, OUTSIDE, paintCells } from './cellMap';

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
    await inSlices(job, cells.length, visit);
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
