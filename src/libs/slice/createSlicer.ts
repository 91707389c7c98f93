import { decodeSamples } from '@/src/libs/segy';
import { viewOf } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';

import type { Volume } from './openVolume';
import { readSlab, type Slab } from './readSlab';

export interface Slice {
  /** Counted from 0 among the volume's levels. */
  level: number;
  /** The stored sample of each pixel, or NaN where it has none. */
  values: Float32Array;
}

/** 32 levels of the largest raster, at four bytes a sample. */
export const SLAB_BYTES = 32 * 2 ** 20;
const DEEPEST_SLAB = 0xffff;

/** Gives a volume's slices. Reading one means reading every trace, so the levels about it are kept as well. */
export function createSlicer(
  volume: Volume,
  slabBytes = SLAB_BYTES,
): (level: number, job: Job) => Promise<Slice> {
  const { layout } = volume.segy;
  const pixels = volume.width * volume.height;
  const fitting = Math.max(1, Math.floor(slabBytes / pixels / layout.bytesPerSample));
  const depth = Math.min(fitting, volume.levels.count, DEEPEST_SLAB);
  let kept: Slab | null = null;

  async function slabFor(level: number, job: Job): Promise<Slab> {
    if (kept && level >= kept.first && level < kept.first + depth) return kept;
    // Let go first, so that two are never held.
    kept = null;
    const first = Math.max(0, Math.min(level - (depth >> 1), volume.levels.count - depth));
    return (kept = await readSlab(volume, first, depth, job));
  }

  return async (level, job) => {
    const { first, bytes, from, to, isFull } = await slabFor(level, job);
    const at = level - first;
    const values = new Float32Array(pixels);
    decodeSamples(viewOf(bytes), at * layout.bytesPerSample, pixels, layout, values, depth);
    if (!isFull)
      for (let pixel = 0, count = pixels; pixel < count; pixel++)
        if (at >= to[pixel] || at < from[pixel]) values[pixel] = NaN;
    return { level, values };
  };
}
