import { inSlices, type Job } from './job';

/** How often each value occurs. Quick where equal values come in runs, as header values do. */
export async function tally(job: Job, values: ArrayLike<number>): Promise<Map<number, number>> {
  const counts = new Map<number, number>();
  await inSlices(job, values.length, (from, to) => {
    const column = values;
    for (let index = from; index < to;) {
      const start = index;
      const value = column[index];
      do index++;
      while (index < to && column[index] === value);
      counts.set(value, (counts.get(value) ?? 0) + index - start);
    }
  });
  return counts;
}

export function commonest(counts: Map<number, number>): number {
  let best = 0;
  let bestCount = 0;
  counts.forEach((count, value) => {
    if (count > bestCount) [best, bestCount] = [value, count];
  });
  return best;
}
