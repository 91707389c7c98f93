import { Asset } from 'expo-asset';
import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createPlatform } from './createPlatform';
import { patterned, platformContract, storedBytes, unwatched } from './testing/platformContract';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const android = Platform.OS === 'android';
const pickedUri = android
  ? 'content://com.android.externalstorage.documents/document/primary%3ADownload%2Fline%207.sgy'
  : 'file:///mock/tmp/app-Inbox/line%207.sgy';
const realOpen = File.prototype.open;
let platform;

function put(uri, bytes) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.writeSync(bytes);
}

/** Changes each handle that is opened from now on. */
function onOpen(change) {
  jest.spyOn(File.prototype, 'open').mockImplementation(function (mode) {
    const handle = realOpen.call(this, mode);
    change(handle, this.uri);
    return handle;
  });
}

/** As Android's handle is on a pipe. */
function refuseToSeek() {
  onOpen((handle, uri) => uri === pickedUri && Object.defineProperty(handle, 'offset', { value: null }));
}

function pick(name, bytes, size = bytes.length) {
  put(pickedUri, bytes);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: pickedUri, name, size }] });
  return platform.pickFile();
}

function fillDisk() {
  const refusal = android ? 'write failed: ENOSPC (No space left on device)' : 'Le volume est saturé.';
  const refuse = () => Promise.reject(new Error(refusal));
  if (!android) jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4096);
  jest.spyOn(File.prototype, 'move').mockImplementation(refuse);
  onOpen((handle) => (handle.writeBytes = refuse));
}

beforeEach(() => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  platform = createPlatform();
});

platformContract(() => ({ platform, pick, fillDisk }));

test('the picker takes any file and makes no further copy', async () => {
  await platform.pickFile();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: '*/*',
    copyToCacheDirectory: false,
    base64: false,
  });
});

test("the user's original stays, and a copy that the system made goes", async () => {
  await (await pick('a.sgy', patterned(99))).storeAt('files/a.sgy', unwatched());
  expect(new File(pickedUri).exists).toBe(android);
  await (await pick('refused.txt', patterned(99))).discard();
  expect(new File(pickedUri).exists).toBe(android);
});

test('a bundled asset is copied, never moved, and every handle is closed', async () => {
  const localUri = 'file:///mock/bundle/sample.sgy';
  put(localUri, patterned(99));
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => ({ localUri }) });
  const handles = [];
  onOpen((handle) => handles.push(handle));

  const picked = await platform.pickAsset(1, 'Sample');
  await picked.storeAt('files/s.sgy', unwatched());
  await picked.discard();
  expect(handles.map((handle) => handle.offset)).toEqual([null, null]);
  expect([picked.size, new File(localUri).size]).toEqual([99, 99]);
  expect([...(await storedBytes(platform.files, 'files/s.sgy'))]).toEqual([...patterned(99)]);
});

test('the database opens and answers', async () => {
  const database = await platform.openDatabase();
  expect(await database.getFirstAsync('SELECT ? + 1 AS sum', [2])).toEqual({ sum: 3 });
});

test('a copy that the clipboard refuses is an error', async () => {
  setStringAsync.mockResolvedValue(false);
  await expect(platform.copyText('C 1')).rejects.toThrow('clipboard');
});

if (android) {
  describe('a provider that cannot seek', () => {
    beforeEach(refuseToSeek);
    platformContract(() => ({ platform, pick, fillDisk }));

    test('is measured when it states no size', async () => {
      expect((await pick('a.sgy', patterned(99), null)).size).toBe(99);
    });

    test('is refused when it delivers less than it stated', async () => {
      const picked = await pick('a.sgy', patterned(99), 500);
      await expect(picked.open()).rejects.toThrow("Only 99 of the file's 500 bytes");
    });

    test.each([
      ['discarding', (picked) => picked.discard()],
      ['a restart', () => createPlatform()],
    ])('leaves no copy after %s, and the original untouched', async (_, end) => {
      const picked = await pick('a.sgy', patterned(99));
      await (await picked.open()).close();
      expect(Paths.cache.size).toBe(99);
      await end(picked);
      expect([Paths.cache.size, new File(pickedUri).size]).toEqual([0, 99]);
    });
  });
}
