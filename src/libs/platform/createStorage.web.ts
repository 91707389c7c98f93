import { browserFiles, openBlob } from './browserFiles';
import { copiedFile } from './copiedFile';
import type { PickedFile, Storage } from './types';

function pickedBlob(blob: Blob, name: string): PickedFile {
  return copiedFile(browserFiles, { name, size: blob.size, open: async () => openBlob(blob) });
}

export function createStorage(): Storage {
  return {
    files: browserFiles,
    async pickedDocument({ file, name, uri }) {
      URL.revokeObjectURL(uri);
      return pickedBlob(file!, name);
    },
    async pickedAsset(uri, name) {
      const response = await fetch(uri);
      if (!response.ok) throw new Error(`${name} is missing from this build.`);
      return pickedBlob(await response.blob(), name);
    },
  };
}
