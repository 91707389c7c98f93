import { randomLcg } from 'd3-random';
import { createNoise3D } from 'simplex-noise';

import type { Place, Reflection } from './earthModel';

export interface Processing {
  sampleIntervalUs: number;
  /** The wavelet's peak frequency at time zero. The earth absorbs the high frequencies, so it falls with time. */
  peakHz: number;
  gain: number;
  /** As a fraction of a typical reflection. */
  noise: number;
}

export const RECORD_MS = 1300;

const SCATTER_STEP_MS = 5;
const scatter = createNoise3D(randomLcg(0.7));

export function samplesPerTrace({ sampleIntervalUs }: Processing): number {
  return (RECORD_MS * 1000) / sampleIntervalUs + 1;
}

/** Weak false reflections that dip both ways and carry over a few traces, as noise does after migration. */
function noiseAt({ along, across }: Place, firstArrivalMs: number, level: number): Reflection[] {
  return Array.from({ length: RECORD_MS / SCATTER_STEP_MS }, (_, index) => {
    const timeMs = index * SCATTER_STEP_MS;
    const dipping = (dip: number): number => scatter(along / 130, across / 130, (timeMs + dip * along) / 14);
    const speckle = scatter(along / 9, across / 9, timeMs / 7);
    const growth = timeMs < firstArrivalMs ? 0.06 : 0.5 + timeMs / 900;
    return { timeMs, strength: level * growth * (dipping(0.17) + dipping(-0.2) + 0.8 * speckle) };
  });
}

/** Sums a zero-phase Ricker wavelet for each reflection. `place` only picks the noise. */
export function renderTrace(reflections: Reflection[], place: Place, processing: Processing): Float64Array {
  const samples = new Float64Array(samplesPerTrace(processing));
  const intervalMs = processing.sampleIntervalUs / 1000;
  const noise = noiseAt(place, reflections[0].timeMs, processing.noise);
  for (const { timeMs, strength } of [...reflections, ...noise]) {
    const periodMs = (1000 + timeMs / 1.7) / processing.peakHz;
    const amplitude = (processing.gain * strength) / (1 + timeMs / 1800);
    const first = Math.max(0, Math.ceil((timeMs - 1.5 * periodMs) / intervalMs));
    const last = Math.min(samples.length - 1, (timeMs + 1.5 * periodMs) / intervalMs);
    for (let index = first; index <= last; index++) {
      const phase = ((Math.PI * (index * intervalMs - timeMs)) / periodMs) ** 2;
      samples[index] += amplitude * (1 - 2 * phase) * Math.exp(-phase);
    }
  }
  return samples;
}
