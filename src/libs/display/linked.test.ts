import { range } from 'd3-array';
import fc from 'fast-check';

import { createJob } from '@/src/utils/job';

import { describePairing } from './captions';
import { DEFAULT_DISPLAY_SETTINGS } from './displaySettings';
import { GAP } from './lines';
import { linkedShadings } from './linkedShadings';
import { loadPicture, TILE_CEILING_BYTES } from './loadPicture';
import { openSection } from './openSection';
import { probeSample } from './probeSample';
import { readSamples } from './readRuns';
import { openingSettings } from './settingsForFile';
import { subtractSections } from './subtractSections';
import { sectionFile, sectionOf } from './testing/sectionFile';

const _ = null;

/** Two files as Compare first shows them. */
async function opened(...specs) {
  const files = await Promise.all(specs.map((spec) => sectionFile(spec)));
  const settings = await openingSettings(files, DEFAULT_DISPLAY_SETTINGS, createJob());
  return Promise.all(files.map((file) => openSection(file, settings, createJob(), files)));
}

const numbered = (numbers, byte = 21) => ({
  samplesPerTrace: 1,
  traces: numbers.map((number) => ({ header: { [byte]: number } })),
});
const inColumns = ({ traces }, values) => traces.map((trace) => (trace === GAP ? _ : values[trace]));

describe('two lines', () => {
  test.each([
    ['one is trimmed', range(1, 41), range(13, 41), 21],
    ['one descends', range(1, 41), range(40, 10, -1), 21],
    ['their steps differ', range(1, 41), range(2, 41, 2), 21],
    ['one keeps its numbers as crosslines', range(1, 41), range(13, 41), 193],
  ])('are matched by number when %s', async (_name, inA, inB, byte) => {
    const [a, b] = await opened(numbered(inA), numbered(inB, byte));
    expect(inColumns(a, inA)).toEqual(inA);
    expect(inColumns(b, inB)).toEqual(inA.map((number) => (inB.includes(number) ? number : _)));
    expect(describePairing([a, b])).toEqual([
      byte === 21 ? 'Matched by CDP' : 'Matched by CDP and crossline',
    ]);
  });

  test('with no number in common are paired in file order', async () => {
    const sections = await opened(numbered(range(1, 21)), numbered(range(101, 121)));
    expect(sections[1].traces).toEqual(range(20));
    expect(describePairing(sections)).toEqual(['Paired in file order']);
  });

  test('keep the traces that both have when they are thinned', async () => {
    const [inA, inB] = [range(1, 3001), range(2, 3001, 2)];
    const [a, b] = await opened(numbered(inA), numbered(inB));
    expect([inColumns(a, inA), inColumns(b, inB)]).toEqual([inB, inB]);
  });
});

test.each([
  ['by offset', [700, 600, 400, 300], [_, _, 300, 400, _, 600, 700]],
  ['in order, if their offsets are all unlike', [101, 201, 301], [101, 201, 301, _, _, _, _]],
])('gathers are matched %s', async (_name, inB, expected) => {
  const gathers = (offsets) => ({
    samplesPerTrace: 1,
    traces: range(1, 11).flatMap((cdp) => offsets.map((offset) => ({ header: { 21: cdp, 37: offset } }))),
  });
  const [, b] = await opened(gathers(range(100, 800, 100)), gathers(inB));
  expect(
    inColumns(
      b,
      range(10).flatMap(() => inB),
    ),
  ).toEqual(expected);
});

describe('A minus B', () => {
  const wave = (time, cdp) => Math.sin(time / 7 + cdp) + 0.5 * Math.cos(time / 4.3);
  const line = ({ interval = 4, delay = 0, count = 100, cdps = range(1, 13), gain = 1 }) => ({
    samplesPerTrace: count,
    sampleIntervalUs: 1000 * interval,
    traces: cdps.map((cdp) => ({
      header: { 21: cdp, 109: delay },
      samples: range(count).map((row) => gain * wave(delay + row * interval, cdp)),
    })),
  });
  async function difference(a, b, processing = {}, part = {}) {
    const section = subtractSections(...(await opened(line(a), line(b))));
    const whole = { fromColumn: 0, toColumn: 12, columnStep: 1, fromRow: 0, toRow: section.rows, rowStep: 1 };
    const gained = { section, agcWindowMs: null, ...processing };
    return { section, traces: await readSamples(gained, { ...whole, ...part }, createJob()) };
  }

  test('is taken at the times that both have, whatever their intervals and delays', async () => {
    const side = fc.record({
      interval: fc.constantFrom(1, 2, 3, 4),
      delay: fc.integer({ min: -20, max: 20 }),
      count: fc.integer({ min: 150, max: 200 }),
    });
    await fc.assert(
      fc.asyncProperty(side, side, async (a, b) => {
        const { section, traces } = await difference(a, { ...b, gain: 0.75 });
        const grid = b.interval > a.interval ? b : a;
        const has = ({ delay, interval, count }, time) =>
          time >= delay && time <= delay + (count - 1) * interval;
        const times = range(grid.count)
          .map((row) => grid.delay + row * grid.interval)
          .filter((time) => has(a, time) && has(b, time));
        expect(section.topTime + section.startRows[4] * section.interval).toBeCloseTo(times[0]);
        expect(traces[4]).toHaveLength(times.length);
        const errors = times.map((time, row) => Math.abs(traces[4][row] - 0.25 * wave(time, 5)));
        // Between samples, a trace's very ends have too few neighbours.
        expect(Math.max(...errors.slice(8, -8))).toBeLessThan(0.003);
      }),
      { seed: 1, numRuns: 15 },
    );
  });

  test.each([
    ['as stored', {}, {}],
    ['under AGC', { agcWindowMs: 60 }, {}],
    ['in a coarse part', { agcWindowMs: 60 }, { fromRow: 30, toRow: 70, rowStep: 3 }],
  ])(
    'of a resampled, trimmed copy is exactly zero %s, and blank where it has no trace',
    async (_name, ...rest) => {
      const copy = { interval: 2, delay: 42, count: 150, cdps: range(12, 3, -1) };
      const { section, traces } = await difference({}, copy, ...rest);
      expect(section.traces).toEqual([GAP, GAP, GAP, ...range(3, 12)]);
      expect(Object.keys(traces).map(Number)).toEqual(range(3, 12));
      expect(new Set(traces.flatMap((values) => [...values]))).toEqual(new Set([0]));
    },
  );

  test('is read under a finger, and only where both have a sample', async () => {
    const { section } = await difference({}, { interval: 2, delay: 40, gain: -1 });
    const probed = await probeSample(section, 2, 101);
    expect(probed).toEqual({ index: 25, time: 100, amplitude: expect.closeTo(2 * wave(100, 3), 5) });
    expect([await probeSample(section, 2, 20), await probeSample(section, 2, 300)]).toEqual([null, null]);
  });

  test('is nothing when no time is shared', async () => {
    expect(subtractSections(...(await opened(line({}), line({ delay: 1000 }))))).toBeNull();
  });
});

test('clip levels that are far apart are each used, unless one is asked for, and a difference takes A’s', () => {
  const at = (peak, hasNegative = true) => ({ levels: [peak], ranks: [1], peak, hasNegative });
  const ends = (sections, wantsOne = false) => {
    const { shadings, apart } = linkedShadings(DEFAULT_DISPLAY_SETTINGS, sections, wantsOne);
    return [...shadings.map(({ ends: [, high] }) => high), apart];
  };
  expect(ends([at(2), at(4)])).toEqual([4, 4, 2, null]);
  expect(ends([at(2), at(100)])).toEqual([2, 100, 2, 50]);
  expect(ends([at(2), at(100)], true)).toEqual([100, 100, 2, 50]);
  expect(ends([at(0), at(100)])).toEqual([100, 100, 100, null]);
  const { shadings } = linkedShadings(DEFAULT_DISPLAY_SETTINGS, [at(3, false), at(3, false)], false);
  expect(shadings[2].ends).toEqual([-3, 3]);
});

test('one of two pictures keeps to its share of the memory, is in full detail close up, and rests', async () => {
  const section = await sectionOf({
    formatCode: 3,
    samplesPerTrace: 8000,
    traces: range(1200).map(() => ({})),
  });
  let held = 0;
  const textures = {
    upload: ({ texels }) => ((held += texels.length), texels.length),
    release: (bytes) => void (held -= bytes),
  };
  const picture = await loadPicture({ section, agcWindowMs: null }, textures, createJob(), 2);
  const first = held;
  const look = (fromRow, toRow) =>
    picture.refine({ fromColumn: 0, toColumn: 1200, fromRow, toRow, rowsPerPixel: 3 }, () => {});
  await look(1500, 6500);
  expect(held).toBeLessThan(TILE_CEILING_BYTES / 3);
  await look(3900, 4100);
  expect(held).toBeLessThan(TILE_CEILING_BYTES / 3);
  expect(picture.patches().find(({ fromRow }) => fromRow === 4000).tile.rowsPerTexel).toBe(1);
  picture.rest();
  expect(held).toBe(first);
}, 60_000);
