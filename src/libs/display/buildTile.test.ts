import { extent, range } from 'd3-array';
import fc from 'fast-check';

import { createJob } from '@/src/utils/job';

import { applyAgc } from './applyAgc';
import { buildTile } from './buildTile';
import { keepExtremes } from './keepExtremes';
import type { Section } from './openSection';
import { probeSample } from './probeSample';
import { subtractSections } from './subtractSections';
import { sectionOf, traceIn } from './testing/sectionFile';

function tileOf(section: Section, { bucket = 1, agcWindowMs = null as number | null, ...part } = {}) {
  const whole = {
    fromColumn: 0,
    toColumn: section.traces.length,
    columnStep: 1,
    fromRow: 0,
    toRow: section.rows,
    rowStep: 1,
  };
  return buildTile({ section, agcWindowMs }, { ...whole, ...part }, bucket, createJob());
}

const FORMS = [1, 2, 3, 5, 6, 7, 8, 9, 10, 11, 12, 15, 16].flatMap((formatCode) =>
  (['big', 'little'] as const).map((byteOrder) => ({ formatCode, byteOrder })),
);

describe.each(FORMS)('format $formatCode, $byteOrder-endian', (form) => {
  const bias = form.formatCode >= 10 ? 128 : 0;
  const biased = (values: number[]) => values.map((value) => value + bias);
  const samples = biased([0, 1, -1, 127, -128, 5, 64, -7, 3, -90, 2]);
  // The odd padding puts every sample at an odd address.
  const spec = { ...form, revision: 2 as const, padding: 3, samplesPerTrace: 11, traces: [{}, { samples }] };

  test('a tile holds the stored samples', async () => {
    expect(traceIn(await tileOf(await sectionOf(spec)), 1).values).toEqual(samples);
  });

  test('a zoomed-out tile holds each bucket’s extremes in their order', async () => {
    const tile = await tileOf(await sectionOf(spec), { bucket: 4 });
    expect(traceIn(tile, 1).values).toEqual(biased([-1, 127, -128, 64, 3, -90]));
    expect(tile.range).toEqual({ min: bias - 128, max: bias + 127 });
  });

  test('a coarse tile holds every third sample', async () => {
    const tile = await tileOf(await sectionOf(spec), { rowStep: 3 } as object);
    expect(traceIn(tile, 1).values).toEqual(biased([0, 127, 64, -90]));
  });

  test('a probe reads one sample', async () => {
    expect(await probeSample(await sectionOf(spec), 1, 12)).toMatchObject({ amplitude: samples[3] });
  });
});

test('a spike survives any bucket, within a bucket of its row and 1% of its size', async () => {
  const cases = fc.record({
    row: fc.nat(499),
    bucket: fc.constantFrom(4, 8, 64),
    size: fc.constantFrom(1e-8, -3.3, 7e9),
  });
  await fc.assert(
    fc.asyncProperty(cases, async ({ row, bucket, size }) => {
      const samples = Array.from({ length: 500 }, (_, index) =>
        index === row ? size : (size * Math.sin(index)) / 9,
      );
      const section = await sectionOf({ samplesPerTrace: 500, traces: [{ samples }] });
      const { values, rowOf } = traceIn(await tileOf(section, { bucket }), 0);
      const found = values.findIndex((value) => Math.abs(value / size - 1) < 0.01);
      expect(found).toBeGreaterThanOrEqual(0);
      expect(Math.abs(rowOf(found) - row)).toBeLessThan(0.75 * bucket);
    }),
    { seed: 7, numRuns: 40 },
  );
});

test('samples that are not finite count as zero among the extremes', async () => {
  const section = await sectionOf({
    samplesPerTrace: 4,
    traces: [{ samples: [NaN, Infinity, -Infinity, 2] }],
  });
  expect(traceIn(await tileOf(section, { bucket: 4 }), 0).values).toEqual([0, 2]);
});

test('each trace starts at its own delay, even between samples, and ends at its own length', async () => {
  const traces = [
    { header: { 109: 100 }, samples: [1, 2, 3, 4] },
    { header: { 109: 110 }, samples: [5, 6] },
    { header: { 109: 92 }, samples: [7, 8, 9] },
  ];
  const section = await sectionOf({ samplesPerTrace: 4, traces });
  const tile = await tileOf(section);
  traces.forEach(({ header, samples }, column) => {
    const { values, rowOf } = traceIn(tile, column);
    expect(values).toEqual(samples);
    expect(section.topTime + 4 * rowOf(0)).toBe(header[109]);
  });
});

test('AGC gives a sample the same value wherever the tile cuts its trace', async () => {
  const samples = Array.from({ length: 600 }, (_, index) => Math.sin(index) * Math.exp(-index / 40));
  const section = await sectionOf({ samplesPerTrace: 600, traces: [{ samples }] });
  const whole = applyAgc(Float32Array.from(samples), 25);
  for (const [fromRow, toRow] of [
    [0, 10],
    [10, 300],
    [590, 600],
  ]) {
    const { values } = traceIn(await tileOf(section, { agcWindowMs: 200, fromRow, toRow } as object), 0);
    expect(values).toHaveLength(toRow - fromRow);
    values.forEach((value, index) => expect(value).toBeCloseTo(whole[fromRow + index], 3));
  }
});

test('extremes of any length of trace are those of a direct search, in their order', async () => {
  const cases = fc.record({
    // Eight bits, which every format holds exactly.
    samples: fc.uniqueArray(fc.integer({ min: -128, max: 127 }), {
      minLength: 1,
      maxLength: 70,
      size: 'max',
    }),
    bucket: fc.constantFrom(4, 8, 32),
    formatCode: fc.constantFrom(1, 2, 3, 5),
  });
  await fc.assert(
    fc.asyncProperty(cases, async ({ samples, bucket, formatCode }) => {
      const expected = range(0, samples.length, bucket).flatMap((start) => {
        const part = samples.slice(start, start + bucket);
        return extent(part).sort((a, b) => part.indexOf(a) - part.indexOf(b));
      });
      const section = await sectionOf({ formatCode, samplesPerTrace: samples.length, traces: [{ samples }] });
      expect(traceIn(await tileOf(section, { bucket }), 0).values).toEqual(expected);
    }),
    { seed: 3, numRuns: 80 },
  );
});

test.each([
  [
    'IBM floats whose top 16 bits are the same',
    [0x41100000, 0x4110f000, 0x41108000, 0x41100800],
    [1, 1 + 15 / 256],
  ],
  ['unnormalised IBM floats', [0x46000003, 0xc6000105, 0x46000002, 0], [3, -261]],
  ['IBM floats too large for a texel', [0x7f123456, 0x41200000, 0xff123456, 0], [2, 0]],
])('extremes are found among %s', (_, words, expected) => {
  const bytes = Uint8Array.from(words.flatMap((word) => [word >>> 24, word >>> 16, word >>> 8, word]));
  const { extremes } = keepExtremes(
    { bytes, format: { decodedAs: 1, byteOrder: 'big', bytesPerSample: 4 } },
    4,
  );
  expect([...extremes].sort()).toEqual(expected.sort());
});

test.each([
  [100, 4],
  [1000, 4],
  [1000, 16],
])(
  'with a %i ms AGC, nearly all extremes of %i samples are within 2%% of exact ones',
  async (agcWindowMs, bucket) => {
    const samples = range(2001).map((row) =>
      Math.round(2e4 * (Math.cos(row / 3) + 0.5 * Math.sin(row * row)) * Math.exp(-row / 400)),
    );
    const exact = applyAgc(Float32Array.from(samples), Math.round(agcWindowMs / 8));
    const tile = await tileOf(
      await sectionOf({ formatCode: 3, samplesPerTrace: 2001, traces: [{ samples }] }),
      {
        bucket,
        agcWindowMs,
      },
    );
    const { values } = traceIn(tile, 0);
    const errors = range(0, 2001, bucket).flatMap((start, pair) => {
      const found = extent(values.slice(2 * pair, 2 * pair + 2));
      return extent(exact.subarray(start, start + bucket)).map((expected, side) =>
        found[side] === expected ? 0 : Math.abs(found[side] / expected - 1),
      );
    });
    expect(errors.filter((error) => error > 0.02).length).toBeLessThan(errors.length / 100);
    expect(Math.max(...errors)).toBeLessThan(0.03);
    expect(tile.range.max / Math.max(...values)).toBeCloseTo(1, 3);
    expect(tile.range.min / Math.min(...values)).toBeCloseTo(1, 3);
  },
);

test('a zoomed-out difference applies AGC to each side, so a trace cancels its double', async () => {
  const scaled = (scale: number) =>
    sectionOf({
      samplesPerTrace: 600,
      traces: [{ samples: range(600).map((row) => scale * Math.sin(row)) }],
    });
  const difference = subtractSections(await scaled(1), await scaled(2));
  expect((await tileOf(difference, { bucket: 4, agcWindowMs: 1000 })).range).toEqual({ min: 0, max: 0 });
});
