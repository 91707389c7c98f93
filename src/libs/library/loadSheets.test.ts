import { breakableDevice } from './testing';

// The files hold 48 traces.
const sheetOf = (traceCount, name = 'North') => ({ id: 'north', name, expected: { traceCount } });

/** For each file, newest first: its sheet and its status. The Library and the opened file must say the same. */
async function stateOf({ library }) {
  const states = (await library.listFiles()).map(async ({ id, loadSheet, summary }) => {
    const file = await library.openFile(id);
    const finding = file.analysis.findings.find(({ check }) => check === 'loadSheet');
    expect([file.loadSheet, finding?.severity ?? 'pass']).toEqual([loadSheet, summary.qcStatus]);
    return `${loadSheet?.expected.traceCount ?? 'none'} ${summary.qcStatus}`;
  });
  return [...(await Promise.all(states)), (await library.loadSheets.list()).length];
}

async function stocked() {
  const device = await breakableDevice();
  const ids = [await device.add('a.sgy'), await device.add('b.sgy'), await device.add('c.sgy')];
  await device.library.loadSheets.save(sheetOf(50), ids.slice(0, 2));
  return { device, ids };
}

const BEFORE = ['none pass', '50 fail', '50 fail', 1];
const ACTIONS = {
  edit: [(sheets) => sheets.save(sheetOf(48), []), ['none pass', '48 pass', '48 pass', 1]],
  replace: [
    (sheets, ids) => sheets.save({ ...sheetOf(48), id: 'new' }, ids.slice(1)),
    ['48 pass', '48 pass', '50 fail', 2],
  ],
  attach: [(sheets, ids) => sheets.attach('north', ids), ['50 fail', '50 fail', '50 fail', 1]],
  detach: [(sheets, ids) => sheets.attach(null, ids), ['none pass', 'none pass', 'none pass', 1]],
  delete: [(sheets) => sheets.remove('north'), ['none pass', 'none pass', 'none pass', 0]],
};

describe.each([
  ['a step fails', false],
  ['the app is killed', true],
])('when %s', (_, isKill) => {
  test.each(Object.keys(ACTIONS))('%s reaches every file or none, and says which', async (name) => {
    const [act, done] = ACTIONS[name];
    for (let step = 0, wasBroken = true; wasBroken; step++) {
      const { device, ids } = await stocked();
      expect(await stateOf(device)).toEqual(BEFORE);
      device.breakAt(step, isKill);
      const state = await act(device.library.loadSheets, ids).then(
        () => done,
        () => BEFORE,
      );
      wasBroken = !!device.fault.step;
      device.breakAt(Infinity);
      if (!wasBroken) expect(state).toBe(done);
      if (!isKill) expect(await stateOf(device)).toEqual(state);
      await device.restart();
      expect(await stateOf(device)).toEqual(state);
    }
  });
});

test('an edit opens no file', async () => {
  const { device, ids } = await stocked();
  await device.restart();
  await Promise.all(ids.map((id) => device.disk.files.remove(`files/${id}`)));
  await device.library.loadSheets.save(sheetOf(48), []);
  expect((await device.library.listFiles()).map(({ summary }) => summary.qcStatus)).toEqual([
    'pass',
    'pass',
    'pass',
  ]);
});

test('the sheet holds through long work, a new reading and an opening that overlap its change', async () => {
  const { device, ids } = await stocked();
  await device.restart();
  const { library } = device;
  library.startWork();
  await Promise.all([
    library.openFile(ids[0]),
    library.loadSheets.save(sheetOf(51), [ids[2]]),
    library.setReadOptions(ids[1], { decode: true }),
    library.openFile(ids[1]),
  ]);
  await library.whenIdle();
  expect(await stateOf(device)).toEqual(['51 fail', '51 fail', '51 fail', 1]);
});

test('a deleted file leaves its sheet to the others, and a deleted sheet leaves no text behind', async () => {
  const { device, ids } = await stocked();
  const { library } = device;
  const name = `O'Brien "x"); DROP TABLE files`;
  await library.loadSheets.save(sheetOf(50, name), []);
  await library.deleteFiles([ids[0]]);
  expect(await stateOf(device)).toEqual(['none pass', '50 fail', 1]);
  expect(await library.loadSheets.list()).toEqual([sheetOf(50, name)]);
  await library.loadSheets.remove('north');
  expect(Buffer.from(device.database.exportBytes()).includes('Brien')).toBe(false);
  await expect(library.loadSheets.attach('north', ids)).rejects.toThrow('not in the Library');
});
