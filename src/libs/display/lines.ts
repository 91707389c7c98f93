import { rowsAt } from '@/src/libs/columns';
import { type Axis, gcd, type Key, KEYS, listKeys } from '@/src/libs/geometry';
import type { Job } from '@/src/utils/job';

import type { Line } from './displaySettings';
import { numberIndex } from './numberIndex';
import type { SectionFile } from './SectionFile';

/** Stands in a list of traces where the file has none. */
export const GAP = -1;

// One stray line number must not push the real traces out of sight.
const LONGEST_GAP = 100;

/** The keys by which a line or a gather of this file can be chosen. */
export function lineKeysOf({ analysis: { survey } }: SectionFile): Key[] {
  return survey.keys?.rows || survey.kind === 'gathers' ? listKeys(survey.keys) : [];
}

/** What can be stepped through: the lines of a key, or the gathers of a grid, bin by bin. */
export type LineUnit = Key | 'gather';

/** The key of a line's `bin`. Only a grid has gathers along a line. */
export const binKeyOf = (axis: Key): Key => (axis === 'inline' ? 'crossline' : 'inline');

export function lineUnitsOf(file: SectionFile): LineUnit[] {
  const keys = lineKeysOf(file);
  return keys.length > 1 && file.analysis.survey.kind === 'gathers' ? [...keys, 'gather'] : keys;
}

/** The numbers that a file has of one key. Null if they are too scattered to have a range. */
export function axisOf({ analysis: { survey } }: SectionFile, key: Key): Axis | null {
  return [survey.numbering?.rows, survey.numbering?.columns].find((axis) => axis?.key === key) ?? null;
}

/** A file's traces on one line. */
export interface FoundLine {
  along: Pick<Axis, 'first' | 'last' | 'step'> & { key: Key | null };
  /** In order along the line, with the number that each has there. */
  traces: number[];
  numbers: number[];
  /** Given where a gather's traces are matched with another file's by them. They rise within each gather. */
  offsets?: number[];
}

export async function findLine(
  file: SectionFile,
  { axis, number, bin }: Line,
  job: Job,
): Promise<FoundLine | null> {
  const keys = lineKeysOf(file);
  if (!keys.includes(axis)) return null;
  const key = keys.find((other) => other !== axis);
  const gather = (traces: number[]): FoundLine => ({
    along: { first: 0, last: 0, step: 1, key: null },
    traces,
    numbers: traces.map(() => 0),
  });

  const index = await numberIndex(file.inventory, KEYS[axis].column, job.part(0, 0.5));
  const traces = await index.tracesWith(number, job);
  if (!key) return gather(traces);
  const line = await lineAlong(file, key, traces, job.part(0.5, 1));
  return bin === undefined ? line : gather(line.traces.filter((_, at) => line.numbers[at] === bin));
}

/** Puts some traces in the order of a key. */
export async function lineAlong(file: SectionFile, key: Key, traces: number[], job: Job): Promise<FoundLine> {
  let numbers = await (await numberIndex(file.inventory, KEYS[key].column, job)).numbersOf(traces, job);
  if (numbers.some((value, at) => value < numbers[at - 1])) {
    const order = [...numbers.keys()].sort((a, b) => numbers[a] - numbers[b] || a - b);
    [traces, numbers] = [traces, numbers].map((values) => order.map((at) => values[at]));
  }
  const [first, last] = [numbers[0], numbers[numbers.length - 1]];
  const own = { first, last, step: numbers.reduce((step, value) => gcd(step, value - first), 0) };
  return { along: { ...(axisOf(file, key) ?? own), key }, traces, numbers };
}

/**
 * A line's traces from one side of the survey to the other, with a `GAP` for each empty bin. The `linked` lines, of
 * which this is one, get the same bin in every column: a bin has room for each of their offsets, or with none for the largest of their gathers.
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
    let offset = 0;
    for (const { numbers, offsets, at } of walks) {
      const itsOffset = offsets?.[at] ?? 0;
      if (numbers[at] < position || (numbers[at] === position && itsOffset < offset)) {
        position = numbers[at];
        offset = itsOffset;
      }
    }
    if (position === Infinity) break;
    advanceTo(position);
    let trace = GAP;
    for (const walk of walks) {
      if (walk.numbers[walk.at] !== position || (walk.offsets?.[walk.at] ?? 0) !== offset) continue;
      if (walk.line === own) trace = walk.traces[walk.at];
      walk.at += 1;
    }
    columns.push(trace);
  }
  advanceTo(last + step);
  return columns;
}

/** The line through a trace, or through the last one scanned if it lies beyond the inventory. */
export async function lineThrough(file: SectionFile, unit: LineUnit, trace: number): Promise<Line> {
  const { inventory } = file;
  const keys = unit === 'gather' ? lineKeysOf(file) : [unit];
  const names = keys.map((key) => KEYS[key].column);
  const rows = await rowsAt(inventory, names, [Math.min(trace, inventory.count - 1)]);
  const [number, bin] = names.map((name) => rows[name][0]);
  return { axis: keys[0], number, ...(unit === 'gather' && { bin }) };
}
