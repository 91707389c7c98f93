import { readValue, type ValueType } from '../fields/HeaderField';
import { IBM_UNITS } from './ibmFloat';

export type Samples = Float32Array | Float64Array;

/** Decodes `count` samples into `out`, the first at byte `at` and each next one `by` bytes further. */
export type Decoder = (
  view: DataView,
  at: number,
  by: number,
  count: number,
  little: boolean,
  out: Samples,
) => void;

// Each decoder has its own loop: on an interpreter, a call for each sample would double the time.

export const ibmFloats: Decoder = (view, at, by, count, little, out) => {
  const units = IBM_UNITS;
  for (let i = 0; i < count; i++, at += by) {
    const word = view.getInt32(at, little);
    out[i] = (word & 0xffffff) * units[word >>> 24];
  }
};

/** For the types that a DataView reads itself. */
export function nativeValues(type: `Float${32 | 64}` | `${'Int' | 'Uint'}${8 | 16 | 32}`): Decoder {
  const read = DataView.prototype[`get${type}`];
  return (view, at, by, count, little, out) => {
    // As a method of the view it is a third quicker than through `call`.
    const reader = view as DataView & { read: (at: number, little: boolean) => number };
    reader.read = read;
    for (let i = 0; i < count; i++, at += by) out[i] = reader.read(at, little);
  };
}

export function integers24({ isSigned }: { isSigned: boolean }): Decoder {
  const sign = isSigned ? 0x800000 : 0;
  return (view, at, by, count, little, out) => {
    const bytes = new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
    const toLow = little ? -1 : 1;
    for (let i = 0, middle = at + 1; i < count; i++, middle += by) {
      out[i] = (((bytes[middle - toLow] << 16) | (bytes[middle] << 8) | bytes[middle + toLow]) ^ sign) - sign;
    }
  };
}

/** Beyond 2^53 a value is rounded to the nearest double. */
export function integers64(type: Extract<ValueType, 'i8' | 'u8'>): Decoder {
  return (view, at, by, count, little, out) => {
    for (let i = 0; i < count; i++, at += by) out[i] = readValue(view, at, type, little);
  };
}
