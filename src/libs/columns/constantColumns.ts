import { LRUCache } from 'lru-cache';

// Most header fields of most files never change. Such a column is made once, and never searched.
const made = new LRUCache<string, Float64Array>({ max: 16 });
const known = new WeakSet<Float64Array>();

export function constantColumn(value: number, count: number): Float64Array {
  const key = `${value} ${count}`;
  const column = made.get(key) ?? new Float64Array(count).fill(value);
  made.set(key, column);
  known.add(column);
  return column;
}

/** Where the run of equal values that starts at `from` ends, looking no further than `count`. */
export function runEnd(values: Float64Array, from: number, count: number): number {
  if (known.has(values)) return count;
  const value = values[from];
  let to = from + 1;
  while (to < count && values[to] === value) to++;
  return to;
}

/** Whether every value is the same. True of no values. */
export function isUniform(values: Float64Array): boolean {
  return runEnd(values, 0, values.length) >= values.length;
}

/** Calls `pick` for each row whose value `isSelected`, which is asked once for each run of equal values. */
export function pickByValue(
  values: Float64Array,
  count: number,
  isSelected: (value: number) => boolean,
  pick: (row: number) => void,
): void {
  if (known.has(values) && !isSelected(values[0])) return;
  for (let row = 0; row < count;) {
    const value = values[row];
    if (isSelected(value))
      do pick(row++);
      while (row < count && values[row] === value);
    else
      do row++;
      while (row < count && values[row] === value);
  }
}
