import type { Extent } from '@/src/utils/extentOf';

import { divideByRms } from './applyAgc';
import { codesOf, codeValues, finerValues, NATIVE_FLOAT, type SampleRun } from './sampleCodes';
import { SMALLEST_BUCKET } from './tileGrid';

/** With this many samples on either side, a window of whole buckets gives nearly every gain to within 2%. */
export const SHORTEST_AGC_HALF = 30 * SMALLEST_BUCKET;

/**
 * The extremes of every four samples, and their sum of squares if there is a place for it. This loop is most of the
 * time that a large picture takes, so it is written out for an interpreter: four comparisons, and no call.
 */
function reduceFours(run: SampleRun, out: Float32Array, powers?: Float64Array): Extent {
  const { codes, first, stride } = codesOf(run);
  const values = codeValues(run.format);
  const { steps, counts } = finerValues(run.format) ?? {};
  const toRest = 1 - 2 * first;
  const range = { min: 0, max: 0 };
  for (
    let atA = first, end = codes.length, span = 4 * stride, written = 0;
    atA < end;
    atA += span, written += 2
  ) {
    const atB = atA + stride;
    const atC = atB + stride;
    const atD = atC + stride;
    let a, b, c, d;
    if (steps) {
      const codeA = codes[atA];
      const codeB = codes[atB];
      const codeC = codes[atC];
      const codeD = codes[atD];
      a = values[codeA] + steps[codeA] * counts![codes[atA + toRest]];
      b = values[codeB] + steps[codeB] * counts![codes[atB + toRest]];
      c = values[codeC] + steps[codeC] * counts![codes[atC + toRest]];
      d = values[codeD] + steps[codeD] * counts![codes[atD + toRest]];
    } else {
      a = values[codes[atA]];
      b = values[codes[atB]];
      c = values[codes[atC]];
      d = values[codes[atD]];
    }
    if (powers) powers[written / 2] = (a * a + b * b + c * c + d * d) / 4;

    let earlyLow = a;
    let earlyHigh = b;
    if (a > b) {
      earlyLow = b;
      earlyHigh = a;
    }
    let lateLow = c;
    let lateHigh = d;
    if (c > d) {
      lateLow = d;
      lateHigh = c;
    }
    if (lateHigh > earlyHigh) {
      if (lateHigh > range.max) range.max = lateHigh;
      if (lateLow < earlyLow) {
        if (lateLow < range.min) range.min = lateLow;
        out[written] = c;
        out[written + 1] = d;
      } else {
        if (earlyLow < range.min) range.min = earlyLow;
        out[written] = earlyLow;
        out[written + 1] = lateHigh;
      }
    } else {
      if (earlyHigh > range.max) range.max = earlyHigh;
      if (lateLow < earlyLow) {
        if (lateLow < range.min) range.min = lateLow;
        out[written] = earlyHigh;
        out[written + 1] = lateLow;
      } else {
        if (earlyLow < range.min) range.min = earlyLow;
        out[written] = a;
        out[written + 1] = b;
      }
    }
  }
  return range;
}

/** Repeats a run's last sample until it has `count`. */
function paddedTo(count: number, { bytes, format }: SampleRun): SampleRun {
  const size = format.bytesPerSample;
  if (bytes.length === count * size) return { bytes, format };
  const padded = new Uint8Array(count * size);
  padded.set(bytes);
  for (let at = bytes.length; at < padded.length; at++) padded[at] = padded[at - size];
  return { bytes: padded, format };
}

/**
 * The least and the greatest of every `bucket` samples (4, 8, 16...), in the order in which they occur: a shorter
 * trace which has lost no peak. The range spans them and zero. With `agcHalf`, every four samples share one AGC gain.
 */
export function keepExtremes(
  run: SampleRun,
  bucket: number,
  agcHalf = 0,
): { extremes: Float32Array; range: Extent } {
  const count = run.bytes.length / run.format.bytesPerSample;
  const fours = Math.ceil(count / SMALLEST_BUCKET);
  const extremes = new Float32Array(2 * fours);
  const powers = agcHalf > 0 ? new Float64Array(fours) : undefined;
  let range = reduceFours(paddedTo(fours * SMALLEST_BUCKET, run), extremes, powers);
  if (powers) {
    // Padding has no power, and a bucket's own samples reach one and a half to either side of its middle.
    powers[fours - 1] *= count / SMALLEST_BUCKET - (fours - 1);
    range = divideByRms(extremes, powers, Math.round((agcHalf - 1.5) / SMALLEST_BUCKET));
  }
  if (bucket === SMALLEST_BUCKET) return { extremes, range };
  return keepExtremes({ bytes: new Uint8Array(extremes.buffer), format: NATIVE_FLOAT }, bucket / 2);
}
