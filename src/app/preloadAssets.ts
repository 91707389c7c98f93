import type { Platform } from '@/src/libs/platform';

/** A phone has every asset in the installed app. */
export async function preloadAssets(_: Platform): Promise<void> {}
