import { binHeader, surveyBins } from '@/src/libs/synthetic';
import { createJob } from '@/src/utils/job';

import { pickAt } from '.';
import { blocksOf, MOST_POINTS } from './plotPoints';
import { isNear, lineHeaders, onPhone, plotsOf, plotted } from './testing';

const thinned = async (headers, mostPoints) => plotsOf((await plotted(headers)).file, { mostPoints });

test.each([
  [4000, 5000],
  [1, 20_000_000],
  [400_000, 48],
])(
  '%d rows of %d cells make a bounded number of blocks, of which the last holds the last cell',
  (rows, columns) => {
    const numbering = { rows: { count: rows }, columns: { count: columns }, fold: { median: 1 } };
    const { across, down, blockOf } = blocksOf(
      { numbering, dataTraces: rows * columns } as any,
      MOST_POINTS,
    )!;
    expect(across * down).toBeLessThanOrEqual(MOST_POINTS);
    expect(across * down).toBeGreaterThan(MOST_POINTS / 2);
    expect(blockOf(rows * columns - 1, 0)).toBe(across * down - 1);
  },
);

describe.each(['inline', 'crossline'])('a thinned volume sorted by %s', (key) => {
  const bins = surveyBins({ inlines: 20, crosslines: 400 });
  const at = (row, column) => bins[400 * row + column];
  const [hole, twice, stray] = [at(5, 101), at(14, 202), at(8, 300)];
  const headers = [...bins.filter((bin) => bin !== hole), twice]
    .sort((a, b) => a[key] - b[key])
    .map((bin) => ({
      ...binHeader(bin === stray ? { ...bin, y: bin.y + 90_000 } : bin),
      29: bin.row === 18 ? 2 : 1,
    }));
  let plots;
  beforeAll(async () => (plots = await thinned(headers, 500)));

  test('keeps few traces, yet fills every cell, even in the block of a stray', async () => {
    expect(plots.source.traces.count).toBeLessThanOrEqual(1.3 * 500);
    const shown = await onPhone(plots.map);
    const sampled = [stray, ...bins.filter((_, index) => index % 53 === 0)];
    expect(sampled.filter(({ x, y }) => !shown.fillAt(shown.at(x, y)))).toEqual([]);
    expect(plots.map.notes).toEqual([expect.stringContaining('blocks of about 16')]);
    expect(plots.map.frame.farCount).toBe(1);
  });

  test('shows a dead inline along its whole length', async () => {
    const shown = await onPhone(plots.grid);
    const dead = bins.filter(({ row }) => row === 18);
    expect(new Set(dead.map(({ crossline, inline }) => shown.fillAt(shown.at(crossline, inline))))).toEqual(
      new Set(['dead']),
    );
  });

  test('marks a hole and a duplicate exactly, and a tap names them', async () => {
    const twins = [...headers.keys()].filter(
      (index) => headers[index][189] === 114 && headers[index][193] === 402,
    );
    for (const [plot, placeOf] of [
      [plots.map, ({ x, y }) => [x, y]],
      [plots.grid, ({ crossline, inline }) => [crossline, inline]],
    ]) {
      const shown = await onPhone(plot);
      const [holeAt, twiceAt] = [hole, twice].map((bin) => shown.at(...(placeOf(bin) as [number, number])));
      expect(shown.dots('hole').map((dot) => isNear(dot, holeAt))).toEqual([true]);
      const tap = (place) => pickAt(plot, plots.source, shown.view, place, createJob());
      expect([await tap(holeAt), await tap(twiceAt)]).toEqual([
        { emptyCell: [105, 301] },
        { traceIndexes: twins },
      ]);
    }
  });
});

test('a tap on thinned gathers finds the whole gather', async () => {
  const bins = surveyBins();
  const headers = bins.flatMap((bin) =>
    [100, 200, 300, 400].map((offset) => ({ ...binHeader(bin), 37: offset })),
  );
  const { map, source } = await thinned(headers, 60);
  const { view, at } = await onPhone(map);
  expect(await pickAt(map, source, view, at(bins[10].x, bins[10].y), createJob())).toEqual({
    traceIndexes: [40, 41, 42, 43],
  });
});

test.each([
  ['numbered', {}],
  ['unnumbered', { 21: 0 }],
])('a thinned %s line is drawn from end to end, with its one stray', async (_, changes) => {
  const headers = lineHeaders(3000, (at) => (at === 1501 ? [0, 4000] : [0, 0])).map((header) => ({
    ...header,
    ...changes,
  }));
  const { map, source } = await thinned(headers, 300);
  expect(source.traces.count).toBeLessThan(400);
  expect(map.frame.bulk.right - map.frame.bulk.left).toBeGreaterThan(0.99 * 3000 * 25);
  expect([...map.marks.find(({ kind }) => kind === 'stray').traces]).toEqual([1501]);
});
