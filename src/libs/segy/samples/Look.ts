import type { Extent } from '@/src/utils/extentOf';

/** What a look at one trace finds. The sum and the extent are of its finite samples; with none, `min` is above `max`. */
export interface Look extends Extent {
  sumOfSquares: number;
  /** The first and last sample that is not zero, or -1. */
  firstLive: number;
  lastLive: number;
  nonFinite: number;
}

/** Fills in the live span of the `count` samples from `start`. */
export function withLiveSpan(
  look: Look,
  samples: Float64Array | Uint16Array,
  start: number,
  count: number,
): Look {
  let last = start + count - 1;
  while (last >= start && samples[last] === 0) last--;
  if (last < start) return look;
  let first = start;
  while (samples[first] === 0) first++;
  look.firstLive = first - start;
  look.lastLive = last - start;
  return look;
}

export function fullLook(samples: Float64Array, count: number): Look {
  let sumOfSquares = 0;
  let nonFinite = 0;
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0; index < count; index++) {
    const value = samples[index];
    if (value - value !== 0) nonFinite++;
    else {
      sumOfSquares += value * value;
      if (value < min) min = value;
      if (value > max) max = value;
    }
  }
  return withLiveSpan({ sumOfSquares, nonFinite, min, max, firstLive: -1, lastLive: -1 }, samples, 0, count);
}
