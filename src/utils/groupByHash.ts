import { inSlices, type Job } from './job';

export interface Groups {
  count: number;
  /** For each item, its group. Groups are numbered in order of first appearance. */
  groupOf: Int32Array;
  /** For each group, its first item and its number of items. */
  first: Int32Array;
  size: Int32Array;
  /** The group with this hash whose first item `matches`, or -1. */
  find(hash: number, matches: (item: number) => boolean): number;
}

function isPrime(value: number): boolean {
  for (let divisor = 2; divisor * divisor <= value; divisor++) if (value % divisor === 0) return false;
  return true;
}

/**
 * Groups equal items in typed arrays, with no object or key for each: on Hermes a Map is ten times slower.
 * Hashes are not negative, and equal items have equal hashes.
 */
export async function groupByHash(
  hashes: Float64Array,
  isSame: (a: number, b: number) => boolean,
  job: Job,
): Promise<Groups> {
  const items = hashes.length;
  let slotCount = 2 * items + 3;
  while (!isPrime(slotCount)) slotCount++;
  // Double hashing, since runs of consecutive hashes would pile up under linear probing.
  const strideOf = (hash: number): number => 1 + ((hash % (slotCount - 2)) | 0);
  const slots = new Int32Array(slotCount).fill(-1);
  const groupOf = new Int32Array(items);
  const first = new Int32Array(items);
  const size = new Int32Array(items).fill(1);
  let count = 0;

  function slotFor(hash: number, matches: (item: number) => boolean): number {
    let slot = (hash % slotCount) | 0;
    for (let group; (group = slots[slot]) >= 0; slot = (slot + strideOf(hash)) % slotCount) {
      if (hashes[first[group]] === hash && matches(first[group])) break;
    }
    return slot;
  }

  let current = 0;
  const isCurrent = (item: number): boolean => isSame(item, current);
  await inSlices(job, items, (from, to) => {
    for (let item = from; item < to; item++) {
      const hash = hashes[item];
      let slot = (hash % slotCount) | 0;
      let group = slots[slot];
      if (group >= 0 && !(hashes[first[group]] === hash && isSame(first[group], item))) {
        current = item;
        slot = slotFor(hash, isCurrent);
        group = slots[slot];
      }
      if (group >= 0) size[group]++;
      else {
        group = slots[slot] = count++;
        first[group] = item;
      }
      groupOf[item] = group;
    }
  });

  return {
    count,
    groupOf,
    first: first.subarray(0, count),
    size: size.subarray(0, count),
    find: (hash, matches) => slots[slotFor(hash, matches)],
  };
}
