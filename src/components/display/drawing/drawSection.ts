import type { SkCanvas } from '@shopify/react-native-skia';
import type { Viewport } from '@/src/libs/display';
import { createPen, type Pen } from './createPen';
import { drawSectionAxes } from './drawSectionAxes';
import { drawLegend } from './drawLegend';
import { drawStrip } from './drawStrip';
import { drawTraces } from './drawTraces';
import type { SectionScene } from './SectionScene';

const SHORTEST_THUMB = 12;

/** Beside the plot, bars that show which part of the window is in view. */
function drawThumbs(pen: Pen, { plot, bounds, colors }: SectionScene, view: Viewport): void {
  'worklet';
  function thumb(from: number, to: number, least: number, most: number, track: number): number[] | null {
    const hidden = most - least - (to - from);
    if (hidden < 0.002 * (most - least)) return null;
    const length = Math.max(SHORTEST_THUMB, (track * (to - from)) / (most - least));
    return [((track - length) * (from - least)) / hidden, length];
  }
  const across = thumb(view.left, view.right, bounds.left, bounds.right, plot.width);
  const down = thumb(view.top, view.bottom, bounds.top, bounds.bottom, plot.height);
  if (across) pen.box(colors.accent, plot.x + across[0], plot.y + plot.height + 3, across[1], 3);
  if (down) pen.box(colors.accent, plot.x + plot.width + 3, plot.y + down[0], 3, down[1]);
}

/** Draws one frame, for the screen on the UI thread or for a snapshot. */
export function drawSection(canvas: SkCanvas, scene: SectionScene, view: Viewport): void {
  'worklet';
  const pen = createPen(canvas, scene, view);
  drawTraces(canvas, pen, scene, view);
  drawSectionAxes(pen, scene, view);
  drawStrip(canvas, pen, scene);
  drawThumbs(pen, scene, view);
  drawLegend(pen, scene);
  pen.paint.dispose();
}
