import { Skia, type SkSurface } from '@shopify/react-native-skia';
import type { rasterise as rasteriseOnPhone } from './rasterise';

// Each surface holds a WebGL context that is never given back, and a page may have only a few.
const surfaces = new Map<string, SkSurface | null>();

/** On the GPU, because in WebAssembly the CPU takes up to half a minute over one picture. */
export const rasterise: typeof rasteriseOnPhone = async (drawing, { width, height }) => {
  const key = `${width} ${height}`;
  const surface = surfaces.get(key) ?? Skia.Surface.MakeOffscreen(width, height);
  surfaces.set(key, surface);
  if (!surface) throw new Error('There is not enough memory for the picture.');
  surface.getCanvas().drawPicture(drawing);
  const onGpu = surface.makeImageSnapshot();
  const image = onGpu.makeNonTextureImage()!;
  onGpu.dispose();
  return image;
};
