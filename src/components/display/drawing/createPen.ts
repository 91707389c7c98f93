import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import { monoAdvance } from '@/components';
import type { Viewport } from '@/src/libs/display';
import { FONT_SIZE, type SectionScene } from './SectionScene';

export const CHARACTER_WIDTH = FONT_SIZE * monoAdvance;

export type Pen = ReturnType<typeof createPen>;

/** Rectangles and words on a canvas, and where a column or a time falls on it. Dispose of its paint. */
export function createPen(
  canvas: SkCanvas,
  { plot, pixelRatio, font }: Pick<SectionScene, 'plot' | 'pixelRatio' | 'font'>,
  view: Viewport = { left: 0, right: 1, top: 0, bottom: 1 },
) {
  'worklet';
  const paint = Skia.Paint();
  const snap = (points: number): number => Math.round(points * pixelRatio) / pixelRatio;
  return {
    paint,
    xOf: (column: number): number => plot.x + (plot.width * (column - view.left)) / (view.right - view.left),
    yOf: (time: number): number => plot.y + (plot.height * (time - view.top)) / (view.bottom - view.top),
    /** On whole pixels, so that rules are crisp and neighbours meet without a seam. */
    box(color: string, x: number, y: number, width: number, height: number): void {
      paint.setColor(Skia.Color(color));
      const [left, top] = [snap(x), snap(y)];
      canvas.drawRect(
        { x: left, y: top, width: snap(x + width) - left, height: snap(y + height) - top },
        paint,
      );
    },
    /** Centred on `y`. `align` is the share of the text that lies left of `x`. */
    write(color: string, text: string, x: number, y: number, align: number): void {
      paint.setColor(Skia.Color(color));
      canvas.drawText(text, x - align * text.length * CHARACTER_WIDTH, y + 0.35 * FONT_SIZE, paint, font);
    },
  };
}
