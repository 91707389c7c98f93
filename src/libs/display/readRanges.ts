import { type ByteSource, readAtLeast } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';

/** Byte offsets, the end left out. An empty range is skipped. */
interface ByteRange {
  start: number;
  end: number;
}

// A read costs about as much as carrying this many bytes that nobody wants.
const WIDEST_GAP = 128 * 1024;
const BLOCK_BYTES = 2 * 1024 * 1024;
const BYTES_PER_STEP = 64 * 1024;

/** Visits each range in turn, as a place in a block at an even address. Near neighbours share a read. */
export async function readRanges(
  source: ByteSource,
  ranges: ByteRange[],
  job: Job,
  visit: (index: number, block: Uint8Array, at: number) => void,
): Promise<void> {
  for (let first = 0, next = 1; first < ranges.length; first = next++) {
    let { start, end } = ranges[first];
    if (end <= start) continue;
    for (; next < ranges.length; next++) {
      const range = ranges[next];
      if (range.end <= range.start) continue;
      if (range.start < end || range.start - end > WIDEST_GAP || range.end - start > BLOCK_BYTES) break;
      end = range.end;
    }

    const bytes = await readAtLeast(source, start, end - start);
    const block = bytes.byteOffset % 2 === 0 ? bytes : new Uint8Array(bytes);
    for (let index = first, visited = 0; index < next; index++) {
      const range = ranges[index];
      if (range.end <= range.start) continue;
      visit(index, block, range.start - start);
      visited += range.end - range.start;
      if (visited < BYTES_PER_STEP) continue;
      visited = 0;
      await job.checkpoint();
    }
    source.release?.(bytes);
    await job.checkpoint();
  }
}
