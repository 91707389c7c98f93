import { locateTrace, type Segy } from '../Segy';

export const INVENTORY_COLUMNS = [
  'inline',
  'crossline',
  'x',
  'y',
  'scalar',
  'offset',
  'sourceX',
  'sourceY',
  'receiverX',
  'receiverY',
  'coordinateUnits',
  'traceId',
  'statedSamples',
  'statedInterval',
] as const;

export type InventoryColumn = (typeof INVENTORY_COLUMNS)[number];

/** The scanned trace headers, a column for each field. Coordinates are scaled, and every value is finite. */
export type Inventory = Record<InventoryColumn, Float64Array> & { count: number };

export function createInventory(count: number, columnOf: (name: InventoryColumn) => Float64Array): Inventory {
  const columns = Object.fromEntries(INVENTORY_COLUMNS.map((name) => [name, columnOf(name)]));
  return { ...(columns as Record<InventoryColumn, Float64Array>), count };
}

export interface TraceHeaderRow {
  traceIndex: number;
  inline: number;
  crossline: number;
  x: number;
  y: number;
  scalar: number;
  offset: number;
  /** The length in use, whatever the header states. */
  nsamples: number;
  byteOffset: number;
}

export function inventoryRow(
  segy: Omit<Segy, 'source'>,
  inventory: Inventory,
  traceIndex: number,
): TraceHeaderRow {
  const { start, sampleCount } = locateTrace(segy, traceIndex);
  return {
    traceIndex,
    inline: inventory.inline[traceIndex],
    crossline: inventory.crossline[traceIndex],
    x: inventory.x[traceIndex],
    y: inventory.y[traceIndex],
    scalar: inventory.scalar[traceIndex],
    offset: inventory.offset[traceIndex],
    nsamples: sampleCount,
    byteOffset: start,
  };
}
