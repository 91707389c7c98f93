import { ClipOp, FilterMode, MipmapMode, Skia, type SkCanvas, TileMode } from '@shopify/react-native-skia';
import { marginOf, rowAt, uniformsOf, type Viewport } from '@/src/libs/display';
import type { Pen } from './createPen';
import type { SectionScene } from './SectionScene';

const PAPER = '#FFFFFF';
/** In no colour map, so a missing trace cannot pass for an amplitude. */
export const NO_DATA = '#DAE4EA';
const BREAK = '#0B7FAB';
export const MARK = '#F08A00';
const MARK_TINT = '#F08A0040';
const CLOSEST_BREAKS = 6;
/** Breaks closer than this would hide the data, so they only notch its top. */
const CLOSEST_RULED_BREAKS = 24;
const NOTCH = 8;

function drawPatches(canvas: SkCanvas, pen: Pen, scene: SectionScene, view: Viewport): void {
  'worklet';
  const { plot, shading, topTime, interval, patches } = scene;
  const columnsPerPoint = (view.right - view.left) / plot.width;
  const rowsPerPoint = (view.bottom - view.top) / interval / plot.height;
  const placement = {
    column: view.left - plot.x * columnsPerPoint,
    row: rowAt(scene, view.top) - plot.y * rowsPerPoint,
    columnsPerPoint,
    rowsPerPoint,
    pixelRatio: scene.pixelRatio,
    tightestWiggles: scene.tightestWiggles,
  };
  const margin = marginOf(shading.mode);
  const columns = patches[patches.length - 1].toColumn;

  for (const { fromColumn, toColumn, fromRow, toRow, tile, texture } of patches) {
    const left = Math.max(plot.x, pen.xOf(fromColumn - (fromColumn === 0 ? margin : 0.5)));
    const right = Math.min(
      plot.x + plot.width,
      pen.xOf(toColumn - 1 + (toColumn === columns ? margin : 0.5)),
    );
    const top = Math.max(plot.y, pen.yOf(topTime + (fromRow - 0.5) * interval));
    const bottom = Math.min(plot.y + plot.height, pen.yOf(topTime + (toRow - 0.5) * interval));
    if (left >= right || top >= bottom) continue;

    const texels = texture.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      FilterMode.Nearest,
      MipmapMode.None,
    );
    const shader = scene.effect.makeShaderWithChildren(uniformsOf(tile, placement, shading), [texels]);
    const paint = Skia.Paint();
    paint.setAntiAlias(false);
    paint.setShader(shader);
    canvas.drawRect({ x: left, y: top, width: right - left, height: bottom - top }, paint);
    for (const used of [paint, shader, texels]) used.dispose();
  }
}

function drawMark(pen: Pen, { plot, mark }: SectionScene): void {
  'worklet';
  if (!mark) return;
  const x = pen.xOf(mark.column);
  const reach = Math.max(2, pen.xOf(mark.column + 0.5) - x);
  pen.box(MARK_TINT, x - reach, plot.y, 2 * reach, plot.height);
  for (const edge of [x - reach - 1, x + reach]) pen.box(MARK, edge, plot.y, 1, plot.height);
  if (mark.time !== undefined) pen.box(MARK, x - reach - 8, pen.yOf(mark.time) - 1, 2 * reach + 16, 2);
}

/** Everything inside the axes. */
export function drawTraces(canvas: SkCanvas, pen: Pen, scene: SectionScene, view: Viewport): void {
  'worklet';
  const { plot, breaks } = scene;
  canvas.save();
  canvas.clipRect(plot, ClipOp.Intersect, false);
  pen.box(scene.shading.mode === 'density' ? NO_DATA : PAPER, plot.x, plot.y, plot.width, plot.height);
  drawPatches(canvas, pen, scene, view);

  const breaksWidth = pen.xOf(breaks[breaks.length - 1]) - pen.xOf(0);
  if (breaksWidth >= CLOSEST_BREAKS * breaks.length) {
    const length = breaksWidth >= CLOSEST_RULED_BREAKS * breaks.length ? plot.height : NOTCH;
    for (const column of breaks) {
      if (column > view.left && column < view.right)
        pen.box(BREAK, pen.xOf(column - 0.5) - 0.5, plot.y, 1, length);
    }
  }
  drawMark(pen, scene);
  canvas.restore();
}
