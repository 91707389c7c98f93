import type { Extent } from '@/src/utils/extentOf';

import { type Decoder, ibmFloats, integers24, integers64, nativeValues } from './samples/decoders';

export interface SampleFormat {
  name: string;
  bytes: number;
  /** Null for a format that cannot be decoded. */
  decoder: Decoder | null;
  /** Import decodes it unasked; the others wait for the user. */
  isDecodedOnImport?: true;
  /** What an integer format can hold. */
  limits?: Extent;
}

function signed(bits: number, decoder: Decoder): SampleFormat {
  const limits = { min: -(2 ** (bits - 1)), max: 2 ** (bits - 1) - 1 };
  return { name: `${bits}-bit integer`, bytes: bits / 8, decoder, limits };
}

function unsigned(bits: number, decoder: Decoder): SampleFormat {
  const limits = { min: 0, max: 2 ** bits - 1 };
  return { name: `${bits}-bit unsigned integer`, bytes: bits / 8, decoder, limits };
}

export const IBM_FLOAT = 1;
export const IEEE_FLOAT = 5;

export const SAMPLE_FORMATS: Readonly<Record<number, SampleFormat | undefined>> = {
  1: { name: 'IBM float', bytes: 4, decoder: ibmFloats },
  2: { ...signed(32, nativeValues('Int32')), isDecodedOnImport: true },
  3: { ...signed(16, nativeValues('Int16')), isDecodedOnImport: true },
  4: { name: 'Fixed point with gain', bytes: 4, decoder: null },
  5: { name: 'IEEE float', bytes: 4, decoder: nativeValues('Float32'), isDecodedOnImport: true },
  6: { name: 'IEEE double', bytes: 8, decoder: nativeValues('Float64') },
  7: signed(24, integers24({ isSigned: true })),
  8: { ...signed(8, nativeValues('Int8')), isDecodedOnImport: true },
  9: signed(64, integers64('i8')),
  10: unsigned(32, nativeValues('Uint32')),
  11: unsigned(16, nativeValues('Uint16')),
  12: unsigned(64, integers64('u8')),
  15: unsigned(24, integers24({ isSigned: false })),
  16: unsigned(8, nativeValues('Uint8')),
};

/** Every size that a sample has in some format, commonest first. */
export const SAMPLE_SIZES = [4, 2, 1, 8, 3];

export function sampleFormatName(formatCode: number): string {
  return SAMPLE_FORMATS[formatCode]?.name ?? 'Unknown format';
}

export function notDecodedMessage(formatCode: number): string {
  return `Sample format ${formatCode} not decoded`;
}
