import { browserFiles, pickedBlob } from './browserFiles';
import type { Storage } from './types';

/** Long enough for a tab that is reloading or closing to let go. */
const claimWaitMs = 2000;
let isClaimed = false;

/** SQLite's file can be open in one tab only, so the first tab holds a lock for as long as it lives. */
async function claim(): Promise<void> {
  if (isClaimed) return;
  await new Promise((granted, refuse) => {
    const holdForever = () => new Promise(() => granted((isClaimed = true)));
    navigator.locks
      .request('library', { signal: AbortSignal.timeout(claimWaitMs) }, holdForever)
      .catch(() => refuse(new Error('It is open in another tab. Close that tab, then try again.')));
  });
}

export function createStorage(): Storage {
  // Kept, so that an asset that was fetched once also opens offline.
  const assets = new Map<string, Blob>();
  return {
    files: browserFiles,
    claim,
    async pickedDocument({ file, name, uri }) {
      URL.revokeObjectURL(uri);
      return pickedBlob(file!, name);
    },
    async pickedAsset(uri, name) {
      if (!assets.has(uri)) {
        const response = await fetch(uri);
        if (!response.ok) throw new Error(`${name} is missing from this build.`);
        assets.set(uri, await response.blob());
      }
      return pickedBlob(assets.get(uri)!, name);
    },
  };
}
