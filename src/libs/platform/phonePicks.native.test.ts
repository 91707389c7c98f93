import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { pickedDocument } from './phonePicks';

test('a picked file that has been fetched needs no more space, as when a refused one is tried again', async () => {
  const uri = Platform.select({ android: 'content://cloud/line.sgy', ios: 'file:///mock/Inbox/line.sgy' });
  const original = new File(uri);
  original.create({ intermediates: true, overwrite: true });
  original.writeSync(new Uint8Array(5000));
  const picked = await pickedDocument({ uri, name: 'line.sgy', size: 5000 });
  expect(picked.spaceNeeded).toBe(Platform.OS === 'android' ? 5000 : 0);
  await (await picked.open()).close();
  expect(picked.spaceNeeded).toBe(0);
});
