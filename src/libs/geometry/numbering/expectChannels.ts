import { mode } from 'd3-array';

import { spreadIndexes } from '@/src/utils/spreadIndexes';

/** Gaps in the channel numbers are the way of numbering when more than this share of the records have them. */
const MOST_GAPPED_SHARE = 0.7;
/** A patch changes by design when more than this share of the records differ from the usual, up and down. */
const MOST_UNUSUAL_SHARE = 0.15;
/** Rolling on and off is one turn, and a short record two more. */
const MOST_TURNS = 3;

const shareOf = (counts: Int32Array, holds: (count: number, at: number) => boolean): number =>
  counts.filter(holds).length / counts.length;

/** The most channels by which the spread grows or shrinks steadily from record to record, and how often it turns. */
function changesOf(counts: Int32Array): { roll: number; turns: number } {
  let [roll, turns, last] = [0, 0, 0];
  for (let at = 1; at < counts.length; at++) {
    const change = counts[at] - counts[at - 1];
    if (change === 0) continue;
    if (change * last < 0) turns++;
    if (change * last > 0 && Math.max(change / last, last / change) <= 2)
      roll = Math.max(roll, Math.abs(change), Math.abs(last));
    last = change;
  }
  return { roll, turns };
}

/** For each record, the channels to expect from the records before it: it may roll off, but not drop. */
function levelsAlong(counts: Int32Array, roll: number, usual: number): Int32Array {
  // Before the first record the spread is the usual one, unless it is rolling on from there.
  let level = roll > 0 && counts.length > 2 ? Math.min(counts[1], 2 * counts[1] - counts[2]) : usual;
  return counts.map((count) => (level = count >= level - roll ? count : level));
}

/**
 * The channels that each record should have. `counts` are those that it has, and `reaches` those that it would have
 * with no gap between its first channel and its last.
 */
export function expectChannels(
  counts: Int32Array,
  reaches: Int32Array,
): { expected: Int32Array; isPatchChanging: boolean } {
  const filled = shareOf(counts, (count, at) => count < reaches[at]) > MOST_GAPPED_SHARE ? counts : reaches;
  const { roll, turns } = changesOf(filled);
  // Of counts that are as common, the greatest.
  const sampled = spreadIndexes(filled.length, 4096).map((at) => filled[at]);
  const usual = sampled.length && mode(sampled.sort((a, b) => b - a));
  const isAlone = (at: number): boolean => filled[at - 1] === usual && filled[at + 1] === usual;
  const unusual = shareOf(filled, (count, at) => count !== usual && !isAlone(at));
  if (turns > MOST_TURNS && unusual > Math.max(MOST_UNUSUAL_SHARE, 3 / filled.length))
    return { expected: filled, isPatchChanging: true };

  const after = levelsAlong(filled.slice().reverse(), roll, usual).reverse();
  // However the spread rolls, it does not dip for a single record.
  const expected = levelsAlong(filled, roll, usual).map((before, at) =>
    Math.max(Math.min(before, after[at]), Math.min(filled[at - 1] ?? 0, filled[at + 1] ?? 0)),
  );
  return { expected, isPatchChanging: false };
}
