import { bisectRight } from 'd3-array';

import { type Chunk, forEachChunk, pickByValue } from '@/src/libs/columns';
import { indexesFrom, type Inventory, type InventoryColumn } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

/** Some of a file's traces in file order, however many. They are named only a stretch at a time. */
export interface TraceList {
  count: number;
  /** The traces at the places from `from` up to `to`, or to the end of the list. */
  slice(from: number, to: number): Promise<ArrayLike<number>>;
}

export function everyTrace({ count }: Inventory): TraceList {
  return { count, slice: async (from, to) => indexesFrom(from, Math.max(0, Math.min(to, count) - from)) };
}

/** The traces with a value from `least` to `most`. Only a count for each chunk is kept. */
export async function filterTraces(
  inventory: Inventory,
  column: InventoryColumn,
  [least, most]: [number, number],
  job: Job,
): Promise<TraceList> {
  const forEachMatch = (chunk: Chunk<InventoryColumn>, visit: (row: number) => void): void =>
    pickByValue(chunk[column], chunk.count, (value) => value >= least && value <= most, visit);
  const starts = [0];
  let count = 0;
  await forEachChunk(inventory, [column], job, (chunk) => {
    forEachMatch(chunk, () => count++);
    starts.push(count);
  });

  async function slice(from: number, to: number): Promise<number[]> {
    const traces: number[] = [];
    for (let place = from; place < Math.min(to, count);) {
      const number = bisectRight(starts, place) - 1;
      const chunk = await inventory.chunk(number, [column]);
      place = starts[number];
      forEachMatch(chunk, (row) => {
        if (place >= from && place < to) traces.push(chunk.first + row);
        place++;
      });
    }
    return traces;
  }
  return { count, slice };
}
