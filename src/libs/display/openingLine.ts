import { bisectLeft } from 'd3-array';

import { rowsAt } from '@/src/libs/columns';
import { isDead, isGrid, type Key, KEYS } from '@/src/libs/geometry';
import type { Job } from '@/src/utils/job';

import type { Line } from './displaySettings';
import { axisOf, findLine, lineKeysOf } from './lines';
import { numberIndex } from './numberIndex';
import type { SectionFile } from './SectionFile';

/** With fewer traces than these, file order makes a better picture. */
const SHORTEST_LINE = 30;
const SHORTEST_GATHER = 6;
const MOST_TRIED = 200;

/** Of some lines, best first, the first with a live trace in every file, unless it is too short. */
async function firstLive(
  files: SectionFile[],
  lines: Line[],
  shortest: number,
  job: Job,
): Promise<Line | null> {
  for (const line of lines) {
    const lengths: number[] = [];
    for (const file of files) {
      const traces = (await findLine(file, line, job))?.traces ?? [];
      const { traceId } = await rowsAt(file.inventory, ['traceId'], traces);
      lengths.push(traceId.every(isDead) ? 0 : traces.length);
    }
    if (Math.min(...lengths) > 0) return Math.max(...lengths) >= shortest ? line : null;
  }
  return null;
}

/** The numbers nearest to a share of the way through the range of a key that the files have in common. */
function nearest(files: SectionFile[], key: Key, numbers: number[], share: number): number[] {
  const ranges = files.map((file) => axisOf(file, key) ?? { first: numbers[0], last: numbers.at(-1)! });
  const first = Math.max(...ranges.map((range) => range.first));
  const aim = first + share * (Math.min(...ranges.map((range) => range.last)) - first);
  const at = bisectLeft(numbers, aim);
  return numbers
    .slice(Math.max(0, at - MOST_TRIED), at + MOST_TRIED)
    .sort((a, b) => Math.abs(a - aim) - Math.abs(b - aim) || a - b);
}

/** Shots are first seen by their first record, and volumes and gathers by the middlemost, where the fold is full. */
export async function openingLine(files: SectionFile[], job: Job): Promise<Line | null> {
  const [axis, along] = lineKeysOf(files[0]);
  if (!axis || files.some((file) => lineKeysOf(file)[0] !== axis)) return null;
  const surveys = files.map(({ analysis }) => analysis.survey);
  const { numbers } = await numberIndex(files[0].inventory, KEYS[axis].column, job.part(0, 0.5));
  const linesNear = (share: number): Line[] =>
    nearest(files, axis, numbers, share).map((number) => ({ axis, number }));
  const rest = job.part(0.5, 1);

  if (axis === 'record') return firstLive(files, linesNear(0), SHORTEST_GATHER, rest);
  if (!along) return firstLive(files, linesNear(0.5), SHORTEST_GATHER, rest);
  if (surveys.every(({ kind }) => kind === 'gathers')) {
    const line = await firstLive(files, linesNear(0.5), 1, rest);
    const bins = line ? [...new Set((await findLine(files[0], line, rest))!.numbers)] : [];
    const gathers = nearest(files, along, bins, 0.5).map((bin) => ({ ...line!, bin }));
    const gather = await firstLive(files, gathers, SHORTEST_GATHER, rest);
    if (gather) return gather;
  }
  const areGrids = surveys.every(({ numbering }) => numbering && isGrid(numbering));
  // Two files need even a short line, since file order would not match their traces.
  const shortest = files.length > 1 ? 2 : SHORTEST_LINE;
  return areGrids ? firstLive(files, linesNear(0.5), shortest, rest) : null;
}
