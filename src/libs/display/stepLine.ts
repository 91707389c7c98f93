import { bisectLeft, bisectRight, greatest } from 'd3-array';

import { KEYS } from '@/src/libs/geometry';
import type { Job } from '@/src/utils/job';

import type { Line } from './displaySettings';
import { findLine, lineKeysOf } from './lines';
import { numberIndex } from './numberIndex';
import type { SectionFile } from './SectionFile';

/** The lines among which one is chosen, over all the files that are seen in step. */
export interface LineSteps {
  /** For each file, the rising numbers of its lines, or of the gathers on this line. */
  stops: number[][];
  previous: Line | null;
  next: Line | null;
}

function beside(stops: number[][], from: number, direction: 1 | -1): number | undefined {
  const nearest = stops.flatMap(
    (numbers) => numbers[direction > 0 ? bisectRight(numbers, from) : bisectLeft(numbers, from) - 1] ?? [],
  );
  return greatest(nearest, (number) => -direction * number);
}

async function eachOf<Result>(files: SectionFile[], read: (file: SectionFile) => Promise<Result>) {
  const results: Result[] = [];
  for (const file of files) results.push(await read(file));
  return results;
}

/** Steps skip absent numbers, and go from the last gather of one line to the first of the next. */
export async function stepsFrom(all: SectionFile[], line: Line, job: Job): Promise<LineSteps> {
  const { axis, number, bin } = line;
  const files = all.filter((file) => lineKeysOf(file).includes(axis));
  const lines = await eachOf(
    files,
    async ({ inventory }) => (await numberIndex(inventory, KEYS[axis].column, job)).numbers,
  );
  const binsOn = (on: number): Promise<number[][]> =>
    eachOf(files, async (file) => [...new Set((await findLine(file, { axis, number: on }, job))!.numbers)]);
  const stops = bin === undefined ? lines : await binsOn(number);

  async function step(direction: 1 | -1): Promise<Line | null> {
    const near = bin === undefined ? undefined : beside(stops, bin, direction);
    if (near !== undefined) return { axis, number, bin: near };
    const further = beside(lines, number, direction);
    if (further === undefined) return null;
    if (bin === undefined) return { axis, number: further };
    return { axis, number: further, bin: beside(await binsOn(further), -direction * Infinity, direction) };
  }
  return { stops, previous: await step(-1), next: await step(1) };
}
