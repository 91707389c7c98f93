import type { HeaderValues } from './writeSegy';

export interface SurveyGrid {
  inlines: number;
  crosslines: number;
  firstInline: number;
  firstCrossline: number;
  inlineStep: number;
  crosslineStep: number;
  /** The distance between neighbouring inlines, and between neighbouring crosslines. */
  inlineSpacing: number;
  crosslineSpacing: number;
  /** The direction of rising crossline number, clockwise from north. Inlines rise to its left. */
  azimuthDeg: number;
  originX: number;
  originY: number;
}

export interface SurveyBin {
  /** Counted from 0 along the inline and crossline numbers. */
  row: number;
  column: number;
  inline: number;
  crossline: number;
  x: number;
  y: number;
}

const SMALL_SURVEY: SurveyGrid = {
  inlines: 6,
  crosslines: 8,
  firstInline: 100,
  firstCrossline: 200,
  inlineStep: 1,
  crosslineStep: 1,
  inlineSpacing: 25,
  crosslineSpacing: 12.5,
  azimuthDeg: 60,
  originX: 452_000,
  originY: 6_734_000,
};

/** The bins of a rotated grid, inline by inline. */
export function surveyBins(options: Partial<SurveyGrid> = {}): SurveyBin[] {
  const grid = { ...SMALL_SURVEY, ...options };
  const east = Math.sin((grid.azimuthDeg * Math.PI) / 180);
  const north = Math.cos((grid.azimuthDeg * Math.PI) / 180);
  return Array.from({ length: grid.inlines * grid.crosslines }, (_, index) => {
    const row = Math.floor(index / grid.crosslines);
    const column = index % grid.crosslines;
    const along = column * grid.crosslineSpacing;
    const across = row * grid.inlineSpacing;
    return {
      row,
      column,
      inline: grid.firstInline + row * grid.inlineStep,
      crossline: grid.firstCrossline + column * grid.crosslineStep,
      x: grid.originX + along * east - across * north,
      y: grid.originY + along * north + across * east,
    };
  });
}

/** A bin's line numbers and position at the standard bytes, in centimetres. */
export function binHeader({ inline, crossline, x, y }: Omit<SurveyBin, 'row' | 'column'>): HeaderValues {
  return { 71: -100, 89: 1, 181: Math.round(x * 100), 185: Math.round(y * 100), 189: inline, 193: crossline };
}
