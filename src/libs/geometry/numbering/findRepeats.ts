import { isUniform, type Table } from '@/src/libs/columns';
import type { Inventory, InventoryColumn } from '@/src/libs/segy';
import { inSlices, type Job } from '@/src/utils/job';

import { keyColumns } from '../kinds/keys';
import type { Survey } from '../Survey';
import type { Bins } from './binTraces';
import { forEachPlaced, type Placing } from './placeTraces';

/** Picks, from the columns that it names, the traces that have a twin anywhere in the file. */
export interface Repeats {
  columns: InventoryColumn[];
  pickFrom(chunk: Table<InventoryColumn>, cells: Int32Array, pick: (row: number) => void): void;
}

// No whole multiples of these add up to nothing, so different values do not give the same sum.
const WEIGHTS = [2, 3, 5, 7, 11, 13, 17, 19].map(Math.sqrt);
const CELL_WEIGHT = Math.PI / 1e4;
const SLOTS_PER_TRACE = 1.2;
const SLOTS_PER_STEP = 2 ** 16;

/**
 * Traces are twins when they share a cell and all that tells traces in a cell apart. Each is summed up in one double,
 * so ten million take 100 MB in any order. Null when there are none.
 */
export async function findRepeats(
  inventory: Inventory,
  survey: Placing & Pick<Survey, 'toldApartBy'>,
  bins: Bins,
  job: Job,
): Promise<Repeats | null> {
  const { keys, numbering, toldApartBy } = survey;
  if (!keys || bins.count === bins.dataTraces) return null;
  const { fold } = bins;
  const columns = numbering ? toldApartBy : [...keyColumns(keys), ...toldApartBy];
  if (columns.length === 0) {
    return {
      columns,
      pickFrom(_, cells, pick) {
        for (let row = 0, count = cells.length, held = fold; row < count; row++)
          if (held[cells[row]] > 1) pick(row);
      },
    };
  }

  // Values are taken from those of a trace in the middle, which keeps the digits in which they differ.
  const middle = await inventory.chunk(Math.floor(inventory.count / 2 / inventory.chunkRows), columns);
  const origins = columns.map((name) => middle[name][middle.count >> 1]);
  const size = Math.ceil(SLOTS_PER_TRACE * Math.min(bins.dataTraces, 2 * (bins.dataTraces - bins.count))) + 1;
  // 0 marks a free slot. New memory is slow at its first touch, and the first chunk would touch all of it in one step.
  const table = new Float64Array(size);
  await inSlices(job, size, (from, to) => table.fill(0, from, to), SLOTS_PER_STEP);
  let isRepeated: Uint8Array | null = null;

  /** Of the traces that share a cell, visits those whose sum is in the table, and enters the others. */
  function look(
    chunk: Table<InventoryColumn>,
    cells: Int32Array,
    visit: (row: number, slot: number) => void,
  ): void {
    const count = cells.length;
    const sums = new Float64Array(count);
    const words = new Uint32Array(sums.buffer);
    columns.forEach((name, at) => {
      const [values, origin, weight, into] = [chunk[name], origins[at], WEIGHTS[at], sums];
      if (values[0] === origin && isUniform(values)) return;
      for (let row = 0, end = count; row < end; row++) into[row] += (values[row] - origin) * weight;
    });
    for (let row = 0, slots = table, slotCount = size, held = fold; row < count; row++) {
      const cell = cells[row];
      if (!(held[cell] > 1)) continue;
      const sum = (sums[row] += cell * CELL_WEIGHT) || Number.MIN_VALUE;
      // The sum's bits scatter the slots, however large it is.
      // The cell moves the slot by itself too, so that sums which meet by chance in different cells never touch.
      let slot = ((words[2 * row] + words[2 * row + 1] + cell * 7919) % slotCount) | 0;
      while (slots[slot] !== sum && slots[slot] !== 0) if (++slot === slotCount) slot = 0;
      if (slots[slot] === sum) visit(row, slot);
      else slots[slot] = sum;
    }
  }

  await forEachPlaced(inventory, survey, columns, job, (chunk, cells) =>
    look(chunk, cells, (_, slot) => void ((isRepeated ??= new Uint8Array(size))[slot] = 1)),
  );
  return (
    isRepeated && {
      columns,
      pickFrom: (chunk, cells, pick) => look(chunk, cells, (row, slot) => isRepeated![slot] && pick(row)),
    }
  );
}
