/**
 * `count` values, `step` samples apart from the place `first`. Between samples they lie on a straight line, and where
 * several samples share a value the largest is kept, so that no spike is lost.
 */
export function resample(samples: Float32Array, first: number, step: number, count: number): Float32Array {
  const out = new Float32Array(count);
  const last = samples.length - 1;
  const { abs, ceil, floor, max, min } = Math;
  for (let index = 0; index < count; index++) {
    const place = min(last, first + index * step);
    if (step <= 1) {
      const before = floor(place);
      out[index] = samples[before] + (place - before) * (samples[min(last, before + 1)] - samples[before]);
      continue;
    }
    for (let at = max(0, ceil(place - step / 2)); at < place + step / 2 && at <= last; at++)
      if (abs(samples[at]) > abs(out[index])) out[index] = samples[at];
  }
  return out;
}
