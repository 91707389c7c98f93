import { range } from 'd3-array';

import { pickRows, rowsAt } from '@/src/libs/columns';
import { type HeaderTable, type Inventory, INVENTORY_COLUMNS } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

import { isAuxiliary, isDead } from './traceIds';

/** Runs of neighbouring traces from all through a file, or all of a small one. What most of them show is the bulk. */
export interface TraceSample {
  /** Without the auxiliary traces. */
  traces: HeaderTable;
  /** Without the dead ones too, whose headers are often blank, and without other padding that has blank headers. */
  live: HeaderTable;
  /** The index in the file of each live trace. */
  liveIndexes: number[];
  /** How many of the file's traces each sampled one stands for. */
  weight: number;
  /** A file of nothing but auxiliary traces is about them, or its writer misused the code. */
  isAllAuxiliary: boolean;
}

const RUNS = 32;
const RUN_LENGTH = 48;
const PLACING = ['inline', 'crossline', 'cdp', 'record', 'channel', 'x', 'sourceX', 'receiverX'] as const;
/** With fewer filled headers than this, it is they that are the exception. */
const LEAST_FILLED_SHARE = 0.1;

function sampledIndexes(count: number): number[] {
  if (count <= RUNS * RUN_LENGTH) return range(count);
  const runs = spreadIndexes(Math.floor(count / RUN_LENGTH), RUNS);
  return runs.flatMap((run) => range(run * RUN_LENGTH, (run + 1) * RUN_LENGTH));
}

export async function sampleTraces(inventory: Inventory, job: Job): Promise<TraceSample> {
  const indexes = sampledIndexes(inventory.count);
  const all = await rowsAt(inventory, INVENTORY_COLUMNS, indexes, job);
  const without = (rows: number[], isLeftOut: (traceId: number) => boolean): number[] => {
    const kept = rows.filter((row) => !isLeftOut(all.traceId[row]));
    return kept.length > 0 ? kept : rows;
  };
  const tableOf = (rows: number[]): HeaderTable =>
    rows.length === all.count ? all : pickRows(all, INVENTORY_COLUMNS, rows);
  const data = without(range(all.count), isAuxiliary);
  const alive = without(data, isDead);
  const filled = alive.filter((row) => PLACING.some((name) => all[name][row] !== 0));
  const live = filled.length >= Math.max(8, LEAST_FILLED_SHARE * alive.length) ? filled : alive;
  return {
    traces: tableOf(data),
    live: tableOf(live),
    liveIndexes: live.map((row) => indexes[row]),
    weight: inventory.count / Math.max(1, all.count),
    isAllAuxiliary: all.traceId.every(isAuxiliary),
  };
}
