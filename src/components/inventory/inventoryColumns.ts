import type { Column } from '@/components';
import type { OpenedFile } from '@/src/components/shared';
import { inventoryRow, type TraceHeaderRow } from '@/src/libs/segy';
import { formatValue } from '@/src/utils/formatNumber';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

export interface InventoryColumn extends Column {
  text(trace: number): string;
}

const MOST_DECIMALS = 7;

function decimalsOf(value: number): number {
  return formatValue(value).split('.')[1]?.length ?? 0;
}

/** The table's columns, each with one number of decimals, so that digits line up. */
export function inventoryColumns({ segy, inventory, analysis }: OpenedFile): InventoryColumn[] {
  const doubts = analysis.survey.possiblyUnassigned;
  const sample = spreadIndexes(inventory.count, 200);

  function column(
    title: string,
    key: keyof TraceHeaderRow & keyof typeof inventory,
    muted = false,
  ): InventoryColumn {
    const values = inventory[key];
    const decimals = Math.min(MOST_DECIMALS, Math.max(...sample.map((trace) => decimalsOf(values[trace]))));
    const format = (value: number): string =>
      decimalsOf(value) < decimals ? value.toFixed(decimals) : formatValue(value);
    const chars = Math.max(...sample.map((trace) => format(values[trace]).length));
    return { title, chars, muted, text: (trace) => format(values[trace]) };
  }

  return [
    {
      title: 'Trace',
      chars: String(inventory.count).length,
      muted: true,
      text: (trace) => String(trace + 1),
    },
    { ...column('Inline', 'inline', doubts.inline), shortTitle: 'IL' },
    { ...column('Crossline', 'crossline', doubts.crossline), shortTitle: 'XL' },
    column('CDP X', 'x', doubts.coordinates),
    column('CDP Y', 'y', doubts.coordinates),
    column('Scalar', 'scalar'),
    column('Offset', 'offset'),
    {
      title: 'Samples',
      chars: String(segy.layout.maxSamples).length,
      text: (trace) => String(inventoryRow(segy, inventory, trace).nsamples),
    },
  ];
}
