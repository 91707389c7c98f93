import fc from 'fast-check';

import { createJob } from '@/src/utils/job';

import { applyAgc } from './applyAgc';
import { buildTile } from './buildTile';
import type { Section } from './openSection';
import { probeSample } from './probeSample';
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
