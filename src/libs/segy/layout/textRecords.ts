import type { ByteSource } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';

import { FILE_HEADER_BYTES, TEXT_BYTES } from '../sizes';
import { decodeDetected, looksLikeText } from '../text/detectEncoding';
import type { FileHeader } from './readFileHeader';

const MOST_RECORDS_SEARCHED = 1000;
const END_TEXT = /\(\(\s*SEG\s*:\s*End\s*Text\s*\)\)/i;

async function recordAt(source: ByteSource, offset: number, job: Job): Promise<Uint8Array | null> {
  await job.checkpoint();
  return offset + TEXT_BYTES <= source.size ? source.read(offset, TEXT_BYTES) : null;
}

/** The number of records from `offset` up to and including the EndText stanza, or 0 if there is none. */
export async function countToEndText(source: ByteSource, offset: number, job: Job): Promise<number> {
  for (let count = 0; count < MOST_RECORDS_SEARCHED; count++) {
    const record = await recordAt(source, offset + count * TEXT_BYTES, job);
    if (!record) break;
    if (END_TEXT.test(decodeDetected(record))) return count + 1;
  }
  return 0;
}

/** The number of text records in a row between two offsets, counted from `from` towards `to`. */
export async function countTextRecords(
  source: ByteSource,
  from: number,
  to: number,
  job: Job,
): Promise<number> {
  const most = Math.min(MOST_RECORDS_SEARCHED, Math.floor(Math.abs(to - from) / TEXT_BYTES));
  for (let count = 0; count < most; count++) {
    const offset = from < to ? from + count * TEXT_BYTES : from - (count + 1) * TEXT_BYTES;
    const record = await recordAt(source, offset, job);
    if (!record || !looksLikeText(record)) return count;
  }
  return most;
}

/** The trailer records that the header counts, if the first is there to see, and the text records at the end. */
export async function trailerCounts(source: ByteSource, header: FileHeader, job: Job): Promise<number[]> {
  const headerEnd = header.textOffset + FILE_HEADER_BYTES;
  const declared = header.revision === 2 ? header.value('trailerRecords') : 0;
  const start = source.size - declared * TEXT_BYTES;
  const isThere = declared > 0 && start >= headerEnd && looksLikeText(await source.read(start, TEXT_BYTES));
  return [...(isThere ? [declared] : []), await countTextRecords(source, source.size, headerEnd, job)];
}
