import { useCallback, useState } from 'react';

import { type OpenedFile, type TaskState, useTask } from '@/src/components/shared';
import { forEachChunk, pickByValue, rowsAt, type Table } from '@/src/libs/columns';
import { indexesFrom, type Inventory, INVENTORY_BOUND, locateTraces } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

const SHOWN = ['inline', 'crossline', 'x', 'y', 'scalar', 'offset'] as const;

/** The rows of the table: no more than a list can scroll through. */
export interface InventoryPage {
  traces: ArrayLike<number>;
  values: Table<(typeof SHOWN)[number] | 'sampleCount'>;
  /** How many traces pass the filter, or null if there is none. */
  matching: number | null;
}

export const PAGE_ROWS = INVENTORY_BOUND;

async function findInlines(inventory: Inventory, from: number, to: number, job: Job) {
  const traces: number[] = [];
  let matching = 0;
  await forEachChunk(inventory, ['inline'], job, ({ inline, count, first }) =>
    pickByValue(
      inline,
      count,
      (value) => value >= from && value <= to,
      (row) => matching++ < PAGE_ROWS && traces.push(first + row),
    ),
  );
  return { traces, matching };
}

/** The traces in a range of inlines, or else those from `first`. The last page stays until the next is ready. */
export function useInventoryPage(
  { segy, inventory }: OpenedFile,
  { from, to }: { from: number; to: number },
  first: number,
): [InventoryPage | undefined, TaskState<void>] {
  const [page, setPage] = useState<InventoryPage>();
  const task = useTask(
    useCallback(
      async (job) => {
        const { traces, matching } =
          from === -Infinity && to === Infinity
            ? { traces: indexesFrom(first, Math.min(PAGE_ROWS, inventory.count - first)), matching: null }
            : await findInlines(inventory, from, to, job);
        const { sampleCount } = await locateTraces(segy, traces);
        const values = { ...(await rowsAt(inventory, SHOWN, traces)), sampleCount };
        await job.checkpoint();
        setPage({ traces, values, matching });
      },
      [segy, inventory, from, to, first],
    ),
  );
  return [page, task];
}
