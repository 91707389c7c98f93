import { inSlices, type Job } from '@/src/utils/job';

// What a cell holds. 0 is nothing, or only dead traces.
export const ZERO = 1;
export const LIVE = 2;

const CELLS_PER_STEP = 32_768;
/** A notch up to this many lines wide, and deeper than a third of the line, is lost data and not a bay. */
const NOTCH_LINES = 3;
const NONE = 2 ** 30;

/** The first and last live place on each line of one axis. A line with none runs from `NONE` to `-NONE`. */
interface Ends {
  first: Int32Array;
  last: Int32Array;
}

const noEnds = (lines: number): Ends => ({
  first: new Int32Array(lines).fill(NONE),
  last: new Int32Array(lines).fill(-NONE),
});

/** Carries the outline across empty lines and narrow notches. */
async function closeNotches({ first, last }: Ends, job: Job): Promise<Ends> {
  const closed = { first: first.slice(), last: last.slice() };
  const live: number[] = [];
  await inSlices(job, first.length, (from, to) => {
    for (let line = from; line < to; line++) if (last[line] >= 0) live.push(line);
  });
  /** How far both sides reach: the live lines before place `before` in the list, and those from `after` on. */
  const reach = (before: number, after: number): number[] => {
    const sides = [
      live.slice(Math.max(0, before - NOTCH_LINES), before),
      live.slice(after, after + NOTCH_LINES),
    ];
    return [
      Math.max(...sides.map((side) => Math.min(NONE, ...side.map((line) => first[line])))),
      Math.min(...sides.map((side) => Math.max(-NONE, ...side.map((line) => last[line])))),
    ];
  };
  const closeSome = (from: number, to: number): void => {
    for (let at = from; at < to; at++) {
      const line = live[at];
      const [start, end] = reach(at, at + 1);
      const deep = Math.max(NOTCH_LINES, (end - start) / 3);
      if (first[line] - start > deep) closed.first[line] = start;
      if (end - last[line] > deep) closed.last[line] = end;
      if (!(live[at + 1] > line + 1)) continue;
      const [bridgeStart, bridgeEnd] = reach(at + 1, at + 1);
      closed.first.fill(bridgeStart, line + 1, live[at + 1]);
      closed.last.fill(bridgeEnd, line + 1, live[at + 1]);
    }
  };
  await inSlices(job, live.length, closeSome, 256);
  return closed;
}

/**
 * Tells whether a cell lies outside the live outline of a grid. Null if the zeros do not draw an outline: a full
 * rectangle that lacks a line or a trace at its edge has lost it.
 */
export async function findOutline(
  cells: Uint8Array,
  width: number,
  job: Job,
): Promise<((cell: number) => boolean) | null> {
  const [rows, columns] = [noEnds(cells.length / width), noEnds(width)];
  const forEachHolding = (held: number, visit: (row: number, column: number) => void): Promise<void> => {
    const visitSome = (from: number, to: number): void => {
      for (let cell = from, all = cells, by = width; cell < to; cell++)
        if (all[cell] === held) visit((cell / by) | 0, cell % by);
    };
    return inSlices(job, cells.length, visitSome, CELLS_PER_STEP);
  };
  const isBeyond = ({ first, last }: Ends, line: number, at: number): boolean =>
    at < first[line] || at > last[line];

  await forEachHolding(LIVE, (row, column) => {
    if (rows.last[row] < 0) rows.first[row] = column;
    if (columns.last[column] < 0) columns.first[column] = row;
    rows.last[row] = column;
    columns.last[column] = row;
  });
  const [closedRows, closedColumns] = [await closeNotches(rows, job), await closeNotches(columns, job)];

  // An outline shows as corners cut from several lines of both axes, or as a margin along both.
  const [cutRows, cutColumns] = [new Set<number>(), new Set<number>()];
  let [cut, isFramed] = [0, false];
  await forEachHolding(ZERO, (row, column) => {
    if (!isBeyond(closedRows, row, column) || !isBeyond(closedColumns, column, row)) return;
    if (closedRows.last[row] < 0 && closedColumns.last[column] < 0) isFramed = true;
    if (rows.last[row] < 0 || columns.last[column] < 0) return;
    cut++;
    if (cutRows.size < 2) cutRows.add(row);
    if (cutColumns.size < 2) cutColumns.add(column);
  });
  if (!isFramed && (cut < 3 || cutRows.size < 2 || cutColumns.size < 2)) return null;
  return (cell) => {
    const row = (cell / width) | 0;
    return isBeyond(closedRows, row, cell % width) || isBeyond(closedColumns, cell % width, row);
  };
}
