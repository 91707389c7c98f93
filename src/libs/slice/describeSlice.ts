import { formatVertical, VERTICAL_UNITS } from '@/src/libs/segy';
import { formatCount } from '@/src/utils/formatNumber';

import type { Levels, Volume } from './openVolume';

/** "Time slice", or "Depth slice". */
export function sliceName(unit: Levels['unit']): string {
  return `${VERTICAL_UNITS[unit === 'sample' ? 'ms' : unit].quantity} slice`;
}

/** "1,200 ms", or "sample 12". */
export function describeLevel({ unit, top, interval }: Levels, level: number): string {
  const at = top + level * interval;
  return unit === 'sample' ? `sample ${formatCount(at)}` : formatVertical(at, unit);
}

export function describeSlice({ levels }: Volume, level: number): string {
  return `${sliceName(levels.unit)} at ${describeLevel(levels, level)}`;
}

/** Each way in which a slice is less than a map of the whole file. */
export function describeCoverage({ survey, columnsPerPixel, rowsPerPixel }: Volume): string[] {
  return [
    survey.isPartial && `Partial: only the first ${formatCount(survey.traces)} traces`,
    columnsPerPixel * rowsPerPixel > 1 && `One trace in each ${rowsPerPixel} × ${columnsPerPixel} bins`,
    !survey.grid && 'By line number, since the positions form no grid',
  ].filter((remark) => remark !== false);
}
