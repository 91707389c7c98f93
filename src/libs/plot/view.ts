import { cellPosition, type Point } from '@/src/libs/geometry';
import { formatValue } from '@/src/utils/formatNumber';

import { type Box, boxAround, boxAt } from './frameBulk';
import { isStrip, type Lattice, type Plot } from './Plot';
import { type Rect, type Size, textWidth } from './Shape';

/** The place at the area's top left corner, and the screen points to one unit each way. Y rises up the screen. */
export interface View {
  left: number;
  top: number;
  scaleX: number;
  scaleY: number;
}

export type PointsToFit = 'bulk' | 'all';

const MAP_FOOT = 30;
const GRID_MARGINS = { top: 24, right: 12, bottom: 40 };
// Room for the corners' labels.
const MAP_PADDING = 38;
const GRID_PADDING = 6;
/** The width of the map of a single point, in its units. */
const LEAST_SPAN = 100;

export function toScreen({ left, top, scaleX, scaleY }: View, [x, y]: Point): Point {
  return [(x - left) * scaleX, (top - y) * scaleY];
}

/** The part of a picture that holds the data. */
export function areaOf(plot: Plot, { width, height }: Size): Rect {
  if (plot.kind === 'map') return { x: 0, y: 0, width, height: height - MAP_FOOT };
  const { first, last } = plot.up.lines;
  const x = 16 + Math.ceil(Math.max(textWidth(formatValue(first)), textWidth(formatValue(last))));
  const { top, right, bottom } = GRID_MARGINS;
  return { x, y: top, width: width - x - right, height: height - top - bottom };
}

function boxOf(plot: Plot, toFit: PointsToFit): Box {
  const box = plot.frame[toFit];
  if (plot.kind === 'grid') {
    const [across, up] = [plot.across.lines.step / 2, plot.up.lines.step / 2];
    return { left: box.left - across, right: box.right + across, bottom: box.bottom - up, top: box.top + up };
  }
  // The corners of a ragged survey lie beyond its points. Those of a grid stretched by a wrong number lie far beyond.
  const span = Math.max(box.right - box.left, box.top - box.bottom);
  return plot.landmarks
    .map(({ at }) => boxAt(at))
    .filter(
      (at) =>
        Math.max(box.left - at.left, at.right - box.right, box.bottom - at.bottom, at.top - box.top) <=
        span / 2,
    )
    .reduce(boxAround, box);
}

/** The view that fits the bulk of the points, or all of them, into an area. */
export function fitView(plot: Plot, area: Size, toFit: PointsToFit): View {
  const { left, right, bottom, top } = boxOf(plot, toFit);
  const padding = 2 * (plot.kind === 'map' ? MAP_PADDING : GRID_PADDING);
  let scaleX = Math.max(1, area.width - padding) / (right - left);
  let scaleY = Math.max(1, area.height - padding) / (top - bottom);
  if (plot.kind === 'map') {
    const scale = Math.min(scaleX, scaleY);
    scaleX = scaleY = Number.isFinite(scale) ? scale : area.width / LEAST_SPAN;
  } else if (isStrip(plot)) {
    scaleY = Math.min(scaleY, 48);
  }
  return {
    left: (left + right - area.width / scaleX) / 2,
    top: (bottom + top + area.height / scaleY) / 2,
    scaleX,
    scaleY,
  };
}

/** A height that suits the plot's shape at this width. */
export function heightFor(plot: Plot, width: number, most: number): number {
  const { left, right, bottom, top } = boxOf(plot, 'bulk');
  if (plot.kind === 'grid') return isStrip(plot) ? 112 : Math.min(most, Math.round(width * 0.75));
  const margins = 2 * MAP_PADDING + MAP_FOOT;
  const fitted = (width - 2 * MAP_PADDING) * ((top - bottom) / (right - left) || 0) + margins;
  return Math.round(Math.min(most, Math.max(170, fitted)));
}

/** How far on the screen it is to the next inline, and to the next crossline. */
export function cellSteps({ transform, inlines, crosslines }: Lattice, view: View): [Point, Point] {
  const onScreen = ([x, y]: Point, step: number): Point => [x * step * view.scaleX, -y * step * view.scaleY];
  return [onScreen(transform.perInline, inlines.step), onScreen(transform.perCrossline, crosslines.step)];
}

export function cellSides(lattice: Lattice, view: View): number[] {
  return cellSteps(lattice, view).map((step) => Math.hypot(...step));
}

export function cellOnScreen(lattice: Lattice, view: View, inline: number, crossline: number): Point {
  return toScreen(view, cellPosition(lattice.transform, inline, crossline));
}

/** How many inlines and crosslines from the first a point on the screen is, in fractions of a step. */
export function cellUnder(lattice: Lattice, view: View, point: Point): [row: number, column: number] {
  const [down, along] = cellSteps(lattice, view);
  const origin = cellOnScreen(lattice, view, lattice.inlines.first, lattice.crosslines.first);
  const [x, y] = [point[0] - origin[0], point[1] - origin[1]];
  const area = along[0] * down[1] - along[1] * down[0];
  return [(along[0] * y - along[1] * x) / area, (x * down[1] - y * down[0]) / area];
}
