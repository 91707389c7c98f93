import { isConstant } from '@/src/utils/isConstant';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

/** Up to this share of the traces are "a few", and never change what the rest is taken to be. */
export const FEW = 0.05;

const MOST_SORTED = 256;

/** What nearly all of some sampled values lie between. */
export interface Bulk {
  low: number;
  middle: number;
  high: number;
}

export function bulkOf(values: ArrayLike<number>): Bulk {
  if (isConstant(values)) return { low: values[0] ?? 0, middle: values[0] ?? 0, high: values[0] ?? 0 };
  const sorted = Float64Array.from(spreadIndexes(values.length, MOST_SORTED), (at) => values[at]).sort();
  const few = Math.floor(FEW * sorted.length);
  return { low: sorted[few], middle: sorted[sorted.length >> 1], high: sorted[sorted.length - 1 - few] };
}

export function gcd(a: number, b: number): number {
  while (b !== 0) [a, b] = [b, a % b];
  return Math.abs(a);
}

/** The step of the sampled numbers within their bulk; 1 if they do not change. */
export function stepWithin(values: ArrayLike<number>, { low, high }: Bulk): number {
  let step = 0;
  for (let at = 0; at < values.length && step !== 1 && low < high; at++) {
    const value = values[at];
    if (value > low && value <= high && (value - low) % step !== 0) step = gcd(value - low, step);
  }
  return step || 1;
}

/** About how many lines some sampled numbers span, present or not. */
export function linesSpanned(values: ArrayLike<number>): number {
  const bulk = bulkOf(values);
  return (bulk.high - bulk.low) / stepWithin(values, bulk) + 1;
}
