import { type ScaleLinear, scaleLinear } from 'd3-scale';

import { formatValue } from '@/src/utils/formatNumber';

import type { ChartAxis } from './Chart';

export type Scale = ScaleLinear<number, number>;

/** Spans the axis's own domain, or else the finite values of the columns. */
export function chartScale({ domain }: ChartAxis, columns: ArrayLike<number>[]): Scale {
  let [min, max] = [Infinity, -Infinity];
  for (const values of domain ? [domain] : columns) {
    for (let at = 0, count = values.length; at < count; at++) {
      const value = values[at];
      if (value < min && value > -Infinity) min = value;
      if (value > max && value < Infinity) max = value;
    }
  }
  if (min > max) [min, max] = [0, 1];
  // Beside a huge value, 1 would be lost in rounding.
  const room = min === max ? Math.max(1, Math.abs(min) * 1e-9) : 0;
  return scaleLinear()
    .domain([min - room, max + room])
    .clamp(true);
}

export function ticksOf({ format = formatValue, isWhole }: ChartAxis, scale: Scale, count: number) {
  return scale
    .ticks(count)
    .filter((value) => !isWhole || Number.isInteger(value))
    .map((value) => ({ text: format(value), at: scale(value) }));
}
