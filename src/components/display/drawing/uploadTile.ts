import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import type { Tile } from '@/src/libs/display';

export function uploadTile({ texels, width, height }: Tile): SkImage {
  const data = Skia.Data.fromBytes(texels);
  // Any other alpha type has Skia multiply the packed samples by their fourth byte.
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const image = Skia.Image.MakeImage(info, data, 4 * width);
  data.dispose();
  if (!image) throw new Error('There is not enough memory to draw these traces.');
  return image;
}
