import type { Point } from './coordinateSystem';

/** Maps line numbers onto the plane. */
export interface GridTransform {
  /** A pair of line numbers near the survey's middle, and where it lies. */
  inline: number;
  crossline: number;
  position: Point;
  /** How far the position moves when the inline number, or the crossline number, rises by one. */
  perInline: Point;
  perCrossline: Point;
}

export interface GridFit extends GridTransform {
  /** The median distance of a trace from its bin's centre, in bins. */
  scatter: number;
}

export function cellPosition(transform: GridTransform, inline: number, crossline: number): Point {
  const { position, perInline, perCrossline } = transform;
  const [rows, columns] = [inline - transform.inline, crossline - transform.crossline];
  return [
    position[0] + rows * perInline[0] + columns * perCrossline[0],
    position[1] + rows * perInline[1] + columns * perCrossline[1],
  ];
}

/** The area of a cell one line number wide each way; negative when the crosslines rise to the right of the inlines. */
export function signedCellArea({ perInline, perCrossline }: GridTransform): number {
  return perInline[0] * perCrossline[1] - perInline[1] * perCrossline[0];
}

/** The sine of the angle between inlines and crosslines. */
export function squareness(transform: GridTransform): number {
  const sides = Math.hypot(...transform.perInline) * Math.hypot(...transform.perCrossline);
  return Math.min(1, Math.abs(signedCellArea(transform)) / sides);
}

/** A direction in degrees, clockwise from grid north. */
export function azimuthOf([east, north]: Point): number {
  // Rounded first, so that a hair west of north is 0 and not 360.
  return (Math.round(((Math.atan2(east, north) * 180) / Math.PI) * 1e3) / 1e3 + 360) % 360;
}
