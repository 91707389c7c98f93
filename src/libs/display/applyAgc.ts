/**
 * Divides each sample by the RMS of the `half` samples on either side and itself. The window shrinks at the
 * ends, and samples that are not finite count as zero.
 */
export function applyAgc(samples: Float32Array, half: number): Float32Array {
  const count = samples.length;
  const width = 2 * half + 1;
  const { sqrt } = Math;

  // A running sum would have to subtract, and a huge spike would leave rounding noise greater than the tiny
  // samples after it. So the trace is cut into blocks one window wide: any window is then the tail of one
  // block plus the head of the next, and both are sums without a subtraction.
  const tails = new Float64Array(count);
  for (let start = 0; start < count; start += width) {
    let sum = 0;
    for (let index = Math.min(count, start + width) - 1; index >= start; index--) {
      const value = samples[index];
      if (value - value === 0) sum += value * value;
      else samples[index] = 0;
      tails[index] = sum;
    }
  }

  const gained = new Float32Array(count);
  let head = 0;
  for (let index = 0; index < half && index < count; index++) head += samples[index] * samples[index];
  let index = 0;
  for (; index <= half && index < count; index++) {
    const last = index + half;
    if (last < count) head += samples[last] * samples[last];
    if (head > 0) gained[index] = samples[index] * sqrt((last < count ? last + 1 : count) / head);
  }
  while (index < count) {
    // The windows that begin after a block's first sample, up to the one that is the whole next block.
    const nextBlock = index + width - 1;
    const end = Math.min(count, nextBlock + 1);
    head = 0;
    for (; index < end; index++) {
      const first = index - half;
      const last = index + half;
      let size = width;
      if (last < count) {
        const value = samples[last];
        head += value * value;
      } else size = count - first;
      const sum = index < nextBlock ? tails[first] + head : head;
      if (sum > 0) gained[index] = samples[index] * sqrt(size / sum);
    }
  }
  return gained;
}
