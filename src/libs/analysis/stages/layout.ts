import { type Columns, type ColumnStore, rowsAt, type StoredTable } from '@/src/libs/columns';
import {
  indexesFrom,
  type Layout,
  LOCATION_COLUMNS,
  locateTrace,
  type LocationColumn,
  openSegy,
  walkOn,
} from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

import { segyOf } from '../opened';
import { type Progress, reachOf, type Stage, type StageRecord } from '../Stage';
import { MOST_TRACES, TooManyTracesError } from '../wholeFile';

async function storeLocations(
  store: ColumnStore,
  traces: Columns<LocationColumn>,
  job: Job,
): Promise<StoredTable> {
  let table = store.newTable();
  while (table.count < traces.count) {
    await job.checkpoint();
    const indexes = indexesFrom(table.count, Math.min(store.chunkRows, traces.count - table.count));
    table = await store.append(table, LOCATION_COLUMNS, await rowsAt(traces, LOCATION_COLUMNS, indexes));
  }
  return table;
}

export async function findLayout(
  { source, store, options }: Progress,
  job: Job,
  lengthsVary?: true,
): Promise<Omit<StageRecord<'layout'>, 'key'>> {
  const { layout, traces } = await openSegy(source, options.overrides, job, lengthsVary);
  const table = traces && (await storeLocations(store, traces, job));
  return {
    reach: reachOf(layout.traceCount, layout),
    result: { layout, table, wasWalked: !!(lengthsVary || table) },
  };
}

export const layoutStage: Stage<'layout'> = {
  name: 'layout',
  version: 1,
  activity: 'Finding the traces',
  inputs: ({ options }) => [options.overrides],
  cost: (layout) => (layout.variableLength ? readingCost(layout) : 0),
  async step(progress, before, _, job) {
    if (!before) return findLayout(progress, job);
    // Only traces that differ in length are left to find, past the inventory bound.
    if (before.layout.traceCount >= MOST_TRACES) throw new TooManyTracesError();
    const walked = await locateTrace(segyOf(progress), before.layout.traceCount - 1);
    const done = walked.start / before.layout.fileSize;
    const { layout, rows } = await walkOn(
      { ...segyOf(progress), layout: before.layout },
      progress.store.chunkRows,
      job.part(done, done),
    );
    const table =
      rows.count > 0 ? await progress.store.append(before.table!, LOCATION_COLUMNS, rows) : before.table;
    return { reach: reachOf(layout.traceCount, layout), result: { ...before, layout, table } };
  },
};

/** A pass over the file, at about a byte a nanosecond. */
export function readingCost({ samplesPerTrace, bytesPerSample }: Layout): number {
  return 1 + Math.min(samplesPerTrace * bytesPerSample, 2 ** 16) / 1000;
}

/** All of the layout that says where a header or a sample is. An override that changes none of it rereads nothing. */
export function placementOf({ records }: Progress): unknown[] | null {
  if (!records.layout) return null;
  const { layout } = records.layout.result;
  const { byteOrder, firstTraceOffset, extraHeaders, hasExtension, bytesPerSample, samplesPerTrace } = layout;
  const extent = layout.variableLength ? 'varying' : layout.traceCount;
  return [
    layoutStage.version,
    byteOrder,
    firstTraceOffset,
    extraHeaders,
    hasExtension,
    bytesPerSample,
    samplesPerTrace,
    extent,
  ];
}
