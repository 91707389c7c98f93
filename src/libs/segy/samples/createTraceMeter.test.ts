import fc from 'fast-check';

import {
  addTotals,
  createTraceMeter,
  histogramClasses,
  locateTraces,
  locationAt,
  NO_TOTALS,
  SAMPLE_COLUMNS,
} from '..';
import { EVERY_FORM, openWritten, seededRandom, VALUES_BY_FORMAT } from './testing';

/** A new meter takes over at trace `resumeAt`. */
async function measured(form, traces, resumeAt = 0) {
  const spec = { ...form, revision: 2, samplesPerTrace: traces[0].length };
  const segy = await openWritten(
    { ...spec, traces: traces.map((samples) => ({ samples })) },
    { overrides: { formatCode: form.formatCode } },
  );
  const into = Object.fromEntries(SAMPLE_COLUMNS.map((name) => [name, new Float64Array(traces.length)]));
  const meters = [createTraceMeter(segy.layout), createTraceMeter(segy.layout)];
  const locations = await locateTraces(segy, [...traces.keys()]);
  const rows = traces.map((_, row) => {
    const { samplesStart, sampleCount } = locationAt(locations, row);
    meters[row < resumeAt ? 0 : 1].measure(segy.bytes, samplesStart, sampleCount, into, row);
    return Object.fromEntries(SAMPLE_COLUMNS.map((name) => [name, into[name][row]]));
  });
  return { rows, totals: addTotals(meters[0].totals(), meters[1].totals()) };
}

const valueOfIbm = ([isNegative, exponent, fraction]) =>
  (isNegative ? -1 : 1) * (fraction / 2 ** 24) * 2 ** (4 * (exponent - 64));

/** Traces of IBM words, each given as its sign, exponent and fraction. */
function measuredIbm(traces) {
  const into = Object.fromEntries(SAMPLE_COLUMNS.map((name) => [name, new Float64Array(1)]));
  const encoding = { decodedAs: 1, byteOrder: 'big', bytesPerSample: 4 };
  const meter = createTraceMeter({ ...encoding, traceCount: traces.length, samplesPerTrace: 13 });
  const rows = traces.map((words) => {
    const bytes = words.flatMap(([isNegative, exponent, fraction]) => [
      exponent + (isNegative ? 128 : 0),
      ...[16, 8, 0].map((shift) => (fraction >> shift) & 0xff),
    ]);
    meter.measure(Uint8Array.from(bytes), 0, words.length, into, 0);
    return Object.fromEntries(SAMPLE_COLUMNS.map((name) => [name, into[name][0]]));
  });
  return { rows, totals: meter.totals() };
}

function expectMeasures({ rows, totals }, traces) {
  traces.forEach((samples, row) => {
    const finite = samples.filter(Number.isFinite);
    const peak = Math.max(0, ...finite.map(Math.abs));
    expect(rows[row]).toMatchObject({
      peak,
      firstLive: samples.findIndex((value) => value !== 0),
      lastLive: samples.findLastIndex((value) => value !== 0),
      nonFinite: samples.length - finite.length,
    });
    const rms = peak && Math.hypot(...finite) / Math.sqrt(finite.length);
    expect(Math.abs(rows[row].rms - rms)).toBeLessThanOrEqual(0.004 * rms);
  });
  const all = traces.flat().filter(Number.isFinite);
  expect(totals.count).toBe(all.length);
  if (all.length > 0)
    expect([totals.min + 0, totals.max + 0]).toEqual([Math.min(...all) + 0, Math.max(...all) + 0]);
  expect(JSON.parse(JSON.stringify(totals)).sumOfSquares).toBe(totals.sumOfSquares);
}

const AT_ANY_ADDRESS = EVERY_FORM.flatMap((form) => [0, 1, 2].map((padding) => ({ ...form, padding })));

test.each(AT_ANY_ADDRESS)(
  'measures format $formatCode, $byteOrder-endian, $padding bytes off',
  async (form) => {
    const values = VALUES_BY_FORMAT[form.formatCode];
    const traces = [
      values,
      values.map(() => 0),
      [...values].reverse(),
      ...values.map((value) => [0, 0, value, 1, 0, 0, 0]),
    ];
    expectMeasures(await measured(form, traces), traces);
  },
);

test.each(['big', 'little'])('measures any IEEE floats, %s-endian, and resumes to the same', (byteOrder) => {
  const sample = fc.oneof(
    fc.float(),
    fc.float({ min: -9, max: 9, noNaN: true }),
    fc.integer({ min: -999, max: 999 }),
    fc.constantFrom(0, -0, NaN),
  );
  const files = fc
    .integer({ min: 1, max: 13 })
    .chain((length) =>
      fc.array(fc.array(sample, { minLength: length, maxLength: length }), { minLength: 1 }),
    );
  return fc.assert(
    fc.asyncProperty(files, async (traces) => {
      const whole = await measured({ formatCode: 5, byteOrder }, traces);
      expectMeasures(whole, traces);
      expect((await measured({ formatCode: 5, byteOrder }, traces, 3)).rows).toEqual(whole.rows);
    }),
    { seed: 3, numRuns: 150 },
  );
});

test('measures any IBM words, normalised or not', () => {
  const exponent = fc.oneof(fc.integer({ min: 0, max: 127 }), fc.integer({ min: 63, max: 66 }));
  const fraction = fc.oneof(
    { arbitrary: fc.integer({ min: 0x100000, max: 0xffffff }), weight: 20 },
    fc.integer({ min: 0, max: 0xfffff }),
  );
  const trace = fc.array(fc.tuple(fc.boolean(), exponent, fraction), { minLength: 1, maxLength: 13 });
  return fc.assert(
    fc.property(fc.array(trace, { minLength: 1 }), (traces) => {
      expectMeasures(
        measuredIbm(traces),
        traces.map((words) => words.map(valueOfIbm)),
      );
    }),
    { seed: 5, numRuns: 300 },
  );
});

test.each([1, 5])(
  'format %i: extremes that differ only in their last bit are told apart',
  async (formatCode) => {
    const traces = [
      [0xfffff0, -0xfffff0, 5, 1, 1],
      [0xfffff1, 0xfffff2, 0xfffff1, 1, 1],
      [7, -0xfffff1, 1, 1, 0],
      [1, 2, 3, 4, 5],
    ];
    expectMeasures(await measured({ formatCode }, traces), traces);
  },
);

test.each([1, 5])('format %i: a muted end is the minimum of positive data', async (formatCode) => {
  for (const trace of [
    [0, 5, 6],
    [5, 6, 0],
  ])
    expectMeasures(await measured({ formatCode }, [trace]), [trace]);
});

test('with no finite sample there is no minimum or maximum', async () => {
  const { rows, totals } = await measured({ formatCode: 5 }, [[NaN, Infinity, -Infinity]]);
  expect([rows[0].rms, rows[0].peak, rows[0].nonFinite, totals]).toEqual([0, 0, 3, NO_TOTALS]);
});

test.each([
  [3, [32767, 32767, 0, -32768, -32768, -32768, 32767], 5],
  [8, [-127, -127, 126, 126, 127, -128, 127], 2],
  [16, [0, 0, 0, 255, 255, 9, 255], 2],
  [5, [32767, 32767, 32767, 1500, 1500, 0, 0], 0],
])('format %i: only flat tops at the limit count as clipped', async (formatCode, samples, clipped) => {
  expect((await measured({ formatCode }, [samples])).rows[0].clipped).toBe(clipped);
});

test('the histogram of a small file counts every sample, in half octaves', async () => {
  const { totals } = await measured(
    { formatCode: 5 },
    [
      [0, 1, 1.4, -3],
      [1.5, NaN, 0, -3.9],
    ],
    1,
  );
  expect(
    histogramClasses(totals.histogram).map(({ from, to, count }) => [from.toFixed(2), to.toFixed(2), count]),
  ).toEqual([
    ['-4.00', '-2.83', 2],
    ['0.00', '0.00', 2],
    ['1.00', '1.41', 2],
    ['1.41', '2.00', 1],
  ]);
  expect(totals.sumOfSquares / (1 + 1.4 ** 2 + 9 + 1.5 ** 2 + 3.9 ** 2)).toBeCloseTo(1, 1);
});

test('the histogram of a large file is drawn evenly from all times', async () => {
  const { uniform } = seededRandom(1);
  const trace = Array.from({ length: 400 }, (_, index) => (index % 4 === 0 ? 0 : 1 + uniform()));
  const { histogram } = (await measured({ formatCode: 5 }, new Array(1000).fill(trace))).totals;
  const counted = histogramClasses(histogram).reduce((sum, { count }) => sum + count, 0);
  expect(counted).toBe(100_000);
  expect(histogram.zero / counted).toBeCloseTo(0.25, 2);
});
