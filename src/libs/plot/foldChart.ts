import { groups, rollups, sum } from 'd3-array';

import type { FoldStatistics } from '@/src/libs/geometry';
import { countOf, formatCount } from '@/src/utils/formatNumber';

import type { Chart } from './chart/Chart';
import { foldClasses } from './foldClasses';

const MOST_BARS = 32;

/** The fold histogram in bars of equal width, each in the colour that its bins have on the plots. */
export function foldChart(fold: FoldStatistics): Chart {
  const { min, max, histogram } = fold;
  const width = Math.ceil((max - min + 1) / MOST_BARS);
  const classes = foldClasses(fold);
  const bars = rollups(
    histogram,
    (counts) => sum(counts, ({ bins }) => bins),
    (count) => count.fold - ((count.fold - min) % width),
  ).map(([least, bins]) => ({ least, most: Math.min(max, least + width - 1), bins }));
  const spoken = bars.map(
    ({ least, most, bins }) => `${countOf(bins, 'bin')} of fold ${least}${most > least ? ` to ${most}` : ''}`,
  );
  return {
    description: `Fold histogram: ${spoken.join(', ')}`,
    x: { title: 'Fold', format: formatCount, isWhole: true },
    y: { title: 'Bins', format: formatCount, isWhole: true },
    series: groups(bars, ({ least }) => classes.find(({ most }) => most >= least)!.paint).map(
      ([paint, alike]) => ({
        kind: 'bars',
        x: alike.map(({ least }) => least + (width - 1) / 2),
        y: alike.map(({ bins }) => bins),
        width,
        paint,
      }),
    ),
  };
}
