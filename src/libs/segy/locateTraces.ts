import { type Columns, createTable, rowsAt, type Table } from '@/src/libs/columns';

import { type Layout, traceStride } from './layout/Layout';
import type { TraceTable } from './layout/walkTraces';

/** The byte offsets of a trace's header and of its first sample, and its length in use, whatever it states. */
export const LOCATION_COLUMNS = ['start', 'samplesStart', 'sampleCount'] as const;
export type LocationColumn = (typeof LOCATION_COLUMNS)[number];
export type Locations = Table<LocationColumn>;

interface Located {
  layout: Layout;
  traces: Columns<LocationColumn> | null;
}

export type TraceLocation = Record<LocationColumn, number>;

export function locationsOf({ starts, sampleCounts }: TraceTable, bytesPerSample: number): Locations {
  const count = sampleCounts.length;
  const samplesStart = new Float64Array(count);
  for (let row = 0; row < count; row++)
    samplesStart[row] = starts[row + 1] - sampleCounts[row] * bytesPerSample;
  return { count, start: starts.subarray(0, count), samplesStart, sampleCount: sampleCounts };
}

/** Where some traces lie. A negative index gives an empty trace at byte 0. */
export async function locateTraces(
  { layout, traces }: Located,
  indexes: ArrayLike<number>,
): Promise<Locations> {
  if (traces) return rowsAt(traces, LOCATION_COLUMNS, indexes);
  const found = createTable(LOCATION_COLUMNS, indexes.length);
  const { start, samplesStart, sampleCount } = found;
  const { firstTraceOffset, samplesPerTrace } = layout;
  const stride = traceStride(layout);
  const headerBytes = stride - samplesPerTrace * layout.bytesPerSample;
  for (let row = 0, count = indexes.length; row < count; row++) {
    if (indexes[row] < 0) continue;
    samplesStart[row] = (start[row] = firstTraceOffset + indexes[row] * stride) + headerBytes;
    sampleCount[row] = samplesPerTrace;
  }
  return found;
}

export function locationAt({ start, samplesStart, sampleCount }: Locations, row: number): TraceLocation {
  return { start: start[row], samplesStart: samplesStart[row], sampleCount: sampleCount[row] };
}

export async function locateTrace(segy: Located, index: number): Promise<TraceLocation> {
  return locationAt(await locateTraces(segy, [index]), 0);
}

/** `count` indexes in a row. */
export function indexesFrom(first: number, count: number): Int32Array {
  const indexes = new Int32Array(count);
  for (let row = 0; row < count; row++) indexes[row] = first + row;
  return indexes;
}
