import type { Job } from '@/src/utils/job';

import { drawGridAxes } from './drawGridAxes';
import { drawData } from './drawData';
import { drawMapFurniture } from './drawMapFurniture';
import type { Plot } from './Plot';
import { type Rect, type PlotScene, type Shape, tenths } from './Shape';
import { toScreen, type View } from './view';

// Half the largest mark, so that one just outside the area still shows its edge.
const LEAST_OVERSCAN = 16;

/** Arrowheads on the area's edge, towards the far points that are out of view. */
function drawPointers({ frame }: Plot, view: View, area: Rect): Shape[] {
  const [halfWidth, halfHeight] = [area.width / 2, area.height / 2];
  const heads = new Map<number, string>();
  for (const point of frame.far) {
    const [screenX, screenY] = toScreen(view, point);
    const [x, y] = [screenX - halfWidth, screenY - halfHeight];
    if (Math.abs(x) <= halfWidth && Math.abs(y) <= halfHeight) continue;
    const reach = Math.max(Math.abs(x) / (halfWidth - 3), Math.abs(y) / (halfHeight - 3));
    const angle = Math.atan2(y, x);
    const barb = (turn: number): string =>
      `${tenths(-14 * Math.cos(angle + turn))} ${tenths(-14 * Math.sin(angle + turn))}`;
    const tip = `${tenths(area.x + halfWidth + x / reach)} ${tenths(area.y + halfHeight + y / reach)}`;
    heads.set(Math.round(angle * 8), `M${tip}m${barb(0.45)}L${tip}l${barb(-0.45)}z`);
  }
  return heads.size > 0
    ? [{ d: [...heads.values()].join(''), fill: 'stray', stroke: 'ink', strokeWidth: 1 }]
    : [];
}

/** `overscan` is how far beyond the area the data is drawn, so that a drag has something to uncover. */
export async function drawPlot(
  plot: Plot,
  view: View,
  area: Rect,
  job: Job,
  overscan: number = LEAST_OVERSCAN,
): Promise<PlotScene> {
  const window = {
    x: -overscan,
    y: -overscan,
    width: area.width + 2 * overscan,
    height: area.height + 2 * overscan,
  };
  const furniture = plot.kind === 'map' ? drawMapFurniture(plot, view, area) : drawGridAxes(plot, view, area);
  return {
    data: await drawData(plot, view, window, job),
    furniture: [...furniture, ...drawPointers(plot, view, area)],
  };
}
