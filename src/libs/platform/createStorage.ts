import { File } from 'expo-file-system';
import { deleteIfPresent } from './phoneDisk';
import { phoneFiles } from './phoneFiles';
import { borrowedFile, pickedDocument, spoolFolder } from './phonePicks';
import type { Storage } from './types';

export function createStorage(): Storage {
  // Left by an import that was killed.
  deleteIfPresent(spoolFolder());
  return {
    files: phoneFiles,
    claim: async () => {},
    pickedDocument,
    async pickedAsset(uri, name) {
      const file = new File(uri);
      return borrowedFile(file, name, file.size);
    },
  };
}
