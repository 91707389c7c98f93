import fc from 'fast-check';

import { createJob } from '@/src/utils/job';

import { DEFAULT_DISPLAY_SETTINGS } from './displaySettings';
import { columnsOfLine, findLine, GAP } from './lines';
import { openingSettings } from './settingsForFile';
import { sectionFile } from './testing/sectionFile';

const LINE = { axis: 'inline', number: 10 } as const;
const _ = null;

const fileOf = (crosslines, inlines = [10, 11]) =>
  sectionFile({
    samplesPerTrace: 1,
    traces: inlines.flatMap((inline) =>
      crosslines.map((crossline) => ({ header: { 189: inline, 193: crossline } })),
    ),
  });

/** The crossline in each column of each file, when they are seen together. */
async function columnsOf(...crosslines) {
  const files = await Promise.all(crosslines.map((numbers) => fileOf(numbers)));
  const lines = await Promise.all(files.map((file) => findLine(file, LINE, createJob())));
  return lines.map((line, side) =>
    columnsOfLine(line, lines).map((trace) => (trace === GAP ? _ : crosslines[side][trace])),
  );
}

test.each([
  ['a cropped file', [1, 2, 3, 4], [_, _, 3, 4]],
  ['ranges that overlap', [1, 2, 3, _], [_, 2, 3, 4]],
  ['different steps', [2, _, 4, _, 6, _, 8], [2, _, _, 5, _, _, 8]],
  ['odd against even numbers', [1, _, 3, _], [_, 2, _, 4]],
  ['a shared step', [10, 14, 18], [_, 14, 18]],
  ['gathers of unequal fold', [1, 1, 1, 2, _, 3, 3], [1, _, _, 2, 2, 3, _]],
])('linked lines share their columns: %s', async (_name, ...expected) => {
  expect(await columnsOf(...expected.map((row) => row.filter(Boolean)))).toEqual(expected);
});

test('no column holds two line numbers, and no trace is lost', async () => {
  const numbers = fc.array(fc.integer({ min: 1, max: 400 }), { minLength: 2, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(numbers, numbers, async (left, right) => {
      const [a, b] = await columnsOf(left, right);
      expect(a).toHaveLength(b.length);
      expect(a.filter((number, column) => number && b[column] && number !== b[column])).toEqual([]);
      expect(b.filter(Boolean)).toEqual([...right].sort((x, y) => x - y));
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('volumes with different middles open on the middle of what they share', async () => {
  const crosslines = Array.from({ length: 30 }, (_, index) => 1 + index);
  const files = [await fileOf(crosslines, [1, 2, 3, 4, 5, 6, 7]), await fileOf(crosslines, [5, 6, 7, 8, 9])];
  expect((await openingSettings(files, DEFAULT_DISPLAY_SETTINGS, createJob())).line).toEqual({
    axis: 'inline',
    number: 6,
  });
});
