import type { Extent } from '@/src/utils/extentOf';

/**
 * Divides values, in place, by the root of the mean of their own power and the `half` powers on either side. A power
 * belongs to one value, or to two if there are twice as many. Gives a range that spans zero and the results.
 */
export function divideByRms(values: Float32Array, powers: Float64Array, half: number): Extent {
  const count = powers.length;
  const reach = Math.min(half, count);
  const width = 2 * reach + 1;
  const isPaired = values.length > count;
  const lastWhole = count - 1 - reach;
  const { max, min, sqrt } = Math;
  const padded = new Float64Array(count + 2 * width);
  padded.set(powers, reach);

  // A running sum would have to subtract, and a huge spike would leave rounding noise greater than the tiny
  // samples after it. So the trace is cut into blocks one window wide: any window is then the tail of one
  // block plus the head of the next, and both are sums without a subtraction.
  const range = { min: 0, max: 0 };
  for (let start = 0; start < count; start += width) {
    for (let index = start + width - 1, tail = 0; index >= start; index--)
      padded[index] = tail += padded[index];
    for (let index = start, end = min(count, start + width), head = 0; index < end; index++) {
      const sum = padded[index] + head;
      head += padded[index + width];
      const size =
        index >= reach && index <= lastWhole ? width : min(count, index + reach + 1) - max(0, index - reach);
      const gain = sum > 0 ? sqrt(size / sum) : 0;
      const at = isPaired ? index + index : index;
      const value = (values[at] *= gain);
      const other = isPaired ? (values[at + 1] *= gain) : value;
      const { min: least, max: greatest } = range;
      if (value > greatest || other > greatest) range.max = max(value, other);
      if (value < least || other < least) range.min = min(value, other);
    }
  }
  return range;
}

/**
 * Divides each sample by the RMS of the `half` samples on either side and itself. The window shrinks at the
 * ends, and samples that are not finite count as zero.
 */
export function applyAgc(samples: Float32Array, half: number): Float32Array {
  const gained = samples.slice();
  const powers = new Float64Array(samples.length);
  for (let index = 0, count = samples.length; index < count; index++) {
    const value = samples[index];
    if (value - value === 0) powers[index] = value * value;
    else gained[index] = 0;
  }
  divideByRms(gained, powers, half);
  return gained;
}
