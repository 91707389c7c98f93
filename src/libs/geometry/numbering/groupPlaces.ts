import { group, range } from 'd3-array';

import { formatCount } from '@/src/utils/formatNumber';

import { KEYS, span } from '../kinds/keys';
import { type Axes, type Axis, type Cell, cellCount, isGrid, numberAt, numbersOf } from './Axis';

export const MOST_LISTED = 500;

/** Some traces or empty cells, however many, summed up in bounded room. */
export interface Places {
  count: number;
  /** The names of the lines and patches that they form, worst first. */
  groups: string[];
  /** Up to 500 of them in order: the worst, and some of every group. */
  listed: { trace: number; cell: Cell | null; measure: number }[];
}

export interface PlaceCollector {
  /** A trace with its cell, if it has one, or an empty cell as its own `trace`. The greater the measure, the worse. */
  add(trace: number, cell: number, measure: number): void;
  places(): Places;
}

const MOST_KEPT = 6000;
const MOST_NAMED = 50;
const STRETCHES = 2000;
const WHOLE_LINE = 0.9;

/** For each number, a label that it shares with the numbers that adjoin it, and with those that adjoin them. */
function patchesOf(numbers: number[], neighboursOf: (number: number) => number[]): Map<number, number> {
  const unseen = new Set(numbers);
  const labels = new Map<number, number>();
  for (const seed of numbers) {
    for (const stack = unseen.delete(seed) ? [seed] : []; stack.length > 0;) {
      const number = stack.pop()!;
      labels.set(number, seed);
      for (const next of neighboursOf(number)) if (unseen.delete(next)) stack.push(next);
    }
  }
  return labels;
}

const inRow = (number: number): number[] => [number - 1, number + 1];

function nameOf(axis: Axis, indexes: number[]): string {
  const [least, most] = [Math.min(...indexes), Math.max(...indexes)];
  return span(KEYS[axis.key!].noun, numberAt(axis, least), numberAt(axis, most));
}

/** `total` is how many there could be, which tells when a whole line is affected. */
export function collectPlaces(axes: Axes | null, total: number): PlaceCollector {
  const width = axes?.columns.count ?? 1;
  const grid = axes && isGrid(axes) ? axes : null;
  const [inRows, inColumns] = [grid?.rows.count, grid?.columns.count].map(
    (count) => new Int32Array(count ?? 0),
  );
  const [traces, cells, measures]: number[][] = [[], [], []];
  // Past the room for all, each row or stretch keeps only its worst.
  const worstIn = new Map<number, number>();
  const stretch = grid ? width : (axes ? cellCount(axes) : total) / STRETCHES;
  let count = 0;

  function add(trace: number, cell: number, measure: number): void {
    if (!axes) cell = -1;
    if (grid && cell >= 0) {
      inRows[(cell / width) | 0]++;
      inColumns[cell % width]++;
    }
    let slot = traces.length;
    if (count++ >= MOST_KEPT) {
      const part = cell >= 0 ? (cell / stretch) | 0 : -1 - (((trace * STRETCHES) / total) | 0);
      const held = worstIn.get(part);
      if (held === undefined) worstIn.set(part, slot);
      else if (measure > measures[held]) slot = held;
      else return;
    }
    traces[slot] = trace;
    cells[slot] = cell;
    measures[slot] = measure;
  }

  /** The kept items in groups, each with the way to name it. */
  function findGroups(): { members: number[]; name(): string }[] {
    const rowOf = (item: number): number => Math.floor(cells[item] / width);
    const columnOf = (item: number): number => cells[item] % width;
    const formOf = (item: number): 'loose' | 'rows' | 'columns' | 'patch' => {
      if (cells[item] < 0) return 'loose';
      if (grid && inRows[rowOf(item)] >= (WHOLE_LINE * total) / grid.rows.count) return 'rows';
      return grid && inColumns[columnOf(item)] >= (WHOLE_LINE * total) / width ? 'columns' : 'patch';
    };
    const around = (cell: number): number[] =>
      [-width, 0, width].flatMap((down) => [
        cell + down,
        ...inRow(cell % width).flatMap((column) =>
          column >= 0 && column < width ? cell + down + column - (cell % width) : [],
        ),
      ]);
    const nameRows = (members: number[]): string => nameOf(axes!.rows, members.map(rowOf));
    const nameColumns = (members: number[]): string => nameOf(axes!.columns, members.map(columnOf));
    const forms = {
      loose: {
        numberOf: (item: number) => traces[item],
        neighboursOf: inRow,
        name(members: number[]) {
          const numbers = members.map((item) => traces[item] + 1);
          return span('trace', Math.min(...numbers), Math.max(...numbers), formatCount);
        },
      },
      rows: { numberOf: rowOf, neighboursOf: inRow, name: nameRows },
      columns: { numberOf: columnOf, neighboursOf: inRow, name: nameColumns },
      patch: {
        numberOf: (item: number) => cells[item],
        neighboursOf: grid ? around : inRow,
        name(members: number[]) {
          if (axes!.rows.key && (grid || cellCount(axes!) === 1))
            return `${nameRows(members)}, ${nameColumns(members)}`;
          return axes!.rows.count > 1 ? nameRows(members) : nameColumns(members);
        },
      },
    };
    return [...group(range(traces.length), formOf)].flatMap(([form, items]) => {
      const { numberOf, neighboursOf, name } = forms[form];
      const labels = patchesOf(items.map(numberOf), neighboursOf);
      const groups = group(items, (item) => labels.get(numberOf(item))).values();
      return [...groups].map((members) => ({ members, name: () => name(members) }));
    });
  }

  function places(): Places {
    const isMeasured = measures.some(Boolean);
    const groups = findGroups();
    if (isMeasured)
      for (const { members } of groups) members.sort((a, b) => measures[b] - measures[a] || a - b);
    groups.sort(
      ({ members: a }, { members: b }) =>
        measures[b[0]] - measures[a[0]] || b.length - a.length || a[0] - b[0],
    );
    const picked: number[] = [];
    for (let turn = 0, open = groups; open.length > 0 && picked.length < MOST_LISTED; turn++) {
      for (const { members } of open.slice(0, MOST_LISTED - picked.length)) picked.push(members[turn]);
      open = open.filter(({ members }) => members.length > turn + 1);
    }
    return {
      count,
      groups: groups.slice(0, MOST_NAMED).map(({ name }) => name()),
      listed: picked
        .sort((a, b) => traces[a] - traces[b])
        .map((item) => ({
          trace: traces[item],
          cell: axes && cells[item] >= 0 ? numbersOf(axes, cells[item]) : null,
          measure: measures[item],
        })),
    };
  }
  return { add, places };
}
