import { readAtLeast } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';

import { knownHeaderBytes, type Layout, traceStride } from '../layout/Layout';
import { BLOCK_BYTES, LONG_TRACE_BYTES } from '../layout/walkTraces';
import { readTraceHeader, type Segy, traceStart } from '../Segy';
import { INVENTORY_BOUND } from '../sizes';

/** Trace headers in memory, evenly spaced from byte 0. */
export interface HeaderBlock {
  bytes: Uint8Array;
  stride: number;
  count: number;
  little: boolean;
  hasExtension: boolean;
}

const MOST_HEADERS_PER_BLOCK = 4096;
const LONG_TRACES_PER_BLOCK = 64;

export function scannedCount({ layout }: Pick<Segy, 'layout'>): number {
  return Math.min(layout.traceCount, INVENTORY_BOUND);
}

export function isInventoryTruncated({ traceCount, traceCountIsLowerBound }: Layout): boolean {
  return traceCountIsLowerBound || traceCount > INVENTORY_BOUND;
}

function blockOf({ layout }: Segy, bytes: Uint8Array, stride: number, count: number): HeaderBlock {
  return { bytes, stride, count, little: layout.byteOrder === 'little', hasExtension: layout.hasExtension };
}

function packed(segy: Segy, count: number, headerOf: (index: number) => Uint8Array): HeaderBlock {
  const stride = knownHeaderBytes(segy.layout);
  const bytes = new Uint8Array(count * stride);
  for (let index = 0; index < count; index++) bytes.set(headerOf(index), index * stride);
  return blockOf(segy, bytes, stride, count);
}

/** The headers of the given traces, with one read for each. */
export async function readHeaders(segy: Segy, traceIndexes: number[]): Promise<HeaderBlock> {
  const headers = await Promise.all(traceIndexes.map((index) => readTraceHeader(segy, index)));
  return packed(segy, headers.length, (index) => headers[index]);
}

/** The headers of as many traces from `first` on as one read should take, and none from `end` on. */
export async function readHeaderBlock(segy: Segy, first: number, end: number): Promise<HeaderBlock> {
  const { source, layout, traces } = segy;
  const start = traceStart(segy, first);
  const traceBytes = (traceStart(segy, end) - start) / (end - first);
  if (traceBytes >= LONG_TRACE_BYTES) {
    const length = Math.min(end - first, LONG_TRACES_PER_BLOCK);
    return readHeaders(
      segy,
      Array.from({ length }, (_, index) => first + index),
    );
  }

  let count = Math.min(end - first, MOST_HEADERS_PER_BLOCK, Math.floor(BLOCK_BYTES / traceBytes));
  while (traceStart(segy, first + count - 1) - start > 2 * BLOCK_BYTES) count = Math.ceil(count / 2);
  const headerBytes = knownHeaderBytes(layout);
  const length = traceStart(segy, first + count - 1) - start + headerBytes;
  const bytes = await readAtLeast(source, start, length);
  if (!traces) return blockOf(segy, bytes, traceStride(layout), count);
  const block = packed(segy, count, (index) => {
    const at = traces.starts[first + index] - start;
    return bytes.subarray(at, at + headerBytes);
  });
  source.release?.(bytes);
  return block;
}

/** Visits the headers of every trace up to the inventory bound, a block at a time. A block is gone after its visit. */
export async function forEachHeaderBlock(
  segy: Segy,
  job: Job,
  visit: (block: HeaderBlock, firstIndex: number) => void | Promise<void>,
): Promise<void> {
  const end = scannedCount(segy);
  for (let first = 0; first < end;) {
    const block = await readHeaderBlock(segy, first, end);
    await visit(block, first);
    segy.source.release?.(block.bytes);
    first += block.count;
    await job.checkpoint(first / end);
  }
}
