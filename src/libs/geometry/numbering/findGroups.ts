import { extent, range } from 'd3-array';

import { formatCount } from '@/src/utils/formatNumber';

import { KEYS, span } from '../kinds/keys';
import { type Axes, type Axis, cellCount, isGrid, numberAt } from './Axis';

/** What an item is a part of: traces with no cell, whole rows, whole columns, or a patch of cells. */
export type Form = 'loose' | 'rows' | 'columns' | 'patch';

interface Items {
  traces: number[];
  cells: number[];
  /** The last cell, or trace if it has none, of the run that an item stands for. */
  ends: number[];
}

export interface Group {
  members: number[];
  name(): string;
}

/**
 * For each number, a label that it shares with the numbers that adjoin it, and with those that adjoin them. They lie
 * in rows of `width`, and adjoin at corners too; a width of 1 puts them along a line.
 */
function patchesOf(numbers: number[], width: number): Map<number, number> {
  const unseen = new Set(numbers);
  const labels = new Map<number, number>();
  for (const seed of numbers) {
    for (const stack = unseen.delete(seed) ? [seed] : []; stack.length > 0;) {
      const number = stack.pop()!;
      labels.set(number, seed);
      const column = number % width;
      const last = column < width - 1 ? number + 1 : number;
      for (let beside = column > 0 ? number - 1 : number; beside <= last; beside++)
        for (let next = beside - width; next <= beside + width; next += width)
          if (unseen.delete(next)) stack.push(next);
    }
  }
  return labels;
}

/** d3's `group` is several times slower on Hermes. */
function group<Key>(items: number[], keyOf: (item: number) => Key): Map<Key, number[]> {
  const groups = new Map<Key, number[]>();
  items.forEach((item) => {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  });
  return groups;
}

function nameAlong(axis: Axis, indexes: number[]): string {
  const [least, most] = extent(indexes) as number[];
  return span(KEYS[axis.key!].noun, numberAt(axis, least), numberAt(axis, most));
}

/** Puts items of one form that adjoin each other in a group. `axes` may be null only if all are loose. */
export function findGroups(
  axes: Axes | null,
  { traces, cells, ends }: Items,
  formOf: (cell: number) => Form,
): Group[] {
  const width = axes?.columns.count ?? 1;
  const isArea = axes !== null && isGrid(axes);
  const rowOf = (item: number): number => Math.floor(cells[item] / width);
  const columnOf = (item: number): number => cells[item] % width;
  const cellsOf = (members: number[]): number[] => members.flatMap((item) => [cells[item], ends[item]]);
  const nameRows = (members: number[]): string =>
    nameAlong(
      axes!.rows,
      cellsOf(members).map((cell) => Math.floor(cell / width)),
    );
  const nameColumns = (members: number[]): string =>
    nameAlong(
      axes!.columns,
      cellsOf(members).map((cell) => cell % width),
    );

  function nameTraces(members: number[]): string {
    const [first, last] = extent(members.flatMap((item) => [traces[item] + 1, ends[item] + 1])) as number[];
    return span('trace', first, last, formatCount);
  }
  function namePatch(members: number[]): string {
    if (axes!.rows.key && (isArea || cellCount(axes!) === 1))
      return `${nameRows(members)}, ${nameColumns(members)}`;
    return axes!.rows.count > 1 ? nameRows(members) : nameColumns(members);
  }
  const forms = {
    loose: { numberOf: (item: number) => traces[item], name: nameTraces },
    rows: { numberOf: rowOf, name: nameRows },
    columns: { numberOf: columnOf, name: nameColumns },
    patch: { numberOf: (item: number) => cells[item], name: namePatch },
  };
  return [...group(range(traces.length), (item) => formOf(cells[item]))].flatMap(([form, items]) => {
    const { numberOf, name } = forms[form];
    const labels = patchesOf(items.map(numberOf), form === 'patch' && isArea ? width : 1);
    const groups = group(items, (item) => labels.get(numberOf(item))).values();
    return [...groups].map((members) => ({ members, name: () => name(members) }));
  });
}
