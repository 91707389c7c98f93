import { type Columns, joinColumns } from '@/src/libs/columns';
import {
  type Inventory,
  INVENTORY_TITLES,
  type InventoryColumn,
  SAMPLE_COLUMNS,
  type SampleColumn,
} from '@/src/libs/segy';

/** All that is known of a trace: from its header, and from its samples. */
export type TraceColumn = InventoryColumn | SampleColumn;

export const COLUMN_TITLES: Record<TraceColumn, string> = {
  ...INVENTORY_TITLES,
  rms: 'RMS',
  peak: 'Peak',
  firstLive: 'First live',
  lastLive: 'Last live',
  nonFinite: 'Not finite',
  clipped: 'Clipped',
};

/** The traces whose samples were measured, with their headers. */
export function measuredTraces(inventory: Inventory, samples: Columns<SampleColumn>): Columns<TraceColumn> {
  return joinColumns(inventory, samples, SAMPLE_COLUMNS);
}
