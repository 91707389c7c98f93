import { formatLocale } from 'd3-format';

// Not Intl: reports must read the same on every device, and with a minus that can be pasted into other tools.
const { format } = formatLocale({
  decimal: '.',
  thousands: ',',
  grouping: [3],
  currency: ['', ''],
  minus: '-',
});

/** A count or size, with thousands grouped. */
export const formatCount: (value: number) => string = format(',d');

/** A measured value, with thousands grouped and at most `decimals` places. */
export function formatMeasure(value: number, decimals: number = 2): string {
  return format(`,.${decimals}~f`)(value);
}

/** A header value or coordinate: ungrouped, and without the noise of binary fractions. */
export function formatValue(value: number): string {
  return String(Number.isInteger(value) ? value : Number(value.toPrecision(12)));
}

const MOST_DECIMALS = 7;

const decimalsOf = (value: number): number => formatValue(value).split('.')[1]?.length ?? 0;

/** Like `formatValue`, but padded to the decimals that some values need, so that a column's digits line up. */
export function alignedFormat(values: Float64Array): (value: number) => string {
  const decimals = Math.min(
    MOST_DECIMALS,
    values.reduce((most, value) => Math.max(most, decimalsOf(value)), 0),
  );
  return (value) => (decimalsOf(value) < decimals ? value.toFixed(decimals) : formatValue(value));
}

/** "1 trace", "2,400 traces". */
export function countOf(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** An amplitude, which may be of any size, to four significant digits. Whole numbers of up to six stay whole. */
export function formatSignificant(value: number): string {
  const size = Math.abs(value);
  return format(size >= 1e3 && size < 1e6 ? '.0f' : size > 0 && size < 1e-3 ? '.3~e' : '.4~g')(value);
}
