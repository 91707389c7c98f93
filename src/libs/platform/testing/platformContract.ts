import { copyChunkBytes } from '../copiedFile';
import { OutOfSpaceError } from '../OutOfSpaceError';

/** Bytes that differ at every nearby offset, and from one copy chunk to the next. */
export function patterned(length) {
  const bytes = new Uint8Array(length);
  for (let index = 0; index < length; index++) bytes[index] = index % 251;
  return bytes;
}

export const unwatched = () => ({ signal: new AbortController().signal, onProgress() {} });

export async function storedBytes(files, path) {
  const file = await files.open(path);
  const bytes = await file.read(0, file.size);
  await file.close();
  return Buffer.from(bytes);
}

const large = patterned(2 * copyChunkBytes + 17);

/** What every `Platform` must do. `start` gives a fresh `{ platform, pick(name, bytes), fillDisk() }`. */
export function platformContract(start) {
  let platform, files, pick, fillDisk;
  beforeEach(() => {
    ({ platform, pick, fillDisk } = start());
    files = platform.files;
  });

  test('overlapping reads each get their own range, cut at the end of the file', async () => {
    await files.write('a/b/c.bin', patterned(300));
    const file = await files.open('a/b/c.bin');
    const reads = await Promise.all([
      file.read(250, 3),
      file.read(1, 2),
      file.read(298, 9),
      file.read(400, 1),
    ]);
    expect(file.size).toBe(300);
    expect(reads.map((bytes) => [...bytes])).toEqual([[250, 0, 1], [1, 2], [47, 48], []]);
  });

  test('closing waits for reads under way, refuses later ones and can be repeated', async () => {
    await files.write('a.bin', patterned(9));
    const file = await files.open('a.bin');
    const pending = file.read(7, 2);
    await Promise.all([file.close(), file.close()]);
    expect([...(await pending)]).toEqual([7, 8]);
    await expect(file.read(0, 1)).rejects.toThrow('closed');
  });

  test('text is written as UTF-8, whole or in pieces, and replaces a longer file', async () => {
    await files.write('t.csv', 'a much longer first version');
    await files.write('t.csv', 'µs');
    expect([...(await storedBytes(files, 't.csv'))]).toEqual([0xc2, 0xb5, 0x73]);
    await files.write(
      't.csv',
      (async function* () {
        yield* ['1,', '', '2°'];
      })(),
    );
    expect(String(await storedBytes(files, 't.csv'))).toBe('1,2°');
  });

  test('a write whose content fails leaves no file', async () => {
    async function* failing() {
      yield 'half';
      throw new Error('no more');
    }
    await expect(files.write('t.csv', failing())).rejects.toThrow('no more');
    expect(await files.exists('t.csv')).toBe(false);
  });

  test('lists and removes files and folders, whatever their names, and takes absent ones calmly', async () => {
    const odd = 'line 7 #2 100%25 é?.csv';
    await Promise.all([`r/${odd}`, 'r/deep/x', 'rest/y'].map((path) => files.write(path, 'x')));
    expect((await files.list('r')).sort()).toEqual(['deep', odd]);
    expect([await files.exists('r/deep'), await files.exists(`r/${odd}`)]).toEqual([true, true]);
    await files.remove(`r/${odd}`);
    expect(await files.list('r')).toEqual(['deep']);
    await files.remove('r');
    await files.remove('r');
    expect([await files.exists('r'), await files.list('r'), await files.exists('rest/y')]).toEqual([
      false,
      [],
      true,
    ]);
    await expect(files.open('r/deep/x')).rejects.toThrow();
  });

  test('the storage used follows what is stored', async () => {
    const before = await files.usedBytes();
    await files.write('files/a', patterned(1000));
    expect(await files.usedBytes()).toBe(before + 1000);
    await files.remove('files/a');
    expect(await files.usedBytes()).toBe(before);
  });

  test('a picked file can be looked at, then stored whole, and discarding it spares the stored copy', async () => {
    const picked = await pick('line 7.sgy', large);
    expect([picked.name, picked.size]).toEqual(['line 7.sgy', large.length]);
    const original = await picked.open();
    expect([...(await original.read(253, 2))]).toEqual([2, 3]);
    await original.close();

    const progress = [];
    await picked.storeAt('files/a.sgy', {
      ...unwatched(),
      onProgress: (fraction) => progress.push(fraction),
    });
    await picked.discard();
    expect((await storedBytes(files, 'files/a.sgy')).equals(large)).toBe(true);
    expect(progress).toEqual([...progress].sort());
    expect(progress.at(-1)).toBe(1);
  });

  test('an empty file can be picked', async () => {
    const picked = await pick('empty.sgy', new Uint8Array(0));
    expect([picked.size, (await picked.open()).size]).toEqual([0, 0]);
  });

  test('a cancelled store leaves nothing', async () => {
    const picked = await pick('a.sgy', large);
    const control = new AbortController();
    const storing = picked.storeAt('files/a.sgy', { ...unwatched(), signal: control.signal });
    control.abort();
    await expect(storing).rejects.toMatchObject({ name: 'AbortError' });
    expect(await files.list('files')).toEqual([]);
  });

  test('a full disk is named, and leaves nothing', async () => {
    const picked = await pick('a.sgy', large);
    fillDisk();
    await expect(picked.storeAt('files/a.sgy', unwatched())).rejects.toBeInstanceOf(OutOfSpaceError);
    await expect(files.write('files/b.csv', 'x')).rejects.toBeInstanceOf(OutOfSpaceError);
    expect(await files.list('files')).toEqual([]);
  });

  test('closing the picker gives no files', async () => {
    expect(await platform.pickFiles()).toEqual([]);
  });
}
