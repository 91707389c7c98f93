import type { Columns, Table } from '@/src/libs/columns';

export const INVENTORY_TITLES = {
  inline: 'Inline',
  crossline: 'Crossline',
  x: 'CDP X',
  y: 'CDP Y',
  scalar: 'Scalar',
  offset: 'Offset',
  sourceX: 'Source X',
  sourceY: 'Source Y',
  receiverX: 'Receiver X',
  receiverY: 'Receiver Y',
  coordinateUnits: 'Units',
  traceId: 'Code',
  statedSamples: 'Samples',
  statedInterval: 'Interval µs',
  record: 'Record',
  channel: 'Channel',
  cdp: 'CDP',
  sourcePoint: 'Source point',
  shotpoint: 'Shotpoint',
};

export type InventoryColumn = keyof typeof INVENTORY_TITLES;

/** Their order is that of the stored chunks. */
export const INVENTORY_COLUMNS = Object.keys(INVENTORY_TITLES) as InventoryColumn[];

/** The scanned trace headers, a column for each field. Scalars are applied, and every value is finite. */
export type Inventory = Columns<InventoryColumn>;

/** Some of its rows, in memory. */
export type HeaderTable = Table<InventoryColumn>;
