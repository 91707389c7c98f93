import { inSlices, type Job } from '@/src/utils/job';

import { RAMP_CODE, RAMP_PAINTS } from './palette';

/**
 * For values that share a bin. Neither their mean nor their greatest would show one weak line among many, so a bin
 * takes its least or its greatest step of the ramp, whichever is further from the mean of the bins around it.
 */
export function createTally(width: number, height: number) {
  const size = width * height;
  const [lows, sums, counts] = [new Uint8Array(size), new Uint32Array(size), new Uint32Array(size)];
  const [first, end] = [RAMP_CODE, RAMP_CODE + RAMP_PAINTS.length];
  return {
    add(bin: number, code: number): void {
      if (code < first || code >= end) return;
      if (counts[bin]++ === 0 || code < lows[bin]) lows[bin] = code;
      sums[bin] += code;
    },
    /** Changes the greatest code of each bin into the one to show. */
    settle: (highs: Uint8Array, job: Job): Promise<void> =>
      inSlices(job, size, (from, to) => {
        for (let bin = from; bin < to; bin++) {
          if (counts[bin] === 0 || lows[bin] === highs[bin] || highs[bin] >= end) continue;
          const left = bin % width > 0 ? bin - 1 : bin;
          const right = (bin + 1) % width > 0 ? bin + 1 : bin;
          const above = bin >= width ? bin - width : bin;
          const below = bin + width < size ? bin + width : bin;
          const sum = sums[bin] + sums[left] + sums[right] + sums[above] + sums[below];
          const count = counts[bin] + counts[left] + counts[right] + counts[above] + counts[below];
          if (2 * sum > (lows[bin] + highs[bin]) * count) highs[bin] = lows[bin];
        }
      }),
  };
}
