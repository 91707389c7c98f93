import { inSlices, type Job } from '@/src/utils/job';

import { type Axes, numberAt } from './Axis';
import type { Bins } from './binTraces';
import { expectChannels } from './expectChannels';
import { unfinishedLine } from './findGaps';
import { MOST_LISTED } from './groupPlaces';

/** What a run of shots lacks. Records and channels are given by their numbers. */
export interface LostChannels {
  /** The first 500 runs of records that lack the same, from `record` to `last`. A missing one has 0 channels. */
  records: { record: number; last: number; channels: number; expected: number }[];
  /** All the records that are missing or lack channels. */
  recordCount: number;
  /** Those that no record has. */
  channels: number[];
  /** The number of channels goes up and down, so a record that stops short cannot be told. */
  isPatchChanging: boolean;
}

/** More unused channel numbers than this are the step from one cable to the next. */
const MOST_ABSENT_SHARE = 0.1;
/** So many unused record numbers, before a round hundred, are the step to a new source line or day. */
const LEAST_RENUMBERED = 20;
const CELLS_PER_STEP = 32_768;

/** The rows that hold traces, with how many channels each has and would have without gaps; and the unused columns. */
async function countChannels({ rows, columns }: Axes, bins: Bins, unfinishedRow: number, job: Job) {
  const width = columns.count;
  const most = Math.min(rows.count, bins.count);
  const [present, counts, firsts, lasts] = [0, 0, 0, 0].map(() => new Int32Array(most));
  const isUsed = new Uint8Array(width);
  let records = 0;
  const countRows = (from: number, to: number): void => {
    for (let row = from, { fold } = bins, used = isUsed; row < to; row++) {
      let [count, last] = [0, 0];
      for (let column = 0, cell = row * width, end = width; column < end; column++) {
        if (fold[cell++] === 0) continue;
        if (count++ === 0) firsts[records] = column;
        used[(last = column)] = 1;
      }
      if (count === 0 || row === unfinishedRow) continue;
      [present[records], counts[records], lasts[records]] = [row, count, last];
      records++;
    }
  };
  await inSlices(job, rows.count, countRows, Math.ceil(CELLS_PER_STEP / width));

  let used = 0;
  const usedUpTo = Int32Array.from(isUsed, (is) => (used += is));
  const unused: number[] = [];
  if (width - used <= MOST_ABSENT_SHARE * width)
    for (let column = -1; (column = isUsed.indexOf(0, column + 1)) >= 0;) unused.push(column);
  return {
    present: present.subarray(0, records),
    counts: counts.subarray(0, records),
    reaches: lasts.subarray(0, records).map((last, at) => usedUpTo[last] - usedUpTo[firsts[at]] + 1),
    unused,
  };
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
  const { rows, columns } = axes;
  const width = columns.count;
  const lost: LostChannels = { records: [], recordCount: 0, channels: [], isPatchChanging: false };
  if (bins.count === rows.count * width) return lost;
  const unfinished = isPartial ? unfinishedLine(axes, bins) : { row: -1, column: -1 };
  if (!unfinished || unfinished.column >= 0) return null;

  const { present, counts, reaches, unused } = await countChannels(axes, bins, unfinished.row, job);
  const { expected, isPatchChanging } = expectChannels(counts, reaches);
  lost.isPatchChanging = isPatchChanging;
  lost.channels = unused.map((column) => numberAt(columns, column));
  await job.checkpoint();

  // The lost channels are taken to be those of the last whole record.
  const isWhole = (at: number): boolean => counts[at] >= expected[at];
  let model = present.findIndex((_, at) => isWhole(at));
  function lose(row: number, channels: number, wanted: number): void {
    const record = numberAt(rows, row);
    const run = lost.records[lost.records.length - 1];
    if (run?.last === record - rows.step && run.channels === channels && run.expected === wanted)
      run.last = record;
    else if (lost.records.length < MOST_LISTED)
      lost.records.push({ record, last: record, channels, expected: wanted });
    lost.recordCount++;
    const modelStart = counts[model] >= wanted ? present[model] * width : -1;
    for (let column = 0, left = wanted - channels; left > 0 && column < width; column++) {
      if (fold[row * width + column] > 0 || (modelStart >= 0 && fold[modelStart + column] === 0)) continue;
      hole(row * width + column);
      left--;
    }
  }

  for (let at = 0, row = 0; at < present.length; at++, row++) {
    const isRenumbered = present[at] - row >= LEAST_RENUMBERED && numberAt(rows, present[at]) % 100 <= 1;
    for (row = isRenumbered ? present[at] : row; row < present[at]; row++) {
      if (row !== unfinished.row) lose(row, 0, expected[Math.max(0, model)]);
      if (row % 64 === 0) await job.checkpoint();
    }
    if (isWhole(at)) model = at;
    else lose(row, counts[at], expected[at]);
    for (const column of unused) hole(row * width + column);
    if (at % 64 === 0) await job.checkpoint();
  }
  return lost;
}
