import { isConstant } from '@/src/utils/isConstant';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

/** Up to this share of the traces are "a few", and never change what the rest is taken to be. */
export const FEW = 0.05;

const MOST_SORTED = 256;
const LEAST_WITH_BULK = 8;
/** A value is wild when it lies this many times further from the rest than they spread. */
const WILD = 20;

/** How many of some traces are a few: one at least, unless there is only a handful. */
export function fewOf(count: number): number {
  return Math.max(FEW * count, count >= LEAST_WITH_BULK ? 1 : 0);
}

/** What nearly all of some sampled values lie between. */
export interface Bulk {
  low: number;
  middle: number;
  high: number;
}

export function bulkOf(values: ArrayLike<number>): Bulk {
  if (isConstant(values)) return { low: values[0] ?? 0, middle: values[0] ?? 0, high: values[0] ?? 0 };
  const sorted = Float64Array.from(spreadIndexes(values.length, MOST_SORTED), (at) => values[at]).sort();
  const last = sorted.length - 1;
  const few = Math.floor(FEW * sorted.length);
  let [low, high] = [sorted[few], sorted[last - few]];
  // In a short file an end value may be a whole line, so it is dropped only if it is wild.
  if (few === 0 && sorted.length >= LEAST_WITH_BULK) {
    const reach = WILD * Math.max(1, sorted[last - 1] - sorted[1]);
    if (sorted[1] - low > reach) low = sorted[1];
    if (high - sorted[last - 1] > reach) high = sorted[last - 1];
  }
  return { low, middle: sorted[sorted.length >> 1], high };
}

export function gcd(a: number, b: number): number {
  while (Math.abs(b) > 0) [a, b] = [b, a % b];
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
