import type { Inventory } from '@/src/libs/segy';
import { groupByHash } from '@/src/utils/groupByHash';
import { inSlices, type Job } from '@/src/utils/job';
import { selectIndexes } from '@/src/utils/selectIndexes';

import type { Bins } from './binTraces';

const LEAST_REVISITED = 100;

/**
 * More than two traces, and most bins hold several at different offsets. A file written offset by offset may
 * reach the inventory bound early in its second pass, so there the bins that were revisited decide.
 */
export async function areGathers(
  { offset, count }: Inventory,
  bins: Bins,
  isTruncated: boolean,
  job: Job,
): Promise<boolean> {
  const repeats = count - bins.count;
  const needed = (isTruncated && repeats >= LEAST_REVISITED ? Math.min(repeats, bins.count) : bins.count) / 2;
  if (count <= 2 || repeats <= needed) return false;
  const hasSeveralOffsets = new Uint8Array(bins.count);
  let gathers = 0;
  await inSlices(job, count, (from, to) => {
    const { binOfTrace, firstTrace } = bins;
    for (let trace = from; trace < to; trace++) {
      const bin = binOfTrace[trace];
      if (hasSeveralOffsets[bin] || offset[trace] === offset[firstTrace[bin]]) continue;
      hasSeveralOffsets[bin] = 1;
      gathers++;
    }
  });
  return gathers > needed;
}

async function inSharedGroups(groupOf: Int32Array, size: Int32Array, job: Job): Promise<number[]> {
  if (size.length === groupOf.length) return [];
  return selectIndexes(job, groupOf.length, (from, to, selected) => {
    for (let trace = from; trace < to; trace++) if (size[groupOf[trace]] > 1) selected.push(trace);
  });
}

/** The traces that share a bin; in gathers, those that also share offset, source, receiver and identification. */
export async function findDuplicates(
  traces: Inventory,
  bins: Bins,
  isGathers: boolean,
  job: Job,
): Promise<number[]> {
  const { binOfTrace } = bins;
  if (!isGathers) return inSharedGroups(binOfTrace, bins.fold, job);

  const hashes = new Float64Array(traces.count);
  await inSlices(job, traces.count, (from, to) => {
    const { offset, sourceX, sourceY, receiverX, receiverY, traceId } = traces;
    for (let trace = from; trace < to; trace++) {
      // Unrelated primes, so that positions that mirror each other about a midpoint do not cancel.
      const positions =
        sourceX[trace] * 1009 + sourceY[trace] * 7919 + receiverX[trace] * 3571 + receiverY[trace] * 541;
      const hash = binOfTrace[trace] * 1_000_003 + offset[trace] * 104_729 + positions + traceId[trace];
      hashes[trace] = hash & 0x7fffffff;
    }
  });
  const { offset, sourceX, sourceY, receiverX, receiverY, traceId } = traces;
  const key = [binOfTrace, offset, sourceX, sourceY, receiverX, receiverY, traceId];
  const repeats = await groupByHash(hashes, (a, b) => key.every((column) => column[a] === column[b]), job);
  return inSharedGroups(repeats.groupOf, repeats.size, job);
}
