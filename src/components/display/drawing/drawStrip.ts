import { ClipOp, PaintStyle, Skia, type SkCanvas } from '@shopify/react-native-skia';
import { CHARACTER_WIDTH, type Pen } from './createPen';
import { LABEL_ROW_HEIGHT, STRIP_BARS, type SectionScene } from './SectionScene';

/** A middle tone, which reads on both themes. */
const BARS = '#6FA8C2';

/** Above the labels: a bar for each trace, under its name and range. */
export function drawStrip(canvas: SkCanvas, pen: Pen, { plot, strip, colors }: SectionScene): void {
  'worklet';
  if (!strip) return;
  const y = STRIP_BARS.top - LABEL_ROW_HEIGHT / 2;
  const room = Math.floor(plot.width / CHARACTER_WIDTH) - strip.span.length - 2;
  const name = strip.name.length > room ? `${strip.name.slice(0, Math.max(0, room - 1))}…` : strip.name;
  pen.write(colors.inkMuted, name, plot.x, y, 0);
  pen.write(colors.ink, strip.span, plot.x + (name.length + 2) * CHARACTER_WIDTH, y, 0);

  const foot = STRIP_BARS.top + STRIP_BARS.height;
  pen.box(colors.rule, plot.x, foot, plot.width, 1);
  const outline = Skia.Path.MakeFromSVGString(strip.outline);
  if (!outline) return;
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(BARS));
  canvas.save();
  canvas.clipRect({ x: plot.x, y: 0, width: plot.width, height: foot }, ClipOp.Intersect, false);
  canvas.translate(pen.xOf(-0.5), foot);
  canvas.scale(pen.xOf(1) - pen.xOf(0), -STRIP_BARS.height);
  canvas.drawPath(outline, paint);
  // A hairline keeps a bar that is thinner than a pixel in sight.
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(0);
  canvas.drawPath(outline, paint);
  canvas.restore();
  for (const used of [paint, outline]) used.dispose();
}
