import type { DataTraces, Survey } from '@/src/libs/geometry';
import type { Inventory } from '@/src/libs/segy';
import { countOf, formatCount, formatValue } from '@/src/utils/formatNumber';

/** "inline 12" or "inlines 12 to 15". */
export function span(
  noun: string,
  min: number,
  max: number,
  format: (value: number) => string = formatValue,
): string {
  return min === max ? `${noun} ${format(min)}` : `${noun}s ${format(min)} to ${format(max)}`;
}

/** The least and greatest value that a column has at some indexes. */
export function extentAt(column: Float64Array, indexes: number[]): [min: number, max: number] {
  let min = Infinity;
  let max = -Infinity;
  for (let at = 0, count = indexes.length; at < count; at++) {
    const value = column[indexes[at]];
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return [min, max];
}

/** Names some traces and where they are: "3 traces (inline 101, crosslines 202 to 206)". Indexes rise. */
export function whereAre(
  indexes: number[],
  traces: Inventory | DataTraces,
  { numbering }: Pick<Survey, 'numbering'>,
): string {
  const count = indexes.length;
  if (count === traces.count)
    return ['The only trace', 'Both traces'][count - 1] ?? `All ${countOf(count, 'trace')}`;
  if (numbering && numbering.shape !== 'sparse') {
    const inlines = span('inline', ...extentAt(traces.inline, indexes));
    return `${countOf(count, 'trace')} (${inlines}, ${span('crossline', ...extentAt(traces.crossline, indexes))})`;
  }
  const [first, last] = [indexes[0], indexes[count - 1]].map((index) =>
    'traceIndexOf' in traces ? traces.traceIndexOf(index) : index,
  );
  const numbers = span('number', first + 1, last + 1, formatCount);
  return `${countOf(count, 'trace')} (${last - first + 1 === count ? '' : 'among '}${numbers})`;
}

/** The form of a verb that agrees with that many traces. */
export function agreeing(indexes: number[], one: string, several: string): string {
  return indexes.length === 1 ? one : several;
}
