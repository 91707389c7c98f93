import fc from 'fast-check';

import type { SegySpec } from '@/src/libs/synthetic';
import { CancelledError, createJob } from '@/src/utils/job';

import { clipLevel } from './Amplitudes';
import type { Tile } from './buildTile';
import { DEFAULT_DISPLAY_SETTINGS } from './displaySettings';
import { loadPicture, OUT_OF_SIGHT_CEILING_BYTES, TILE_CEILING_BYTES } from './loadPicture';
import { openSection } from './openSection';
import { sectionFile, traceIn } from './testing/sectionFile';

async function pictureOf(
  spec: SegySpec,
  { signal = undefined as AbortSignal | undefined, agcWindowMs = null as number | null } = {},
) {
  const file = await sectionFile(spec);
  const job = createJob({ signal });
  const held = new Set<Tile>();
  const textures = {
    upload: (tile: Tile) => (held.add(tile), tile),
    release: (tile: Tile) => void held.delete(tile),
  };
  const section = await openSection(file, DEFAULT_DISPLAY_SETTINGS, job);
  const picture = await loadPicture({ section, agcWindowMs }, textures, job);
  const all = { fromColumn: 0, toColumn: section.traces.length, fromRow: 0, toRow: section.rows };
  return { picture, held, all, reads: file.reads };
}

/** Too large for its preview to hold every sample, and zero but for one sample that the preview skips. */
function withSpike(size: number, count = 200): SegySpec {
  const samples = Array.from({ length: 8000 }, (_, row) => (row === 4001 ? size : 0));
  return {
    samplesPerTrace: 8000,
    traces: Array.from({ length: count }, (_, trace) => (trace === 129 ? { samples } : {})),
  };
}

test('the clip level is within 1% of the percentile of absolute non-zero amplitude, at any scale', async () => {
  const cases = fc.record({
    counts: fc.array(fc.integer({ min: -30_000, max: 30_000 }), {
      minLength: 1,
      maxLength: 300,
      size: 'max',
    }),
    form: fc.constantFrom([5, 1e-8], [5, 1e9], [3, 1], [2, 1000]),
    percent: fc.constantFrom(90, 95, 98, 99.5, 100),
  });
  await fc.assert(
    fc.asyncProperty(cases, async ({ counts, form: [formatCode, scale], percent }) => {
      const samples = [scale, ...counts.map((count) => count * scale)];
      const { picture } = await pictureOf({
        formatCode,
        samplesPerTrace: samples.length,
        traces: [{ samples }, {}],
      });
      const sorted = samples
        .map(Math.abs)
        .filter(Boolean)
        .sort((a, b) => a - b);
      const expected = sorted[Math.ceil((sorted.length * percent) / 100) - 1];
      expect(Math.abs(clipLevel(picture.amplitudes()!, percent) / expected - 1)).toBeLessThan(0.01);
    }),
    { seed: 11, numRuns: 60 },
  );
});

test('a large section is not called all zeros until every sample has been seen', async () => {
  const { picture, all } = await pictureOf(withSpike(-4));
  expect(picture.amplitudes()).toBeNull();
  await picture.refine({ ...all, toColumn: 10, rowsPerPixel: 1 }, () => {});
  expect(picture.amplitudes()).toMatchObject({ peak: 4, hasNegative: true });
  expect(clipLevel(picture.amplitudes()!, 98)).toBe(4);
});

test('with AGC, a large section’s clip level ends up that of its true samples, not of its preview', async () => {
  // One sample in eleven is not zero, so each window of eleven has an RMS of that sample over the root of 11.
  const samples = Array.from({ length: 8000 }, (_, row) => (row % 11 === 5 ? 3 : 0));
  const { picture, all } = await pictureOf(
    { samplesPerTrace: 8000, traces: [{ samples }] },
    { agcWindowMs: 40 },
  );
  await picture.refine({ ...all, rowsPerPixel: 1 }, () => {});
  expect(clipLevel(picture.amplitudes()!, 95)).toBeCloseTo(Math.sqrt(11), 1);
});

test('refining loads only what is in sight, with aprons, and nothing twice', async () => {
  const { picture, all, reads } = await pictureOf(withSpike(4));
  const sight = { ...all, toColumn: 100, toRow: 3000, rowsPerPixel: 1 };
  const refining = picture.refine(sight, () => {});
  expect(picture.isSharp()).toBe(false);
  await refining;
  expect(picture.isSharp()).toBe(true);

  const [first, ...others] = picture.patches();
  expect(traceIn(first.texture, 129).values[4001]).toBe(4);
  expect(others.map(({ tile }) => tile.rowsPerTexel)).toEqual([8, 8, 8]);
  const before = reads.count;
  await picture.refine({ ...sight, fromColumn: 50 }, () => {});
  expect(reads.count).toBe(before);
});

test('the largest window stays under the ceiling at every zoom, and no patch has a released texture', async () => {
  const { picture, held, all } = await pictureOf(withSpike(4, 2000));
  const previewBytes = [...held][0].texels.length;
  for (const rowsPerPixel of [5, 1, 10, 1]) {
    await picture.refine({ ...all, rowsPerPixel }, () => {
      expect(picture.patches().every(({ texture }) => held.has(texture))).toBe(true);
    });
    expect(picture.isSharp()).toBe(true);
    expect([...held].reduce((sum, { texels }) => sum + texels.length, 0)).toBeLessThan(
      TILE_CEILING_BYTES + previewBytes,
    );
    expect(Math.max(...[...held].map(({ width }) => width))).toBeLessThanOrEqual(4096);
  }
  picture.dispose();
  expect(held.size).toBe(0);
});

test('panning across the largest window lets go of what is out of sight', async () => {
  const { picture, held, all } = await pictureOf(withSpike(4, 2000));
  const heldBytes = () => [...held].reduce((sum, { texels }) => sum + texels.length, 0);
  const previewBytes = heldBytes();
  for (let fromColumn = 0; fromColumn < 2000; fromColumn += 500) {
    await picture.refine({ ...all, fromColumn, toColumn: fromColumn + 500, rowsPerPixel: 1 }, () => {});
    expect(picture.isSharp()).toBe(true);
    expect(heldBytes()).toBeLessThan(OUT_OF_SIGHT_CEILING_BYTES + previewBytes);
  }
});

test('refining stops when its job is cancelled', async () => {
  const stop = new AbortController();
  const { picture, all, held } = await pictureOf(withSpike(4, 600), { signal: stop.signal });
  await expect(
    picture.refine({ ...all, rowsPerPixel: 1 }, () => held.size > 1 && stop.abort()),
  ).rejects.toThrow(CancelledError);
  expect(held.size).toBeLessThan(picture.patches().length);
});
