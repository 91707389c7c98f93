import type { ByteSource } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';

import { TEXT_BYTES } from '../sizes';
import { decodeDetected, looksLikeText } from '../text/detectEncoding';

const MOST_RECORDS_SEARCHED = 1000;
const END_TEXT = /\(\(\s*SEG\s*:\s*End\s*Text\s*\)\)/i;

async function recordAt(source: ByteSource, offset: number, job: Job): Promise<Uint8Array | null> {
  await job.checkpoint();
  return offset + TEXT_BYTES <= source.size ? source.read(offset, TEXT_BYTES) : null;
}

/** The number of records from `offset` up to and including the EndText stanza, or null if there is none. */
export async function countToEndText(source: ByteSource, offset: number, job: Job): Promise<number | null> {
  for (let count = 0; count < MOST_RECORDS_SEARCHED; count++) {
    const record = await recordAt(source, offset + count * TEXT_BYTES, job);
    if (!record) break;
    if (END_TEXT.test(decodeDetected(record))) return count + 1;
  }
  return null;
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
