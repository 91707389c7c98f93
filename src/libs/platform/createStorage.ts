import { File } from 'expo-file-system';
import { arrivedFile } from './phoneArrivals';
import { phoneFiles } from './phoneFiles';
import { borrowedFile, pickedDocument, sweepPicks } from './phonePicks';
import type { Storage } from './types';

export function createStorage(): Storage {
  sweepPicks();
  return {
    files: phoneFiles,
    claim: async () => {},
    pickedDocument,
    arrivedFile,
    async pickedAsset(uri, name) {
      const file = new File(uri);
      return borrowedFile(file, name, file.size);
    },
  };
}
