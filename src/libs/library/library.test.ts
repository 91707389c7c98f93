import { wholeInventory } from '@/src/libs/analysis/testing';
import { DEFAULT_DISPLAY_SETTINGS } from '@/src/libs/display';
import { memoryPlatform } from '@/src/libs/platform/testing';
import { DEFAULT_MAPPING, locateTraces, readTraceHeader, signedAt } from '@/src/libs/segy';
import { noise, stackBytes, stackTraces } from '@/src/libs/segy/testing';
import { CancelledError } from '@/src/utils/job';

import { openLibrary } from '.';
import { breakableDevice, unwatched } from './testing';

const SWAPPED = { ...DEFAULT_MAPPING, inline: signedAt(193), crossline: signedAt(189) };
const NOTHING = { rows: [], folders: [] };
let device;
beforeEach(async () => (device = await breakableDevice()));

test('an imported file is whole after a restart, with what the user gave it', async () => {
  const traces = stackTraces().map((trace, index) => ({ ...trace, samples: noise(20 + (index % 3)) }));
  const id = await device.add(`a'); DROP TABLE files; --.sgy`, stackBytes({ traces }));
  const settings = { ...DEFAULT_DISPLAY_SETTINGS, mode: 'wiggle', reversed: true };
  await device.library.notes.save(id, 'Query line 103 — “shifted”');
  await device.library.saveDisplaySettings(id, settings);
  await device.library.setTextEncoding(id, 'ascii');
  await device.restart();

  const { library } = device;
  expect(await library.listFiles()).toMatchObject([
    {
      id,
      name: `a'); DROP TABLE files; --.sgy`,
      summary: { revision: '1', traceCount: 48, qcStatus: 'warn' },
      textEncoding: 'ascii',
    },
  ]);
  expect([await library.notes.load(id), await library.loadDisplaySettings(id)]).toEqual([
    'Query line 103 — “shifted”',
    settings,
  ]);
  const file = await library.openFile(id);
  const [{ segy }, inventory] = [file, await wholeInventory(file)];
  expect([...inventory.x]).toEqual(traces.map(({ header }) => header[181] / 100));
  expect([...inventory.scalar]).toEqual(Array(48).fill(-100));
  expect([...(await locateTraces(segy, [...traces.keys()])).sampleCount]).toEqual(
    traces.map(({ samples }) => samples.length),
  );
  expect(Buffer.from(await readTraceHeader(segy, 47)).readInt32BE(192)).toBe(207);
});

test('a wrong file is refused before anything is copied', async () => {
  const picked = { ...device.picked('notes.txt', Buffer.from('hello\n'.repeat(9000))), storeAt: jest.fn() };
  await expect(device.library.importFile(picked, unwatched)).rejects.toMatchObject({
    failure: { title: 'Not a valid SEG-Y file', reason: 'It looks like a text file.' },
  });
  expect([picked.storeAt.mock.calls.length, device.disk.files.openCount]).toEqual([0, 0]);
});

test.each([
  ['before the copy', (files, used) => (files.capacity = used + 1000)],
  [
    'during the copy',
    (files, used, picked) => Object.assign(picked, { spaceNeeded: 0 }) && (files.capacity = used + 1000),
  ],
])('a disk found full %s keeps nothing', async (_, fill) => {
  const picked = device.picked();
  fill(device.disk.files, await device.disk.files.usedBytes(), picked);
  await expect(device.library.importFile(picked, unwatched)).rejects.toMatchObject({
    failure: { title: 'Not enough space to import' },
  });
  expect(await device.owners()).toEqual(NOTHING);
});

test.each([
  ['copying', false],
  ['scanning', false],
  ['copying', true],
  ['scanning', true],
])('a cancel while %s keeps nothing (snapshot: %s)', async (when, isSnapshot) => {
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: ({ stage }) => stage === when && controller.abort(),
  };
  const picked = { ...device.picked(), isSnapshot };
  await expect(device.library.importFile(picked, options)).rejects.toBeInstanceOf(CancelledError);
  expect([await device.owners(), device.disk.files.openCount]).toEqual([NOTHING, 0]);
});

test('a snapshot is scanned before its copy is done, and is not kept if that copy then fails', async () => {
  const { contents } = device.disk.files;
  async function storeAt() {
    while (![...contents.keys()].some((path) => path.includes('/columns/'))) await new Promise(setImmediate);
    throw new Error('The drive was unplugged');
  }
  const picked = { ...device.picked(), isSnapshot: true, storeAt };
  await expect(device.library.importFile(picked, unwatched)).rejects.toMatchObject({
    failure: { title: 'File could not be read' },
  });
  expect([await device.owners(), device.disk.files.openCount]).toEqual([NOTHING, 0]);
});

test('two imports at once both arrive, under different names', async () => {
  await Promise.all([device.add('line.sgy'), device.add('line.sgy')]);
  expect((await device.library.listFiles()).map(({ name }) => name)).toEqual(['line (2).sgy', 'line.sgy']);
});

test('a remap changes the inventory, and a cancelled one does not', async () => {
  const id = await device.add();
  const firstInline = async () => (await wholeInventory(await device.library.openFile(id))).inline[0];
  await expect(
    device.library.setReadOptions(id, { mapping: SWAPPED }, { signal: AbortSignal.abort() }),
  ).rejects.toBeInstanceOf(CancelledError);
  expect(await firstInline()).toBe(100);
  await device.library.setReadOptions(id, { mapping: SWAPPED });
  expect(await firstInline()).toBe(200);
  await device.restart();
  expect(await firstInline()).toBe(200);
});

test('deleting frees the copy and the database pages, and leaves other files alone', async () => {
  const kept = await device.add();
  const before = await device.disk.files.usedBytes();
  const id = await device.add(
    'big.sgy',
    stackBytes({ traces: stackTraces({ inlines: 50, crosslines: 50 }) }),
  );
  await device.library.notes.save(id, 'A note');
  await device.library.deleteFiles([id]);
  expect(await device.owners()).toEqual({ rows: [kept], folders: [kept] });
  expect(await device.disk.files.usedBytes()).toBeLessThanOrEqual(before + 8192);
});

test('a file deleted while it is being remapped is reported as gone', async () => {
  const id = await device.add();
  await device.library.openFile(id);
  const gone = { failure: { title: 'This file is not in the Library' } };
  await Promise.all([
    device.library.setReadOptions(id, { mapping: SWAPPED }),
    device.library.deleteFiles([id]),
    expect(device.library.setReadOptions(id, { mapping: DEFAULT_MAPPING })).rejects.toMatchObject(gone),
  ]);
  await expect(device.library.openFile(id)).rejects.toMatchObject(gone);
  await device.library.notes.save(id, 'Too late');
  expect([await device.owners(), device.disk.files.openCount]).toEqual([NOTHING, 0]);
});

test.each([
  ['missing', (contents, path) => contents.delete(path)],
  ['changed size', (contents, path) => contents.set(path, new Uint8Array(5000))],
])('a stored copy that is %s is named as the cause, and its note survives', async (words, damage) => {
  const id = await device.add();
  await device.library.notes.save(id, 'Keep me');
  damage(device.disk.files.contents, `files/${id}/data.sgy`);
  await device.restart();
  await expect(device.library.openFile(id)).rejects.toMatchObject({
    failure: { title: 'File could not be read', reason: expect.stringContaining(words) },
  });
  expect(await device.library.notes.load(id)).toBe('Keep me');
});

test('what an earlier release derived is rebuilt with the user’s mapping', async () => {
  const id = await device.add();
  await device.library.setReadOptions(id, { mapping: SWAPPED });
  await device.database.execAsync(
    `UPDATE summaries SET version = '0'; UPDATE stages SET record = '{"key": "[0]", "result": "of another shape"}'`,
  );
  await device.restart();
  const isPending = async () => (await device.library.listFiles())[0].isPending;
  expect(await isPending()).toBe(true);
  expect((await wholeInventory(await device.library.openFile(id))).inline[0]).toBe(200);
  expect(await isPending()).toBe(false);
});

test('a Library from a later release is refused, and its files are left alone', async () => {
  const id = await device.add();
  await device.database.execAsync('PRAGMA user_version = 99');
  await expect(device.restart()).rejects.toThrow('newer version');
  expect(await device.disk.files.list('files')).toEqual([id]);
});

test('the screen is kept awake through each kind of long work', async () => {
  const platform = memoryPlatform();
  const awake = jest.spyOn(platform, 'stayAwake');
  const library = await openLibrary(platform);
  const id = await library.importFile(platform.pickedFrom('a.sgy', stackBytes()), unwatched);
  await library.openFile(id);
  await library.setReadOptions(id, { mapping: SWAPPED });
  await library.saveReport(id, 'report', 'page');
  await library.saveExport(id, 'a.csv', '1');
  expect(awake).toHaveBeenCalledTimes(5);
});

test('when the journal has no room, a delete makes room with the copy, and keeps its journal on disk', async () => {
  const [kept, id] = [await device.add(), await device.add()];
  const { database, disk } = device;
  const { runAsync } = database;
  const statements = jest.spyOn(database, 'execAsync');
  database.runAsync = async (...given) =>
    (await disk.files.exists(`files/${id}`)) ? Promise.reject(new Error('full')) : runAsync(...given);
  await device.library.deleteFiles([id]);
  expect(await device.owners()).toEqual({ rows: [kept], folders: [kept] });
  expect(statements).not.toHaveBeenCalledWith(expect.stringContaining('journal_mode'));
});
