import { createInventory, type Inventory, INVENTORY_COLUMNS } from '@/src/libs/segy';
import { inSlices, type Job } from '@/src/utils/job';
import { selectByValue } from '@/src/utils/selectIndexes';

/** Bytes 29-30 say dead or dummy. Such a trace still fills its cell. */
export function isDead(traceId: number): boolean {
  return traceId === 2 || traceId === 3;
}

/** Time breaks, sweeps, gun and vibrator signals: recorded with the data, but with no place in its geometry. */
export function isAuxiliary(traceId: number): boolean {
  return (traceId >= 4 && traceId <= 10) || (traceId >= 18 && traceId <= 21);
}

/** The inventory without its auxiliary traces. */
export interface DataTraces extends Inventory {
  /** The index in the file of one of these traces. */
  traceIndexOf(index: number): number;
}

export async function dataTraces(inventory: Inventory, job: Job): Promise<DataTraces> {
  const auxiliary = await selectByValue(job, inventory.traceId, isAuxiliary);
  // A file of nothing but auxiliary traces is about them, or its writer misused the code.
  if (auxiliary.length === 0 || auxiliary.length === inventory.count) {
    return { ...inventory, traceIndexOf: (index) => index };
  }

  const kept = await selectByValue(job, inventory.traceId, (traceId) => !isAuxiliary(traceId));
  const traces = createInventory(kept.length, () => new Float64Array(kept.length));
  for (const name of INVENTORY_COLUMNS) {
    await inSlices(job, kept.length, (from, to) => {
      const [source, target, indexes] = [inventory[name], traces[name], kept];
      for (let index = from; index < to; index++) target[index] = source[indexes[index]];
    });
  }
  return { ...traces, traceIndexOf: (index) => kept[index] };
}
