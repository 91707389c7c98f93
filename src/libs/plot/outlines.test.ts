import { polygonArea } from 'd3-polygon';

import { binHeader, surveyBins } from '@/src/libs/synthetic';
import { createJob } from '@/src/utils/job';

import { outlineOf, outlinesMap, plotSvg, withOutlines } from '.';
import { lineHeaders, onPhone, plotted, shotHeaders } from './testing';

const outlined = async (headers) => (await outlineOf((await plotted(headers)).file, createJob()))!;
const square = (label, x, y, side, unit: any = 'm'): any => ({
  label,
  unit,
  shape: 'area',
  points: [
    [x, y],
    [x + side, y],
    [x + side, y + side],
    [x, y + side],
  ],
});

test("a grid's outline is its corners, and a file without positions has none", async () => {
  const bins = surveyBins();
  const { shape, points } = await outlined(bins.map(binHeader));
  expect([shape, points.length]).toEqual(['area', 4]);
  for (const { x, y } of [0, 7, 40, 47].map((at) => bins[at]))
    expect(points).toContainEqual([expect.closeTo(x, 1), expect.closeTo(y, 1)]);
  expect(await outlined([{}, {}])).toBeNull();
});

test("a line's outline follows its numbers from end to end in a few points, without its stray", async () => {
  const headers = lineHeaders(3000, (at) => [0, at === 30 ? 5000 : Math.round(300 * Math.sin(at / 200))]);
  const { shape, points } = await outlined([...headers].reverse());
  expect(shape).toBe('path');
  expect(points.length).toBeLessThanOrEqual(200);
  const xs = points.map(([x]) => x);
  expect(xs).toEqual([...xs].sort((a, b) => a - b));
  expect([xs[0], xs[xs.length - 1]]).toEqual([headers[0][181], headers[2999][181]]);
  expect(Math.max(...points.map(([, y]) => y))).toBeCloseTo(6_000_300, -1);
});

test('the outline of shots is the hull of their sources and receivers', async () => {
  const { shape, points } = await outlined(
    shotHeaders(10, 25).map((header) => ({ ...header, 85: 6_000_200 })),
  );
  // A trapezium, 200 high, between 450 of sources and 1,050 of receivers.
  expect([shape, Math.abs(polygonArea(points))]).toEqual(['area', 150_000]);
});

test('a profile in arc seconds gives degrees, and is drawn back onto its own map', async () => {
  const headers = Array.from({ length: 60 }, (_, at) => ({
    9: at + 1,
    71: 1,
    89: 2,
    73: 7200 + at,
    77: 216_000 + at,
  }));
  const { file, map } = await plotted(headers);
  const outline = (await outlineOf(file, createJob()))!;
  expect([outline.unit, outline.points[0]]).toEqual([
    'degrees',
    [expect.closeTo(2, 6), expect.closeTo(60, 6)],
  ]);
  const { outlines } = await withOutlines(map, [{ ...outline, label: 'Planned' }], createJob());
  expect(outlines[0].points[0]).toEqual([
    expect.closeTo(map.layers[0].x[0], 1),
    expect.closeTo(map.layers[0].y[0], 1),
  ]);
});

test('several outlines share one map, with their labels, a scale bar and north', async () => {
  const given = [
    square('Old <b>', 0, 0, 1000),
    { ...square('Feet', 10_000, 0, 1000, 'ft'), isPartial: true },
    square('Abroad', 2, 60, 1, 'degrees'),
  ];
  const map = (await outlinesMap(given, createJob()))!;
  expect(map.frame.bulk).toEqual({ left: 0, bottom: 0, right: expect.closeTo(3352.8), top: 1000 });
  expect(map.caveats).toEqual([
    'Feet is drawn from part of its file.',
    expect.stringMatching(/^Abroad is left out/),
  ]);
  const { texts } = await onPhone(map);
  expect(texts.map(({ text }) => text)).toEqual([
    'Old <b>',
    'Feet',
    expect.stringMatching(/^[\d,]+ k?m$/),
    'N',
  ]);
  const svg = await plotSvg(map, createJob());
  expect(svg).toContain('Old &lt;b&gt;');
  expect(svg).not.toMatch(/<b>|NaN/);
  expect(await outlinesMap([], createJob())).toBeNull();
});

test("an outline over a file's map is brought into its frame", async () => {
  const bins = surveyBins();
  const { map } = await plotted(bins.map(binHeader));
  const planned = square('Load sheet', bins[0].x + 2000, bins[0].y, 300, null);
  const { at, area, texts } = await onPhone(await withOutlines(map, [planned], createJob()));
  expect(at(...(planned.points[2] as [number, number]))[0]).toBeLessThan(area.width);
  expect(at(bins[0].x, bins[0].y)[0]).toBeGreaterThan(0);
  expect(texts.map(({ text }) => text)).toContain('Load sheet');
});
