import { CancelledError } from '@/src/utils/job';

import { FILE_GONE } from './failures';
import { never, stockedLibrary } from './testing/stockedLibrary';

const outputsOf = ({ files }) =>
  [...files.contents.keys()].filter((path) => !/\/(data\.sgy|columns\/.*)$/.test(path));
const reportRows = async (database) =>
  (await database.getAllAsync('SELECT path FROM reports', [])).map(({ path }) => path);

test('a file keeps only its last report and its last export, and the export only until a restart', async () => {
  const { library, platform, database, restart, a, b } = await stockedLibrary();
  const other = await library.saveReport(b, 'b report', 'other');
  const [, , report, exported] = await Promise.all([
    library.saveReport(a, 'a report', 'first'),
    library.saveExport(a, 'a.csv', '1'),
    library.saveReport(a, 'a report', 'second'),
    library.saveExport(a, 'a.png', '2'),
  ]);
  expect(outputsOf(platform)).toEqual([other, report, exported]);
  expect(await reportRows(database)).toEqual([other, report]);
  expect(String(Buffer.from(platform.files.contents.get(report)))).toBe('second');
  await restart();
  expect(outputsOf(platform)).toEqual([other, report]);
});

test('deleting the files takes their reports and exports', async () => {
  const { library, platform, database, a, b } = await stockedLibrary();
  await library.saveReport(a, 'a report', 'page');
  await library.saveExport(b, 'b.csv', '1');
  await library.deleteFiles([a, b]);
  expect([platform.files.contents.size, await reportRows(database)]).toEqual([0, []]);
});

test('a report of several files goes at a restart, and with any file', async () => {
  const { library, platform, restart, b } = await stockedLibrary();
  await library.saveJointReport('a and b', 'first');
  const path = await library.saveJointReport('a and b', 'second');
  expect(outputsOf(platform)).toEqual([path]);
  await library.deleteFiles([b]);
  expect(outputsOf(platform)).toEqual([]);
  await library.saveJointReport('a alone', 'third');
  await restart();
  expect(outputsOf(platform)).toEqual([]);
});

/** Makes the file or database call numbered `step` go wrong. Resolves when that call is made. */
function breakStep({ platform, database }, step, goWrong) {
  let calls = 0;
  return new Promise((reached) => {
    for (const [owner, names] of [
      [platform.files, ['write', 'list', 'remove']],
      [database, ['runAsync', 'getFirstAsync']],
    ]) {
      for (const name of names) {
        const real = owner[name];
        owner[name] = (...given) => (calls++ === step ? (reached('broken'), goWrong()) : real(...given));
      }
    }
  });
}

// Writing the file, writing its row, listing, reading the row, removing the old report, finding the file.
describe.each([0, 1, 2, 3, 4, 5])('at step %i of a second report', (step) => {
  test.each([
    ['a failure', () => Promise.reject(new Error('broken'))],
    ['a kill', never],
  ])('%s leaves one whole report and its row', async (kind, goWrong) => {
    const stocked = await stockedLibrary();
    const { library, platform, restart, a } = stocked;
    const old = await library.saveReport(a, 'r', 'old');
    const broken = breakStep(stocked, step, goWrong);
    const saving = library.saveReport(a, 'r', 'new');
    saving.catch(() => {});
    await broken;
    const isReplaced = step > 1;
    if (kind === 'a failure' && isReplaced) await saving;
    if (kind === 'a failure' && !isReplaced) {
      await expect(saving).rejects.toThrow('The report was not generated: broken');
      expect(outputsOf(platform)).toEqual([old]);
    }

    await restart();
    const rows = await reportRows(await platform.openDatabase());
    expect(outputsOf(platform)).toEqual(rows);
    expect(rows.map((path) => String(Buffer.from(platform.files.contents.get(path))))).toEqual([
      isReplaced ? 'new' : 'old',
    ]);
  });
});

test('a full disk is named, and a cancelled export leaves nothing', async () => {
  const { library, platform, a } = await stockedLibrary();
  async function* cancelled() {
    yield 'half';
    throw new CancelledError();
  }
  await expect(library.saveExport(a, 'a.csv', cancelled())).rejects.toThrow(CancelledError);
  platform.files.capacity = 0;
  await expect(library.saveExport(a, 'a.csv', '1')).rejects.toThrow(
    'Nothing was exported: The device is full.',
  );
  expect(outputsOf(platform)).toEqual([]);
});

test('an output of a file that is deleted meanwhile is refused, and leaves nothing', async () => {
  const { library, platform, database, a } = await stockedLibrary();
  async function* deleting() {
    await library.deleteFiles([a]);
    yield 'late';
  }
  await expect(library.saveExport(a, 'a.csv', deleting())).rejects.toMatchObject({ failure: FILE_GONE });
  await expect(library.saveReport(a, 'r', 'late')).rejects.toMatchObject({ failure: FILE_GONE });
  expect([outputsOf(platform), await reportRows(database)]).toEqual([[], []]);
});
