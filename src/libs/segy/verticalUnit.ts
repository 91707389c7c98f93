import { formatMeasure } from '@/src/utils/formatNumber';

/**
 * Depth and radar files use SEG-Y's time fields as they are: the delay in the unit, and the interval in thousandths of
 * it. So a unit renames values and changes none. `frequency` is cycles in 1,000 units.
 */
export const VERTICAL_UNITS = {
  ms: { quantity: 'Time', name: 'milliseconds', thousandth: 'µs', frequency: 'Hz' },
  ns: { quantity: 'Time', name: 'nanoseconds', thousandth: 'ps', frequency: 'MHz' },
  m: { quantity: 'Depth', name: 'metres', thousandth: 'mm', frequency: 'cycles/km' },
  ft: { quantity: 'Depth', name: 'feet', thousandth: 'mft', frequency: 'cycles/kft' },
} as const;

export type VerticalUnit = keyof typeof VERTICAL_UNITS;

/** Of a file's layout or its read options. */
export function verticalUnitOf({ verticalUnit = 'ms' }: { verticalUnit?: VerticalUnit }): VerticalUnit {
  return verticalUnit;
}

/** "1,250 ms", or "240.5 m". */
export function formatVertical(value: number, unit: VerticalUnit): string {
  return `${formatMeasure(value, 3)} ${unit}`;
}

/** Words about a sample interval, which are written in the standard's microseconds, in a file's own unit. */
export function restateInterval(text: string, unit: VerticalUnit): string {
  return text.replace(/µs/g, VERTICAL_UNITS[unit].thousandth);
}
