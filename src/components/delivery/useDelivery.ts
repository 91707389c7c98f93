import { LRUCache } from 'lru-cache';
import { useCallback, useState } from 'react';

import { type TaskState, useServices, useTask } from '@/src/components/shared';
import type { FileRecord } from '@/src/libs/db';
import {
  type DeliveredFile,
  type Delivery,
  deliveryMap,
  deliveryOf,
  factsOf,
  type FileFacts,
} from '@/src/libs/delivery';
import { failureOf, type Library } from '@/src/libs/library';
import type { Plot } from '@/src/libs/plot';
import { CancelledError, type Job } from '@/src/utils/job';

export interface MappedDelivery {
  delivery: Delivery;
  map: Plot | null;
}

/** By all that they are made from, so that a change to one file opens only that one again. */
const known = new LRUCache<string, FileFacts>({ max: 1000 });

async function read(library: Library, record: FileRecord, job: Job): Promise<DeliveredFile['facts']> {
  const key = JSON.stringify({ ...record, name: null, decision: null });
  try {
    const facts = known.get(key) ?? (await factsOf(await library.openFile(record.id), job));
    known.set(key, facts);
    return facts;
  } catch (error) {
    if (error instanceof CancelledError) throw error;
    const { title, reason } = failureOf(error);
    return `${title}. ${reason}`;
  }
}

/** `latest` stays while a newer one is made, so that the screen keeps its place. */
export function useDelivery(records: FileRecord[]): TaskState<MappedDelivery> & { latest?: MappedDelivery } {
  const { library } = useServices();
  const task = useTask(
    useCallback(
      async (job) => {
        const files: DeliveredFile[] = [];
        for (const [at, record] of records.entries()) {
          const part = job.part(at / records.length, (at + 1) / records.length);
          files.push({ ...record, facts: await read(library, record, part) });
          await part.checkpoint(1);
        }
        const delivery = deliveryOf(files);
        return { delivery, map: await deliveryMap(delivery, job.part(1, 1)) };
      },
      [library, records],
    ),
  );
  const [latest, setLatest] = useState<MappedDelivery>();
  if (task.result && task.result !== latest) setLatest(task.result);
  return { ...task, latest };
}
