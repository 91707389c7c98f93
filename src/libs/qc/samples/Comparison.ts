import { type Chunk, pickByValue } from '@/src/libs/columns';
import { isDead } from '@/src/libs/geometry';

import type { TraceColumn } from '../traceColumns';

/** The traces that are off, to be read in one more pass through the file. Null when there are none. */
export type Comparison = {
  columns: readonly TraceColumn[];
  /** Calls `found` with the excess of each trace that is off. The chunks must come in order. */
  visit(chunk: Chunk<TraceColumn>, cells: Int32Array, found: (row: number, excess: number) => void): void;
} | null;

export const LEVEL_COLUMNS = ['rms', 'peak'] as const;

/** A copy of `cells` in which dead traces have none. */
export function withoutDead({ traceId, count }: Chunk<'traceId'>, cells: Int32Array): Int32Array {
  const kept = cells.slice();
  pickByValue(traceId, count, isDead, (row) => (kept[row] = -1));
  return kept;
}
