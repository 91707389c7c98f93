import { viewOf } from '@/src/utils/byteSource';
import type { Extent } from '@/src/utils/extentOf';
import { GOLDEN_FRACTION } from '@/src/utils/spreadIndexes';

import type { Layout } from '../layout/Layout';
import { SAMPLE_FORMATS } from '../sampleFormats';
import { decodeSamples, type SampleEncoding } from './decodeSamples';
import { fullLook } from './Look';
import { createQuickLook } from './quickLook';
import { addTotals, countInHistogram, NO_TOTALS, type SampleTotals } from './SampleTotals';

/**
 * - `rms` and `peak` are of the finite samples. The peak is exact. So is the RMS, but of IEEE floats within 0.4%.
 * - `firstLive` and `lastLive` are the first and last sample that is not zero, NaN included, or -1.
 * - `clipped` counts the samples in runs of two or more at an integer format's limit, but no constant layer.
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

/** A wave is cut in many short runs. One or two runs as long as this are constant layers, as of salt or water. */
const THINNEST_LAYER = 8;

/** Writers clip signed values at either -128 or -127, and so on. An unsigned 0 is a mute, not a clip. */
function countClipped(samples: Float64Array, count: number, { min, max }: Extent): number {
  const floor = min < 0 ? -max : -Infinity;
  let clipped = 0;
  let runs = 0;
  for (let index = 0; index < count; index++) {
    const value = samples[index];
    if (value < max && value > floor) continue;
    const start = index;
    while (index + 1 < count && samples[index + 1] === value) index++;
    if (index === start) continue;
    clipped += index - start + 1;
    runs++;
  }
  return runs <= 2 && clipped >= runs * THINNEST_LAYER ? 0 : clipped;
}

/** Doubles can be too large or too small to square, so their decoded `samples` are scaled by the peak first. */
function rmsOf(
  sumOfSquares: number,
  peak: number,
  finite: number,
  samples: Float64Array,
  count: number,
): number {
  if (peak === 0) return 0;
  if (peak > 1e-140 && peak < 1e140) {
    const rms = Math.sqrt(sumOfSquares / finite);
    return rms < peak ? rms : peak;
  }
  const scaled = samples.map((value) => value / peak);
  return peak * Math.sqrt(fullLook(scaled, count).sumOfSquares / finite);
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
  let block: { bytes: Uint8Array; view: DataView } | undefined;

  /** The result is valid until the next, and may be longer than `count`. */
  function decoded(bytes: Uint8Array, at: number, count: number, step: number): Float64Array {
    if (scratch.length < count) scratch = new Float64Array(count);
    if (bytes !== block?.bytes) block = { bytes, view: viewOf(bytes) };
    decodeSamples(block.view, at, count, layout, scratch, step);
    return scratch;
  }

  function addToHistogram(bytes: Uint8Array, at: number, count: number, row: number): void {
    const turns = row * GOLDEN_FRACTION;
    const first = ((turns - (turns | 0)) * histogramStep) | 0;
    if (first >= count) return;
    const picked = Math.ceil((count - first) / histogramStep);
    const samples = decoded(bytes, at + first * layout.bytesPerSample, picked, histogramStep);
    for (let index = 0; index < picked; index++) countInHistogram(totals.histogram, samples[index]);
  }

  // It avoids `Math`, whose every call costs an interpreter as much as several samples.
  const measure: TraceMeter['measure'] = (bytes, at, count, into, row) => {
    const quick = quickLook(bytes, at, count, max < -min ? max : -min);
    const look = quick ?? fullLook(decoded(bytes, at, count, 1), count);
    const peak = look.max > 0 && look.max > -look.min ? look.max : look.min < 0 ? -look.min : 0;
    const finite = count - look.nonFinite;
    // Doubles get no quick look, so the scratch holds their samples.
    into.rms[row] = rmsOf(look.sumOfSquares, peak, finite, scratch, count);
    into.clipped[row] =
      limits && peak >= limits.max
        ? countClipped(quick ? decoded(bytes, at, count, 1) : scratch, count, limits)
        : 0;
    into.peak[row] = peak;
    into.firstLive[row] = look.firstLive;
    into.lastLive[row] = look.lastLive;
    into.nonFinite[row] = look.nonFinite;
    if (look.min < min) min = look.min;
    if (look.max > max) max = look.max;
    totals.count += finite;
    totals.sumOfSquares += look.sumOfSquares;
    addToHistogram(bytes, at, count, row);
  };

  return { measure, totals: () => addTotals(NO_TOTALS, min <= max ? { ...totals, min, max } : totals) };
}
