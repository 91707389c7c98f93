import { type Key, KEYS } from '@/src/libs/geometry';
import { type ByteMapping, type HeaderBlock, readInventory } from '@/src/libs/segy';
import { extentOf } from '@/src/utils/extentOf';

import { GAP } from './lines';

/** A row of numbers above the traces: a value for each column, NaN in a gap. */
interface LabelRow {
  name: string;
  values: number[];
  /** The most characters that a value takes. */
  longest: number;
}

export interface ColumnLabels {
  /** The first row is the one whose round numbers get the ticks. */
  labels: LabelRow[];
  /** The columns at which a new gather or line begins. */
  breaks: number[];
}

const MOST_LABEL_ROWS = 3;

/** Picks the header fields that tell these traces apart, and finds where their gathers or lines begin. */
export function labelColumns(
  headers: HeaderBlock,
  traces: number[],
  mapping: ByteMapping,
  along: Key | null,
): ColumnLabels {
  const filled = traces.flatMap((trace, column) => (trace === GAP ? [] : column));
  const inventory = readInventory(headers, mapping);
  const { inline, crossline, offset, record, cdp } = inventory;

  const changesOf = (a: Float64Array, b: Float64Array = a): number[] =>
    filled.filter((column, index) => {
      const before = filled[index - 1];
      return index > 0 && (a[column] !== a[before] || b[column] !== b[before]);
    });
  const varies = (values: Float64Array): boolean =>
    filled.some((column) => values[column] !== values[filled[0]]);
  const isSet = (values: Float64Array): boolean => filled.some((column) => values[column] !== 0);
  const makesRuns = (changes: number[]): boolean => changes.length > 0 && changes.length < filled.length / 2;
  function row(name: string, source: ArrayLike<number>): LabelRow {
    const values = traces.map((trace, column) => (trace === GAP ? NaN : source[column]));
    const { min, max } = extentOf(values);
    return { name, values, longest: Math.max(String(min).length, String(max).length) };
  }

  // Stacked traces often keep a shot's record number, so only varying offsets make records and CDPs gathers.
  const hasOffsets = varies(offset);
  const keys: [Float64Array, Float64Array?][] = [[inline, crossline]];
  if (hasOffsets) keys.push([record], [cdp]);
  keys.push([inline], [crossline]);
  const breaks = keys.map((key) => changesOf(...key)).find(makesRuns) ?? [];

  const labels = [
    row(
      'Trace',
      traces.map((trace) => trace + 1),
    ),
  ];
  if (along) {
    labels.unshift(row(KEYS[along].short, inventory[KEYS[along].column]));
  } else if (varies(inline) || varies(crossline)) {
    if (isSet(inline)) labels.push(row(KEYS.inline.short, inline));
    if (isSet(crossline)) labels.push(row(KEYS.crossline.short, crossline));
  } else if (hasOffsets && makesRuns(changesOf(record))) labels.push(row(KEYS.record.short, record));
  else if (varies(cdp)) labels.push(row(KEYS.cdp.short, cdp));
  if (hasOffsets) labels.push(row('Offset', offset));
  return { labels: labels.slice(0, MOST_LABEL_ROWS), breaks };
}
