import type { Bins } from './binTraces';
import { type CoordinateSystem, fromPlane } from './coordinateSystem';
import { cellPosition, type GridFit, signedCellArea, squareness } from './gridTransform';
import type { FittedGrid } from './Survey';

const DEGREES = 180 / Math.PI;

export function describeGrid(transform: GridFit, bins: Bins, system: CoordinateSystem): FittedGrid {
  const { inlines, crosslines } = bins;
  const inlineSpacing = Math.hypot(...transform.perInline) * inlines.step;
  const crosslineSpacing = Math.hypot(...transform.perCrossline) * crosslines.step;
  const binArea = Math.abs(signedCellArea(transform)) * inlines.step * crosslines.step;
  // Rounded first, so that a hair west of north is 0 and not 360.
  const azimuth = Math.round(Math.atan2(...transform.perCrossline) * DEGREES * 1e3) / 1e3;
  const corners = [
    [inlines.first, crosslines.first],
    [inlines.first, crosslines.last],
    [inlines.last, crosslines.last],
    [inlines.last, crosslines.first],
  ];
  return {
    transform,
    inlineSpacing,
    crosslineSpacing,
    azimuthDeg: (azimuth + 360) % 360,
    angleDeg: Math.asin(squareness(transform)) * DEGREES,
    area: binArea * bins.count,
    corners: corners.map(([inline, crossline]) => ({
      inline,
      crossline,
      position: fromPlane(system, cellPosition(transform, inline, crossline)),
    })),
  };
}
