import type { Inventory } from '@/src/libs/segy';
import { extentOf } from '@/src/utils/extentOf';

import type { Line } from './displaySettings';

/** Stands in a list of traces where the file has none. */
export const GAP = -1;

// One stray line number must not push the real traces out of sight.
const LONGEST_GAP = 100;

export function alongAxis(axis: Line['axis']): Line['axis'] {
  return axis === 'inline' ? 'crossline' : 'inline';
}

/** The greatest common divisor of the differences, or 1 where there are none. */
function stepOf(numbers: Float64Array): number {
  const first = numbers[0];
  let step = 0;
  for (let index = 1, count = numbers.length; index < count && step !== 1; index++) {
    let rest = numbers[index] - first;
    if (rest % step === 0) continue;
    for (rest = Math.abs(rest); rest > 0;) [step, rest] = [rest, step % rest];
  }
  return step || 1;
}

/** A line's traces from one side of the survey to the other, with a `GAP` for each empty bin. */
export function tracesOfLine(inventory: Inventory, { axis, number }: Line): number[] {
  const lines = inventory[axis];
  const along = inventory[alongAxis(axis)];
  const members: number[] = [];
  for (let trace = 0, count = inventory.count; trace < count; trace++) {
    if (lines[trace] === number) members.push(trace);
  }
  if (members.length === 0) return members;
  if (members.some((trace, index) => along[trace] < along[members[index - 1]])) {
    members.sort((a, b) => along[a] - along[b] || a - b);
  }

  const step = stepOf(along);
  const { min, max } = extentOf(along);
  const traces: number[] = [];
  let reached = min - step;
  function advanceTo(position: number): void {
    const missing = Math.min(LONGEST_GAP, (position - reached) / step - 1);
    for (let gap = 0; gap < missing; gap++) traces.push(GAP);
    reached = position;
  }
  for (const trace of members) {
    advanceTo(along[trace]);
    traces.push(trace);
  }
  advanceTo(max + step);
  return traces;
}

/** The nearest lines that the file has on either side of this one. */
export function neighboursOf(
  inventory: Inventory,
  { axis, number }: Line,
): Record<'previous' | 'next', Line | null> {
  const lines = inventory[axis];
  let below = -Infinity;
  let above = Infinity;
  for (let trace = 0, count = inventory.count; trace < count; trace++) {
    const other = lines[trace];
    if (other < number && other > below) below = other;
    else if (other > number && other < above) above = other;
  }
  const lineAt = (found: number): Line | null => (Number.isFinite(found) ? { axis, number: found } : null);
  return { previous: lineAt(below), next: lineAt(above) };
}
