import type { Layout } from '../layout/Layout';
import { SAMPLE_FORMATS } from '../sampleFormats';
import type { Samples } from './decoders';

/** All that it takes to read a file's samples. */
export type SampleEncoding = Pick<Layout, 'decodedAs' | 'byteOrder' | 'bytesPerSample'>;

/**
 * Decodes `count` samples that begin at byte `at` into `out`, taking every `step`th. Values are as stored, NaN
 * included. Only a Float64Array holds every IBM float and 32-bit integer exactly.
 */
export function decodeSamples(
  view: DataView,
  at: number,
  count: number,
  { decodedAs, byteOrder, bytesPerSample }: SampleEncoding,
  out: Samples,
  step: number = 1,
): void {
  const decoder = decodedAs === null ? null : SAMPLE_FORMATS[decodedAs]?.decoder;
  if (!decoder) throw new Error('The samples of this file are not decoded');
  decoder(view, at, step * bytesPerSample, count, byteOrder === 'little', out);
}
