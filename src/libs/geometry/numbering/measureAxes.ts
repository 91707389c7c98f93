import { forEachChunk } from '@/src/libs/columns';
import type { Inventory } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

import { KEYS, listKeys } from '../kinds/keys';
import type { TraceSample } from '../sampleTraces';
import { isDead } from '../traceIds';
import { type Axes, type Axis, cellCount } from './Axis';
import { countNumbers } from './countNumbers';
import { BLANK, markLeftOut, type Placing, placingColumns } from './placeTraces';

const NO_ROWS: Axis = { key: null, first: 0, last: 0, step: 1, count: 1, isSorted: true };

/** Each cell takes a byte or more, so their number follows the traces, up to a ceiling. */
function mostCells(traces: number): number {
  return Math.min(Math.max(100 * traces, 2 ** 18), 100_000_000);
}

/** A line takes twelve bytes for each of its numbers, present or not. */
function mostNumbers(traces: number): number {
  return Math.min(mostCells(traces) / 3, Math.max(1.25 * traces, 4_000_000));
}

/** How many steps 0 lies beyond an axis; Infinity if it is off the step. */
function stepsToZero({ first, last, step }: Axis): number {
  return first % step === 0 ? Math.max(0, first, -last) / step : Infinity;
}

function reachingZero(axis: Axis): Axis {
  const [first, last] = [Math.min(0, axis.first), Math.max(0, axis.last)];
  return { ...axis, first, last, count: (last - first) / axis.step + 1 };
}

/** The axes that the bulk of the traces lie on. Null if they have no numbers, or ones too scattered to lay out. */
export async function measureAxes(
  inventory: Inventory,
  placing: Omit<Placing, 'numbering'>,
  { traces: sample }: TraceSample,
  job: Job,
): Promise<Axes | null> {
  const keys = listKeys(placing.keys);
  const sampleMarks = markLeftOut(sample, placing, true);
  const counters = keys.flatMap((key) => {
    const numbers = Array.from(sample[KEYS[key].column]).filter((_, row) => sampleMarks[row] === 0);
    return (numbers.length > 0 && countNumbers(key, numbers, mostNumbers(inventory.count))) || [];
  });
  if (keys.length === 0 || counters.length < keys.length) return null;

  let liveZeros = 0;
  await forEachChunk(inventory, placingColumns(placing), job, (chunk) => {
    const marks = markLeftOut(chunk, placing, true);
    counters.forEach((counter, at) => counter.add(chunk[KEYS[keys[at]].column], marks));
    for (let row = -1; (row = marks.indexOf(BLANK, row + 1)) >= 0;)
      if (!isDead(chunk.traceId[row])) liveZeros++;
  });

  const found: Axis[] = keys.length === 1 ? [NO_ROWS] : [];
  let usualFold = Infinity;
  for (const counter of counters) {
    const measured = await counter.axis(job);
    if (!measured) return null;
    const { usualTraces, ...axis } = measured;
    usualFold = Math.min(usualFold, usualTraces);
    found.push(axis);
  }
  // A line may well be numbered from 0, which was left out above. Many traces there are padding, though.
  const away = stepsToZero(found[0]) + stepsToZero(found[1]);
  const hasOrigin = away === 0 || (away === 1 && liveZeros > 0 && liveZeros <= 2 * usualFold);
  const [rows, columns] = hasOrigin ? found.map(reachingZero) : found;
  const axes = { rows, columns, hasOrigin };
  return cellCount(axes) <= mostCells(inventory.count) ? axes : null;
}
