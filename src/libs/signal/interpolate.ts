/** A value between samples is made from this many on each side. */
export const SINC_REACH = 8;
const TAPS = 2 * SINC_REACH;
/** The places between two samples for which weights are kept. Halves, thirds, quarters, fifths and sixths are among them. */
const PHASES = 960;

const sinc = (x: number): number => (x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x));

function lanczosWeights(): Float32Array {
  const table = new Float32Array(PHASES * TAPS);
  for (let phase = 0; phase < PHASES; phase++) {
    const row = Array.from({ length: TAPS }, (_, tap) => {
      const distance = tap + 1 - SINC_REACH - phase / PHASES;
      return sinc(distance) * sinc(distance / SINC_REACH);
    });
    const sum = row.reduce((total, weight) => total + weight);
    table.set(
      row.map((weight) => weight / sum),
      phase * TAPS,
    );
  }
  return table;
}

let knownWeights: Float32Array | undefined;

/** A band-limited trace's values at `count` places, `step` samples apart from `first`. At a sample, it is that sample. */
export function interpolate(samples: Float32Array, first: number, step: number, count: number): Float32Array {
  const weights = (knownWeights ??= lanczosWeights());
  const out = new Float32Array(count);
  const last = samples.length - 1;
  for (let index = 0; index < count; index++) {
    const place = ((first + index * step) * PHASES + 0.5) | 0;
    const phase = place % PHASES;
    const before = (place - phase) / PHASES;
    if (phase === 0) {
      out[index] = samples[before > last ? last : before];
      continue;
    }
    let sum = 0;
    for (let tap = 0, at = before + 1 - SINC_REACH; tap < TAPS; tap++, at++)
      sum += weights[phase * TAPS + tap] * samples[at < 0 ? 0 : at > last ? last : at];
    out[index] = sum;
  }
  return out;
}
