import fc from 'fast-check';

import { binHeader, surveyBins } from '@/src/libs/synthetic';
import { createJob } from '@/src/utils/job';

import { areaOf, drawPlot, fitView, markFinding, moveView, viewLimits } from '.';
import { isNear, labelsOf, onPhone, plotted } from './testing';

describe('a survey of 60,000 traces with one hole, one duplicate and one dead trace', () => {
  const bins = surveyBins({ inlines: 200, crosslines: 300 });
  const [hole, twice, dead] = [bins[20_150], bins[40_020], bins[3_333]];
  const headers = [...bins.filter((bin) => bin !== hole), twice].map((bin) => ({
    ...binHeader(bin),
    29: bin === dead ? 2 : 1,
  }));
  let plots;
  beforeAll(async () => (plots = await plotted(headers)));

  test('takes a few short paths', async () => {
    for (const plot of [plots.map, plots.grid]) {
      const { data } = await onPhone(plot);
      expect(data.length).toBeLessThan(16);
      expect(JSON.stringify(data).length).toBeLessThan(20_000);
    }
  });

  test.each([0.6, 1, 3, 12, 60])('shows each fault on both plots at zoom %d', async (zoom) => {
    for (const [paint, bin] of Object.entries({ hole, duplicate: twice, dead })) {
      for (const [plot, x, y] of [
        [plots.map, bin.x, bin.y],
        [plots.grid, bin.crossline, bin.inline],
      ]) {
        const place = (await onPhone(plot)).at(x, y);
        const shown = await onPhone(plot, (view, area) =>
          moveView(view, viewLimits(plot, area), zoom, place, [150, 150]),
        );
        const dot = shown.dots(paint).find((one) => isNear(one, shown.at(x, y)));
        expect(dot?.diameter).toBeGreaterThan(5);
      }
    }
  });

  test('names them in the legend', () => {
    expect(labelsOf(plots.map)).toEqual(['Fold 1', '2', 'Dead', 'Hole', 'Duplicate']);
  });
});

test('fills exactly the cells that hold a trace, for any grid in any order', async () => {
  const grid = fc.record({
    inlines: fc.integer({ min: 2, max: 12 }),
    crosslines: fc.integer({ min: 2, max: 12 }),
    firstInline: fc.integer({ min: -50, max: 5000 }),
    inlineStep: fc.integer({ min: 1, max: 20 }),
    crosslineStep: fc.integer({ min: 1, max: 4 }),
  });
  await fc.assert(
    fc.asyncProperty(grid, fc.func(fc.nat(3)), async (shape, chance) => {
      const bins = surveyBins(shape);
      const kept = bins.filter(({ row, column }) => row === 0 || column === 0 || chance(row, column) > 0);
      kept.sort((a, b) => chance(a.x) - chance(b.x));
      const shown = await onPhone((await plotted(kept.map(binHeader))).grid);
      for (const bin of bins) {
        expect(shown.fillAt(shown.at(bin.crossline, bin.inline)) !== undefined).toBe(kept.includes(bin));
      }
    }),
    { seed: 4, numRuns: 40 },
  );
});

test('draws a dense survey where its traces are, at any azimuth', async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 0, max: 359 }), async (azimuthDeg) => {
      const bins = surveyBins({ inlines: 40, crosslines: 80, azimuthDeg });
      const isCut = ({ row, column }) => row >= 20 && column >= 40;
      const shown = await onPhone((await plotted(bins.filter((bin) => !isCut(bin)).map(binHeader))).map);
      for (const bin of bins.filter((_, index) => index % 37 === 0)) {
        expect(shown.fillAt(shown.at(bin.x, bin.y)) === undefined).toBe(isCut(bin));
      }
    }),
    { seed: 4, numRuns: 12 },
  );
});

test('the map has north up, equal scales, a true scale bar and labelled corners', async () => {
  const bins = surveyBins({ azimuthDeg: 90, inlineSpacing: 50, crosslineSpacing: 50 });
  const { dots, texts, furniture } = await onPhone((await plotted(bins.map(binHeader))).map);
  const [xs, ys] = ['x', 'y'].map((axis) => dots('fold2').map((dot) => dot[axis]));
  const [width, height] = [xs, ys].map((values) => Math.max(...values) - Math.min(...values));
  expect(width / height).toBeCloseTo(350 / 250, 2);

  const metres = parseFloat(texts.find(({ text }) => / m$/.test(text))!.text);
  const bar = furniture.map((shape: any) => /v6h([\d.]+)v-6/.exec(shape.d)).find(Boolean)!;
  expect(+bar[1] / metres).toBeCloseTo(width / 350, 2);

  const label = (text) => texts.filter((shape) => shape.text === text);
  expect(label('IL 105').map(({ y }) => y < Math.min(...ys) + 20)).toEqual([true, true]);
  expect(label('XL 207').map(({ x }) => x > 180)).toEqual([true, true]);
});

test('angles keep their true shape', async () => {
  // At 60° north, two seconds of longitude are as long as one of latitude.
  const headers = surveyBins({ inlines: 5, crosslines: 5 }).map(({ row, column }) => ({
    71: 1,
    89: 2,
    73: 7200 + 2 * column,
    77: 216_000 + row,
  }));
  const { map } = await plotted(headers);
  const { left, right, bottom, top } = map!.frame.bulk;
  expect((right - left) / (top - bottom)).toBeCloseTo(1, 2);
  expect(top - bottom).toBeCloseTo(4 * 30.95, 0);
  expect(labelsOf(map)).toEqual(['Source']);
});

test('a stray coordinate is counted, pointed to and reachable, and does not shrink the survey', async () => {
  const bins = surveyBins();
  const stray = { ...bins[20], x: bins[20].x + 90_000 };
  const sound = await onPhone((await plotted(bins.map(binHeader))).map);
  const { map } = await plotted(bins.map((bin, index) => binHeader(index === 20 ? stray : bin)));
  const shown = await onPhone(map);
  expect(shown.view.scaleX).toBeCloseTo(sound.view.scaleX, 3);
  expect(map!.frame.farCount).toBe(1);
  expect(shown.furniture.filter(({ fill }) => fill === 'stray')).toHaveLength(1);

  const all = await onPhone(map, (_, area) => fitView(map!, area, 'all'));
  expect(all.dots('stray').filter((dot) => isNear(dot, all.at(stray.x, stray.y)))).toHaveLength(1);
  expect(all.furniture.filter(({ fill }) => fill === 'stray')).toEqual([]);
});

test('sources and receivers stand in for CDPs that are zero or possibly unassigned', async () => {
  const shots = Array.from({ length: 12 }, (_, index) => ({
    73: 1000,
    77: 500,
    81: 1100 + 25 * index,
    85: 500,
  }));
  expect(labelsOf((await plotted(shots)).map)).toEqual(['Source', 'Receiver']);
  const vendor = shots.map((header, index) => ({ ...header, 181: 7 * index + 1, 185: 3 }));
  expect(labelsOf((await plotted(vendor, { revision: 0 })).map)).toEqual(['Source', 'Receiver']);
  const line = vendor.map((header) => ({ ...header, 73: header[81] }));
  expect(labelsOf((await plotted(line, { revision: 0 })).map)).toEqual(['Source']);
  expect(labelsOf((await plotted(line, { revision: 1 })).map)).toEqual(['CDP']);
});

test('a single crossline runs across the grid plot, with ticks only on real lines', async () => {
  const bins = surveyBins({ inlines: 50, crosslines: 1, firstInline: 101, inlineStep: 4 });
  const { texts } = await onPhone((await plotted(bins.map(binHeader))).grid);
  const ticks = texts
    .filter(({ anchor, text }) => anchor === 'middle' && text !== 'Inline')
    .map(({ text }) => +text);
  expect([ticks[0], ticks[ticks.length - 1]]).toEqual([101, 297]);
  expect(bins.map(({ inline }) => inline)).toEqual(expect.arrayContaining(ticks));
});

test('any words for line numbers and positions give a finite picture', async () => {
  const word = fc.oneof(fc.integer(), fc.integer({ min: -2, max: 2 }));
  const header = fc.record({
    73: word,
    77: word,
    181: word,
    185: word,
    189: word,
    193: word,
    29: fc.nat(6),
    89: fc.nat(4),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(header, { maxLength: 12 }), async (headers) => {
      const { map, grid } = await plotted(headers);
      for (const plot of [map, grid].filter((one) => one !== null)) {
        const area = areaOf(plot, { width: 360, height: 400 });
        for (const toFit of ['bulk', 'all'] as const) {
          const scene = await drawPlot(plot, fitView(plot, area, toFit), area, createJob());
          expect(scene.data.length).toBeGreaterThan(0);
          expect(JSON.stringify(scene)).not.toMatch(/NaN|Infinity|null/);
        }
      }
    }),
    { seed: 4, numRuns: 200 },
  );
});

test('a finding is marked past auxiliary traces, and in its cell where it has no position', async () => {
  const bins = surveyBins();
  const headers = bins.map((bin, index) => binHeader(index === 30 ? { ...bin, x: 0, y: 0 } : bin));
  const { map, source } = await plotted([{ 29: 4 }, ...headers]);
  const shown = await onPhone(
    await markFinding(map!, source, { traceIndexes: [0, 11, 31], cells: [] }, createJob()),
  );
  expect(
    shown.dots('marked').map((dot) => bins.findIndex(({ x, y }) => isNear(dot, shown.at(x, y)))),
  ).toEqual([10, 30]);
  expect(map!.notes).toEqual(['Not on the map: 1 trace with CDP X and Y both zero.']);
});
