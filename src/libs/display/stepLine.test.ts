import { binHeader, surveyBins } from '@/src/libs/synthetic';
import { createJob } from '@/src/utils/job';

import { describeSection } from './captions';
import { DEFAULT_DISPLAY_SETTINGS } from './displaySettings';
import { openSection } from './openSection';
import { fitSettings, openingSettings } from './settingsForFile';
import { sectionFile } from './testing/sectionFile';

const range = (length) => Array.from({ length }, (_, index) => index);
const fileOf = (headers) =>
  sectionFile({ samplesPerTrace: 2, traces: headers.map((header) => ({ header })) });
const open = (file, change) => openSection(file, { ...DEFAULT_DISPLAY_SETTINGS, ...change }, createJob());

/** The captions from a file's first view to its last line. */
async function captionsOnward(file) {
  const captions = [];
  for (let { line } = await openingSettings([file], DEFAULT_DISPLAY_SETTINGS, createJob()); line;) {
    const section = await open(file, { line });
    captions.push(describeSection(section));
    line = section.steps.next;
  }
  return captions;
}

test('shots open on their first record, and step over an absent one', async () => {
  const headers = [5, 6, 9].flatMap((record) =>
    range(record === 6 ? 9 : 12).map((at) => ({ 9: record, 13: at + 1, 37: 25 * at + 25 })),
  );
  expect(await captionsOnward(await fileOf(headers))).toEqual([
    'Record 5, channels 1 to 12',
    'Record 6, channels 1 to 9',
    'Record 9, channels 1 to 12',
  ]);
});

test('2D gathers step by CDP, whatever their fold', async () => {
  const headers = [4, 8, 12, 7, 3].flatMap((fold, cdp) =>
    range(fold).map((at) => ({ 21: 50 + cdp, 37: 100 * at + 50 })),
  );
  const file = await fileOf(headers);
  expect(await captionsOnward(file)).toEqual(['CDP 52, 12 traces', 'CDP 53, 7 traces', 'CDP 54, 3 traces']);
  const short = await open(file, { line: { axis: 'cdp', number: 54 }, firstTrace: 5 });
  expect(short.traces).toEqual([31, 32, 33]);
});

test('3D gathers step bin by bin, over an empty bin and on to the next inline', async () => {
  const headers = surveyBins({ inlines: 3, crosslines: 3 })
    .filter(({ row, column }) => row !== 2 || column !== 0)
    .flatMap((bin) => range(6 + bin.column).map((at) => ({ ...binHeader(bin), 37: 100 * at + 50 })));
  const file = await fileOf(headers);
  expect(await captionsOnward(file)).toEqual([
    'Inline 101, crossline 201, 7 traces',
    'Inline 101, crossline 202, 8 traces',
    'Inline 102, crossline 201, 7 traces',
    'Inline 102, crossline 202, 8 traces',
  ]);
  const { steps } = await open(file, { line: { axis: 'inline', number: 102, bin: 201 } });
  expect(steps.previous).toEqual({ axis: 'inline', number: 101, bin: 202 });
});

test('a long stacked line is shown whole, unless a window of it was chosen', async () => {
  const file = await fileOf(range(4500).map((at) => ({ 21: at + 1, 181: 1000 + 25 * at, 185: 5000 })));
  const whole = await open(file, {});
  expect(whole.traces).toEqual(range(1500).map((column) => 3 * column));
  expect(describeSection(whole)).toBe('Traces 1–4,498 of 4,500, 1 in 3');
  expect(describeSection(await open(file, { firstTrace: 2000 }))).toBe('Traces 2,001–4,000 of 4,500');
  expect(describeSection(await open(file, { traceWindow: 18 }))).toBe('Traces 1–18 of 4,500');
});

test('a line from a partial scan says so, and one beyond it is not given up', async () => {
  const file = await fileOf(
    range(250_500).map((at) => ({ 189: 1 + Math.floor(at / 500), 193: 1 + (at % 500) })),
  );
  expect(describeSection(await open(file, { line: { axis: 'crossline', number: 7 } }))).toBe(
    'Crossline 7, inlines 1 to 500 · From the first 250,000 traces only',
  );
  const beyond = { ...DEFAULT_DISPLAY_SETTINGS, line: { axis: 'inline', number: 501 } };
  expect(await fitSettings(beyond, file, createJob())).toEqual(beyond);
});
