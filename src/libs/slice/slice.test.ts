import { shuffler } from 'd3-array';
import { randomLcg } from 'd3-random';
import fc from 'fast-check';

import { DEFAULT_DISPLAY_SETTINGS, shadingOf } from '@/src/libs/display';
import { sectionFile } from '@/src/libs/display/testing/sectionFile';
import { binHeader, surveyBins } from '@/src/libs/synthetic';
import { createJob } from '@/src/utils/job';

import {
  amplitudesOf,
  canSlice,
  createSlicer,
  describeCoverage,
  frameOf,
  openVolume,
  paintSlice,
  pixelAt,
  placeOf,
} from '.';

const SAMPLES = 10;
/** A sample says where and when it is. */
const valueAt = ({ row, column }, level) => 2000 * row + 100 * column + level + 1;

function volumeFile(bins, { shiftOf = () => 0, header = () => ({}), ...spec }: any = {}) {
  const traces = bins.map((bin) => ({
    header: { ...binHeader(bin), 109: 100 + 4 * shiftOf(bin), ...header(bin) },
    samples: Array.from({ length: SAMPLES }, (_, index) => valueAt(bin, index + shiftOf(bin))),
  }));
  return sectionFile({ samplesPerTrace: SAMPLES, sampleIntervalUs: 4000, traces, ...spec });
}

test('each pixel holds its bin’s sample at that time, in any order, outline, format and delay', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.constantFrom(1, 2, 3, 5),
      fc.constantFrom('big', 'little'),
      fc.integer({ min: 1, max: 13 }),
      async (seed, formatCode, byteOrder, depth) => {
        const all = surveyBins({ inlineStep: 2 });
        const bins = shuffler(randomLcg(seed))(all.filter(({ row, column }) => row + column > 2));
        const shiftOf = ({ row }) => (seed % 2) * (row % 3);
        const isDead = ({ row, column }) => row === 4 && column === 4;
        const header = (bin) => ({ 29: isDead(bin) ? 2 : 1 });
        const volume = await openVolume(
          await volumeFile(bins, { shiftOf, header, formatCode, byteOrder, revision: 2 }),
          createJob(),
        );
        expect(volume.levels).toEqual({ unit: 'ms', top: 100, interval: 4, count: SAMPLES + 2 * (seed % 2) });

        const sliceAt = createSlicer(volume, depth * all.length * 4);
        for (const level of [5, 0, 1, volume.levels.count - 1]) {
          const has = (bin) =>
            bins.includes(bin) && !isDead(bin) && level >= shiftOf(bin) && level < SAMPLES + shiftOf(bin);
          expect([...(await sliceAt(level, createJob())).values]).toEqual(
            all.map((bin) => (has(bin) ? valueAt(bin, level) : NaN)),
          );
        }
      },
    ),
    { seed: 1, numRuns: 20 },
  ));

test('a neighbouring slice reads nothing', async () => {
  const file = await volumeFile(surveyBins());
  const sliceAt = createSlicer(await openVolume(file, createJob()), 4 * 48 * 4);
  await sliceAt(5, createJob());
  const { count } = file.reads;
  await sliceAt(6, createJob());
  expect(file.reads.count).toBe(count);
  await sliceAt(9, createJob());
  expect(file.reads.count).toBeGreaterThan(count);
});

test('a volume of more bins than pixels is thinned, and says so', async () => {
  const volume = await openVolume(await volumeFile(surveyBins({ inlines: 7 })), createJob(), 10);
  const { values } = await createSlicer(volume)(0, createJob());
  expect([...values]).toEqual(
    [0, 3, 6].flatMap((row) => [0, 3, 6].map((column) => valueAt({ row, column }, 0))),
  );
  expect(describeCoverage(volume)).toEqual(['One trace in each 3 × 3 bins']);
  expect(describeCoverage({ ...volume, survey: { ...volume.survey, isPartial: true } })[0]).toBe(
    'Partial: only the first 56 traces',
  );
});

test.each([0, 60, 135, 270])(
  'at an azimuth of %d°, bins lie as on a map, and a tap finds them',
  async (azimuthDeg) => {
    const bins = surveyBins({ azimuthDeg, crosslineStep: 2 });
    const volume = await openVolume(await volumeFile(bins), createJob());
    const frame = frameOf(volume, { x: 10, y: 20, width: 300, height: 500 });
    const places = bins.map(({ row, column }) => placeOf(frame, column + 0.5, row + 0.5));
    bins.forEach(({ x, y }, pixel) => {
      expect(places[pixel][0] - places[0][0]).toBeCloseTo(frame.scale * (x - bins[0].x), 1);
      expect(places[pixel][1] - places[0][1]).toBeCloseTo(frame.scale * (bins[0].y - y), 1);
      expect(Math.abs(places[pixel][0] - 160)).toBeLessThan(150);
      expect(pixelAt(volume, frame, places[pixel])).toBe(pixel);
    });
    expect(pixelAt(volume, frame, [0, 0])).toBeNull();
  },
);

test('positive is black, negative white, and no sample clear', () => {
  const slice = { level: 0, values: Float32Array.of(8, -8, 0, NaN) };
  const texels = paintSlice(slice, shadingOf(DEFAULT_DISPLAY_SETTINGS, [amplitudesOf(slice)]));
  expect([...texels]).toEqual([0, 0, 0, 255, 255, 255, 255, 255, 128, 128, 128, 255, 0, 0, 0, 0]);
});

test('a single line has no slice', async () => {
  expect(canSlice(await volumeFile(surveyBins()))).toBe(true);
  expect(canSlice(await volumeFile(surveyBins({ inlines: 1 })))).toBe(false);
});
