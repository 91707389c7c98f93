import { forEachChunk, rowsAt } from '@/src/libs/columns';
import { type Axis, gcd, type Key, KEYS, listKeys } from '@/src/libs/geometry';
import type { Job } from '@/src/utils/job';

import type { Line } from './displaySettings';
import type { SectionFile } from './SectionFile';

/** Stands in a list of traces where the file has none. */
export const GAP = -1;

// One stray line number must not push the real traces out of sight.
const LONGEST_GAP = 100;

/** The keys by which a line of this file can be chosen. */
export function lineKeysOf({ analysis: { survey } }: SectionFile): Key[] {
  return survey.keys?.rows ? listKeys(survey.keys) : [];
}

/** The numbers that a file has of one key. Null if they are too scattered to have a range. */
export function axisOf({ analysis: { survey } }: SectionFile, key: Key): Axis | null {
  return [survey.numbering?.rows, survey.numbering?.columns].find((axis) => axis?.key === key) ?? null;
}

/** A file's traces on one line. */
export interface FoundLine {
  along: Pick<Axis, 'first' | 'last' | 'step'> & { key: Key };
  /** In order along the line, with the number that each has there. */
  traces: number[];
  numbers: number[];
  /** The nearest lines that the file has below and above this one. */
  neighbours: [number | null, number | null];
}

export async function findLine(
  file: SectionFile,
  { axis, number }: Line,
  job: Job,
): Promise<FoundLine | null> {
  const keys = lineKeysOf(file);
  if (!keys.includes(axis)) return null;
  const key = keys.find((other) => other !== axis)!;
  const [lineName, alongName] = [KEYS[axis].column, KEYS[key].column];
  let traces: number[] = [];
  let [below, above] = [-Infinity, Infinity];
  await forEachChunk(file.inventory, [lineName], job.part(0, 0), (chunk) => {
    let [low, high] = [below, above];
    for (let row = 0, { count } = chunk, lines = chunk[lineName], wanted = number; row < count; row++) {
      const line = lines[row];
      if (line < wanted) {
        if (line > low) low = line;
      } else if (line === wanted) traces.push(chunk.first + row);
      else if (line < high) high = line;
    }
    [below, above] = [low, high];
  });
  let numbers = Array.from((await rowsAt(file.inventory, [alongName], traces))[alongName]);
  if (numbers.some((value, at) => value < numbers[at - 1])) {
    const order = [...numbers.keys()].sort((a, b) => numbers[a] - numbers[b] || a - b);
    [traces, numbers] = [traces, numbers].map((values) => order.map((at) => values[at]));
  }
  const [first, last] = [numbers[0], numbers[numbers.length - 1]];
  const own = { first, last, step: numbers.reduce((step, value) => gcd(step, value - first), 0) };
  const along = { ...(axisOf(file, key) ?? own), key };
  const found = (line: number): number | null => (Number.isFinite(line) ? line : null);
  return { along, traces, numbers, neighbours: [found(below), found(above)] };
}

/**
 * A line's traces from one side of the survey to the other, with a `GAP` for each empty bin. The `linked` lines, of
 * which this is one, get the same bin in every column: a bin is as wide as the largest of their gathers there.
 */
export function columnsOfLine(own: FoundLine | null, linked = [own]): number[] {
  if (!own || own.traces.length === 0) return [];
  const walks = linked.flatMap((line) => (line?.traces.length ? { line, ...line, at: 0 } : []));
  const first = Math.min(...walks.map(({ along }) => along.first));
  const last = Math.max(...walks.map(({ along }) => along.last));
  // A file with one bin on the line has no step of its own.
  const steps = walks.flatMap(({ along }) => [
    along.last > along.first ? along.step : 0,
    along.first - first,
  ]);
  const step = steps.reduce(gcd) || 1;

  const columns: number[] = [];
  let reached = first - step;
  function advanceTo(position: number): void {
    const missing = Math.min(LONGEST_GAP, (position - reached) / step - 1);
    for (let gap = 0; gap < missing; gap++) columns.push(GAP);
    reached = Math.max(reached, position);
  }
  for (;;) {
    let position = Infinity;
    for (const { numbers, at } of walks) if (numbers[at] < position) position = numbers[at];
    if (position === Infinity) break;
    advanceTo(position);
    let trace = GAP;
    for (const walk of walks) {
      if (walk.numbers[walk.at] !== position) continue;
      if (walk.line === own) trace = walk.traces[walk.at];
      walk.at += 1;
    }
    columns.push(trace);
  }
  advanceTo(last + step);
  return columns;
}

/** The line through a trace, or through the last one scanned if it lies beyond the inventory. */
export async function lineThrough({ inventory }: SectionFile, axis: Key, trace: number): Promise<Line> {
  const name = KEYS[axis].column;
  const rows = await rowsAt(inventory, [name], [Math.min(trace, inventory.count - 1)]);
  return { axis, number: rows[name][0] };
}
