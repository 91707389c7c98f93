import { balance, bandPass } from '@/src/libs/signal';
import { createJob } from '@/src/utils/job';

import { applyAgc } from './applyAgc';
import { describeSection } from './captions';
import { describeBlank } from './describeBlank';
import { pickColumn } from './pickColumn';
import { probeSample } from './probeSample';
import { readSamples } from './readRuns';
import { spectrumInView } from './spectrumInView';
import { sectionOf } from './testing/sectionFile';
import { limitsOf, openingView, spacingFor } from './viewport';

const listOf = (length, valueAt) => Array.from({ length }, (_, index) => valueAt(index));
const near = (values, digits) => Array.from(values, (value) => expect.closeTo(value, digits));

function samplesOf(section, processing = {}, part = {}) {
  const region = {
    fromColumn: 0,
    toColumn: section.traces.length,
    columnStep: 1,
    fromRow: 0,
    toRow: section.rows,
    rowStep: 1,
  };
  return readSamples({ section, agcWindowMs: null, ...processing }, { ...region, ...part }, createJob());
}

describe('a filtered trace', () => {
  const samples = listOf(12_000, (at) => (at === 70 ? NaN : Math.sin(at * at) + Math.sin(at / 30)));
  const spec = { samplesPerTrace: 12_000, traces: [{ samples }] };
  const filtered = Float32Array.from(samples, (value) => value || 0);
  bandPass(filtered, [8, 50], 4);

  test.each([0, 9000])(
    'is that of the whole trace, on a page from %d ms and wherever it is cut',
    async (firstTime) => {
      const section = await sectionOf(spec, { firstTime });
      const gained = applyAgc(filtered, 25);
      for (const [fromRow, toRow] of [
        [0, 90],
        [3990, 4010],
        [7950, 8000],
      ]) {
        const rows = [fromRow, toRow].map((row) => row + firstTime / 4);
        const [plain] = await samplesOf(section, { bandPass: [8, 50] }, { fromRow, toRow });
        expect([...plain]).toEqual(near(filtered.slice(...rows), 4));
        const [withAgc] = await samplesOf(
          section,
          { bandPass: [8, 50], agcWindowMs: 200 },
          { fromRow, toRow },
        );
        expect([...withAgc]).toEqual(near(gained.slice(...rows), 4));
      }
    },
  );

  test('is filtered before it is thinned for a preview', async () => {
    const [coarse] = await samplesOf(await sectionOf(spec), { bandPass: [8, 50] }, { rowStep: 8 });
    expect([...coarse]).toEqual(
      near(
        listOf(1000, (at) => filtered[8 * at]),
        4,
      ),
    );
  });
});

test('balance makes traces of any strength alike, by all of the trace and not the tile', async () => {
  const shape = Float32Array.from(listOf(60, (at) => Math.sin(at) * at));
  const traces = [1, 1000].map((size) => ({ samples: [...shape].map((value) => size * value) }));
  balance(shape);
  const cut = await samplesOf(
    await sectionOf({ samplesPerTrace: 60, traces }),
    { balanced: true },
    { toRow: 9 },
  );
  for (const trace of cut) expect([...trace]).toEqual(near(shape.slice(0, 9), 5));
});

test('a trace with an interval of its own is drawn and read out at its true times', async () => {
  const traces = [4000, 8000, 4000, 2000, 4000].map((us) => ({
    header: { 117: us },
    samples: [0, 0, 6, 0, 0],
  }));
  const section = await sectionOf({ samplesPerTrace: 5, traces });
  const drawn = (await samplesOf(section)).map((trace) => [...trace]);
  expect([drawn[0], drawn[1], drawn[3]]).toEqual([
    [0, 0, 6, 0, 0],
    [0, 0, 0, 3, 6, 3, 0, 0, 0],
    [0, 6, 0],
  ]);
  expect(await probeSample(section, 1, 17)).toEqual({ index: 2, time: 16, amplitude: 6 });
});

test('an interval that every trace states gives way to the file’s', async () => {
  const traces = listOf(3, () => ({ header: { 117: 2000 } }));
  const { rows, rowsPerSample } = await sectionOf({ samplesPerTrace: 5, traces });
  expect([rows, rowsPerSample]).toEqual([5, [1, 1, 1]]);
});

test.each([4000, 1000])('at %d µs, a wild delay is left out of the first view', async (sampleIntervalUs) => {
  const traces = listOf(12, (at) => ({ header: { 109: at === 3 ? -30_000 : 100 } }));
  const section = await sectionOf({ samplesPerTrace: 200, sampleIntervalUs, traces });
  const view = openingView(limitsOf([section], 'density', 120), 10);
  const last = 100 + (199 * sampleIntervalUs) / 1000;
  expect(describeSection(section, view)).toBe(`Traces 1–12 of 12 · 100 to ${last} ms of -30,000 to ${last}`);
});

test('a fit, also one that an earlier release stored as a spacing, follows the window', async () => {
  const limits = limitsOf(
    [await sectionOf({ samplesPerTrace: 2, traces: listOf(18, () => ({})) })],
    'density',
    360,
  );
  expect(['fit', 0.78, 5].map((setting) => spacingFor(setting, limits))).toEqual([20, 20, 5]);
});

test.each([
  ['the tip of a peak', 1, 0.9, 4, 0],
  ['the tip of a trough', 1, 1.1, 12, 2],
  ['the nearest quiet trace', 1, 0.9, 20, 1],
  ['a peak made by reversing a trough', -1, 0.9, 4, 1],
])('under wiggles a touch picks %s', async (_name, polarity, column, time, picked) => {
  const traces = [
    [0, 8, 0, 0, 0, 0],
    [0, 0, 0, 0, 0, 0],
    [0, 0, 0, -8, 0, 0],
  ].map((samples) => ({ samples }));
  const gained = { section: await sectionOf({ samplesPerTrace: 6, traces }), agcWindowMs: null };
  expect(
    await pickColumn(gained, { mode: 'wiggle', logGain: -3, polarity }, { column, time, reach: 1 }),
  ).toBe(picked);
});

test('the spectrum is of the traces and times in view', async () => {
  const tone = (hz, at) => Math.sin(2 * Math.PI * hz * 0.004 * at);
  const traces = [20, 40].map((hz) => ({ samples: listOf(500, (at) => tone(at < 250 ? hz : 2 * hz, at)) }));
  const gained = { section: await sectionOf({ samplesPerTrace: 500, traces }), agcWindowMs: null };
  const peakIn = async (left, top) =>
    Math.round(
      (await spectrumInView(gained, { left, right: left + 0.9, top, bottom: top + 990 }, createJob()))
        .peakFrequency,
    );
  expect([await peakIn(-0.5, 0), await peakIn(0.5, 1000)]).toEqual([20, 80]);
});

test('one trace far stronger than the rest does not decide the spectrum', async () => {
  const traces = listOf(9, (trace) => ({
    samples: listOf(256, (at) => (trace ? Math.sin((Math.PI * at) / 8) : 1e5 * Math.sin((Math.PI * at) / 2))),
  }));
  const gained = { section: await sectionOf({ samplesPerTrace: 256, traces }), agcWindowMs: null };
  const view = { left: -0.5, right: 8.5, top: -2, bottom: 1022 };
  expect((await spectrumInView(gained, view, createJob())).peakFrequency).toBe(15.625);
});

test.each([
  [[0, 0], 'zero'],
  [[NaN, NaN], 'not a number (NaN)'],
  [[0, -Infinity], 'zero or infinite'],
  [[2 ** -140, -(2 ** -145)], 'too small to draw (up to 7.17e-43)'],
])('a blank section of %p is named', async (samples, words) => {
  const section = await sectionOf({ samplesPerTrace: 2, traces: [{ samples }] });
  expect(await describeBlank({ section, agcWindowMs: null }, createJob())).toBe(
    `Every sample here is ${words}`,
  );
});
