import { loadDrawingTools } from '@/src/components/display';
import { SAMPLES } from '@/src/components/library';
import type { Platform } from '@/src/libs/platform';

/** Fetches what a browser would otherwise fetch on first use, so that the loaded app needs no network. */
export async function preloadAssets(platform: Platform): Promise<void> {
  // One that fails is tried again where it is used, and reported there.
  await Promise.allSettled([
    loadDrawingTools(),
    ...SAMPLES.map(({ asset, name }) => platform.pickAsset(asset, name)),
  ]);
}
