import type { Key } from '../kinds/keys';

/** The numbers that the bulk of the traces have along one axis. */
export interface Axis {
  /** Null for the one row of a line that has a single key. */
  key: Key | null;
  first: number;
  last: number;
  /** 1 for a single number. */
  step: number;
  /** The numbers from first to last at that step, present or not. */
  count: number;
  /** The numbers hardly ever turn back through the file. */
  isSorted: boolean;
}

/** Cells are counted from 0, row by row. */
export interface Axes {
  rows: Axis;
  columns: Axis;
  /** Whether 0 in every key is a place. Otherwise it marks a blank header. */
  hasOrigin: boolean;
}

/** The numbers of a cell, such as its inline and crossline. A row without a key is 0. */
export type Cell = [row: number, column: number];

export const cellCount = ({ rows, columns }: Axes): number => rows.count * columns.count;

export const isGrid = ({ rows, columns }: Axes): boolean => rows.count > 1 && columns.count > 1;

/** The axis along which the numbers of a single line run. */
export const alongLine = ({ rows, columns }: Axes): Axis => (rows.count > 1 ? rows : columns);

export const numberAt = ({ first, step }: Axis, index: number): number => first + index * step;

export function numbersOf({ rows, columns }: Axes, cell: number): Cell {
  return [numberAt(rows, Math.floor(cell / columns.count)), numberAt(columns, cell % columns.count)];
}
