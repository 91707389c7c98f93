import { bisectLeft, cumsum, range, sum } from 'd3-array';

import { histogramClasses, type SampleTotals } from '@/src/libs/segy';
import { formatSignificant, formatValue } from '@/src/utils/formatNumber';

import type { Chart } from './chart/Chart';

const BARS = 31;
/** The share left out at each end, so that a spike does not squeeze the rest into one bar. */
const TAIL = 0.005;

/** The samples that are not zero, in bars of equal width. Null if they are all alike. */
export function sampleChart({ histogram, min, max }: SampleTotals): Chart | null {
  const classes = histogramClasses(histogram)
    .filter(({ from, to }) => from < to)
    .map(({ from, to, count }) => ({ from: Math.max(from, min!), to: Math.min(to, max!), count }));
  if (classes.length === 0) return null;
  const running = cumsum(classes, ({ count }) => count);
  const total = running[running.length - 1];
  const first = classes[bisectLeft(running, TAIL * total)].from;
  const last = classes[bisectLeft(running, (1 - TAIL) * total)].to;
  const width = last / BARS - first / BARS;
  if (!(width > 0 && width < Infinity)) return null;

  // The stored classes widen with size, so each is spread evenly over the bars that it spans.
  const countBelow = (edge: number): number =>
    sum(classes, ({ from, to, count }) =>
      edge > to ? count : edge <= from ? 0 : (count * (edge - from)) / (to - from),
    );
  const below = range(BARS).map((bar) => countBelow(first + bar * width));
  below.push(sum(classes, ({ to, count }) => (to <= last ? count : 0)));
  return {
    description: `Histogram of the sample values from ${formatSignificant(first)} to ${formatSignificant(last)}`,
    x: { title: 'Sample value', format: formatSignificant },
    y: { title: 'Share of samples', format: (share) => `${formatValue(share)}%` },
    series: [
      {
        kind: 'bars',
        x: range(BARS).map((bar) => first + (bar + 0.5) * width),
        y: range(BARS).map((bar) => (100 * (below[bar + 1] - below[bar])) / total),
        width,
      },
    ],
  };
}
