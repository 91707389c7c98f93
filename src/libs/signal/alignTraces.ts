import { greatest, range } from 'd3-array';
import FFT from 'fft.js';

import type { Job } from '@/src/utils/job';

export interface Alignment {
  /** In samples, and positive when the second of each pair is later. */
  lag: number;
  /** At that lag, from -1 to 1. */
  correlation: number;
}

const STEPS_PER_SAMPLE = 20;

/** Without its mean and with an energy of 1, so that every trace has one vote. Null if it does not vary. */
function normalised(trace: Float64Array): Float64Array | null {
  const { length } = trace;
  const out = new Float64Array(length);
  let [sum, energy] = [0, 0];
  // From the first sample, so that a constant trace comes out as exactly nothing.
  for (let at = 0; at < length; at++) sum += out[at] = trace[at] - trace[0];
  for (let at = 0, mean = sum / length; at < length; at++) energy += (out[at] -= mean) * out[at];
  if (!(energy > 0 && energy < Infinity)) return null;
  for (let at = 0, scale = 1 / Math.sqrt(energy); at < length; at++) out[at] *= scale;
  return out;
}

/** The energy of the samples that still overlap the other trace once `cut` are lost at the start, or at the end if negative. */
function energyLeft(traces: Float64Array[], cut: number): number {
  let energy = traces.length;
  for (const trace of traces) {
    const lost = cut < 0 ? trace.subarray(cut) : trace.subarray(0, cut);
    for (let at = 0; at < lost.length; at++) energy -= lost[at] * lost[at];
  }
  return energy;
}

/** The one lag at which pairs of finite traces, each pair of one length, are most alike or most opposite. */
export async function alignTraces(pairs: Float64Array[][], job: Job): Promise<Alignment | null> {
  const live = pairs.map((pair) => pair.map(normalised)).filter((pair) => pair.every(Boolean));
  if (live.length === 0) return null;
  const [firsts, seconds] = [0, 1].map((side) => live.map((pair) => pair[side]!));
  const longest = Math.max(...firsts.map(({ length }) => length));
  // Room for a lag of half the length to wrap round nothing.
  const size = 2 ** Math.ceil(Math.log2(1.5 * longest + 1));
  const fft = new FFT(size);
  const padded = new Float64Array(size);
  const [a, b, cross] = range(3).map(() => new Float64Array(2 * size));
  for (const [at, first] of firsts.entries()) {
    padded.fill(0).set(first);
    fft.realTransform(a, padded);
    padded.set(seconds[at]);
    fft.realTransform(b, padded);
    for (let real = 0; real <= size; real += 2) {
      cross[real] += a[real] * b[real] + a[real + 1] * b[real + 1];
      cross[real + 1] += a[real] * b[real + 1] - a[real + 1] * b[real];
    }
    await job.checkpoint(at / firsts.length);
  }
  fft.completeSpectrum(cross);
  fft.inverseTransform(a, cross);
  const reach = longest >> 1;
  const whole = greatest(range(-reach, reach + 1), (lag) => Math.abs(a[2 * ((lag + size) % size)]))!;

  // Between samples, as the band-limited signal that they stand for.
  function sumAt(lag: number): number {
    let sum = cross[0] + cross[size] * Math.cos(Math.PI * lag);
    for (let real = 2, turn = (Math.PI * lag) / size, { cos, sin } = Math; real < size; real += 2)
      sum += 2 * (cross[real] * cos(turn * real) - cross[real + 1] * sin(turn * real));
    return sum / size;
  }
  const near = range(-STEPS_PER_SAMPLE / 2, STEPS_PER_SAMPLE / 2 + 1).map(
    (step) => whole + step / STEPS_PER_SAMPLE,
  );
  const lag = greatest(near, (one) => Math.abs(sumAt(one)))!;
  const energy = Math.sqrt(energyLeft(firsts, -whole) * energyLeft(seconds, whole));
  return { lag, correlation: Math.max(-1, Math.min(1, sumAt(lag) / energy)) || 0 };
}
