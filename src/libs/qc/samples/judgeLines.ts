import type { Job } from '@/src/utils/job';

import { createLineJudge, type LineJudge, LONGEST_LINE, type Tolerance } from './createLineJudge';
import { usualLevel } from './levels';

/** Some lines through an array of levels. */
export interface Lines {
  count: number;
  stride: number;
  startOf(line: number): number;
  lengthOf(line: number): number;
}

/** The pieces of a long line share this many traces, so that every jump is seen from both sides. */
const OVERLAP = 128;
// Work is counted in levels scanned. A line that jumps may take this many times as long.
const WORK_PER_STEP = 60_000;
const WORK_PER_LINE = 20;
const JUMPING = 30;

/** The rows and the columns of a grid that begins at `start`. */
export function linesOfGrid(height: number, width: number, start: number = 0): Lines[] {
  const rows = { count: height, stride: 1, startOf: (row: number) => start + row * width };
  const columns = { count: width, stride: width, startOf: (column: number) => start + column };
  return [
    ...(width > 1 ? [{ ...rows, lengthOf: () => width }] : []),
    ...(height > 1 ? [{ ...columns, lengthOf: () => height }] : []),
  ];
}

async function judgeEach(judge: LineJudge, levels: Uint16Array, lines: Lines, job: Job): Promise<void> {
  const { count, stride, startOf, lengthOf } = lines;
  let [line, from] = [0, 0];
  const step = (): void => {
    for (let work = 0; line < count && work < WORK_PER_STEP;) {
      const left = lengthOf(line) - from;
      const length = left < LONGEST_LINE ? left : LONGEST_LINE;
      const jumps = judge(levels, startOf(line) + from * stride, stride, length);
      work += (WORK_PER_LINE + length) * (jumps ? JUMPING : 1);
      from = length < left ? from + length - OVERLAP : 0;
      if (from === 0) line++;
    }
  };
  while (line < count) {
    step();
    await job.checkpoint();
  }
}

/** For each place, its greatest excess in any of the measures along any of the lines. Null if none is off. */
export async function judgeLines(
  measures: Uint16Array[],
  allLines: Lines[],
  tolerance: Tolerance,
  job: Job,
): Promise<Int8Array | null> {
  let excesses: Int8Array | null = null;
  const mark = (at: number, excess: number): void => {
    excesses ??= new Int8Array(measures[0].length);
    if (Math.abs(excess) > Math.abs(excesses[at])) excesses[at] = excess;
  };
  for (const levels of measures) {
    const judge = createLineJudge(usualLevel(levels, 0, levels.length, 1009), tolerance, mark);
    for (const lines of allLines) await judgeEach(judge, levels, lines, job);
  }
  return excesses;
}
