export interface SampleFormat {
  name: string;
  bytes: number;
  decoded: boolean;
}

export const SAMPLE_FORMATS: Readonly<Record<number, SampleFormat | undefined>> = {
  1: { name: 'IBM float', bytes: 4, decoded: false },
  2: { name: '32-bit integer', bytes: 4, decoded: true },
  3: { name: '16-bit integer', bytes: 2, decoded: true },
  4: { name: 'Fixed point with gain', bytes: 4, decoded: false },
  5: { name: 'IEEE float', bytes: 4, decoded: true },
  6: { name: 'IEEE double', bytes: 8, decoded: false },
  7: { name: '24-bit integer', bytes: 3, decoded: false },
  8: { name: '8-bit integer', bytes: 1, decoded: true },
  9: { name: '64-bit integer', bytes: 8, decoded: false },
  10: { name: '32-bit unsigned integer', bytes: 4, decoded: false },
  11: { name: '16-bit unsigned integer', bytes: 2, decoded: false },
  12: { name: '64-bit unsigned integer', bytes: 8, decoded: false },
  15: { name: '24-bit unsigned integer', bytes: 3, decoded: false },
  16: { name: '8-bit unsigned integer', bytes: 1, decoded: false },
};

/** Every size that a sample has in some format, commonest first. */
export const SAMPLE_SIZES = [4, 2, 1, 8, 3];

export function sampleFormatName(formatCode: number): string {
  return SAMPLE_FORMATS[formatCode]?.name ?? 'Unknown format';
}

/** False too when the samples are not the size that the code implies, since the code is then wrong. */
export function isDecoded(layout: { formatCode: number; bytesPerSample: number }): boolean {
  const format = SAMPLE_FORMATS[layout.formatCode];
  return format !== undefined && format.decoded && format.bytes === layout.bytesPerSample;
}

export function notDecodedMessage(formatCode: number): string {
  return `Sample format ${formatCode} not decoded`;
}
