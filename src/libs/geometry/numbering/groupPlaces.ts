import { type Axes, type Cell, cellCount, isGrid, numbersOf } from './Axis';
import { findGroups, type Form } from './findGroups';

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
export const MOST_NAMED = 50;
const STRETCHES = 2000;
const WHOLE_LINE = 0.9;

/** `total` is how many there could be, which tells when a whole line is affected. */
export function collectPlaces(axes: Axes | null, total: number): PlaceCollector {
  const width = axes?.columns.count ?? 1;
  const grid = axes && isGrid(axes) ? axes : null;
  const [inRows, inColumns] = [grid?.rows.count, grid?.columns.count].map(
    (count) => new Int32Array(count ?? 0),
  );
  const [traces, cells, ends, measures]: number[][] = [[], [], [], []];
  // Past the room for all, each row or stretch keeps only its worst.
  const worstIn = new Map<number, number>();
  const stretch = grid
    ? width * Math.ceil(grid.rows.count / MOST_KEPT)
    : (axes ? cellCount(axes) : total) / STRETCHES;
  let [count, lastSlot] = [0, 0];

  function add(trace: number, cell: number, measure: number): void {
    if (!axes) cell = -1;
    if (grid && cell >= 0) {
      inRows[(cell / width) | 0]++;
      inColumns[cell % width]++;
    }
    let slot = traces.length;
    const number = cell < 0 ? trace : cell;
    if (count++ >= MOST_KEPT) {
      // A run along a line, or of traces with no cell, needs only its end to be named.
      const isSameForm = cell < 0 ? cells[lastSlot] < 0 : !grid && cells[lastSlot] >= 0;
      if (isSameForm && measure <= measures[lastSlot] && Math.abs(number - ends[lastSlot]) <= 1) {
        ends[lastSlot] = number;
        return;
      }
      const part = cell >= 0 ? (cell / stretch) | 0 : -1 - (((trace * STRETCHES) / total) | 0);
      const held = worstIn.get(part);
      if (held === undefined) worstIn.set(part, slot);
      else if (measure > measures[held]) slot = held;
      else return;
    }
    traces[slot] = trace;
    cells[slot] = cell;
    measures[slot] = measure;
    ends[(lastSlot = slot)] = number;
  }

  const isWhole = (inLines: Int32Array, line: number): boolean =>
    inLines[line] >= (WHOLE_LINE * total) / inLines.length;
  function formOf(cell: number): Form {
    if (cell < 0) return 'loose';
    if (grid && isWhole(inRows, Math.floor(cell / width))) return 'rows';
    return grid && isWhole(inColumns, cell % width) ? 'columns' : 'patch';
  }

  function places(): Places {
    const isMeasured = measures.some(Boolean);
    const groups = findGroups(axes, { traces, cells, ends }, formOf);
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
