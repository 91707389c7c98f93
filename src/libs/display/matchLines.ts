import { intersection, range } from 'd3-array';

import { rowsAt } from '@/src/libs/columns';
import { type Key, KEYS, listKeys } from '@/src/libs/geometry';
import type { Job } from '@/src/utils/job';

import { axisOf, type FoundLine, lineAlong } from './lines';
import { numberIndex } from './numberIndex';
import type { SectionFile } from './SectionFile';

/** Matching a line holds a few numbers for each of its traces. */
const LONGEST_MATCHED = 250_000;

/** The one number that changes through a file, if it is a single line. */
function keyAlong(file: SectionFile): Key | null {
  const { keys, isPartial } = file.analysis.survey;
  const changing = listKeys(keys).filter((key) => (axisOf(file, key)?.count ?? 0) > 1);
  return changing.length === 1 && !isPartial && file.inventory.count <= LONGEST_MATCHED ? changing[0] : null;
}

/**
 * The number by which each of two single lines is matched with the other. Lines that are known by different numbers
 * take A's in both, B's in both or each its own: the first that matches half of the shorter line.
 */
export async function keysToMatch(files: SectionFile[], job: Job): Promise<Key[] | null> {
  const [a, b] = files.map(keyAlong);
  if (!a || !b) return null;
  const numbersOf = async (side: number, key: Key): Promise<number[]> =>
    (await numberIndex(files[side].inventory, KEYS[key].column, job)).numbers;
  const shorter = Math.min((await numbersOf(0, a)).length, (await numbersOf(1, b)).length);
  for (const keys of [
    [a, a],
    [b, b],
    [a, b],
  ]) {
    const { size } = intersection(await numbersOf(0, keys[0]), await numbersOf(1, keys[1]));
    if (size >= (a === b ? 1 : shorter / 2)) return keys;
  }
  return null;
}

/** All of a file's traces, as one line. */
export function wholeLine(file: SectionFile, key: Key, job: Job): Promise<FoundLine> {
  return lineAlong(file, key, range(file.inventory.count), job);
}

/** The same lines, with each gather in order of offset. Gathers that have few offsets in common stay as they are. */
export async function byOffset(
  files: SectionFile[],
  lines: (FoundLine | null)[],
): Promise<(FoundLine | null)[]> {
  const [a, b] = lines;
  if (!a || !b || files.some(({ analysis }) => analysis.survey.kind !== 'gathers')) return lines;
  const sorted: Required<FoundLine>[] = [];
  for (const [side, { along, traces, numbers }] of [a, b].entries()) {
    const { offset } = await rowsAt(files[side].inventory, ['offset'], traces);
    const order = range(traces.length).sort((x, y) => numbers[x] - numbers[y] || offset[x] - offset[y]);
    const inOrder = (values: ArrayLike<number>): number[] => order.map((at) => values[at]);
    sorted.push({ along, traces: inOrder(traces), numbers: inOrder(numbers), offsets: inOrder(offset) });
  }
  const [inA, inB] = sorted.map(({ offsets }) => new Set(offsets));
  return intersection(inA, inB).size >= Math.min(inA.size, inB.size) / 2 ? sorted : lines;
}
