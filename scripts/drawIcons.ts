// Draws the icons and splash pictures in assets/icons from the app's motif: npm run icons
import CanvasKitInit from 'canvaskit-wasm';
import { writeFileSync } from 'node:fs';
import { wigglePaths } from '@/components/wigglePaths';

const accent = '#00587A';
const accentOnDark = '#62C6EC';
const white = '#FFFFFF';

/** `share` is how much of the side the mark spans. Android's masks keep only a circle of 61% of it. */
const pictures = [
  { name: 'icon', size: 1024, share: 0.68, ink: white, ground: accent },
  { name: 'favicon', size: 96, share: 0.8, ink: white, ground: accent },
  { name: 'adaptive', size: 1024, share: 0.44, ink: white },
  { name: 'splash', size: 1024, share: 0.62, ink: accent },
  { name: 'splash-dark', size: 1024, share: 0.62, ink: accentOnDark },
];

// Three traces across a dipping reflector, in a square of 1,000.
const side = 1000;
const traces = [0, 1, 2].map((index) =>
  wigglePaths([[0.55 - 0.05 * index, 1, 0.135]], { x: 105 + 340 * index, top: 0, height: side, swing: 200 }),
);

async function main(): Promise<void> {
  const kit = await CanvasKitInit();
  for (const { name, size, share, ink, ground } of pictures) {
    const surface = kit.MakeSurface(size, size)!;
    const canvas = surface.getCanvas();
    canvas.clear(ground ? kit.parseColorString(ground) : kit.TRANSPARENT);
    canvas.translate((size * (1 - share)) / 2, (size * (1 - share)) / 2);
    canvas.scale((size * share) / side, (size * share) / side);

    const paint = new kit.Paint();
    paint.setAntiAlias(true);
    paint.setColor(kit.parseColorString(ink));
    paint.setStrokeWidth(38);
    paint.setStrokeCap(kit.StrokeCap.Round);
    paint.setStrokeJoin(kit.StrokeJoin.Round);
    for (const { line, fill } of traces) {
      paint.setStyle(kit.PaintStyle.Fill);
      canvas.drawPath(kit.Path.MakeFromSVGString(fill)!, paint);
      paint.setStyle(kit.PaintStyle.Stroke);
      canvas.drawPath(kit.Path.MakeFromSVGString(line)!, paint);
    }
    writeFileSync(`assets/icons/${name}.png`, surface.makeImageSnapshot().encodeToBytes()!);
  }
}

main();
