import type { Job } from '@/src/utils/job';

import type { Layout } from '../layout/Layout';
import { SAMPLE_FORMATS } from '../sampleFormats';
import type { Segy } from '../Segy';
import { findMislabel } from './findMislabel';

export interface DecodingRequest {
  /** Decode a format that import leaves alone. */
  decode: boolean;
  /** The user named the format, so it is decoded as named, whatever the samples look like. */
  isFormatGiven: boolean;
}

export function isDecoded(layout: Pick<Layout, 'decodedAs'>): boolean {
  return layout.decodedAs !== null;
}

/** False too when the samples are not the size that the code implies, since the code is then wrong. */
function hasDecoder({ sampleFormat, bytesPerSample }: Layout): boolean {
  const format = SAMPLE_FORMATS[sampleFormat];
  return Boolean(format?.decoder) && format?.bytes === bytesPerSample;
}

/** The samples are not decoded, and would be if the user asked. */
export function canDecode(layout: Layout): boolean {
  return !isDecoded(layout) && hasDecoder(layout);
}

export type Decoding = Pick<Layout, 'decodedAs' | 'evidentFormat'>;

/** The format that an opened file's samples are read as. */
export async function chooseDecoding(
  segy: Segy,
  { decode, isFormatGiven }: DecodingRequest,
  job: Job,
): Promise<Decoding> {
  const { layout } = segy;
  if (!hasDecoder(layout)) return { decodedAs: null, evidentFormat: null };
  const evidentFormat = isFormatGiven ? null : await findMislabel(segy, job);
  const isWanted = decode || isFormatGiven || SAMPLE_FORMATS[layout.sampleFormat]?.isDecodedOnImport;
  return { decodedAs: isWanted ? (evidentFormat ?? layout.sampleFormat) : null, evidentFormat };
}
