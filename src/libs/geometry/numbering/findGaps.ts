import { inSlices, type Job } from '@/src/utils/job';

import { type Axes, cellCount } from './Axis';
import type { Bins } from './binTraces';

/** Visitors for the two kinds of empty cell. */
export interface GapVisitors {
  /** A cell with traces on both sides of it, along either axis, or on a line that has no trace at all. */
  hole(cell: number): void;
  /** A cell beyond a ragged outline. */
  outside(cell: number): void;
}

const CELLS_PER_STEP = 32_768;

/** Which row or column a scan cut off at the bound stopped in; null if any empty cell may yet be filled. */
export function unfinishedLine(
  { rows, columns }: Axes,
  { lastCell }: Bins,
): { row: number; column: number } | null {
  const line = { row: -1, column: -1 };
  if (rows.count > 1 && rows.isSorted)
    line.row = columns.count > 1 ? Math.floor(lastCell / columns.count) : -1;
  else if (columns.count > 1 && columns.isSorted)
    line.column = rows.count > 1 ? lastCell % columns.count : -1;
  else return null;
  return line;
}

/** Visits the empty cells of the grid, in order. False if the file is partial and they cannot be told. */
export async function findGaps(
  axes: Axes,
  bins: Bins,
  isPartial: boolean,
  { hole, outside }: GapVisitors,
  job: Job,
): Promise<boolean> {
  const size = cellCount(axes);
  if (bins.count === size) return true;
  const unfinished = isPartial ? unfinishedLine(axes, bins) : { row: -1, column: -1 };
  if (!unfinished) return false;

  // Along a single line, which may be millions long, every empty cell is a hole.
  const [height, width] = [axes.rows.count, axes.columns.count];
  const isLine = height === 1 || width === 1;
  const ends = (count: number) => [new Int32Array(count).fill(-1), new Int32Array(count).fill(-1)];
  const [firstInRow, lastInRow] = ends(isLine ? 0 : height);
  const [firstInColumn, lastInColumn] = ends(isLine ? 0 : width);

  const findEnds = (from: number, to: number): void => {
    const [{ fold }, first, last, across] = [bins, firstInColumn, lastInColumn, width];
    for (let row = from; row < to; row++) {
      let [left, right] = [-1, -1];
      for (let column = 0, cell = row * across; column < across; column++, cell++) {
        if (fold[cell] === 0) continue;
        if (left < 0) left = column;
        right = column;
        if (first[column] < 0) first[column] = row;
        last[column] = row;
      }
      firstInRow[row] = left;
      lastInRow[row] = right;
    }
  };
  if (!isLine) await inSlices(job, height, findEnds, Math.ceil(CELLS_PER_STEP / width));

  const visitEmpty = (from: number, to: number): void => {
    for (let cell = from, { fold } = bins; cell < to; cell++) {
      if (fold[cell] !== 0) continue;
      const column = cell % width;
      const row = (cell - column) / width;
      if (row === unfinished.row || column === unfinished.column) continue;
      const isHole =
        isLine ||
        lastInRow[row] < 0 ||
        lastInColumn[column] < 0 ||
        (column > firstInRow[row] && column < lastInRow[row]) ||
        (row > firstInColumn[column] && row < lastInColumn[column]);
      (isHole ? hole : outside)(cell);
    }
  };
  await inSlices(job, size, visitEmpty, CELLS_PER_STEP);
  return true;
}
