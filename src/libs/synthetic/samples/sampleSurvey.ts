import { type SurveyBin, surveyBins, type SurveyGrid } from '../surveyGrid';
import type { HeaderValues } from '../writeSegy';
import type { Place } from './earthModel';

/** Long inlines, since an inline is the first picture that the app draws. */
export const GRID: SurveyGrid = {
  inlines: 16,
  crosslines: 128,
  firstInline: 1001,
  firstCrossline: 2001,
  inlineStep: 1,
  crosslineStep: 1,
  inlineSpacing: 50,
  crosslineSpacing: 25,
  azimuthDeg: 62,
  originX: 452_000,
  originY: 6_734_000,
};

export const BINS = surveyBins(GRID);

export function placeOf({ row, column }: SurveyBin): Place {
  return { along: column * GRID.crosslineSpacing, across: row * GRID.inlineSpacing };
}

export function cdpNumber({ row, column }: SurveyBin): number {
  return row * GRID.crosslines + column + 1;
}

/** Source and receiver positions in centimetres, either side of the bin along its inline. */
export function spreadHeader({ x, y }: SurveyBin, offset: number): HeaderValues {
  const azimuth = (GRID.azimuthDeg * Math.PI) / 180;
  const east = (offset / 2) * Math.sin(azimuth);
  const north = (offset / 2) * Math.cos(azimuth);
  return {
    37: offset,
    73: Math.round((x + east) * 100),
    77: Math.round((y + north) * 100),
    81: Math.round((x - east) * 100),
    85: Math.round((y - north) * 100),
  };
}
