/** Divides finite samples, in place, by the RMS of those that are not zero, so that a mute does not count. */
export function balance(samples: Float32Array): void {
  const count = samples.length;
  let sum = 0;
  let live = 0;
  for (let at = 0; at < count; at++) {
    const value = samples[at];
    if (value === 0) continue;
    sum += value * value;
    live++;
  }
  if (live === 0) return;
  for (let at = 0, scale = Math.sqrt(live / sum); at < count; at++) samples[at] *= scale;
}
