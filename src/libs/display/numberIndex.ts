import { bisectRight } from 'd3-array';

import type { Inventory, InventoryColumn } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

/** Where the numbers of one inventory column are, so that a line is found without going through every trace. */
export interface NumberIndex {
  /** Each number that occurs, rising. */
  numbers: number[];
  /** In file order. */
  tracesWith(number: number, job: Job): Promise<number[]>;
  numbersOf(traces: number[], job: Job): Promise<number[]>;
}

/** A chunk's numbers as runs that each go by one step. `starts` has one more entry, where the last run ends. */
interface Runs {
  starts: Int32Array;
  firsts: Float64Array;
  steps: Float64Array;
}

interface IndexedChunk {
  min: number;
  max: number;
  /** Null for numbers in so little order that the chunk itself is searched. */
  runs: Runs | null;
}

/** Shorter runs than this, on average, would take too much memory. */
const SHORTEST_RUNS = 16;

function findRuns(values: Float64Array, count: number): Runs | null {
  const [starts, firsts, steps]: number[][] = [[], [], []];
  for (let row = 0; row < count;) {
    if (starts.length > count / SHORTEST_RUNS) return null;
    const step = row + 1 < count ? values[row + 1] - values[row] : 0;
    let expected = values[row];
    starts.push(row);
    firsts.push(expected);
    // Only whole steps add up exactly.
    const taken = Number.isInteger(step) && Number.isInteger(expected) ? step : 0;
    steps.push(taken);
    for (; row < count && values[row] === expected; row++) expected += taken;
  }
  return {
    starts: Int32Array.from([...starts, count]),
    firsts: Float64Array.from(firsts),
    steps: Float64Array.from(steps),
  };
}

/** Goes through the chunks once. What is done stays done if the job is cancelled. */
function createIndexer(inventory: Inventory, column: InventoryColumn) {
  const chunks: IndexedChunk[] = [];
  const seen = new Set<number>();
  // Line after line runs through the same numbers, which need adding only once.
  let added = { low: 0, high: 0, step: 0 };
  let numbers: number[] | undefined;

  function addRun(low: number, high: number, step: number): void {
    if (step === 0) return void seen.add(low);
    const continues =
      step === added.step && (low - added.low) % step === 0 && low <= added.high && high >= added.low;
    if (!continues) added = { low, high: low - step, step };
    while (added.low > low) seen.add((added.low -= step));
    while (added.high < high) seen.add((added.high += step));
  }

  function addChunk(values: Float64Array, count: number): IndexedChunk {
    const runs = findRuns(values, count);
    let [min, max] = [Infinity, -Infinity];
    if (runs) {
      runs.firsts.forEach((first, run) => {
        const last = first + runs.steps[run] * (runs.starts[run + 1] - runs.starts[run] - 1);
        addRun(Math.min(first, last), Math.max(first, last), Math.abs(runs.steps[run]));
        min = Math.min(min, first, last);
        max = Math.max(max, first, last);
      });
    } else {
      for (let row = 0; row < count; row++) {
        const value = values[row];
        seen.add(value);
        if (value < min) min = value;
        if (value > max) max = value;
      }
    }
    return { min, max, runs };
  }

  return async (job: Job) => {
    for (let number = chunks.length; number * inventory.chunkRows < inventory.count; number++) {
      const chunk = await inventory.chunk(number, [column]);
      chunks[number] ??= addChunk(chunk[column], chunk.count);
      await job.checkpoint((number * inventory.chunkRows) / inventory.count);
    }
    return { chunks, numbers: (numbers ??= [...seen].sort((a, b) => a - b)) };
  };
}

function searchRuns({ starts, firsts, steps }: Runs, wanted: number, offset: number, found: number[]): void {
  for (let run = 0, count = firsts.length; run < count; run++) {
    const step = steps[run];
    if (step !== 0) {
      const along = (wanted - firsts[run]) / step;
      if (along >= 0 && along % 1 === 0 && starts[run] + along < starts[run + 1])
        found.push(offset + starts[run] + along);
    } else if (firsts[run] === wanted) {
      for (let row = starts[run]; row < starts[run + 1]; row++) found.push(offset + row);
    }
  }
}

const indexers = new WeakMap<Inventory, Partial<Record<InventoryColumn, ReturnType<typeof createIndexer>>>>();

/** It is built on first use, and kept for as long as the inventory is. */
export async function numberIndex(
  inventory: Inventory,
  column: InventoryColumn,
  job: Job,
): Promise<NumberIndex> {
  if (!indexers.has(inventory)) indexers.set(inventory, {});
  const { chunks, numbers } = await (indexers.get(inventory)![column] ??= createIndexer(inventory, column))(
    job,
  );
  const { chunkRows } = inventory;

  async function valuesOf(number: number, reading: Job): Promise<Float64Array> {
    await reading.checkpoint();
    const chunk = await inventory.chunk(number, [column]);
    return chunk[column].subarray(0, chunk.count);
  }

  return {
    numbers,
    async tracesWith(wanted, reading) {
      const found: number[] = [];
      for (const [number, { min, max, runs }] of chunks.entries()) {
        if (wanted < min || wanted > max) continue;
        if (runs) {
          searchRuns(runs, wanted, number * chunkRows, found);
          await reading.checkpoint();
          continue;
        }
        const values = await valuesOf(number, reading);
        for (let row = values.indexOf(wanted); row >= 0; row = values.indexOf(wanted, row + 1))
          found.push(number * chunkRows + row);
      }
      return found;
    },
    async numbersOf(traces, reading) {
      const found: number[] = [];
      let held = { number: -1, values: new Float64Array() as Float64Array };
      for (const trace of traces) {
        const number = Math.floor(trace / chunkRows);
        const row = trace - number * chunkRows;
        const { runs } = chunks[number];
        if (runs) {
          const run = bisectRight(runs.starts, row) - 1;
          found.push(runs.firsts[run] + runs.steps[run] * (row - runs.starts[run]));
          continue;
        }
        if (held.number !== number) held = { number, values: await valuesOf(number, reading) };
        found.push(held.values[row]);
      }
      return found;
    },
  };
}
