import { range } from 'd3-array';

import type { FoldStatistics } from '@/src/libs/geometry';
import { formatCount } from '@/src/utils/formatNumber';

import { FOLD_PAINTS, type Paint } from './palette';

export interface FoldClass {
  least: number;
  most: number;
  label: string;
  paint: Paint;
}

export const PLAIN_PAINT = FOLD_PAINTS[1];

function foldRanges({ min, median, max, histogram }: FoldStatistics): [number, number][] {
  if (histogram.length <= FOLD_PAINTS.length) return histogram.map(({ fold }) => [fold, fold]);
  // Crowded bins get the last colour to themselves, so that one spike does not flatten the rest.
  const usual = Math.min(max, Math.floor(2 * median));
  const width = Math.ceil((usual - min + 1) / (FOLD_PAINTS.length - (usual < max ? 1 : 0)));
  const ranges = range(min, usual + 1, width).map((least): [number, number] => [
    least,
    Math.min(usual, least + width - 1),
  ]);
  return usual < max ? [...ranges, [usual + 1, max]] : ranges;
}

/** The ranges of fold that share a colour, rising. */
export function foldClasses(fold: FoldStatistics): FoldClass[] {
  const ranges = foldRanges(fold);
  const paintAt = (index: number): Paint =>
    FOLD_PAINTS[Math.round((index * (FOLD_PAINTS.length - 1)) / (ranges.length - 1))];
  return ranges.map(([least, most], index) => ({
    least,
    most,
    label: least === most ? formatCount(least) : `${formatCount(least)}–${formatCount(most)}`,
    paint: ranges.length === 1 ? PLAIN_PAINT : paintAt(index),
  }));
}
