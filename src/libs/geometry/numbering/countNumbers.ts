import { inSlices, type Job } from '@/src/utils/job';
import { commonest } from '@/src/utils/tally';

import { bulkOf, FEW, fewOf, gcd, stepWithin } from '../bulk';
import type { Key } from '../kinds/keys';
import type { Axis } from './Axis';

/** Counts the traces at each number of one key, and then finds the axis that their bulk lies on. */
export interface NumberCounter {
  /** Takes the numbers whose mark is 0. */
  add(numbers: Float64Array, marks: Int32Array): void;
  /** Null if the numbers are scattered. `usualTraces` is how many traces most numbers have. */
  axis(job: Job): Promise<(Axis & { usualTraces: number }) | null>;
}

/** Room beyond the sampled numbers, for the short lines at a survey's edge. */
const MARGIN = 4096;
const FINEST_WINDOW = 2 ** 18;
const NUMBERS_PER_STEP = 8192;
/** A few traces beyond a gap are misnumbered if they would bring this many empty cells each. */
const MOST_HOLES_PER_TRACE = 20;

/** Null if the sampled numbers span more than `mostNumbers`. */
export function countNumbers(key: Key, sampled: number[], mostNumbers: number): NumberCounter | null {
  const bulk = bulkOf(sampled);
  const width = bulk.high - bulk.low;
  const unit = width < FINEST_WINDOW ? 1 : stepWithin(sampled, bulk);
  const reach = Math.ceil(width / unit / 6) + MARGIN;
  if (width / unit > mostNumbers) return null;
  const least = bulk.low - reach * unit;
  const counts = new Int32Array(width / unit + 2 * reach + 1);
  const seen = { traces: 0, rises: 0, falls: 0, previous: NaN };

  function add(numbers: Float64Array, marks: Int32Array): void {
    let { traces, rises, falls, previous } = seen;
    const [tally, start, by] = [counts, least, unit];
    for (let at = 0, count = marks.length; at < count; at++) {
      if (marks[at] !== 0) continue;
      const number = numbers[at];
      if (number > previous) rises++;
      else if (number < previous) falls++;
      // A typed array ignores an index that is fractional or beyond its ends.
      tally[((previous = number) - start) / by]++;
      traces++;
    }
    Object.assign(seen, { traces, rises, falls, previous });
  }

  /** Visits the places in `counts` that hold traces, from `first` at `step`. */
  const forEachHeld = (job: Job, first: number, step: number, visit: (at: number) => void): Promise<void> =>
    inSlices(job, Math.ceil((counts.length - first) / step), (from, to) => {
      const tally = counts;
      for (let at = first + from * step, end = first + to * step; at < end; at += step)
        if (tally[at]) visit(at);
    });

  /** The commonest step, if all but a few traces are on it; otherwise the step that all are on. */
  async function findStep(job: Job): Promise<{ step: number; phase: number }> {
    const gaps = new Map<number, number>();
    let [last, common] = [-1, 0];
    await forEachHeld(job, 0, 1, (at) => {
      if (last >= 0) {
        gaps.set(at - last, (gaps.get(at - last) ?? 0) + Math.min(counts[at], counts[last]));
        if (common !== 1) common = gcd(at - last, common);
      }
      last = at;
    });
    const step = commonest(gaps);
    if (step > common) {
      const phases = new Map<number, number>();
      await forEachHeld(job, 0, 1, (at) => phases.set(at % step, (phases.get(at % step) ?? 0) + counts[at]));
      const phase = commonest(phases);
      if (seen.traces - phases.get(phase)! <= fewOf(seen.traces)) return { step, phase };
    }
    return { step: common || 1, phase: Math.max(0, last) % (common || 1) };
  }

  /** Where the bulk begins, coming in from one end. */
  async function edgeOfBulk(end: number, inward: number, usualTraces: number, job: Job): Promise<number> {
    let edge = end;
    for (
      let at = end, beyond = 0, few = fewOf(seen.traces), passed = 1;
      (beyond += counts[at]) <= few;
      passed++
    ) {
      if (passed % NUMBERS_PER_STEP === 0) await job.checkpoint();
      let empty = 0;
      while (counts[(at += inward)] === 0) empty++;
      if (empty * usualTraces > MOST_HOLES_PER_TRACE * beyond) edge = at;
    }
    return edge;
  }

  async function axis(job: Job): ReturnType<NumberCounter['axis']> {
    const { step, phase } = await findStep(job);
    let [low, high, held, traces] = [-1, -1, 0, 0];
    await forEachHeld(job, phase, step, (at) => {
      if (held++ === 0) low = at;
      high = at;
      traces += counts[at];
    });
    if (traces === 0 || traces < (1 - 4 * FEW) * seen.traces) return null;
    const usualTraces = traces / held;
    const first = await edgeOfBulk(low, step, usualTraces, job);
    const last = await edgeOfBulk(high, -step, usualTraces, job);
    const count = (last - first) / step + 1;
    const turns = Math.min(seen.rises, seen.falls);
    return {
      key,
      first: least + first * unit,
      last: least + last * unit,
      step: count > 1 ? step * unit : 1,
      count,
      isSorted: turns === 0 || (turns <= FEW * held && seen.rises + seen.falls <= 1.5 * held),
      usualTraces,
    };
  }
  return { add, axis };
}
