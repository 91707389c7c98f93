import type { Columns } from '@/src/libs/columns';
import {
  type Inventory,
  INVENTORY_COLUMNS,
  LOCATION_COLUMNS,
  SAMPLE_COLUMNS,
  type SampleColumn,
  type Segy,
} from '@/src/libs/segy';

import type { Progress } from './Stage';

// What the stages have stored, opened for reading. Each needs its stage to have run.

export function segyOf({ source, store, records }: Progress): Segy {
  const { layout, table } = records.layout!.result;
  return {
    source,
    layout: { ...layout, ...records.decoding?.result },
    traces: table && store.open(table, LOCATION_COLUMNS),
  };
}

export function inventoryOf({ store, records }: Progress, most: number): Inventory {
  const { table } = records.headers!.result;
  return store.open({ ...table, count: Math.min(most, table.count) }, INVENTORY_COLUMNS);
}

export function samplesOf({ store, records }: Progress, most: number): Columns<SampleColumn> {
  const { table } = records.samples!.result;
  return store.open({ ...table, count: Math.min(most, table.count) }, SAMPLE_COLUMNS);
}
