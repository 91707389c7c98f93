import type { Point } from '@/src/libs/geometry';

import type { Box } from './frameBulk';
import { isStrip, type Plot } from './Plot';
import type { Size } from './Shape';
import { cellSides, fitView, type View } from './view';

export interface ViewLimits {
  area: Size;
  /** The middle of the view stays in this. */
  box: Box;
  leastScaleX: number;
  mostScaleX: number;
  movesUp: boolean;
}

const LARGEST_CELL = 56;
const MOST_ZOOM_WITHOUT_CELLS = 5000;

export function viewLimits(plot: Plot, area: Size): ViewLimits {
  const [bulk, all] = [fitView(plot, area, 'bulk'), fitView(plot, area, 'all')];
  const { left, top, scaleX, scaleY } = all;
  const mostZoom = plot.lattice
    ? LARGEST_CELL / Math.min(...cellSides(plot.lattice, bulk))
    : MOST_ZOOM_WITHOUT_CELLS;
  return {
    area,
    box: { left, top, right: left + area.width / scaleX, bottom: top - area.height / scaleY },
    leastScaleX: 0.6 * Math.min(scaleX, bulk.scaleX),
    mostScaleX: bulk.scaleX * Math.max(4, mostZoom),
    movesUp: !isStrip(plot),
  };
}

/** Zooms about `from`, and carries what was there to `to`. It runs on the UI thread in every frame of a gesture. */
export function moveView(view: View, limits: ViewLimits, zoom: number, from: Point, to: Point): View {
  'worklet';
  const { area, box, leastScaleX, mostScaleX, movesUp } = limits;
  const scaleX = Math.min(mostScaleX, Math.max(leastScaleX, view.scaleX * zoom));
  const halfWidth = area.width / 2 / scaleX;
  const freeLeft = view.left + from[0] / view.scaleX - to[0] / scaleX;
  const left = Math.min(box.right - halfWidth, Math.max(box.left - halfWidth, freeLeft));
  if (!movesUp) return { left, top: view.top, scaleX, scaleY: view.scaleY };

  const scaleY = view.scaleY * (scaleX / view.scaleX);
  const halfHeight = area.height / 2 / scaleY;
  const freeTop = view.top - from[1] / view.scaleY + to[1] / scaleY;
  return {
    left,
    top: Math.min(box.top + halfHeight, Math.max(box.bottom + halfHeight, freeTop)),
    scaleX,
    scaleY,
  };
}
