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
function hasOnlyTextLineEnds(bytes: Uint8Array): boolean {
  const isBare = (byte: number, at: number): boolean =>
    byte === LINE_FEED && bytes[at - 1] !== CARRIAGE_RETURN;
  return bytes.includes(LINE_FEED) && !bytes.some(isBare);
}

/** Why the bytes after the last trace, which runs from `lastStart` to `end`, hold no more. Null if there are none. */
export async function unreadCauseOf(
  source: ByteSource,
  { arrangement: { dataEnd }, header, reference }: Candidate,
  lastStart: number,
  end: number,
): Promise<UnreadCause | null> {
  if (end === dataEnd) return null;
  const ownTrailer = header.revision === 2 ? Math.max(0, header.value('trailerRecords')) * TEXT_BYTES : 0;
  for (const offset of new Set([end, Math.min(dataEnd, end + ownTrailer)]))
    if (await startsAnotherFile(source, offset)) return 'secondFile';

  const length = Math.min(BYTES_JUDGED, dataEnd - end);
  const [head, tail] = await Promise.all([source.read(end, length), source.read(dataEnd - length, length)]);
  if (!head.some(Boolean) && !tail.some(Boolean)) return 'padding';
  if (!looksLikeText(head) && hasOnlyTextLineEnds(await source.read(lastStart, BYTES_JUDGED)))
    return 'textMode';
  const isAnotherTrace = (await likenessAt(source, reference, end)) !== 'unlike';
  return isAnotherTrace ? 'cutShort' : 'lostBytes';
}
