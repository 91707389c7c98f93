import { viewOf } from '@/src/utils/byteSource';
import type { Extent } from '@/src/utils/extentOf';

import type { Layout } from '../layout/Layout';
import { SAMPLE_FORMATS } from '../sampleFormats';
import { decodeSamples, type SampleEncoding } from './decodeSamples';
import { addTotals, countInHistogram, NO_TOTALS, type SampleTotals } from './SampleTotals';

export const SAMPLE_COLUMNS = ['rms', 'peak', 'firstLive', 'lastLive', 'nonFinite', 'clipped'] as const;
export type SampleColumn = (typeof SAMPLE_COLUMNS)[number];

export interface TraceMeter {
  /** Measures the trace whose `count` samples begin at byte `at`, into one row of the columns. */
  measure(
    bytes: Uint8Array,
    at: number,
    count: number,
    into: Record<SampleColumn, Float64Array>,
    row: number,
  ): void;
  /** Of every trace that this meter has measured. */
  totals(): SampleTotals;
}

function countClipped(samples: Float64Array, { min, max }: Extent): number {
  let clipped = 0;
  for (let i = 0; i < samples.length; i++) {
    const value = samples[i];
    const isAtLimit = value === max || (min < 0 && value <= -max);
    if (isAtLimit && (samples[i - 1] === value || samples[i + 1] === value)) clipped++;
  }
  return clipped;
}

export function createTraceMeter(
  layout: SampleEncoding & Pick<Layout, 'traceCount' | 'samplesPerTrace'>,
): TraceMeter {
  const limits = SAMPLE_FORMATS[layout.decodedAs ?? 0]?.limits;
  const totals = addTotals(NO_TOTALS, NO_TOTALS);
  return {
    measure(bytes, at, count, into, row) {
      const samples = new Float64Array(count);
      decodeSamples(viewOf(bytes), at, count, layout, samples);
      let [sum, peak, finite, first, last] = [0, 0, 0, -1, -1];
      for (let i = 0; i < count; i++) {
        const value = samples[i];
        if (value !== 0) last = i;
        if (first < 0) first = last;
        if (!Number.isFinite(value)) continue;
        finite++;
        sum += value * value;
        peak = Math.max(peak, Math.abs(value));
        totals.min = Math.min(totals.min ?? value, value);
        totals.max = Math.max(totals.max ?? value, value);
        countInHistogram(totals.histogram, value);
      }
      totals.count += finite;
      totals.sumOfSquares += sum;
      into.rms[row] = finite > 0 ? Math.sqrt(sum / finite) : 0;
      into.peak[row] = peak;
      into.firstLive[row] = first;
      into.lastLive[row] = last;
      into.nonFinite[row] = count - finite;
      into.clipped[row] = limits ? countClipped(samples, limits) : 0;
    },
    totals: () => addTotals(NO_TOTALS, totals),
  };
}
