import type { Job } from '@/src/utils/job';
import { forEachListedRange, planBlocks, readBlocks, WIDEST_GAP } from '@/src/utils/readBlocks';

import { fixedTraceStart, knownHeaderBytes, traceStride } from '../layout/Layout';
import { indexesFrom, locateTraces } from '../locateTraces';
import type { Segy } from '../Segy';

/** Trace headers in memory, evenly spaced from byte 0. */
export interface HeaderBlock {
  bytes: Uint8Array;
  stride: number;
  count: number;
  little: boolean;
  hasExtension: boolean;
}

const MOST_GATHERED = 2048;

function blockOf({ layout }: Segy, bytes: Uint8Array, stride: number, count: number): HeaderBlock {
  return { bytes, stride, count, little: layout.byteOrder === 'little', hasExtension: layout.hasExtension };
}

/** The headers of some traces, gathered in the order given. A negative index gives zeros. */
export async function readHeaders(segy: Segy, indexes: ArrayLike<number>, job: Job): Promise<HeaderBlock> {
  const stride = knownHeaderBytes(segy.layout);
  const bytes = new Uint8Array(indexes.length * stride);
  const { start: starts } = await locateTraces(segy, indexes);
  const ranges = Array.from(starts, (start) => ({ start, end: start && start + stride }));
  await forEachListedRange(segy.source, ranges, job, (row, block, at) =>
    bytes.set(block.subarray(at, at + stride), row * stride),
  );
  return blockOf(segy, bytes, stride, indexes.length);
}

/** The trace's 240-byte header, followed by extension 1 where the file has it. */
export async function readTraceHeader(segy: Segy, index: number): Promise<Uint8Array> {
  const { start } = await locateTraces(segy, [index]);
  return segy.source.read(start[0], knownHeaderBytes(segy.layout));
}

/** Visits the headers of `count` traces from `first`, a block at a time. A block is gone after its visit. */
export async function forEachHeaderBlock(
  segy: Segy,
  first: number,
  count: number,
  job: Job,
  visit: (block: HeaderBlock, firstRow: number) => void | Promise<void>,
): Promise<void> {
  const { source, layout, traces } = segy;
  const stride = traceStride(layout);
  if (traces || stride > WIDEST_GAP) {
    for (let row = 0; row < count; row += MOST_GATHERED) {
      await visit(
        await readHeaders(segy, indexesFrom(first + row, Math.min(MOST_GATHERED, count - row)), job),
        row,
      );
      await job.checkpoint(row / count);
    }
    return;
  }
  // Short traces of one length are evenly spaced as they lie.
  const startOf = (row: number): number => fixedTraceStart(layout, first + row);
  const plan = planBlocks({ count, startOf, endOf: (row) => startOf(row) + knownHeaderBytes(layout) });
  await readBlocks(source, plan, job, async (bytes, { from, to }) => {
    await visit(blockOf(segy, bytes, stride, to - from), from);
    await job.checkpoint(to / count);
  });
}
