import { randomInt, randomLcg } from 'd3-random';

import { stackBytes } from '@/src/libs/segy/testing';

import { breakableDevice } from './testing';

const wordOf = (index) => `Word${index}.`;

/** Renames files and rewrites their notes at random lengths, which moves rows from page to page. */
async function wellUsedDevice(seed) {
  const below = (limit) => randomInt.source(random)(limit)();
  const random = randomLcg(seed);
  const device = await breakableDevice();
  const bytes = stackBytes();
  const ids = [];
  for (let index = 0; index < 16; index++) ids.push(await device.add(wordOf(index), bytes));
  const use = async () => {
    for (let edit = 0; edit < 200; edit++) {
      const index = below(ids.length);
      await device.library.notes.save(ids[index], wordOf(index).repeat(below(edit % 9 ? 200 : 2000)));
      await device.library.rename(ids[index], wordOf(index).repeat(1 + below(30)));
    }
  };
  const readable = () => {
    const file = Buffer.from(device.database.exportBytes());
    return [...ids.keys()].filter((index) => file.includes(wordOf(index)));
  };
  return { device, ids, use, readable };
}

const isOdd = (_, index) => index % 2 === 1;
const EVEN = [0, 2, 4, 6, 8, 10, 12, 14];

// With these seeds, `secure_delete` alone leaves text behind.
describe.each([11, 18, 28])('with seed %i', (seed) => {
  test('the database file holds nothing of deleted files, and the others as they were', async () => {
    const { device, ids, use, readable } = await wellUsedDevice(seed);
    await use();
    const { library } = device;
    const kept = (await library.listFiles()).filter(({ id }) => ids.indexOf(id) % 2 === 0);
    const notes = () => Promise.all(kept.map(({ id }) => library.notes.load(id)));
    const before = await notes();
    for (const id of ids.filter(isOdd)) await library.deleteFiles([id]);
    expect([await library.listFiles(), await notes()]).toEqual([kept, before]);
    expect(await device.owners()).toMatchObject({ rows: kept.map(({ id }) => id).sort() });
    expect(readable()).toEqual(EVEN);
  });

  test('what release 1.0 left of deleted files goes at the next start', async () => {
    const { device, ids, use, readable } = await wellUsedDevice(seed);
    await device.database.execAsync('PRAGMA secure_delete = OFF');
    await use();
    for (const id of ids.filter(isOdd))
      await device.database.runAsync('DELETE FROM files WHERE id = ?', [id]);
    expect(readable()).not.toEqual(EVEN);
    await device.restart();
    expect(readable()).toEqual(EVEN);
  });
});
