import type { ByteSource } from '@/src/utils/byteSource';

import { SAMPLE_FORMATS } from '../sampleFormats';
import { FILE_HEADER_BYTES, TEXT_BYTES } from '../sizes';
import { looksLikeText } from '../text/detectEncoding';
import { likenessAt } from './compareHeaders';
import type { Candidate } from './gatherEvidence';
import type { UnreadCause } from './Layout';
import { fileHeadersOf } from './readFileHeader';

const BYTES_JUDGED = 32_768;
const [LINE_FEED, CARRIAGE_RETURN] = [0x0a, 0x0d];

export async function startsAnotherFile(source: ByteSource, offset: number): Promise<boolean> {
  const bytes = await source.read(offset, FILE_HEADER_BYTES);
  if (bytes.length < FILE_HEADER_BYTES) return false;
  return fileHeadersOf(bytes).some(
    ({ opensWithText, sampleFormat, declared }) =>
      opensWithText && SAMPLE_FORMATS[sampleFormat] && declared.samplesPerTrace > 0,
  );
}

/** In binary data only one line feed in 256 follows a carriage return. After a text-mode transfer all do. */
export async function wasSentAsText(source: ByteSource, from: number): Promise<boolean> {
  const bytes = await source.read(from, BYTES_JUDGED);
  const isBare = (byte: number, at: number): boolean =>
    byte === LINE_FEED && bytes[at - 1] !== CARRIAGE_RETURN;
  return bytes.includes(LINE_FEED) && !bytes.some(isBare);
}

/** Why the bytes after the last trace, which runs from `lastStart` to `end`, hold no more. Null if there are none. */
export async function unreadCauseOf(
  source: ByteSource,
  { arrangement: { dataEnd }, header, reference }: Pick<Candidate, 'arrangement' | 'header' | 'reference'>,
  lastStart: number,
  end: number,
  isUnderOneTrace: boolean,
): Promise<UnreadCause | null> {
  if (end === dataEnd) return null;
  const length = Math.min(BYTES_JUDGED, dataEnd - end);
  const [head, tail] = await Promise.all([source.read(end, length), source.read(dataEnd - length, length)]);
  // The first file may end with its trailer, or with padding.
  const ownTrailer = header.revision === 2 ? header.value('trailerRecords') * TEXT_BYTES : 0;
  for (const gap of new Set([0, ownTrailer, head.findIndex(Boolean)]))
    if (gap >= 0 && end + gap < dataEnd && (await startsAnotherFile(source, end + gap))) return 'secondFile';
  if (!head.some(Boolean) && !tail.some(Boolean)) return 'padding';
  if (!looksLikeText(head) && (await wasSentAsText(source, lastStart))) return 'textMode';
  const isAnotherTrace = isUnderOneTrace && (await likenessAt(source, reference, end)) !== 'unlike';
  return isAnotherTrace ? 'cutShort' : 'lostBytes';
}
