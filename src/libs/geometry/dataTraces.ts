import { createInventory, type Inventory, INVENTORY_COLUMNS } from '@/src/libs/segy';
import { inSlices, type Job } from '@/src/utils/job';
import { selectByValue, selectIndexes } from '@/src/utils/selectIndexes';

/** Bytes 29-30 say dead or dummy. Such a trace still fills its cell. */
export function isDead(traceId: number): boolean {
  return traceId === 2 || traceId === 3;
}

/** Time breaks, sweeps, gun and vibrator signals: recorded with the data, but with no place in its geometry. */
export function isAuxiliary(traceId: number): boolean {
  return (traceId >= 4 && traceId <= 10) || (traceId >= 18 && traceId <= 21);
}

/** The traces that have a place in the geometry. */
export interface DataTraces extends Inventory {
  /** The index in the file of one of these traces. */
  traceIndexOf(index: number): number;
  /** The traces left out, by their index in the file. */
  auxiliary: number[];
  unnumbered: number[];
}

/**
 * Traces with inline and crossline both 0 in a survey that does not reach there: padding, or dead traces with
 * blank headers. Binned, they would stretch the grid and hide its real faults.
 */
async function findUnnumbered(inventory: Inventory, isLeftOut: Uint8Array, job: Job): Promise<number[]> {
  const { count, inline, crossline, traceId } = inventory;
  if (!crossline.includes(0)) return [];
  // For each axis, whether any numbered trace is at or below 0, and at or above it.
  let sides = 0;
  const zeros = await selectIndexes(job, count, (from, to, selected) => {
    for (let trace = from; trace < to; trace++) {
      const row = inline[trace];
      const column = crossline[trace];
      if (isLeftOut[trace]) continue;
      if (row === 0 && column === 0) selected.push(trace);
      else sides |= (row <= 0 ? 1 : 0) | (row >= 0 ? 2 : 0) | (column <= 0 ? 4 : 0) | (column >= 0 ? 8 : 0);
    }
  });
  const axesShortOfZero = [sides & 3, sides >> 2].filter((reached) => reached !== 3).length;
  if (sides === 0 || axesShortOfZero === 0 || zeros.length > count / 2) return [];
  // A single line may well be numbered from 0.
  return axesShortOfZero === 2 ? zeros : zeros.filter((trace) => isDead(traceId[trace]));
}

export async function dataTraces(inventory: Inventory, job: Job): Promise<DataTraces> {
  const marked = await selectByValue(job, inventory.traceId, isAuxiliary);
  // A file of nothing but auxiliary traces is about them, or its writer misused the code.
  const auxiliary = marked.length === inventory.count ? [] : marked;
  const isLeftOut = new Uint8Array(inventory.count);
  for (const trace of auxiliary) isLeftOut[trace] = 1;
  const unnumbered = await findUnnumbered(inventory, isLeftOut, job);
  for (const trace of unnumbered) isLeftOut[trace] = 1;
  if (auxiliary.length + unnumbered.length === 0) {
    return { ...inventory, auxiliary, unnumbered, traceIndexOf: (index) => index };
  }

  const kept = await selectByValue(job, isLeftOut, (flag) => flag === 0);
  const traces = createInventory(kept.length, () => new Float64Array(kept.length));
  for (const name of INVENTORY_COLUMNS) {
    await inSlices(job, kept.length, (from, to) => {
      const [source, target, indexes] = [inventory[name], traces[name], kept];
      for (let index = from; index < to; index++) target[index] = source[indexes[index]];
    });
  }
  return { ...traces, auxiliary, unnumbered, traceIndexOf: (index) => kept[index] };
}
