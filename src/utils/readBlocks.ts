import { type ByteSource, readAtLeast } from './byteSource';
import type { Job } from './job';

/** Byte offsets, the end left out. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Ranges that rise through the source, however many. */
export interface Ranges {
  count: number;
  startOf(index: number): number;
  endOf(index: number): number;
}

/** One read, which holds the ranges from `from` up to `to`. */
export interface Block extends ByteRange {
  from: number;
  to: number;
}

export const BLOCK_BYTES = 4 * 2 ** 20;
/** A read costs about as much as carrying this many bytes that nobody wants. */
export const WIDEST_GAP = 64 * 2 ** 10;
const MOST_RANGES = 4096;
const MOST_READS_AHEAD = 16;
const BYTES_PER_STEP = 64 * 2 ** 10;

/** Near neighbours share a read. The number that fit is found by halving, so no loop visits every range. */
export function* planBlocks({ count, startOf, endOf }: Ranges): Generator<Block> {
  for (let from = 0; from < count;) {
    const start = startOf(from);
    const room = endOf(from) - start + WIDEST_GAP;
    const fits = (taken: number): boolean =>
      endOf(from + taken - 1) - start <= Math.min(BLOCK_BYTES, taken * room - WIDEST_GAP);
    let [taken, tooMany] = [1, Math.min(MOST_RANGES, count - from) + 1];
    while (tooMany - taken > 1) {
      const tried = Math.min(2 * taken, (taken + tooMany) >> 1);
      if (fits(tried)) taken = tried;
      else tooMany = tried;
    }
    yield { start, end: endOf(from + taken - 1), from, to: (from += taken) };
  }
}

/**
 * Reads each planned block and hands it over; its bytes are gone after the visit. Small blocks are asked for several
 * at a time, so a plan that follows from what was just read must pass 1 as `readsAhead`.
 */
export async function readBlocks<Planned extends ByteRange>(
  source: ByteSource,
  plan: Iterator<Planned>,
  job: Job,
  visit: (bytes: Uint8Array, block: Planned) => void | Promise<void>,
  readsAhead: number = MOST_READS_AHEAD,
): Promise<void> {
  const asked: { block: Planned; reading: Promise<Uint8Array> }[] = [];
  for (let bytesAsked = 0; ;) {
    while (asked.length < readsAhead && bytesAsked < BLOCK_BYTES / 2) {
      const { done, value: block } = plan.next();
      if (done) break;
      const reading = readAtLeast(source, block.start, block.end - block.start);
      // It is awaited in its turn, unless the job ends first.
      reading.catch(() => {});
      asked.push({ block, reading });
      bytesAsked += block.end - block.start;
    }
    const next = asked.shift();
    if (!next) return;
    const bytes = await next.reading;
    await visit(bytes, next.block);
    source.release?.(bytes);
    bytesAsked -= bytes.length;
    await job.checkpoint();
  }
}

/** Visits each range, as a place in a block at an even address. */
export function forEachRange(
  source: ByteSource,
  ranges: Ranges,
  job: Job,
  visit: (index: number, block: Uint8Array, at: number) => void,
): Promise<void> {
  return readBlocks(source, planBlocks(ranges), job, async (bytes, { start, from, to }) => {
    const block = bytes.byteOffset % 2 === 0 ? bytes : new Uint8Array(bytes);
    for (let index = from, stepStart = 0, { startOf, count } = ranges; index < to; index++) {
      const at = startOf(index) - start;
      visit(index, block, at);
      if (at - stepStart < BYTES_PER_STEP) continue;
      stepStart = at;
      await job.checkpoint(index / count);
    }
  });
}

/** The same for a list in any order, which is visited in the source's. An empty range is skipped. */
export function forEachListedRange(
  source: ByteSource,
  list: ByteRange[],
  job: Job,
  visit: (index: number, block: Uint8Array, at: number) => void,
): Promise<void> {
  const order = list.flatMap(({ start, end }, index) => (end > start ? index : []));
  if (order.some((index, at) => list[index].start < list[order[at - 1]]?.start))
    order.sort((a, b) => list[a].start - list[b].start);
  const ranges: Ranges = {
    count: order.length,
    startOf: (at) => list[order[at]].start,
    endOf: (at) => list[order[at]].end,
  };
  return forEachRange(source, ranges, job.part(0, 0), (at, block, offset) => visit(order[at], block, offset));
}
