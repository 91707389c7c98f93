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

/** A line's traces from one side of the survey to the other, with a `GAP` for each empty bin. */
export function tracesOfLine({ inventory, analysis }: SectionFile, { axis, number }: Line): number[] {
  const { numbering } = analysis.survey;
  if (!numbering) return [];
  const lines = inventory[axis];
  const along = inventory[alongAxis(axis)];
  const members: number[] = [];
  for (let trace = 0, count = inventory.count; trace < count; trace++) {
    if (lines[trace] === number) members.push(trace);
  }
  if (members.length === 0) return [];
  if (members.some((trace, index) => along[trace] < along[members[index - 1]])) {
    members.sort((a, b) => along[a] - along[b] || a - b);
  }

  const { first, last, step } = numbering[`${alongAxis(axis)}s`];
  const traces: number[] = [];
  let reached = first - step;
  function advanceTo(position: number): void {
    const missing = Math.min(LONGEST_GAP, (position - reached) / step - 1);
    for (let gap = 0; gap < missing; gap++) traces.push(GAP);
    reached = position;
  }
  for (const trace of members) {
    advanceTo(along[trace]);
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
