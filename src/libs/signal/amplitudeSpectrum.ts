import { greatestIndex } from 'd3-array';
import FFT from 'fft.js';

import type { Job } from '@/src/utils/job';

export interface Spectrum {
  /** From 0 to the Nyquist frequency. In Hz for an interval in ms, and otherwise in cycles per 1,000 of its unit. */
  frequencies: Float64Array;
  /** 0 at the peak. */
  decibels: Float64Array;
  peakFrequency: number;
}

const TAPERED_SHARE = 0.1;
const FEWEST_POINTS = 256;
const FLOOR_DB = -200;

/** The trace without its mean, and with each end brought to zero by half a cosine. */
function taper(trace: ArrayLike<number>, out: Float64Array): void {
  const count = trace.length;
  let sum = 0;
  for (let at = 0; at < count; at++) sum += out[at] = trace[at] * 0 === 0 ? trace[at] : 0;
  for (let at = 0, mean = sum / count; at < count; at++) out[at] -= mean;
  for (let at = 0, length = TAPERED_SHARE * (count - 1); at < length; at++) {
    const weight = 0.5 - 0.5 * Math.cos((Math.PI * at) / length);
    out[at] *= weight;
    out[count - 1 - at] *= weight;
  }
  out.fill(0, count);
}

/** The mean amplitude spectrum of some traces of any lengths, or null if none of them varies. NaN counts as zero. */
export async function amplitudeSpectrum(
  traces: ArrayLike<number>[],
  intervalMs: number,
  job: Job,
): Promise<Spectrum | null> {
  const size = 2 ** Math.ceil(Math.log2(Math.max(FEWEST_POINTS, ...traces.map(({ length }) => length))));
  const fft = new FFT(size);
  const [padded, transform] = [new Float64Array(size), new Float64Array(2 * size)];
  const sums = new Float64Array(size / 2 + 1);
  for (const trace of traces) {
    taper(trace, padded);
    fft.realTransform(transform, padded);
    for (let bin = 0, { sqrt } = Math; bin < sums.length; bin++) {
      const real = transform[2 * bin];
      const imaginary = transform[2 * bin + 1];
      sums[bin] += sqrt(real * real + imaginary * imaginary);
    }
    await job.checkpoint();
  }

  const peak = greatestIndex(sums)!;
  if (!(sums[peak] > 0)) return null;
  const frequencies = sums.map((_, bin) => (1000 * bin) / (size * intervalMs));
  return {
    frequencies,
    decibels: sums.map((sum) => Math.max(FLOOR_DB, 20 * Math.log10(sum / sums[peak]))),
    peakFrequency: frequencies[peak],
  };
}

/** The lowest and the highest frequency within `dropDb` of the peak. A notch between them does not end the band. */
export function bandwidthOf({ frequencies, decibels }: Spectrum, dropDb: number): [number, number] {
  const within = frequencies.filter((_, bin) => decibels[bin] >= -dropDb);
  return [within[0], within[within.length - 1]];
}
