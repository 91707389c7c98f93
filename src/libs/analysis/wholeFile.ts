import { isUniform } from '@/src/libs/columns';
import { INVENTORY_COLUMNS, locateTrace, LOCATION_COLUMNS, SAMPLE_COLUMNS } from '@/src/libs/segy';
import { formatCount } from '@/src/utils/formatNumber';

import { inventoryOf, segyOf } from './opened';
import { type Progress, WHOLE_FILE } from './Stage';

/** The most traces that are checked in one file. Geometry keeps a few bytes in memory for each. */
export const MOST_TRACES = 25_000_000;

export const TOO_MANY = {
  title: 'Too many traces to check them all',
  reason: `The limit is ${formatCount(MOST_TRACES)} traces. Split the file to check the rest.`,
};

export class TooManyTracesError extends Error {
  readonly reason = TOO_MANY.reason;

  constructor() {
    super(TOO_MANY.title);
  }
}

/** Where traces differ in length, those not yet found are taken to be as long as those that were. */
export async function likelyTraceCount(progress: Progress): Promise<number> {
  const segy = segyOf(progress);
  const { traceCount, traceCountIsLowerBound, firstTraceOffset, dataEnd } = segy.layout;
  if (!traceCountIsLowerBound) return traceCount;
  const { start } = await locateTrace(segy, traceCount - 1);
  return Math.round(((traceCount - 1) * (dataEnd - firstTraceOffset)) / (start - firstTraceOffset));
}

export async function refuseUnlessWithinLimit(progress: Progress): Promise<void> {
  if ((await likelyTraceCount(progress)) > MOST_TRACES) throw new TooManyTracesError();
}

/** About how many more bytes the columns of a prepared file will take. Only those that change take any. */
export async function spaceForWholeFile(progress: Progress): Promise<number> {
  const { layout, decoding, headers, samples } = progress.records;
  const traces = await likelyTraceCount(progress);
  const first = traces > 0 ? await inventoryOf(progress, WHOLE_FILE).chunk(0, INVENTORY_COLUMNS) : null;
  const changing = INVENTORY_COLUMNS.filter((name) => first && !isUniform(first[name]));
  const valuesLeft = (columns: readonly string[], stored = 0): number =>
    columns.length * Math.max(0, traces - stored);
  const values =
    valuesLeft(changing, headers!.result.table.count) +
    valuesLeft(decoding?.result.decodedAs ? SAMPLE_COLUMNS : [], samples?.result.table.count) +
    valuesLeft(layout!.result.table ? LOCATION_COLUMNS : [], layout!.result.table?.count);
  return values * Float64Array.BYTES_PER_ELEMENT;
}
