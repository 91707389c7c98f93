import { type Chunk, type Columns, forEachChunk, pickByValue, type Table } from '@/src/libs/columns';
import type { InventoryColumn } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

import { keyColumns, type Keys } from '../kinds/keys';
import { isAuxiliary } from '../traceIds';
import type { Axes } from './Axis';

/** All that it takes to give a trace its cell. A survey is one. */
export interface Placing {
  keys: Keys | null;
  numbering: Axes | null;
  hasOnlyAuxiliary: boolean;
}

// In place of a cell, for the traces that have none.
export const AUXILIARY = -1;
/** Every key is 0, in a survey that does not reach there. */
export const BLANK = -2;
/** A number lies off the step of the rest, or far from them. */
export const ASTRAY = -3;

export const placingColumns = ({ keys }: Pick<Placing, 'keys'>): InventoryColumn[] => [
  'traceId',
  ...keyColumns(keys),
];

/** 0 for each trace, or why it has no cell. */
export function markLeftOut(
  traces: Table<InventoryColumn>,
  { keys, hasOnlyAuxiliary }: Omit<Placing, 'numbering'>,
  areZerosBlank: boolean,
): Int32Array {
  const { count } = traces;
  const marks = new Int32Array(count);
  const [first, second = first] = keyColumns(keys).map((name) => traces[name]);
  if (areZerosBlank && first?.includes(0) && second.includes(0)) {
    for (let row = 0; row < count; row++) if (first[row] === 0 && second[row] === 0) marks[row] = BLANK;
  }
  const leaveOut = (row: number): void => void (marks[row] = AUXILIARY);
  if (!hasOnlyAuxiliary) pickByValue(traces.traceId, count, isAuxiliary, leaveOut);
  // Recorders put pilots and time breaks on channels under 1, often with no identification code.
  if (keys?.columns === 'channel') for (let row = 0; row < count; row++) if (second[row] < 1) leaveOut(row);
  return marks;
}

/** The cell of each trace, or why it has none. Without numbering, every data trace is in cell 0. */
export function placeTraces(traces: Table<InventoryColumn>, placing: Placing): Int32Array {
  const { keys, numbering } = placing;
  const cells = markLeftOut(traces, placing, numbering?.hasOrigin === false);
  if (!numbering) return cells;
  const [columnNumbers, rowNumbers = new Float64Array(traces.count)] = keyColumns(keys)
    .map((name) => traces[name])
    .reverse();
  const { first: firstRow, step: rowStep, count: height } = numbering.rows;
  const { first: firstColumn, step: columnStep, count: width } = numbering.columns;
  for (let at = 0, { count } = traces, number = NaN, rowStart = 0; at < count; at++) {
    if (cells[at] < 0) continue;
    if (rowNumbers[at] !== number) {
      const row = ((number = rowNumbers[at]) - firstRow) / rowStep;
      rowStart = row >= 0 && row < height && row === (row | 0) ? row * width : -1;
    }
    const column = (columnNumbers[at] - firstColumn) / columnStep;
    cells[at] =
      rowStart >= 0 && column >= 0 && column < width && column === (column | 0) ? rowStart + column : ASTRAY;
  }
  return cells;
}

/** Visits each chunk with the cells of its traces. */
export function forEachPlaced<Name extends string>(
  traces: Columns<InventoryColumn | NoInfer<Name>>,
  placing: Placing,
  names: readonly Name[],
  job: Job,
  visit: (chunk: Chunk<Name | InventoryColumn>, cells: Int32Array) => void | Promise<void>,
): Promise<void> {
  const all = [...new Set([...placingColumns(placing), ...names])];
  return forEachChunk(traces, all, job, (chunk) => visit(chunk, placeTraces(chunk, placing)));
}
