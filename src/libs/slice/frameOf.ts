import { max, min } from 'd3-array';

import type { Point } from '@/src/libs/geometry';
import type { Rect } from '@/src/libs/plot';

import type { Volume } from './openVolume';

/** Where a volume's raster lies on the screen. */
export interface Frame {
  /** The outer corner of the first pixel, and the way from there to the next along a row and along a column. */
  origin: Point;
  across: Point;
  down: Point;
  /** Screen points to a unit of length. Null without a grid of positions: then inlines rise up, and crosslines right. */
  scale: number | null;
}

/** The place on the screen that is some pixels, whole or not, from the raster's corner. */
export function placeOf({ origin, across, down }: Frame, column: number, row: number): Point {
  return [0, 1].map((axis) => origin[axis] + column * across[axis] + row * down[axis]) as Point;
}

/** Fits a volume into an area, with grid north up and at one scale both ways. */
export function frameOf(volume: Volume, area: Rect): Frame {
  const { width, height, axes, survey } = volume;
  const transform = survey.grid?.transform;
  const onScreen = ([east, north]: Point, times: number): Point => [east * times, -north * times];
  const across = transform
    ? onScreen(transform.perCrossline, axes.columns.step * volume.columnsPerPixel)
    : onScreen([1, 0], volume.columnsPerPixel);
  const down = transform
    ? onScreen(transform.perInline, axes.rows.step * volume.rowsPerPixel)
    : onScreen([0, 1], volume.rowsPerPixel);

  const unscaled: Frame = { origin: [0, 0], across, down, scale: null };
  const corners = [0, width].flatMap((column) => [0, height].map((row) => placeOf(unscaled, column, row)));
  const spanOf = (axis: number): number => max(corners, (at) => at[axis])! - min(corners, (at) => at[axis])!;
  const scale = Math.max(0, Math.min(area.width / spanOf(0), area.height / spanOf(1)));
  const [x, y] = placeOf(unscaled, (scale * width) / 2, (scale * height) / 2);
  return {
    origin: [area.x + area.width / 2 - x, area.y + area.height / 2 - y],
    across: [scale * across[0], scale * across[1]],
    down: [scale * down[0], scale * down[1]],
    scale: transform ? scale : null,
  };
}

/** The pixel under a place on the screen, or null outside the survey. */
export function pixelAt(
  { width, height }: Volume,
  { origin, across, down }: Frame,
  place: Point,
): number | null {
  const [x, y] = [place[0] - origin[0], place[1] - origin[1]];
  const area = across[0] * down[1] - across[1] * down[0];
  const column = Math.floor((x * down[1] - y * down[0]) / area);
  const row = Math.floor((across[0] * y - across[1] * x) / area);
  return column >= 0 && column < width && row >= 0 && row < height ? row * width + column : null;
}
