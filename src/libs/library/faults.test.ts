import { wholeInventory } from '@/src/libs/analysis/testing';
import { DEFAULT_MAPPING, readTraceHeader, signedAt } from '@/src/libs/segy';

import { breakableDevice, unwatched } from './testing';

const SWAPPED = { ...DEFAULT_MAPPING, inline: signedAt(193), crossline: signedAt(189) };

/** Each file as the user would find it. Reading its last trace proves that the copy is whole. */
async function stateOf(device) {
  const { library } = device;
  const files = await library.listFiles();
  const ids = files.map(({ id }) => id).sort();
  expect(await device.owners()).toEqual({ rows: ids, folders: ids });
  const states = files.map(async ({ id, name, decision, options: { mapping } }) => {
    const file = await library.openFile(id);
    const [{ segy, analysis }, inventory] = [file, await wholeInventory(file)];
    const stored = Buffer.from(await readTraceHeader(segy, 47)).readInt32BE(mapping.inline.startByte - 1);
    expect([inventory.inline[47], analysis.survey.numbering.rows.last]).toEqual([stored, stored]);
    return `${decision ? `${decision.choice}: ` : ''}${name}, inline at ${mapping.inline.startByte}, note "${await library.notes.load(id)}"`;
  });
  return Promise.all(states);
}

const A = 'a.sgy, inline at 189, note "first"';
const B = 'b.sgy, inline at 189, note ""';
const ACTIONS = {
  import: [(device) => device.add('c.sgy'), ['c.sgy, inline at 189, note ""', B, A]],
  'import of a snapshot': [
    ({ library, picked }) => library.importFile({ ...picked('c.sgy'), isSnapshot: true }, unwatched),
    ['c.sgy, inline at 189, note ""', B, A],
  ],
  remap: [
    ({ library }, [a]) => library.setReadOptions(a, { mapping: SWAPPED }),
    [B, 'a.sgy, inline at 193, note "first"'],
  ],
  rename: [({ library }, [a]) => library.rename(a, 'z.sgy'), [B, 'z.sgy, inline at 189, note "first"']],
  note: [({ library }, [a]) => library.notes.save(a, 'second'), [B, 'a.sgy, inline at 189, note "second"']],
  decide: [
    ({ library }, ids) => library.decide(ids.map((id) => [id, { choice: 'query' }])),
    [`query: ${B}`, `query: ${A}`],
  ],
  delete: [({ library }, [a]) => library.deleteFiles([a]), [B]],
  'delete all': [({ library }, ids) => library.deleteFiles(ids), []],
};

describe.each([
  ['a step fails', false],
  ['the app is killed', true],
])('when %s', (_, isKill) => {
  test.each(Object.keys(ACTIONS))('%s is done whole or not at all, and says which', async (name) => {
    const [act, done] = ACTIONS[name];
    let step = 0;
    for (; ; step++) {
      const device = await breakableDevice();
      const ids = [await device.add('a.sgy'), await device.add('b.sgy')];
      await device.library.notes.save(ids[0], 'first');

      device.breakAt(step, isKill);
      const error = await act(device, ids).then(
        () => null,
        (thrown) => thrown,
      );
      if (!device.fault.step) break;
      if (name.startsWith('import') && error) {
        const isWrite = ['runAsync', 'execAsync'].includes(device.fault.step);
        expect(error.failure.title).toBe(isWrite ? 'Not enough space to import' : 'File could not be read');
      }
      await device.restart();
      // A note that the database refused is kept aside, and saved at the next start.
      expect(await stateOf(device)).toEqual(error && name !== 'note' ? [B, A] : done);
    }
    expect(step).toBeGreaterThan(0);
  });
});
