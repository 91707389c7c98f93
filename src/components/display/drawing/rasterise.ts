import { ClipOp, Skia, type SkImage, type SkPicture } from '@shopify/react-native-skia';
import { inSlices, type Job } from '@/src/utils/job';
import type { Size } from './SectionScene';

/** The shader is slow on the CPU, so only this many rows of pixels are drawn between checkpoints. */
const BAND = 8;

/** Turns a drawing into pixels, on the CPU, which needs no view and converts no colours. */
export async function rasterise(drawing: SkPicture, { width, height }: Size, job: Job): Promise<SkImage> {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error('There is not enough memory for the picture.');
  const canvas = surface.getCanvas();
  function drawBand(from: number, to: number): void {
    canvas.save();
    canvas.clipRect({ x: 0, y: from, width, height: to - from }, ClipOp.Intersect, false);
    canvas.drawPicture(drawing);
    canvas.restore();
  }
  try {
    await inSlices(job, height, drawBand, BAND);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
