import type { AnalysedFile } from '@/src/libs/analysis';
import { rowsAt, type Table } from '@/src/libs/columns';
import { type InventoryColumn, type LocationColumn, locateTraces } from '@/src/libs/segy';

const MEASURES = ['rms', 'peak'] as const;

export type RowColumn = InventoryColumn | LocationColumn | (typeof MEASURES)[number];

/** Of the header columns, it holds only those asked for. RMS and peak are NaN until the samples are read. */
export type Rows = Table<RowColumn>;

/** An RMS of IEEE floats is measured to within 0.4%, so more digits would be false. */
export const roundRms = (rms: number): number => Number(rms.toPrecision(3));

export async function readRows(
  { segy, inventory, samples }: Pick<AnalysedFile, 'segy' | 'inventory' | 'samples'>,
  columns: readonly InventoryColumn[],
  traces: ArrayLike<number>,
): Promise<Rows> {
  const { length } = traces;
  const { rms, peak } = samples
    ? await rowsAt(samples, MEASURES, traces)
    : { rms: new Float64Array(length), peak: new Float64Array(length) };
  for (let row = 0, read = samples?.count ?? 0; row < length; row++)
    if (traces[row] >= read) rms[row] = peak[row] = NaN;
    else rms[row] = roundRms(rms[row]);
  return { ...(await rowsAt(inventory, columns, traces)), ...(await locateTraces(segy, traces)), rms, peak };
}
