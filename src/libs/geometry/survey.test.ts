import fc from 'fast-check';

import { checkHeaders } from '@/src/libs/qc/testing';
import { binHeader, surveyBins } from '@/src/libs/synthetic';

import { describeSurvey } from '.';

const cardOf = ({ survey }) =>
  Object.fromEntries(describeSurvey(survey).map(({ label, value }) => [label, value]));
const nonZero = fc.integer({ min: -3000, max: 3000 });

const surveys = fc.record({
  grid: fc.record({
    inlines: fc.integer({ min: 7, max: 20 }),
    crosslines: fc.integer({ min: 7, max: 20 }),
    firstInline: nonZero,
    firstCrossline: nonZero,
    inlineStep: fc.integer({ min: 1, max: 20 }),
    crosslineStep: fc.integer({ min: 1, max: 20 }),
    inlineSpacing: fc.constantFrom(6.25, 12.5, 25, 110, 500),
    crosslineSpacing: fc.constantFrom(6.25, 12.5, 25, 110),
    azimuthDeg: fc.integer({ min: 1, max: 359 }),
  }),
  cornerCut: fc.nat(3),
  picks: fc.uniqueArray(fc.nat(8), { minLength: 5, maxLength: 5 }),
  strayBy: fc.constantFrom(2, 30, 4000),
  order: fc.infiniteStream(fc.noBias(fc.nat())),
});

test('a rotated, stepped, ragged grid and its planted faults are recovered in any trace order', () =>
  fc.assert(
    fc.asyncProperty(surveys, async ({ grid, cornerCut, picks, strayBy, order }) => {
      const ragged = surveyBins(grid).filter(({ row, column }) => row + column >= cornerCut);
      const [hole, repeated, stray, unplaced, dead] = picks.map((pick) =>
        ragged.find(({ row, column }) => row === 3 + (pick % 3) && column === 3 + Math.floor(pick / 3)),
      );
      const bins = [...ragged.filter((bin) => bin !== hole), repeated]
        .map((bin) => [order.next().value, bin])
        .sort(([a], [b]) => a - b)
        .map(([, bin]) => bin);
      const headers = bins.map((bin) => {
        if (bin === stray)
          return binHeader({
            ...bin,
            x: bin.x + strayBy * Math.max(grid.inlineSpacing, grid.crosslineSpacing),
          });
        return { ...binHeader(bin === unplaced ? { ...bin, x: 0, y: 0 } : bin), 29: bin === dead ? 2 : 1 };
      });
      const indexesOf = (wanted) => bins.flatMap((bin, index) => (bin === wanted ? [index] : []));

      const outside = (cornerCut * (cornerCut + 1)) / 2;
      const result = await checkHeaders(headers);
      expect(result).toMatchObject({
        duplicateIlXl: { traceIndexes: indexesOf(repeated) },
        gridFit: { traceIndexes: indexesOf(stray) },
        coordZero: { traceIndexes: indexesOf(unplaced) },
        deadTraces: { traceIndexes: indexesOf(dead) },
        ilXlGaps: { count: outside + 1 },
        survey: {
          numbering: {
            rows: { first: grid.firstInline, step: grid.inlineStep, count: grid.inlines },
            columns: { first: grid.firstCrossline, step: grid.crosslineStep, count: grid.crosslines },
            missing: { holes: 1, outside },
          },
          grid: {
            inlineSpacing: expect.closeTo(grid.inlineSpacing, 2),
            crosslineSpacing: expect.closeTo(grid.crosslineSpacing, 2),
            azimuthDeg: expect.closeTo(grid.azimuthDeg, 1),
          },
        },
      });
      expect(result.ilXlGaps.cells[0]).toEqual([hole.inline, hole.crossline]);
    }),
    { seed: 3, numRuns: Number(process.env.FUZZ_RUNS ?? 150) },
  ));

test('the survey card gives what a load sheet does', async () => {
  const bins = surveyBins({ inlines: 21, crosslines: 41, inlineStep: 2, azimuthDeg: 90 });
  expect(cardOf(await checkHeaders(bins.map(binHeader)))).toEqual({
    'Kind of data': '3D volume',
    Inlines: '100 to 140, step 2',
    Crosslines: '200 to 240',
    'Inline spacing': '25 m',
    'Crossline spacing': '12.5 m',
    'Azimuth along inlines': '90°',
    'Area covered': '0.27 km²',
    'Grid filled': '100% of 861 cells',
    Fold: '1',
    Coordinates: 'Metres',
    'Corner 100 / 200': '452000.0, 6734000.0',
    'Corner 100 / 240': '452500.0, 6734000.0',
    'Corner 140 / 240': '452500.0, 6734500.0',
    'Corner 140 / 200': '452000.0, 6734500.0',
  });
});

test.each([
  [
    { inlines: 4, crosslines: 5 },
    ['Area covered', 'Grid filled', 'Fold', 'Corner 103 / 204'],
    'Inline spacing',
  ],
  [{ inlines: 1, crosslines: 20 }, ['Line length', 'Start', 'End'], 'Crossline spacing'],
])('figures from part of a file are marked: %j', async (grid, partial, certain) => {
  const { survey } = await checkHeaders(surveyBins(grid).map(binHeader));
  const card = cardOf({ survey: { ...survey, isPartial: true } });
  for (const label of partial) expect(card[label]).toMatch(/ \(partial\)$/);
  expect(card[certain]).toMatch(/ m$/);
});

test.each([0, 1, 2, 3])('in a grid of four, stray trace %d is the one blamed', async (stray) => {
  const bins = surveyBins({ inlines: 2, crosslines: 2 });
  const { gridFit } = await checkHeaders(
    bins.map((bin, at) => binHeader(at === stray ? { ...bin, x: bin.x + 600 } : bin)),
  );
  expect(gridFit.traceIndexes).toEqual([stray]);
});

test('a third of the survey out of place does not bend the fit', async () => {
  const bins = surveyBins({ inlines: 30, crosslines: 60 });
  const result = await checkHeaders(
    bins.map((bin) => binHeader(bin.row >= 20 ? { ...bin, x: bin.x + 60 } : bin)),
  );
  expect(result.gridFit.count).toBe(600);
  expect(result.survey.grid.inlineSpacing).toBeCloseTo(25, 2);
});

test.each([
  ['rounded to whole metres', (bin) => ({ ...bin, x: Math.round(bin.x), y: Math.round(bin.y) })],
  [
    'scattered all over their bins',
    (bin, at) => ({
      ...bin,
      x: bin.x + (((at * 0.7548776) % 1) - 0.5) * 12.5,
      y: bin.y + (((at * 0.5698403) % 1) - 0.5) * 25,
    }),
  ],
])('positions %s raise no alarm', async (_, place) => {
  const bins = surveyBins({ inlines: 40, crosslines: 90, azimuthDeg: 90 });
  expect((await checkHeaders(bins.map(place).map(binHeader))).raised).toEqual([]);
});

test('a single line is measured along its numbers, whatever the order, without a stray', async () => {
  const line = surveyBins({ inlines: 1, crosslines: 101 }).map((bin) =>
    bin.column === 40 ? { ...bin, x: 9e6 } : bin,
  );
  const shuffled = line.map((_, at) => binHeader(line[(at * 37) % 101]));
  const result = await checkHeaders(shuffled, { binary: { 3255: 2 } });
  expect(result.survey.line).toMatchObject({
    layer: 'cdp',
    length: expect.closeTo(1250, 1),
    spacing: expect.closeTo(12.5, 1),
  });
  expect(cardOf(result)).toMatchObject({ 'Kind of data': '2D line', 'Line length': '1,250 ft' });
});

describe('geographic coordinates', () => {
  // At 60° north on WGS 84, a degree of latitude is 111,412 m and one of longitude 55,800 m.
  const degreesOf = ({ row, column }) => [-(5 + column / 3600), 60 + row / 3600];
  const packed = (degrees) => {
    const seconds = Math.round(Math.abs(degrees) * 3600);
    return (
      Math.sign(degrees) *
      (Math.floor(seconds / 3600) * 1e4 + Math.floor((seconds % 3600) / 60) * 100 + (seconds % 60))
    );
  };

  test.each([
    [2, -100, (degrees) => degrees * 360_000, 0.05],
    [4, -100, (degrees) => packed(degrees) * 100, 0.05],
    [3, -10_000, (degrees) => degrees * 1e4, 0.5],
  ])('in units %d keep their true shape', async (units, scalar, store, within) => {
    const headers = surveyBins({ inlines: 9, crosslines: 70 }).map((bin) => {
      const [x, y] = degreesOf(bin).map((degrees) => Math.round(store(degrees)));
      return { ...binHeader(bin), 71: scalar, 89: units, 181: x, 185: y };
    });
    const { survey, raised } = await checkHeaders(headers);
    expect(raised).toEqual([]);
    expect(Math.abs(survey.grid.inlineSpacing - 111_412 / 3600)).toBeLessThan(within);
    expect(Math.abs(survey.grid.crosslineSpacing - 55_800 / 3600)).toBeLessThan(within);
    expect(survey.grid.azimuthDeg).toBeCloseTo(270, 0);
    expect(survey.grid.corners[0].position).toEqual([expect.closeTo(-5, 4), expect.closeTo(60, 4)]);
  });

  test('"degrees" too large to be are lengths, and the card says so', async () => {
    const card = cardOf(await checkHeaders(surveyBins().map((bin) => ({ ...binHeader(bin), 89: 3 }))));
    expect(card).toMatchObject({
      'Inline spacing': '25 m',
      Coordinates: expect.stringContaining('too large'),
    });
  });
});
