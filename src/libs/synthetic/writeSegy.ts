import { decodeText, type StandardEncoding } from '@/src/libs/segy';
import { viewOf } from '@/src/utils/byteSource';

import { encodeSample, SAMPLE_BYTES } from './encodeSample';

type StoredType = 'u1' | 'i2' | 'i4' | 'u8' | 'f4' | 'f8';

/**
 * Header values by start byte, counted from 1. A bare number takes the width that the standard gives those
 * bytes. The writer keeps its own byte positions, so that it does not share the reader's mistakes.
 */
export type HeaderValues = Record<number, number | [type: StoredType, value: number]>;

export interface TraceSpec {
  header?: HeaderValues;
  /** Values for the first additional header, each with its type. */
  extension?: HeaderValues;
  /** Zeros of the file's length when left out. */
  samples?: ArrayLike<number>;
}

export interface SegySpec {
  samplesPerTrace: number;
  traces: TraceSpec[];
  formatCode?: number;
  /** For a format code that the standard does not have. */
  bytesPerSample?: number;
  sampleIntervalUs?: number;
  byteOrder?: 'big' | 'little';
  revision?: 0 | 1 | 2 | 2.1;
  encoding?: StandardEncoding;
  text?: string[];
  extendedText?: string[][];
  trailer?: string[][];
  extraHeaders?: number;
  /** Bytes between the last text record and the first trace. */
  padding?: number;
  /** Written last, over what the other options put in the binary header. */
  binary?: HeaderValues;
}

const FOUR_BYTE_SPANS = [
  [1, 28],
  [37, 68],
  [73, 88],
  [181, 200],
  [3201, 3212],
  [3261, 3300],
  [3529, 3532],
];
const EVERY_BYTE = Uint8Array.from({ length: 256 }, (_, byte) => byte);

function put(view: DataView, at: number, type: StoredType, value: number, little: boolean): void {
  if (type === 'u1') view.setUint8(at, value);
  else if (type === 'i2') view.setInt16(at, value, little);
  else if (type === 'i4') view.setInt32(at, value, little);
  else if (type === 'f4') view.setFloat32(at, value, little);
  else if (type === 'f8') view.setFloat64(at, value, little);
  else view.setBigUint64(at, BigInt(value), little);
}

function putValues(bytes: Uint8Array, values: HeaderValues, little: boolean): void {
  const view = viewOf(bytes);
  for (const [key, entry] of Object.entries(values)) {
    const start = Number(key);
    const isWide = FOUR_BYTE_SPANS.some(([from, to]) => start >= from && start <= to);
    const [type, value] = typeof entry === 'number' ? ([isWide ? 'i4' : 'i2', entry] as const) : entry;
    put(view, start - 1, type, value, little);
  }
}

function encode(text: string, encoding: StandardEncoding): Uint8Array {
  const characters = decodeText(EVERY_BYTE, encoding);
  return Uint8Array.from(text, (character) => characters.indexOf(character));
}

function textRecord(lines: string[], { encoding = 'ebcdic' }: Pick<SegySpec, 'encoding'>): Uint8Array {
  const cards = lines.map((line) => line.padEnd(80).slice(0, 80));
  return encode(cards.join('').padEnd(3200), encoding);
}

function concatenate(parts: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  parts.reduce((at, part) => (whole.set(part, at), at + part.length), 0);
  return whole;
}

/** Everything before the first trace. With `writeTrace`, this writes files too large to hold in memory. */
export function writeFileHeader(spec: Omit<SegySpec, 'traces'>): Uint8Array {
  const {
    samplesPerTrace,
    sampleIntervalUs = 4000,
    revision = 1,
    extendedText = [],
    extraHeaders = 0,
    padding = 0,
  } = spec;
  const header = new Uint8Array(3600);
  header.set(textRecord(spec.text ?? ['C 1 SYNTHETIC DATA'], spec));
  const revision2: HeaderValues = {
    3269: samplesPerTrace,
    3273: ['f8', sampleIntervalUs],
    3297: 0x01020304,
    3507: [revision === 2 ? 'i4' : 'i2', extraHeaders],
    3521: ['u8', padding && 3600 + 3200 * extendedText.length + padding],
    3529: spec.trailer?.length ?? 0,
  };
  const values: HeaderValues = {
    3217: Number.isInteger(sampleIntervalUs) ? sampleIntervalUs : 0,
    3221: samplesPerTrace <= 0xffff ? samplesPerTrace : 0,
    3225: spec.formatCode ?? 5,
    3255: 1,
    3501: ['u1', Math.floor(revision)],
    3502: ['u1', revision === 2.1 ? 1 : 0],
    3505: extendedText.length,
    ...(revision >= 2 ? revision2 : {}),
    ...spec.binary,
  };
  putValues(header, values, spec.byteOrder === 'little');
  return concatenate([
    header,
    ...extendedText.map((lines) => textRecord(lines, spec)),
    new Uint8Array(padding),
  ]);
}

export function writeTrace(
  spec: Omit<SegySpec, 'traces'>,
  { header, extension, samples }: TraceSpec,
): Uint8Array {
  const { formatCode = 5, sampleIntervalUs = 4000, extraHeaders = 0 } = spec;
  const little = spec.byteOrder === 'little';
  const size = spec.bytesPerSample ?? SAMPLE_BYTES[formatCode] ?? 4;
  const count = samples?.length ?? spec.samplesPerTrace;
  const samplesAt = 240 * (1 + extraHeaders);
  const bytes = new Uint8Array(samplesAt + count * size);

  const stated = {
    115: count <= 0xffff ? count : 0,
    117: Number.isInteger(sampleIntervalUs) ? sampleIntervalUs : 0,
  };
  putValues(bytes, { 29: 1, ...stated, ...header }, little);
  if (extraHeaders > 0) {
    putValues(bytes.subarray(240), extension ?? {}, little);
    bytes.set(encode('SEG00001', spec.encoding ?? 'ebcdic'), 472);
  }

  const view = viewOf(bytes);
  const form = { formatCode, size, little };
  for (let index = 0; samples && index < count; index++)
    encodeSample(view, samplesAt + index * size, samples[index], form);
  return bytes;
}

export function writeSegy(spec: SegySpec): Uint8Array {
  return concatenate([
    writeFileHeader(spec),
    ...spec.traces.map((trace) => writeTrace(spec, trace)),
    ...(spec.trailer ?? []).map((lines) => textRecord(lines, spec)),
  ]);
}
