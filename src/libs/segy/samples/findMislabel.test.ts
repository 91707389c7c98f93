import { ibmWord } from '@/src/libs/synthetic';

import { describeDecoding } from '..';
import { tellFloatsApart } from './tellFloatsApart';
import { openWritten, seededRandom } from './testing';

const RUNS = Number(process.env.FUZZ_RUNS ?? 12);
const times = (length, make) => Array.from({ length }, (_, index) => make(index));

function layers(count, layerCount, levelOf, noise) {
  const levels = times(layerCount, levelOf);
  return times(count, (index) => levels[Math.floor((index * layerCount) / count)] * (1 + noise()));
}

/** Data that passes through zero shows its format, given enough of it. */
const TELLING = {
  'white noise': (count, { normal }) => times(count, normal),
  'decaying reflections': (count, { normal }) =>
    times(count, (i) => (Math.sin(i / 3) * Math.sin(i / 37) + 0.1 * normal()) * Math.exp(-(i % 500) / 150)),
  'muted noise': (count, { normal }) => times(count, (i) => (i % 500 < 400 ? 0 : normal())),
};
const OTHERS = {
  'uniform noise': (count, { uniform }) => times(count, () => 2 * uniform() - 1),
  sine: (count, { uniform }, step = uniform()) => times(count, (i) => Math.sin(i * step)),
  ramp: (count, { uniform }, from = uniform()) => times(count, (i) => from + i / count),
  'ramp through zero': (count) => times(count, (i) => i / count - 0.3),
  velocities: (count, { uniform }, span = 3 * uniform()) => times(count, () => 1.5 + span * uniform()),
  'constant layers': (count, { uniform }) =>
    layers(
      count,
      2 + Math.floor(200 * uniform() ** 3),
      () => 100 ** uniform(),
      () => 0,
    ),
  'noisy layers': (count, { uniform, normal }) =>
    layers(
      count,
      2 + Math.floor(60 * uniform()),
      () => 100 ** uniform(),
      () => 0.01 * normal(),
    ),
  'noisy square wave': (count, { normal }) => times(count, (i) => (i % 20 < 10 ? 1 : -1) + 0.05 * normal()),
  'few levels': (count, { normal, uniform }, levels = 1 + 40 * uniform()) =>
    times(count, () => Math.round(levels * normal())),
  'clipped noise': (count, { normal }) => times(count, () => Math.max(-1, Math.min(1, 3 * normal()))),
  'wavelet tails': (count) => times(count, (i) => Math.cos(i) * Math.exp(-(((i % 301) - 150) ** 2) / 400)),
};

const powerOf = (value) => Math.floor(Math.log2(Math.abs(value) || 1) / 4) + 1;
const peakOf = (values) => values.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
const blockOf = (values, index, size) => values.slice(index - (index % size), index - (index % size) + size);
const asIeee = (values) => new Int32Array(Float32Array.from(values).buffer);
const asIbm = (values, exponentOf = (_value, _index) => undefined) =>
  Int32Array.from(values, (value, index) => ibmWord(value, exponentOf(value, index)));
const UNNORMALISED = [
  (values, _random, power = powerOf(peakOf(values))) => asIbm(values, () => power),
  (values) => asIbm(values, (_, index) => powerOf(peakOf(blockOf(values, index, 8)))),
  (values) => asIbm(values, (value) => powerOf(2 * value)),
  (values, _random, least = powerOf(peakOf(values)) - 1) =>
    asIbm(values, (value) => Math.max(least, powerOf(value))),
  (values, { uniform }, share = uniform()) =>
    asIbm(values, (value) => powerOf(value) + (uniform() < share ? 1 : 0)),
];

/** Amplitudes from 1e-12 to 1e12, and whole numbers as a conversion from integers leaves them. */
function scaled(values, { uniform }) {
  const isWhole = uniform() < 0.3;
  const scale = isWhole ? 300 * 100 ** uniform() : 10 ** (24 * uniform() - 12);
  return values.map((value) => (isWhole ? Math.round(value * scale) : value * scale));
}

test.each(Object.entries({ ...TELLING, ...OTHERS }))('%s: never taken for the other format', (_, make) => {
  const wrong = times(RUNS, (seed) => {
    const random = seededRandom(seed);
    const values = scaled(make(Math.round(20 * 300 ** random.uniform()), random), random);
    const ibm = [asIbm(values), ...UNNORMALISED.map((write) => write(values, random))];
    return [
      ...(tellFloatsApart(asIeee(values)) === 1 ? [`IEEE, seed ${seed}`] : []),
      ...ibm.flatMap((words, kind) => (tellFloatsApart(words) === 5 ? [`IBM ${kind}, seed ${seed}`] : [])),
    ];
  });
  expect(wrong.flat()).toEqual([]);
});

test.each(Object.entries(TELLING))('%s: shows its format', (_, make) => {
  const missed = times(RUNS, (seed) => {
    const random = seededRandom(seed);
    const values = scaled(make(6000, random), random);
    const found = [tellFloatsApart(asIbm(values)), tellFloatsApart(asIeee(values))];
    return found.join() === '1,5' ? [] : [`${found.join()}, seed ${seed}`];
  });
  expect(missed.flat()).toEqual([]);
});

describe.each(['big', 'little'])('a mislabelled file, %s-endian', (byteOrder) => {
  const { normal } = seededRandom(1);
  const traces = times(30, () => ({ samples: times(2000, (i) => (i < 1200 ? 0 : 50 * normal())) }));
  const fileOf = (formatCode, label) => ({
    byteOrder,
    formatCode,
    binary: { 3225: label },
    samplesPerTrace: 2000,
    traces,
  });

  test('IBM under code 5 is decoded as IBM on import, with a warning', async () => {
    const { layout } = await openWritten(fileOf(1, 5), { decode: false });
    expect(layout).toMatchObject({ formatCode: 5, evidentFormat: 1, decodedAs: 1 });
    expect(describeDecoding(layout)).toMatchObject({
      severity: 'warn',
      message: expect.stringContaining('patterns of IBM float'),
    });
  });

  test('IEEE under code 1 waits to be asked, and is then decoded as IEEE', async () => {
    const before = (await openWritten(fileOf(5, 1), { decode: false })).layout;
    expect([before.decodedAs, describeDecoding(before).severity]).toEqual([null, 'fail']);
    const after = (await openWritten(fileOf(5, 1))).layout;
    expect([after.decodedAs, describeDecoding(after).severity]).toEqual([5, 'warn']);
  });

  test('a format given by hand overrules the evidence', async () => {
    const { layout } = await openWritten(fileOf(5, 1), { decode: false, overrides: { formatCode: 1 } });
    expect([layout.decodedAs, describeDecoding(layout).severity]).toEqual([1, 'pass']);
  });
});
