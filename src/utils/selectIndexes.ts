import { inSlices, type Job } from './job';

/** Gathers the indexes that `scan` pushes for each range. It takes ranges because a call for each index is slow. */
export async function selectIndexes(
  job: Job,
  count: number,
  scan: (from: number, to: number, selected: number[]) => void,
): Promise<number[]> {
  const selected: number[] = [];
  await inSlices(job, count, (from, to) => scan(from, to, selected));
  return selected;
}

/** The indexes of the values that `isSelected`, which is asked once for each run of equal values. */
export function selectByValue(
  job: Job,
  values: ArrayLike<number>,
  isSelected: (value: number) => boolean,
): Promise<number[]> {
  return selectIndexes(job, values.length, (from, to, selected) => {
    const column = values;
    for (let index = from; index < to;) {
      const value = column[index];
      if (isSelected(value))
        do selected.push(index++);
        while (index < to && column[index] === value);
      else
        do index++;
        while (index < to && column[index] === value);
    }
  });
}
