import { max } from 'd3-array';

import type { Column } from '@/components';
import type { Survey } from '@/src/libs/geometry';
import { columnTexts, type Field, type RowColumn, type Rows } from '@/src/libs/inventory';
import type { InventoryColumn } from '@/src/libs/segy';

/** Revision 0 leaves the bytes of some fields free for a vendor's own use. */
export function isDoubted(column: InventoryColumn, { possiblyUnassigned }: Survey): boolean {
  if (column === 'x' || column === 'y') return possiblyUnassigned.coordinates;
  return (column === 'inline' || column === 'crossline') && possiblyUnassigned[column];
}

/** The table's columns, with their texts for some traces. */
export function inventoryColumns(
  fields: Field[],
  survey: Survey,
  traces: ArrayLike<number>,
  rows: Rows,
): (Column & { texts: string[] })[] {
  const textsOf = (column: RowColumn): string[] => columnTexts(column, rows[column]);
  const columns = [
    { title: 'Trace', muted: true, texts: Array.from(traces, (trace) => String(trace + 1)) },
    ...fields.map(({ column, ...titles }) => ({
      ...titles,
      muted: isDoubted(column, survey),
      texts: textsOf(column),
    })),
    { title: 'Samples', texts: textsOf('sampleCount') },
    { title: 'RMS', texts: textsOf('rms') },
    { title: 'Peak', texts: textsOf('peak') },
  ];
  // The trace column is as wide as its last number throughout, so that the table holds still as it scrolls.
  const least = [String(survey.traces).length];
  return columns.map((column, at) => ({
    ...column,
    chars: least[at] ?? max(column.texts, (text) => text.length) ?? 1,
  }));
}
