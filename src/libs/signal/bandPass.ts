/** The frequencies at which amplitude is halved: in Hz for an interval in ms. */
export type Band = [low: number, high: number];

export const nyquistOf = (intervalMs: number): number => 500 / intervalMs;

/** After this many samples the filter has forgotten where it began. */
export function settlingSamples([low]: Band, intervalMs: number): number {
  return Math.ceil(3000 / (low * intervalMs));
}

/** A second-order Butterworth section, by the bilinear transform. `side` is 1 for a low-pass, -1 for a high-pass. */
function section(corner: number, intervalMs: number, side: 1 | -1) {
  const share = corner / nyquistOf(intervalMs);
  if (share >= 1) return { gain: side > 0 ? 1 : 0, b1: 0, b2: 0, a1: 0, a2: 0 };
  const warped = Math.tan((Math.PI * share) / 2);
  const square = warped * warped;
  const scale = 1 / (1 + Math.SQRT2 * warped + square);
  return {
    gain: side > 0 ? square * scale : scale,
    b1: 2 * side,
    b2: 1,
    a1: 2 * (square - 1) * scale,
    a2: (1 - Math.SQRT2 * warped + square) * scale,
  };
}

/**
 * Filters finite samples in place, forwards and then backwards, so that no event moves. Each side falls by 24 dB an
 * octave, and a high corner at or past the Nyquist frequency cuts nothing.
 */
export function bandPass(samples: Float32Array, [low, high]: Band, intervalMs: number): void {
  const { gain: lowCutGain, a1: c1, a2: c2 } = section(low, intervalMs, -1);
  const { gain: highCutGain, b1, b2, a1, a2 } = section(high, intervalMs, 1);
  const gain = lowCutGain * highCutGain;
  const count = samples.length;
  for (const step of [1, -1]) {
    const [first, end] = step > 0 ? [0, count] : [count - 1, -1];
    // As if the first value had always held, so that a bias does not ring.
    const bias = samples[first];
    let [s1, s2, t1, t2] = [0, 0, 0, 0];
    for (let at = first; at !== end; at += step) {
      const x = samples[at] - bias;
      const y = x + s1;
      s1 = s2 - 2 * x - c1 * y;
      s2 = x - c2 * y;
      const z = y + t1;
      t1 = t2 + b1 * y - a1 * z;
      t2 = b2 * y - a2 * z;
      samples[at] = gain * z;
    }
  }
}
