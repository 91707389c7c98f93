import { alignedFormat, formatSignificant } from '@/src/utils/formatNumber';

import { roundRms } from './readRows';

/** One column's values as a table shows them. What was not measured is a dash. */
export function columnTexts(column: string, values: Float64Array): string[] {
  if (column !== 'rms' && column !== 'peak') return Array.from(values, alignedFormat(values));
  return Array.from(values, (value) =>
    Number.isNaN(value) ? '–' : formatSignificant(column === 'rms' ? roundRms(value) : value),
  );
}
