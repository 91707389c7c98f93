import { gcd } from '@/src/libs/geometry';
import type { Inventory } from '@/src/libs/segy';

import type { Line } from './displaySettings';
import type { SectionFile } from './SectionFile';

/** Stands in a list of traces where the file has none. */
export const GAP = -1;

// One stray line number must not push the real traces out of sight.
const LONGEST_GAP = 100;

export function alongAxis(axis: Line['axis']): Line['axis'] {
  return axis === 'inline' ? 'crossline' : 'inline';
}

/** A file's traces on a line, in order along it, and a cursor that walks them. */
function walkOf(file: SectionFile, { axis, number }: Line) {
  const { inventory, analysis } = file;
  const range = analysis.survey.numbering?.[`${alongAxis(axis)}s`];
  const lines = inventory[axis];
  const along = inventory[alongAxis(axis)];
  const members: number[] = [];
  for (let trace = 0, count = inventory.count; trace < count; trace++) {
    if (lines[trace] === number) members.push(trace);
  }
  if (members.some((trace, index) => along[trace] < along[members[index - 1]])) {
    members.sort((a, b) => along[a] - along[b] || a - b);
  }
  return range && members.length > 0 ? { file, range, along, members, at: 0 } : null;
}

/**
 * A line's traces from one side of the survey to the other, with a `GAP` for each empty bin. The `linked` files, of
 * which this is one, get the same bin in every column: a bin is as wide as the largest of their gathers there.
 */
export function tracesOfLine(file: SectionFile, line: Line, linked = [file]): number[] {
  const walks = linked.flatMap((each) => walkOf(each, line) ?? []);
  if (!walks.some((walk) => walk.file === file)) return [];
  const first = Math.min(...walks.map(({ range }) => range.first));
  const last = Math.max(...walks.map(({ range }) => range.last));
  // A file with one bin on the line has no step of its own.
  const steps = walks.flatMap(({ range }) => [
    range.last > range.first ? range.step : 0,
    range.first - first,
  ]);
  const step = steps.reduce(gcd) || 1;

  const traces: number[] = [];
  let reached = first - step;
  function advanceTo(position: number): void {
    const missing = Math.min(LONGEST_GAP, (position - reached) / step - 1);
    for (let gap = 0; gap < missing; gap++) traces.push(GAP);
    reached = position;
  }
  for (;;) {
    let position = Infinity;
    for (const { along, members, at } of walks) {
      if (at < members.length && along[members[at]] < position) position = along[members[at]];
    }
    if (position === Infinity) break;
    advanceTo(position);
    let trace = GAP;
    for (const walk of walks) {
      if (walk.along[walk.members[walk.at]] !== position) continue;
      if (walk.file === file) trace = walk.members[walk.at];
      walk.at += 1;
    }
    traces.push(trace);
  }
  advanceTo(last + step);
  return traces;
}

/** The number of the nearest line that the file has above or below this one. */
export function neighbourOf(inventory: Inventory, { axis, number }: Line, direction: 1 | -1): number | null {
  const lines = inventory[axis];
  let nearest = Infinity;
  for (let trace = 0, count = inventory.count; trace < count; trace++) {
    const away = direction * (lines[trace] - number);
    if (away > 0 && away < nearest) nearest = away;
  }
  return nearest < Infinity ? number + direction * nearest : null;
}

/** The line through a trace, or through the last one scanned if it lies beyond the inventory. */
export function lineThrough({ inventory }: SectionFile, axis: Line['axis'], trace: number): Line {
  return { axis, number: inventory[axis][Math.min(trace, inventory.count - 1)] };
}
