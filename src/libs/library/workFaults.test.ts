import { wholeInventory } from '@/src/libs/analysis/testing';
import { rowsAt } from '@/src/libs/columns';
import { loaded } from '@/src/libs/columns/loaded';
import { DEFAULT_MAPPING, indexesFrom, locateTraces, SAMPLE_COLUMNS, signedAt } from '@/src/libs/segy';
import { noise, stackTraces } from '@/src/libs/segy/testing';
import { writeSegy } from '@/src/libs/synthetic';

import { breakableDevice } from './testing';

// A small bound and small chunks, so that a file of 71 traces takes every kind of step that a huge one does.
jest.mock('@/src/libs/segy/sizes', () => ({
  ...jest.requireActual('@/src/libs/segy/sizes'),
  INVENTORY_BOUND: 40,
}));
jest.mock('@/src/libs/columns/chunkRows', () => ({ CHUNK_ROWS: 20 }));

const SWAPPED = { ...DEFAULT_MAPPING, inline: signedAt(193), crossline: signedAt(189) };

/** Its lengths vary, so that every stage has work past the bound. The last trace repeats the 56th. */
const traces = stackTraces({ inlines: 7, crosslines: 10 }).map((trace, at) => ({
  ...trace,
  samples: noise(30 + (at % 3), at),
}));
const BYTES = writeSegy({ samplesPerTrace: 30, traces: [...traces, traces[55]] });

async function contentsOf(file) {
  const { segy, samples, analysis } = file;
  return {
    analysis: JSON.parse(JSON.stringify(analysis)),
    headers: await wholeInventory(file),
    places: await locateTraces(segy, indexesFrom(0, file.inventory.count)),
    samples: samples && (await rowsAt(samples, SAMPLE_COLUMNS, indexesFrom(0, samples.count))),
  };
}

/** The stored chunks, whatever their folders are called. */
const chunksOn = ({ disk }) =>
  [...disk.files.contents]
    .filter(([path]) => path.includes('/columns/'))
    .map(([path, bytes]) => `${path.split('/').pop()} ${Buffer.from(bytes).toString('base64')}`)
    .sort();

/** Both jobs are queued, and neither has begun. */
async function queued(options = {}) {
  const device = await breakableDevice();
  const id = await device.add('a.sgy', BYTES);
  await device.library.setReadOptions(id, { wholeFile: true, ...options });
  const outcome = async () => ({
    contents: await contentsOf(await device.library.openFile(id)),
    records: (await device.library.listFiles()).map(({ summary, isFinished }) => [summary, isFinished]),
    chunks: chunksOn(device),
  });
  return { device, id, outcome };
}

async function work({ library }, onChange = () => {}) {
  let last = null;
  library.startWork({ onChange, onWork: (_, report) => (last = report) });
  await library.whenIdle();
  return last;
}

/** What a run with nothing in its way ends with, and each analysis that it shows on the way. */
async function undisturbed(options) {
  const { device, id, outcome } = await queued(options);
  const opened = [device.library.openFile(id)];
  device.steps = [];
  await work(device, () => opened.push(device.library.openFile(id)));
  const analyses = (await Promise.all(opened)).map(({ analysis }) => JSON.parse(JSON.stringify(analysis)));
  return { steps: [...device.steps], end: await outcome(), analyses };
}

let plain;
let swapped;
beforeAll(async () => ([plain, swapped] = [await undisturbed({}), await undisturbed({ mapping: SWAPPED })]));

test('the undisturbed run checks the samples up to the bound, and then the whole file', () => {
  expect(plain.analyses.map(({ coverage }) => `${coverage.headers} ${coverage.samples}`)).toEqual([
    '40 0',
    '40 40',
    '71 40',
    '71 71',
  ]);
  const { findings } = plain.end.contents.analysis;
  expect(findings.find(({ check }) => check === 'duplicateIlXl').traceIndexes).toEqual([55, 70]);
});

/** Runs `check` with a disturbance at each step of the work in turn. */
async function atEachStep(disturb, check) {
  expect(plain.steps.length).toBeGreaterThan(50);
  for (const [step, name] of plain.steps.entries()) {
    // The statements of one transaction stand or fall together, so its last stands for them all.
    if (name === 'runAsync' && plain.steps[step + 1] === name) continue;
    const run = await queued();
    let acting;
    if (typeof disturb === 'function') run.device.actAt(step, () => (acting = disturb(run.device, run.id)));
    else run.device.breakAt(step, disturb.isKill);
    const report = await work(run.device);
    expect(run.device.fault.step).toBe(name);
    await acting;
    await run.device.library.whenIdle();
    await check({ ...run, report });
  }
}

async function expectOnTheWay({ device, id }) {
  const { analysis } = await device.library.openFile(id);
  expect(plain.analyses).toContainEqual(JSON.parse(JSON.stringify(analysis)));
}

async function expectResumedWhole({ device, id, outcome }) {
  await device.library.setPaused(id, false);
  await work(device);
  expect(await outcome()).toEqual(plain.end);
}

describe('at each step of both jobs', () => {
  test('a failure is reported, and trying again finishes the work', () =>
    atEachStep({ isKill: false }, async (run) => {
      const [{ isFinished }] = await run.device.library.listFiles();
      if (!isFinished) expect(run.report.failure.title).toBe('Checking stopped');
      await expectOnTheWay(run);
      await expectResumedWhole(run);
    }));

  test('a kill loses nothing, and the next start finishes the work', () =>
    atEachStep({ isKill: true }, async (run) => {
      await run.device.restart();
      await expectOnTheWay(run);
      await work(run.device);
      expect(await run.outcome()).toEqual(plain.end);
    }));

  test('a pause holds through a restart', () =>
    atEachStep(
      ({ library }, id) => library.setPaused(id, true),
      async (run) => {
        const stored = chunksOn(run.device);
        await run.device.restart();
        await work(run.device);
        expect(chunksOn(run.device)).toEqual(stored);
        await expectOnTheWay(run);
        await expectResumedWhole(run);
      },
    ));

  test('a disk that fills is named, and the work goes on once there is room', () =>
    atEachStep(
      ({ disk }) => (disk.files.capacity = 0),
      async (run) => {
        const [{ isFinished }] = await run.device.library.listFiles();
        if (!isFinished) expect(run.report.failure.reason).toContain('The device is full');
        await expectOnTheWay(run);
        run.device.disk.files.capacity = Infinity;
        await expectResumedWhole(run);
      },
    ));

  test('a new mapping ends as if it had been there from the start', () =>
    atEachStep(
      ({ library }, id) => library.setReadOptions(id, { mapping: SWAPPED }),
      async ({ outcome }) => expect(await outcome()).toEqual(swapped.end),
    ));

  test('a delete leaves nothing', () =>
    atEachStep(
      ({ library }, id) => library.deleteFiles([id]),
      async ({ device }) => {
        expect(await device.owners()).toEqual({ rows: [], folders: [] });
        expect(device.disk.files.openCount).toBe(0);
      },
    ));
});

describe('after a power cut', () => {
  test.each([
    ['missing', () => null],
    ['empty', (bytes) => bytes.slice(0, 0)],
    ['short', (bytes) => bytes.slice(0, -8)],
    ['all zeros', (bytes) => new Uint8Array(bytes.length)],
  ])('a chunk that is %s is made again', async (_, damage) => {
    const { device, outcome } = await queued();
    await work(device);
    const { contents } = device.disk.files;
    for (const path of [...contents.keys()].filter((one) => one.includes('/columns/'))) {
      const left = damage(contents.get(path));
      if (left) contents.set(path, left);
      else contents.delete(path);
      await device.restart();
      expect(await outcome()).toEqual(plain.end);
    }
  });

  test('a file that has lost every chunk opens whole, on a full device too', async () => {
    const { device, id, outcome } = await queued();
    await work(device);
    await device.disk.files.remove(`files/${id}/columns`);
    device.disk.files.capacity = 0;
    await device.restart();
    expect((await outcome()).contents).toEqual(plain.end.contents);
  });
});

test('a screen that still shows the old options can read them, and leaves no file behind', async () => {
  const { device, id, outcome } = await queued();
  await work(device);
  const shown = await device.library.openFile(id);
  await device.library.setReadOptions(id, { mapping: SWAPPED });
  await device.library.whenIdle();
  loaded.clear();
  expect(await contentsOf(shown)).toEqual(plain.end.contents);
  expect(await outcome()).toEqual(swapped.end);
});

test('the whole file is refused where its columns would not fit, and nothing changes', async () => {
  const device = await breakableDevice();
  const id = await device.add('a.sgy', BYTES);
  await work(device);
  const { files } = device.disk;
  // The 31 traces that are left need more than 8 bytes for each of their four changing header fields.
  files.capacity = (await files.usedBytes()) + 31 * 4 * 8;
  await expect(device.library.setReadOptions(id, { wholeFile: true })).rejects.toThrow(
    'Not enough space to check the whole file',
  );
  expect(await device.library.listFiles()).toMatchObject([
    { options: { wholeFile: false }, isFinished: true },
  ]);
});
