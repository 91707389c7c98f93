import { type CoordinateSystem, fromPlane } from './coordinateSystem';
import { azimuthOf, cellPosition, type GridFit, signedCellArea, squareness } from './gridTransform';
import type { FittedGrid, Numbering } from './Survey';

const DEGREES = 180 / Math.PI;

export function describeGrid(transform: GridFit, numbering: Numbering, system: CoordinateSystem): FittedGrid {
  const { rows: inlines, columns: crosslines } = numbering;
  const inlineSpacing = Math.hypot(...transform.perInline) * inlines.step;
  const crosslineSpacing = Math.hypot(...transform.perCrossline) * crosslines.step;
  const binArea = Math.abs(signedCellArea(transform)) * inlines.step * crosslines.step;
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
    azimuthDeg: azimuthOf(transform.perCrossline),
    angleDeg: Math.asin(squareness(transform)) * DEGREES,
    area: binArea * numbering.binCount,
    corners: corners.map(([inline, crossline]) => ({
      inline,
      crossline,
      position: fromPlane(system, cellPosition(transform, inline, crossline)),
    })),
  };
}
