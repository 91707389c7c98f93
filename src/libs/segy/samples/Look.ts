import type { Extent } from '@/src/utils/extentOf';

/** What a look at one trace finds. The sum and the extent are of its finite samples; with none, `min` is above `max`. */
export interface Look extends Extent {
  sumOfSquares: number;
  /** The first and last sample that is not zero, or -1. */
  firstLive: number;
  lastLive: number;
  nonFinite: number;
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
  let lastLive = count - 1;
  while (samples[lastLive] === 0) lastLive--;
  let firstLive = Math.min(0, lastLive);
  while (samples[firstLive] === 0) firstLive++;
  return { sumOfSquares, firstLive, lastLive, nonFinite, min, max };
}
