import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { settingsSlice, storedApi } from '@/src/components/shared';
import { openLibrary } from '@/src/libs/library';
import { memoryPlatform } from '@/src/libs/platform/testing';
import { stackBytes, stackTraces, withHeader } from '@/src/libs/segy/testing';

import { dismissImport, importAs, importFiles, pickAndImport } from './importFiles';
import { countDone, importSlice } from './importSlice';

async function start(files) {
  const platform = memoryPlatform();
  const library = await openLibrary(platform);
  const store = configureStore({
    reducer: combineSlices(storedApi, settingsSlice, importSlice),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { platform, library } },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const discarded = [];
  const picked = (name, bytes = stackBytes()) => ({
    ...platform.pickedFrom(name, bytes),
    discard: async () => void discarded.push(name),
  });
  platform.picks.push(...files.map(([name, bytes]) => picked(name, bytes)));
  const names = async () => (await library.listFiles()).map(({ name }) => name).sort();
  return { ...store, platform, picked, discarded, names, state: () => store.getState().import };
}

test('a refusal does not stop the rest, and one that might be SEG-Y is held for another try', async () => {
  const sound = stackBytes({
    samplesPerTrace: 5000,
    traces: withHeader(stackTraces(), () => ({ 115: 0 })).map(({ header }) => ({ header })),
  });
  const uncounted = sound.slice().fill(0, 3220, 3222);
  const app = await start([['a'], ['notes', new Uint8Array(9)], ['uncounted', uncounted], ['b']]);
  await app.dispatch(pickAndImport());
  expect(await app.names()).toEqual(['a', 'b']);
  expect(app.state().refusals.map(({ name, failure }) => [name, failure.title])).toEqual([
    ['notes', 'Not a valid SEG-Y file'],
    ['uncounted', 'Not a valid SEG-Y file'],
  ]);
  expect(app.discarded).toEqual(['a', 'notes', 'b']);

  const retry = importAs(app.state().refusals[1].held, { samplesPerTrace: 5000 });
  await Promise.all([app.dispatch(retry), app.dispatch(retry)]);
  expect(await app.names()).toEqual(['a', 'b', 'uncounted']);
  expect([app.state().importedIds.length, countDone(app.state())]).toEqual([3, 4]);
  await app.dispatch(dismissImport());
  expect(countDone(app.state())).toBe(0);
});

test('one Cancel keeps what is imported, and leaves nothing of the rest', async () => {
  const app = await start([['a'], ['b'], ['c']]);
  app.subscribe(() => app.state().queue[0]?.picked.name === 'b' && app.state().stop.abort());
  await app.dispatch(pickAndImport());
  expect(await app.names()).toEqual(['a']);
  expect(await app.platform.files.list('files')).toHaveLength(1);
  expect(app.discarded).toEqual(['a', 'b', 'c']);
  expect(app.state()).toMatchObject({ cancelledCount: 2, refusals: [], queue: [] });
});

test('a single file needs no telling, and one that arrives meanwhile joins the queue', async () => {
  const app = await start([['a']]);
  await app.dispatch(pickAndImport());
  expect(countDone(app.state())).toBe(0);
  await Promise.all(['b', 'c'].map((name) => app.dispatch(importFiles(async () => [app.picked(name)]))));
  expect(await app.names()).toEqual(['a', 'b', 'c']);
  expect(app.state().importedIds).toHaveLength(2);
});

test('a file that cannot be had is reported by its name', async () => {
  const app = await start([]);
  await app.dispatch(importFiles(() => Promise.reject(new Error('Gone.')), { name: 'a' }));
  expect(app.state().refusals).toEqual([
    { name: 'a', failure: { title: 'File could not be read', reason: 'Gone.' } },
  ]);
});
