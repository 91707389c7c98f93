import type { Job } from '@/src/utils/job';
import { forEachRange, planBlocks, type Ranges, readBlocks, WIDEST_GAP } from '@/src/utils/readBlocks';
import { sortedBy } from '@/src/utils/sortedBy';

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
const LONGEST_RUN = 2 ** 20;

function blockOf({ layout }: Segy, bytes: Uint8Array, stride: number, count: number): HeaderBlock {
  return { bytes, stride, count, little: layout.byteOrder === 'little', hasExtension: layout.hasExtension };
}

/** The rows that name a trace, in the file's order. */
function rowsInFileOrder(indexes: ArrayLike<number>): Int32Array {
  const { length } = indexes;
  const rows = new Int32Array(length);
  let [count, last, isRising] = [0, 0, true];
  for (let row = 0; row < length; row++) {
    const index = indexes[row];
    if (index < 0) continue;
    if (index < last) isRising = false;
    last = index;
    rows[count++] = row;
  }
  return isRising ? rows.subarray(0, count) : sortedBy(rows.subarray(0, count), indexes);
}

/** Where each run of near neighbours begins among `rows`, and last where they end. */
function runsOf(rows: Int32Array, starts: Float64Array): number[] {
  const bounds: number[] = [];
  for (let at = 0, { length } = rows, runStart = -Infinity, last = 0; at < length; at++) {
    const start = starts[rows[at]];
    if (start - last > WIDEST_GAP || start - runStart > LONGEST_RUN) {
      bounds.push(at);
      runStart = start;
    }
    last = start;
  }
  return [...bounds, rows.length];
}

/** The headers of some traces, gathered in the order given. A negative index gives zeros. */
export async function readHeaders(segy: Segy, indexes: ArrayLike<number>, job: Job): Promise<HeaderBlock> {
  const stride = knownHeaderBytes(segy.layout);
  const bytes = new Uint8Array(indexes.length * stride);
  const { start: starts } = await locateTraces(segy, indexes);
  const rows = rowsInFileOrder(indexes);
  await job.checkpoint();
  const bounds = runsOf(rows, starts);
  const runs: Ranges = {
    count: bounds.length - 1,
    startOf: (run) => starts[rows[bounds[run]]],
    endOf: (run) => starts[rows[bounds[run + 1] - 1]] + stride,
  };
  await forEachRange(segy.source, runs, job.part(0, 0), (run, { buffer, byteOffset }, runAt) => {
    const shift = byteOffset + runAt - runs.startOf(run);
    for (let at = bounds[run], end = bounds[run + 1]; at < end; at++) {
      const row = rows[at];
      bytes.set(new Uint8Array(buffer, starts[row] + shift, stride), row * stride);
    }
  });
  return blockOf(segy, bytes, stride, indexes.length);
}

/** Some of a block's headers, without copying them. */
export function partOfBlock(block: HeaderBlock, from: number, to: number): HeaderBlock {
  return { ...block, bytes: block.bytes.subarray(from * block.stride, to * block.stride), count: to - from };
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
