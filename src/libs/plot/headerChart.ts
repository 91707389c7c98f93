import type { HeaderRange } from '@/src/libs/segy';
import { formatCount } from '@/src/utils/formatNumber';

import type { Chart, Series } from './chart/Chart';

/** More points than this would run together. */
const MOST_POINTS = 100;

/** A header field against trace number. A band spans each stretch's least and greatest value, so one odd value shows. */
export function headerChart({ field, profile: { lows, highs } }: HeaderRange, traceCount: number): Chart {
  const x = lows.map((_, at) => 0.5 + ((at + 0.5) * traceCount) / lows.length);
  const series: Series =
    traceCount <= MOST_POINTS ? { kind: 'points', x, y: highs } : { kind: 'band', x, y: highs, low: lows };
  return {
    description: `${field.name} against trace number`,
    x: { title: 'Trace number', format: formatCount, isWhole: true, domain: [0.5, traceCount + 0.5] },
    y: { title: field.name, isWhole: [...lows, ...highs].every(Number.isInteger) },
    series: [series],
  };
}
