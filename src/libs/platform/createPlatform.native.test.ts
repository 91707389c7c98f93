import { Asset } from 'expo-asset';
import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { openLibrary } from '@/src/libs/library';
import { CancelledError } from '@/src/utils/job';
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

function pick(name, bytes, size = bytes.length, uri = pickedUri) {
  put(uri, bytes);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name, size }] });
  return platform.pickFiles().then(([picked]) => picked);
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

test('the picker takes any files and makes no further copy', async () => {
  await platform.pickFiles();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: '*/*',
    multiple: true,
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

if (!android) {
  test("a start removes the picker's copies that a kill left, and nothing else", async () => {
    const other = 'file:///mock/tmp/other/kept';
    put(other, patterned(1));
    await pick('a.sgy', patterned(99));
    createPlatform();
    expect([new File(pickedUri).exists, new File(other).exists]).toEqual([false, true]);
  });
}

if (android) {
  test('a read that the system padded with zeros is an error, and no copy is kept', async () => {
    // As Android's handle is when the provider overstates the size: only its offset tells how much was read.
    onOpen((handle, uri) => {
      if (uri !== pickedUri) return;
      const readBytes = handle.readBytes.bind(handle);
      Object.defineProperty(handle, 'size', { value: 500 });
      handle.readBytes = async (length) => {
        const padded = new Uint8Array(length);
        padded.set(await readBytes(length));
        return padded;
      };
    });
    const picked = await pick('a.sgy', patterned(99), 500);
    await expect(picked.storeAt('files/a.sgy', unwatched())).rejects.toThrow('ends at byte 99 of 500');
    expect(await platform.files.list('files')).toEqual([]);
  });

  describe('a cloud provider', () => {
    const cloudUri = 'content://com.example.cloud.documents/document/7';
    const pickCloud = (name, bytes, size) => pick(name, bytes, size, cloudUri);
    const realCopy = File.prototype.copy;
    platformContract(() => ({ platform, pick: pickCloud, fillDisk }));

    /** Holds the download after its first 33 bytes, until the returned function is called. */
    function stall() {
      let resume;
      const resumed = new Promise((resolve) => (resume = resolve));
      jest.spyOn(File.prototype, 'copy').mockImplementation(async function (target) {
        put(target.uri, patterned(33));
        await resumed;
        return realCopy.call(this, target, { overwrite: true });
      });
      return resume;
    }

    test('is never opened on the JavaScript thread, where a download would freeze the app', async () => {
      const opened = [];
      onOpen((_, uri) => opened.push(uri));
      const picked = await pickCloud('a.sgy', patterned(99));
      await (await picked.open()).close();
      await picked.storeAt('files/a.sgy', unwatched());
      expect(opened).not.toContain(cloudUri);
    });

    test('shows how much has arrived', async () => {
      stall();
      const picked = await pickCloud('a.sgy', patterned(99));
      const control = new AbortController();
      const fraction = await new Promise((onProgress) =>
        picked.open({ signal: control.signal, onProgress }).catch(() => {}),
      );
      control.abort();
      expect(fraction).toBeCloseTo(1 / 3);
    });

    test.each([99, null])(
      'with a stated size of %s, is cancelled at once and leaves nothing',
      async (size) => {
        const resume = stall();
        const library = await openLibrary(platform);
        const control = new AbortController();
        const picked = await pickCloud('a.sgy', patterned(99), size);
        const importing = library.importFile(picked, { signal: control.signal });
        setTimeout(() => control.abort(), 20);
        await expect(importing).rejects.toBeInstanceOf(CancelledError);
        expect(Paths.cache.size).toBe(0);
        resume();
        await new Promise((later) => setTimeout(later, 20));
        expect(Paths.cache.size).toBe(0);
      },
      5000,
    );
  });

  describe('a provider that cannot seek', () => {
    beforeEach(refuseToSeek);
    platformContract(() => ({ platform, pick, fillDisk }));

    test('is measured when it states no size', async () => {
      const picked = await pick('a.sgy', patterned(99), null);
      await (await picked.open()).close();
      expect(picked.size).toBe(99);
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
