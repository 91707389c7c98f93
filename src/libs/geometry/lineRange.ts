import { inSlices, type Job } from '@/src/utils/job';

/** The line numbers along one axis of a grid. */
export interface LineRange {
  first: number;
  last: number;
  /** The greatest common divisor of the differences; 1 for a single line. */
  step: number;
  /** The lines from first to last at that step, present or not. */
  count: number;
  /** The numbers never turn back through the file. */
  isSorted: boolean;
}

export function gcd(a: number, b: number): number {
  while (b !== 0) [a, b] = [b, a % b];
  return Math.abs(a);
}

export async function lineRange(numbers: Float64Array, job: Job): Promise<LineRange> {
  const seen = { first: numbers[0], last: numbers[0], step: 0, rises: false, falls: false };
  await inSlices(job, numbers.length, (from, to) => {
    const column = numbers;
    let { first, last, step, rises, falls } = seen;
    for (let index = from, previous = column[Math.max(0, from - 1)]; index < to; index++) {
      const value = column[index];
      if (value === previous) continue;
      if (value > previous) {
        rises = true;
        if (value > last) last = value;
      } else {
        falls = true;
        if (value < first) first = value;
      }
      if (step !== 1 && (value - previous) % step !== 0) step = gcd(value - previous, step);
      previous = value;
    }
    Object.assign(seen, { first, last, step, rises, falls });
  });
  const { first, last } = seen;
  const step = seen.step || 1;
  return { first, last, step, count: (last - first) / step + 1, isSorted: !(seen.rises && seen.falls) };
}
