import { viewOf } from '@/src/utils/byteSource';
import type { Extent } from '@/src/utils/extentOf';
import { GOLDEN_FRACTION } from '@/src/utils/spreadIndexes';

import type { Layout } from '../layout/Layout';
import { SAMPLE_FORMATS } from '../sampleFormats';
import { decodeSamples, type SampleEncoding } from './decodeSamples';
import { fullLook, type Look } from './Look';
import { createQuickLook } from './quickLook';
import { addTotals, countInHistogram, NO_TOTALS, type SampleTotals } from './SampleTotals';

/**
 * - `rms` and `peak` are of the finite samples. The peak is exact. So is the RMS, but of IEEE floats within 0.4%.
 * - `firstLive` and `lastLive` are the first and last sample that is not zero, NaN included, or -1.
 * - `clipped` counts the samples in runs of two or more at an integer format's limit.
 */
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

/** About how many of a file's samples its histogram counts. */
const HISTOGRAM_SAMPLES = 100_000;

/** Writers clip signed values at either -128 or -127, and so on. An unsigned 0 is a mute, not a clip. */
function countClipped(samples: Float64Array, { min, max }: Extent): number {
  const floor = min < 0 ? -max : -Infinity;
  let clipped = 0;
  for (let index = 0, count = samples.length; index < count; index++) {
    const value = samples[index];
    if (value < max && value > floor) continue;
    if (samples[index - 1] === value || samples[index + 1] === value) clipped++;
  }
  return clipped;
}

/** Doubles can be too large or too small to square, so those are scaled by their peak first. */
function rmsOf({ sumOfSquares, peak }: Look, finite: number, decode: () => Float64Array): number {
  if (peak === 0) return 0;
  if (peak > 1e-140 && peak < 1e140) return Math.min(peak, Math.sqrt(sumOfSquares / finite));
  return peak * Math.sqrt(fullLook(decode().map((value) => value / peak)).sumOfSquares / finite);
}

/** A trace's values depend on its samples alone, so a run that is resumed with a new meter gives the same. */
export function createTraceMeter(
  layout: SampleEncoding & Pick<Layout, 'traceCount' | 'samplesPerTrace'>,
): TraceMeter {
  const limits = SAMPLE_FORMATS[layout.decodedAs ?? 0]?.limits;
  const histogramStep = Math.ceil((layout.traceCount * layout.samplesPerTrace) / HISTOGRAM_SAMPLES) || 1;
  const quickLook = createQuickLook(layout);
  const totals = addTotals(NO_TOTALS, NO_TOTALS);
  let [min, max] = [Infinity, -Infinity];
  let scratch = new Float64Array(0);

  function decoded(bytes: Uint8Array, at: number, count: number, step: number): Float64Array {
    if (scratch.length < count) scratch = new Float64Array(count);
    decodeSamples(viewOf(bytes), at, count, layout, scratch, step);
    return scratch.subarray(0, count);
  }

  function addToHistogram(bytes: Uint8Array, at: number, count: number, row: number): void {
    const first = Math.floor(((row * GOLDEN_FRACTION) % 1) * histogramStep);
    if (first >= count) return;
    const picked = Math.ceil((count - first) / histogramStep);
    const samples = decoded(bytes, at + first * layout.bytesPerSample, picked, histogramStep);
    for (let index = 0; index < picked; index++) countInHistogram(totals.histogram, samples[index]);
  }

  const measure: TraceMeter['measure'] = (bytes, at, count, into, row) => {
    let look = quickLook(bytes, at, count);
    let nonFinite = 0;
    let clipped = 0;
    // A trace that the quick look has measured is decoded only if it could hold a new minimum or maximum.
    if (!look || look.peak > max || -look.peak < min) {
      const samples = decoded(bytes, at, count, 1);
      const full = fullLook(samples);
      look ??= full;
      nonFinite = full.nonFinite;
      min = Math.min(min, full.min);
      max = Math.max(max, full.max);
      if (limits && full.peak >= limits.max) clipped = countClipped(samples, limits);
    }
    into.rms[row] = rmsOf(look, count - nonFinite, () => decoded(bytes, at, count, 1));
    into.peak[row] = look.peak;
    into.firstLive[row] = look.firstLive;
    into.lastLive[row] = look.lastLive;
    into.nonFinite[row] = nonFinite;
    into.clipped[row] = clipped;
    totals.count += count - nonFinite;
    totals.sumOfSquares += look.sumOfSquares;
    addToHistogram(bytes, at, count, row);
  };

  return { measure, totals: () => addTotals(NO_TOTALS, min <= max ? { ...totals, min, max } : totals) };
}
