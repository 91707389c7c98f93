import type { Extent } from '@/src/utils/extentOf';

import { codesOf, codeValues, type SampleRun } from './sampleCodes';

/**
 * Writes the least and the greatest of every `bucket` samples (4 or more) to `out`, in the order in which they occur, so
 * that the result is a shorter trace which has lost no peak. Widens `range` to hold them all.
 */
export function keepExtremes(run: SampleRun, bucket: number, out: Float32Array, range: Extent): void {
  const { codes, first, stride } = codesOf(run);
  const values = codeValues(run.format);
  const end = codes.length;
  const span = bucket * stride;
  let { min: least, max: greatest } = range;
  for (let at = first, written = 0; at < end; written += 2) {
    let low = values[codes[at]];
    let high = low;
    let rising = true;
    const stop = at + span;
    // Most buckets hold four samples, and writing those out saves a fifth of the time on an interpreter.
    // Past the trace's end a value is undefined, which is neither greater nor less than any other.
    let value = values[codes[(at += stride)]];
    if (value > high) {
      high = value;
      rising = true;
    } else if (value < low) {
      low = value;
      rising = false;
    }
    value = values[codes[(at += stride)]];
    if (value > high) {
      high = value;
      rising = true;
    } else if (value < low) {
      low = value;
      rising = false;
    }
    value = values[codes[(at += stride)]];
    if (value > high) {
      high = value;
      rising = true;
    } else if (value < low) {
      low = value;
      rising = false;
    }
    for (at += stride; at < stop; at += stride) {
      value = values[codes[at]];
      if (value > high) {
        high = value;
        rising = true;
      } else if (value < low) {
        low = value;
        rising = false;
      }
    }
    if (rising) {
      out[written] = low;
      out[written + 1] = high;
    } else {
      out[written] = high;
      out[written + 1] = low;
    }
    if (low < least) least = low;
    if (high > greatest) greatest = high;
  }
  range.min = least;
  range.max = greatest;
}
