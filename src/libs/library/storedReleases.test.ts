import { readFileSync } from 'node:fs';

import { wholeInventory } from '@/src/libs/analysis/testing';
import { settingsRepository } from '@/src/libs/db';
import { memoryPlatform } from '@/src/libs/platform/testing';

import { openLibrary } from '.';

/** A device as a release left it. These fixtures are never remade: a release that stores more adds its own. */
async function deviceFrom(release) {
  const read = (name) => readFileSync(`${__dirname}/testing/stored-${release}/${name}`);
  const platform = memoryPlatform({ database: new Uint8Array(read('library.db')) });
  const { files, keyValues } = JSON.parse(read('device.json'));
  for (const [path, base64] of Object.entries(files))
    await platform.files.write(path, Buffer.from(base64, 'base64'));
  for (const [key, value] of Object.entries(keyValues)) await platform.keyValues.setItem(key, value);
  return platform;
}

test('what release 1.0 stored opens whole', async () => {
  const platform = await deviceFrom('1.0');
  const library = await openLibrary(platform);
  const [final, raw] = await library.listFiles();

  expect(final).toMatchObject({
    name: 'final.sgy',
    isSample: true,
    summary: { traceCount: 6 },
    textEncoding: null,
  });
  expect(raw).toMatchObject({
    name: 'Line 7 — raw',
    sizeBytes: 5760,
    textEncoding: 'ascii',
    options: { mapping: { inline: { startByte: 9 } }, decode: false, kind: null },
    summary: { revision: '1', traceCountIsLowerBound: false },
    isPending: true,
  });
  expect(raw.importedAt).toMatch(/^2027-01-06T/);
  const file = await library.openFile(raw.id);
  const [{ analysis }, inventory] = [file, await wholeInventory(file)];
  expect([...inventory.inline]).toEqual([100, 100, 100, 101, 101, 101]);
  expect(analysis.survey.grid.inlineSpacing).toBeCloseTo(25, 1);

  expect(await library.notes.load(raw.id)).toBe('Query the datum.\nÅsgard “north”');
  expect(await library.notes.load(final.id)).toBe('Typed as the app closed');
  expect(await library.loadDisplaySettings(raw.id)).toMatchObject({
    mode: 'wiggleFill',
    gainType: 'agc',
    gainValue: 2,
    agcWindowMs: 300,
    clipPct: 97,
    reversed: true,
    traceSpacingPx: 12,
    line: { axis: 'inline', number: 101 },
    firstTrace: 1,
    traceWindow: 2,
    firstTime: 40,
    colorMap: 'rwb',
  });
  expect(await library.comparisons.list()).toMatchObject([
    { leftFileId: raw.id, rightFileId: final.id, diffSummary: { binary: 1, summary: 2 } },
  ]);
  expect([...platform.files.contents.keys()]).toContainEqual(expect.stringMatching(/Line 7 report\.pdf$/));
  expect(await settingsRepository(platform.keyValues).load()).toMatchObject({
    mode: 'wiggle',
    colorMap: 'rwb',
    textEncoding: 'ebcdic',
  });
});

test('on a full device it opens all the same, and is checked once there is room', async () => {
  const platform = await deviceFrom('1.0');
  platform.files.capacity = 0;
  const library = await openLibrary(platform);
  const work = {};
  library.startWork({ onChange() {}, onWork: (id, report) => (work[id] = report) });
  await library.whenIdle();
  const [, { id }] = await library.listFiles();
  expect(work[id].failure.reason).toContain('The device is full');
  expect([...(await wholeInventory(await library.openFile(id))).inline]).toEqual([
    100, 100, 100, 101, 101, 101,
  ]);
  expect(await library.notes.load(id)).toContain('Query the datum.');

  platform.files.capacity = Infinity;
  await library.setPaused(id, false);
  await library.whenIdle();
  expect(work[id]).toBeNull();
  expect((await library.listFiles())[1]).toMatchObject({
    isPending: false,
    isFinished: true,
    summary: { coverage: { headers: 6, samples: 6 } },
  });
});

test('what release 1.1 stored opens whole', async () => {
  const platform = await deviceFrom('1.1');
  const library = await openLibrary(platform);
  const [final, raw] = await library.listFiles();

  expect(final).toMatchObject({ name: 'final.sgy', isPaused: true, loadSheet: null, decision: null });
  expect(raw).toMatchObject({
    name: 'Line 7 — raw',
    textEncoding: 'windows-1251',
    options: {
      mapping: { inline: { startByte: 189, type: 'unsigned' } },
      overrides: { sampleIntervalUs: 2500 },
      decode: true,
      kind: 'volume',
      wholeFile: true,
      verticalUnit: 'm',
    },
    loadSheet: {
      name: 'Åsgard “north”',
      expected: {
        inlines: [100, 109],
        corners: [{ position: [452_000, 6_734_000], cell: [100, 200] }],
        cornerTolerance: 2,
      },
    },
    decision: { choice: 'query', reviewer: 'Night shift', decidedAt: '2027-01-06T12:00:00.000Z' },
  });
  const file = await library.openFile(raw.id);
  expect([...(await wholeInventory(file)).inline]).toEqual([100, 100, 100, 101, 101, 101]);
  expect(file.analysis.findings[0]).toMatchObject({ check: 'loadSheet', severity: 'fail' });

  expect(await library.notes.load(raw.id)).toBe('Eight inlines short.');
  expect(await library.loadDisplaySettings(raw.id)).toMatchObject({
    bandPass: [8, 60],
    balanced: true,
    traceSpacingPx: 'fit',
    everyNth: true,
    colorMap: 'viridis',
    limits: [1500, 4500],
    holdsClip: false,
    strip: 37,
  });
  expect(await library.views.load(raw.id)).toMatchObject([
    { number: 1, caption: ['Line 7', 'Inline 100'], base64: 'AQID' },
  ]);
  expect(await library.comparisons.list()).toMatchObject([{ diffSummary: { traces: 1, text: 2 } }]);
  expect([...platform.files.contents.keys()]).toContainEqual(expect.stringMatching(/Line 7 report\.pdf$/));
  expect(await settingsRepository(platform.keyValues).load()).toMatchObject({
    alwaysDecode: true,
    reviewer: 'Night shift',
  });
});
