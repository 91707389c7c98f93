import type { Extent } from '@/src/utils/extentOf';

/** What a look at one trace finds. The sum and the peak are of its finite samples. */
export interface Look {
  sumOfSquares: number;
  peak: number;
  /** The first and last sample that is not zero, or -1. */
  firstLive: number;
  lastLive: number;
}

/** What only decoding every sample finds. With no finite sample, `min` is above `max`. */
export interface FullLook extends Look, Extent {
  nonFinite: number;
}

export function fullLook(samples: Float64Array): FullLook {
  const count = samples.length;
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
  return { sumOfSquares, peak: Math.max(0, max, -min), firstLive, lastLive, nonFinite, min, max };
}
