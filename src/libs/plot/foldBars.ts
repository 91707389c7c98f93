import { range, rollup, sum } from 'd3-array';

import type { FoldStatistics } from '@/src/libs/geometry';

import { foldClasses } from './foldClasses';
import type { Paint } from './palette';

export interface FoldBar {
  least: number;
  most: number;
  bins: number;
  /** The colour of these bins on the plots. */
  paint: Paint;
}

const MOST_BARS = 32;

/** The fold histogram in bars of equal width, empty ones included. */
export function foldBars(fold: FoldStatistics): FoldBar[] {
  const { min, max, histogram } = fold;
  const width = Math.ceil((max - min + 1) / MOST_BARS);
  const classes = foldClasses(fold);
  const binsFrom = rollup(
    histogram,
    (bars) => sum(bars, ({ bins }) => bins),
    (bar) => bar.fold - ((bar.fold - min) % width),
  );
  return range(min, max + 1, width).map((least) => ({
    least,
    most: Math.min(max, least + width - 1),
    bins: binsFrom.get(least) ?? 0,
    paint: classes.find(({ most }) => most >= least)!.paint,
  }));
}
