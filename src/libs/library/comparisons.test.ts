import { stockedLibrary } from './testing/stockedLibrary';

const diffSummary = { binary: 1, qc: 2, survey: 0, summary: 0 };

test('a pair is saved once, outlives a restart, follows a rename and can be removed', async () => {
  const { library, restart, a, b } = await stockedLibrary();
  const pair = { leftFileId: a, rightFileId: b };
  await library.comparisons.save({ ...pair, diffSummary: { ...diffSummary, qc: 9 } });
  await library.comparisons.save({ ...pair, diffSummary });
  await library.rename(b, 'final.sgy');

  const { comparisons } = await restart();
  const saved = await comparisons.list();
  expect(saved).toMatchObject([{ ...pair, diffSummary, leftName: 'a.sgy', rightName: 'final.sgy' }]);
  await comparisons.remove(saved[0].id);
  expect(await comparisons.list()).toEqual([]);
});

test.each(['a', 'b'])('its row goes with file %s', async (side) => {
  const { library, database, ...ids } = await stockedLibrary();
  await library.comparisons.save({ leftFileId: ids.a, rightFileId: ids.b, diffSummary });
  await library.deleteFiles([ids[side]]);
  expect(await database.getAllAsync('SELECT * FROM comparisons', [])).toEqual([]);
});
