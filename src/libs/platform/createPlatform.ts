import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { openDatabaseAsync } from 'expo-sqlite';
import { createOutput } from './createOutput';
import { createStorage } from './createStorage';
import { stayAwake } from './stayAwake';
import type { Platform } from './types';

/** The real system, on a phone or in a browser. Call it once, at start-up. */
export function createPlatform(): Platform {
  const { files, claim, pickedDocument, pickedAsset, arrivedFile } = createStorage();
  return {
    ...createOutput(),
    files,
    arrivedFile,
    keyValues: AsyncStorage,
    async pickFiles() {
      // SEG-Y has no MIME type. Either default would duplicate the whole file: in the cache, or as a string.
      const { assets } = await getDocumentAsync({
        type: '*/*',
        multiple: true,
        copyToCacheDirectory: false,
        base64: false,
      });
      return Promise.all((assets ?? []).map((asset) => pickedDocument(asset)));
    },
    async pickAsset(assetModule, name) {
      // In a release build this only unpacks the asset from the app itself.
      const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();
      return pickedAsset(localUri ?? uri, name);
    },
    async openDatabase() {
      await claim();
      return openDatabaseAsync('library.db');
    },
    stayAwake,
    newId: randomUUID,
    async copyText(text) {
      if (!(await setStringAsync(text))) throw new Error('The clipboard did not take the text.');
    },
  };
}
