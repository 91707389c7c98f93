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
 * They are not enough for a 32-bit integer, or for an IBM float, which they can put 6% out: see `finerValues`.
 */
interface SampleCodes {
  codes: Uint16Array;
  first: number;
  stride: number;
}

export function hasCodes({ decodedAs }: SampleFormat): boolean {
  return decodedAs === 5 || decodedAs === 3 || decodedAs === 11;
}

/** IBM floats and 32-bit integers, whose low half counts even steps up from what their code gives. */
function hasSteps({ decodedAs }: SampleFormat): boolean {
  return decodedAs === 1 || decodedAs === 2 || decodedAs === 10;
}

export const hasTables = (format: SampleFormat): boolean => hasCodes(format) || hasSteps(format);

export function codesOf({ bytes, format }: SampleRun): SampleCodes {
  const stride = format.bytesPerSample / 2;
  const codes = new Uint16Array(bytes.buffer, bytes.byteOffset, bytes.length / 2);
  return { codes, first: format.byteOrder === 'little' ? stride - 1 : 0, stride };
}

export const CODE_COUNT = 0x10000;
const tables = new Map<string, Float32Array>();

function remembered(key: string, make: () => Float32Array): Float32Array {
  if (!tables.has(key)) tables.set(key, make());
  return tables.get(key)!;
}

/** A sample for each code, in which the other bytes are all `filler`. Those that are not finite become zero. */
function decodeCodes(format: SampleFormat, filler: number): Float32Array {
  const bytes = new Uint8Array(CODE_COUNT * format.bytesPerSample).fill(filler);
  const { codes, first, stride } = codesOf({ bytes, format });
  for (let code = 0; code < CODE_COUNT; code++) codes[first + code * stride] = code;
  const values = new Float32Array(CODE_COUNT);
  decodeSamples(viewOf(bytes), 0, CODE_COUNT, format, values);
  for (let code = 0; code < CODE_COUNT; code++) if (values[code] * 0 !== 0) values[code] = 0;
  return values;
}

/** The value of each code. */
export function codeValues(format: SampleFormat): Float32Array {
  return remembered(`${format.decodedAs} ${format.byteOrder}`, () => decodeCodes(format, 0));
}

/** Where a code is not enough, a sample is its code's value, plus its code's step times its other half's count. */
export function finerValues(format: SampleFormat): { steps: Float32Array; counts: Float32Array } | null {
  if (!hasSteps(format)) return null;
  const steps = remembered(`${format.decodedAs} ${format.byteOrder} steps`, () => {
    const values = codeValues(format);
    return decodeCodes(format, 0x80).map((raised, code) => (raised - values[code]) / 0x8080);
  });
  return { steps, counts: codeValues({ ...format, decodedAs: 11, bytesPerSample: 2 }) };
}
