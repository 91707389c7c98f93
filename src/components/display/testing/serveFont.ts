import { readFileSync } from 'node:fs';
import { Skia } from '@shopify/react-native-skia';

/** Skia fetches the axes' font by its asset address, which a test does not have. */
export function serveFont() {
  const folder = require.resolve('@expo-google-fonts/ibm-plex-mono/package.json').replace('package.json', '');
  const bytes = readFileSync(`${folder}400Regular/IBMPlexMono_400Regular.ttf`);
  jest.spyOn(Skia.Data, 'fromURI').mockImplementation(async () => Skia.Data.fromBytes(new Uint8Array(bytes)));
}
