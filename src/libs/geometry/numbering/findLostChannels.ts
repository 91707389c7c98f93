import { mode, pairs, range } from 'd3-array';

import { inSlices, type Job } from '@/src/utils/job';

import { type Axes, numberAt } from './Axis';
import type { Bins } from './binTraces';
import { unfinishedLine } from './findGaps';

/** What a run of shots lacks. Records and channels are given by their numbers. */
export interface LostChannels {
  /** In order. A record that is missing has 0 channels. */
  records: { record: number; channels: number; expected: number }[];
  /** Those that no record has. */
  channels: number[];
}

/** A wider gap in the channel numbers is the step from one cable to the next. */
const MOST_ABSENT_SHARE = 0.1;
const CELLS_PER_STEP = 32_768;

/** The most channels by which the spread grows or shrinks from record to record, where it does so steadily. */
function rollOf(counts: number[]): number {
  const changes = pairs(counts, (a, b) => b - a).filter((change) => change !== 0);
  const steady = pairs(changes).filter(([a, b]) => a * b > 0 && Math.max(a / b, b / a) <= 2);
  return steady.reduce((most, [a, b]) => Math.max(most, Math.abs(a), Math.abs(b)), 0);
}

/** For each record, the channels to expect from the records before it: it may roll off, but not drop. */
function levelsAlong(counts: number[], roll: number, usual: number): number[] {
  // Before the first record the spread is the usual one, unless it is rolling on from there.
  let level = roll > 0 && counts.length > 2 ? Math.min(counts[1], 2 * counts[1] - counts[2]) : usual;
  return counts.map((count) => (level = count >= level - roll ? count : level));
}

/** Null if the file is partial and not in record order. `hole` is given each cell that is lost. */
export async function findLostChannels(
  axes: Axes,
  bins: Bins,
  isPartial: boolean,
  hole: (cell: number) => void,
  job: Job,
): Promise<LostChannels | null> {
  const { fold } = bins;
  const [height, width] = [axes.rows.count, axes.columns.count];
  if (bins.count === height * width) return { records: [], channels: [] };
  const unfinished = isPartial ? unfinishedLine(axes, bins) : { row: -1, column: -1 };
  if (!unfinished || unfinished.column >= 0) return null;

  const held = new Int32Array(height);
  const isUsed = new Uint8Array(width);
  const rowsPerStep = Math.ceil(CELLS_PER_STEP / width);
  const countChannels = (from: number, to: number): void => {
    for (let row = from, cells = fold, used = isUsed; row < to; row++) {
      let count = 0;
      for (let column = 0, cell = row * width, end = width; column < end; column++)
        if (cells[cell++] > 0) count += used[column] = 1;
      held[row] = count;
    }
  };
  await inSlices(job, height, countChannels, rowsPerStep);

  const present = range(height).filter((row) => held[row] > 0 && row !== unfinished.row);
  const counts = present.map((row) => held[row]);
  const roll = rollOf(counts);
  // Of counts that are as common, the greatest.
  const usual = mode([...counts].sort((a, b) => b - a));
  const before = levelsAlong(counts, roll, usual);
  const after = levelsAlong([...counts].reverse(), roll, usual).reverse();
  const expected = new Map(present.map((row, at) => [row, Math.min(before[at], after[at])]));
  await job.checkpoint();

  const unused = range(width).filter((column) => !isUsed[column]);
  const absent = unused.length <= MOST_ABSENT_SHARE * width ? unused : [];
  const lost: LostChannels = {
    records: [],
    channels: absent.map((column) => numberAt(axes.columns, column)),
  };
  // The lost channels are taken to be those of the last whole record.
  let model = present.find((row) => held[row] >= expected.get(row)!) ?? 0;
  const nameLost = (from: number, to: number): void => {
    for (let row = from; row < to; row++) {
      if (row === unfinished.row) continue;
      const wanted = expected.get(row) ?? held[model];
      if (held[row] >= wanted) model = row;
      else lost.records.push({ record: numberAt(axes.rows, row), channels: held[row], expected: wanted });
      for (let column = 0, left = wanted - held[row]; left > 0 && column < width; column++) {
        if (fold[row * width + column] > 0 || fold[model * width + column] === 0) continue;
        hole(row * width + column);
        left--;
      }
      for (const column of absent) hole(row * width + column);
    }
  };
  await inSlices(job, height, nameLost, rowsPerStep);
  return lost;
}
