import type { Column } from '@/components';
import { type Survey } from '@/src/libs/geometry';
import { formatValue } from '@/src/utils/formatNumber';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

import { type InventoryPage } from './useInventoryPage';

export interface InventoryColumn extends Column {
  text(row: number): string;
}

const MOST_DECIMALS = 7;

function decimalsOf(value: number): number {
  return formatValue(value).split('.')[1]?.length ?? 0;
}

/** The table's columns, each with one number of decimals, so that digits line up. */
export function inventoryColumns(
  { traces, values: table }: InventoryPage,
  survey: Survey,
): InventoryColumn[] {
  const doubts = survey.possiblyUnassigned;
  const sample = spreadIndexes(traces.length, 200);

  function column(title: string, key: Exclude<keyof typeof table, 'count'>, muted = false): InventoryColumn {
    const values = table[key];
    const decimals = Math.min(
      MOST_DECIMALS,
      Math.max(0, ...sample.map((trace) => decimalsOf(values[trace]))),
    );
    const format = (value: number): string =>
      decimalsOf(value) < decimals ? value.toFixed(decimals) : formatValue(value);
    const chars = Math.max(1, ...sample.map((trace) => format(values[trace]).length));
    return { title, chars, muted, text: (row) => format(values[row]) };
  }

  return [
    {
      title: 'Trace',
      chars: String(survey.traces).length,
      muted: true,
      text: (row) => String(traces[row] + 1),
    },
    { ...column('Inline', 'inline', doubts.inline), shortTitle: 'IL' },
    { ...column('Crossline', 'crossline', doubts.crossline), shortTitle: 'XL' },
    column('CDP X', 'x', doubts.coordinates),
    column('CDP Y', 'y', doubts.coordinates),
    column('Scalar', 'scalar'),
    column('Offset', 'offset'),
    column('Samples', 'sampleCount'),
  ];
}
