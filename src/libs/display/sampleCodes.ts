import { decodeSamples, type SampleEncoding } from '@/src/libs/segy';
import { viewOf } from '@/src/utils/byteSource';

export type SampleFormat = SampleEncoding;

/** Part of a trace in memory. */
export interface SampleRun {
  bytes: Uint8Array;
  format: SampleFormat;
}

/** What a Float32Array holds: every device that runs the app is little-endian. */
export const NATIVE_FLOAT: SampleFormat = { decodedAs: 5, byteOrder: 'little', bytesPerSample: 4 };

/**
 * Sixteen bits say enough about a sample to place it within a pixel: all of a 16-bit integer, or a float to
 * within 1%. On an interpreter, looking those bits up in a table is much quicker than decoding.
 * An IBM float has no codes, since its top 16 bits can be 6% out, or say nothing if it is unnormalised.
 */
interface SampleCodes {
  codes: Uint16Array;
  first: number;
  stride: number;
}

export function hasCodes({ decodedAs }: SampleFormat): boolean {
  return decodedAs === 5 || decodedAs === 3 || decodedAs === 11;
}

export function codesOf({ bytes, format }: SampleRun): SampleCodes {
  const stride = format.bytesPerSample / 2;
  const codes = new Uint16Array(bytes.buffer, bytes.byteOffset, bytes.length / 2);
  return { codes, first: format.byteOrder === 'little' ? stride - 1 : 0, stride };
}

export const CODE_COUNT = 0x10000;
const tables = new Map<string, Float32Array>();

/** The value of each code, with zero for those that are not finite. */
export function codeValues(format: SampleFormat): Float32Array {
  const key = `${format.decodedAs} ${format.byteOrder}`;
  const known = tables.get(key);
  if (known) return known;

  const bytes = new Uint8Array(CODE_COUNT * format.bytesPerSample);
  const { codes, first, stride } = codesOf({ bytes, format });
  for (let code = 0; code < CODE_COUNT; code++) codes[first + code * stride] = code;
  const values = new Float32Array(CODE_COUNT);
  decodeSamples(viewOf(bytes), 0, CODE_COUNT, format, values);
  for (let code = 0; code < CODE_COUNT; code++) if (values[code] * 0 !== 0) values[code] = 0;
  tables.set(key, values);
  return values;
}
