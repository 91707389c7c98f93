import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { fonts } from '@/components';
import type { drawName as drawNameOnPhone } from './drawName';

/** In a browser Skia cannot reach the system's fonts, so the browser writes the line. */
export const drawName: typeof drawNameOnPhone = (canvas, text, box, { font }, color) => {
  const [scale] = canvas.getTotalMatrix().get();
  const [width, height] = [box.width, box.height].map((points) => Math.round(points * scale));
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.font = `${font.getSize() * scale}px ${fonts.mono}, monospace`;
  context.fillStyle = color;
  context.textBaseline = 'middle';
  context.fillText(text, 0, height / 2, width);

  const data = Skia.Data.fromBytes(new Uint8Array(context.getImageData(0, 0, width, height).data.buffer));
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const image = Skia.Image.MakeImage(info, data, 4 * width)!;
  const paint = Skia.Paint();
  canvas.drawImageRect(image, { x: 0, y: 0, width, height }, box, paint);
  for (const used of [paint, image, data]) used.dispose();
};
