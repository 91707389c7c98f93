import { greatest, max } from 'd3-array';

import { median } from '@/src/utils/quantile';

export interface TimeSpan {
  top: number;
  bottom: number;
}

/** A trace is a stray when this many usual lengths lie between it and the others. */
const WIDEST_GAP = 2;
/** And its length counts up to this many. */
const LONGEST = 4;
/** A group with this share of the largest one's traces is no stray. */
const LEAST_SHARE = 0.2;

/** The times that hold the bulk of some traces, so that one with a wild delay or interval does not hide the rest. */
export function usualSpan(spans: TimeSpan[]): TimeSpan {
  const length = median(spans, ({ top, bottom }) => bottom - top || NaN) ?? 0;
  const groups: (TimeSpan & { count: number })[] = [];
  for (const span of [...spans].sort((a, b) => a.top - b.top)) {
    const bottom = Math.min(span.bottom, span.top + LONGEST * length);
    const last = groups[groups.length - 1];
    if (last && span.top <= last.bottom + WIDEST_GAP * length) {
      last.bottom = Math.max(last.bottom, bottom);
      last.count += 1;
    } else groups.push({ top: span.top, bottom, count: 1 });
  }
  const most = greatest(groups, ({ count }) => count)?.count ?? 0;
  const kept = groups.filter(({ count }) => count > LEAST_SHARE * most);
  return { top: kept[0]?.top ?? 0, bottom: max(kept, ({ bottom }) => bottom) ?? 0 };
}
