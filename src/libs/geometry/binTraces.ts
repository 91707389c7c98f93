import type { Inventory } from '@/src/libs/segy';
import { groupByHash } from '@/src/utils/groupByHash';
import { inSlices, type Job } from '@/src/utils/job';

import { type LineRange, lineRange } from './lineRange';

export type LineNumbers = Pick<Inventory, 'inline' | 'crossline'>;

/** The traces grouped by inline and crossline. Its size follows the traces, never the span of the numbers. */
export interface Bins {
  inlines: LineRange;
  crosslines: LineRange;
  count: number;
  binOfTrace: Int32Array;
  /** For each bin, its first trace and its number of traces. */
  firstTrace: Int32Array;
  fold: Int32Array;
  /** The bin at a pair of line numbers, or -1. */
  binAt(inline: number, crossline: number): number;
}

// Keeps the hash of any two 32-bit numbers exact in a double.
const WIDEST_HASHED_ROW = 1_048_583;

/** Needs at least one trace. */
export async function binTraces({ inline, crossline }: LineNumbers, job: Job): Promise<Bins> {
  const inlines = await lineRange(inline, job);
  const crosslines = await lineRange(crossline, job);
  const width = Math.min(crosslines.count, WIDEST_HASHED_ROW);

  function hashCells(
    rows: ArrayLike<number>,
    columns: ArrayLike<number>,
    into: Float64Array,
    from: number,
    to: number,
  ): void {
    const { first: firstRow, step: rowStep } = inlines;
    const { first: firstColumn, step: columnStep } = crosslines;
    for (let index = from, rowWidth = width; index < to; index++) {
      into[index] =
        ((rows[index] - firstRow) / rowStep) * rowWidth + (columns[index] - firstColumn) / columnStep;
    }
  }

  const hashes = new Float64Array(inline.length);
  await inSlices(job, hashes.length, (from, to) => hashCells(inline, crossline, hashes, from, to));
  const groups = await groupByHash(
    hashes,
    (a, b) => inline[a] === inline[b] && crossline[a] === crossline[b],
    job,
  );

  const sought = new Float64Array(1);
  return {
    inlines,
    crosslines,
    count: groups.count,
    binOfTrace: groups.groupOf,
    firstTrace: groups.first,
    fold: groups.size,
    binAt(row, column) {
      hashCells([row], [column], sought, 0, 1);
      if (!(sought[0] >= 0)) return -1;
      return groups.find(sought[0], (trace) => inline[trace] === row && crossline[trace] === column);
    },
  };
}

export function cellCount({ inlines, crosslines }: Pick<Bins, 'inlines' | 'crosslines'>): number {
  return inlines.count * crosslines.count;
}
