import type { Columns } from '@/src/libs/columns';
import {
  type Inventory,
  INVENTORY_COLUMNS,
  LOCATION_COLUMNS,
  measureTraces,
  SAMPLE_COLUMNS,
  type SampleColumn,
  scanInventory,
  type Segy,
  walkAgain,
} from '@/src/libs/segy';
import { createJob } from '@/src/utils/job';

import type { Progress } from './Stage';

// What the stages have stored, opened for reading. Each needs its stage to have run. A chunk that is lost, or swept
// away under a screen that still shows the old options, is read again from the file.

export function segyOf({ source, store, records }: Progress): Segy {
  const { layout, table } = records.layout!.result;
  const segy: Segy = {
    source,
    layout: { ...layout, ...records.decoding?.result },
    traces:
      table &&
      store.open(table, LOCATION_COLUMNS, (first, count) => walkAgain(segy, first, count, createJob())),
  };
  return segy;
}

export function inventoryOf(progress: Progress, most: number): Inventory {
  const { store, records, options } = progress;
  return store.open(
    records.headers!.result.table,
    INVENTORY_COLUMNS,
    (first, count) => scanInventory(segyOf(progress), options.mapping, first, count, createJob()),
    most,
  );
}

export function samplesOf(progress: Progress, most: number): Columns<SampleColumn> {
  return progress.store.open(
    progress.records.samples!.result.table,
    SAMPLE_COLUMNS,
    async (first, count) => (await measureTraces(segyOf(progress), first, count, createJob())).rows,
    most,
  );
}
