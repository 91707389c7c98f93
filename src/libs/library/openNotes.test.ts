import { never, stockedLibrary } from './testing/stockedLibrary';

const storedNotes = (database) => database.getAllAsync('SELECT text FROM notes', []);

test('a burst of keystrokes is written once, as its last text', async () => {
  const { library, database, a } = await stockedLibrary();
  const writes = jest.spyOn(database, 'runAsync');
  await Promise.all(['q', 'qu', 'que'].map((text) => library.notes.save(a, text)));
  expect(writes).toHaveBeenCalledTimes(1);
  expect(await storedNotes(database)).toEqual([{ text: 'que' }]);
});

test('a keystroke outlives the app being killed before the database has it', async () => {
  const { library, database, platform, restart, a } = await stockedLibrary();
  jest.spyOn(database, 'runAsync').mockImplementation(never);
  library.notes.save(a, 'last words');
  await restart();
  await platform.keyValues.removeItem('unsavedNotes');
  expect(await (await restart()).notes.load(a)).toBe('last words');
});

test('a refused save is reported and its text kept, until it can be saved', async () => {
  const { library, database, a } = await stockedLibrary();
  const { notes } = library;
  jest.spyOn(database, 'runAsync').mockRejectedValueOnce(new Error('full'));
  await expect(notes.save(a, 'kept')).rejects.toThrow('full');
  expect([notes.hasFailed(a), await notes.load(a)]).toEqual([true, 'kept']);
  await notes.save(a, 'kept');
  expect([notes.hasFailed(a), await storedNotes(database)]).toEqual([false, [{ text: 'kept' }]]);
});

test('when jotting fails, the note is saved and no older text comes back', async () => {
  const { library, database, platform, restart, a } = await stockedLibrary();
  jest.spyOn(database, 'runAsync').mockRejectedValueOnce(new Error('full'));
  await library.notes.save(a, 'old').catch(() => {});
  jest.spyOn(platform.keyValues, 'setItem').mockRejectedValue(new Error('full'));
  await library.notes.save(a, 'new');
  expect(await (await restart()).notes.load(a)).toBe('new');
});

test('deleting a file takes its unsaved note too', async () => {
  const { library, database, platform, a } = await stockedLibrary();
  jest.spyOn(database, 'runAsync').mockRejectedValueOnce(new Error('full'));
  await library.notes.save(a, 'private').catch(() => {});
  await library.deleteFiles([a]);
  expect(await platform.keyValues.getItem('unsavedNotes')).toBe('[]');
});
