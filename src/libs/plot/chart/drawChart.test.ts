import { pairs } from 'd3-array';
import fc from 'fast-check';

import { chartSvg, drawChart } from '..';

const SIZE = { width: 340, height: 240 };
const chartOf = (series, x = {}, y = {}) => ({
  description: 'A chart',
  x: { title: 'Across', ...x },
  y: { title: 'Up', ...y },
  series,
});

/** A drawn chart, with its paths read back against the labels on its axes. */
function read(chart) {
  const picture = drawChart(chart, SIZE);
  const shapes = picture.shapes as any[];
  const ticks = (anchor) => shapes.filter((shape) => shape.anchor === anchor && /^-?\d/.test(shape.text));
  const valueAt = ([a, b], key, at) =>
    parseFloat(a.text) + ((at - a[key]) * (parseFloat(b.text) - parseFloat(a.text))) / (b[key] - a[key]);
  const path = (paint) =>
    shapes.find((shape) => !shape.transform && (shape.stroke ?? shape.fill) === paint).d;
  const points = (paint) =>
    [...path(paint).matchAll(/[ML]([-\d.]+) ([-\d.]+)/g)].map(([, x, y]) => [
      Math.round(valueAt(ticks('middle'), 'x', +x)) + 0,
      Math.round(valueAt(ticks('end'), 'y', +y + 4)) + 0,
    ]);
  return { ...picture, shapes, ticks, path, points };
}

test('several series stand where the axes say, in their own colours, over a legend', () => {
  const x = [10, 20, 30];
  const { points, shapes, ticks, height } = read(
    chartOf(
      [
        { kind: 'line', x, y: [-40, -5, -20], label: 'Before' },
        { kind: 'band', x, y: [-10, -8, -6], low: [-30, -28, -26], label: 'After' },
        { kind: 'points', x: [20], y: [-5] },
      ],
      {},
      { format: (value) => `${value} dB` },
    ),
  );
  expect(points('series1').slice(0, 3).join(' ')).toBe('10,-40 20,-5 30,-20');
  expect(points('series2').join(' ')).toBe('10,-10 20,-8 30,-6 30,-26 20,-28 10,-30');
  expect(points('series3')).toEqual([[20, -5]]);
  expect(ticks('end')[0].text).toBe('-40 dB');
  expect(shapes.filter(({ y }) => y > SIZE.height).map(({ text }) => text)).toEqual(['Before', 'After']);
  expect(height).toBeGreaterThan(SIZE.height);
});

test('bars stand on zero in proportion, the least still shows, and an empty one does not', () => {
  const { path } = read(chartOf([{ kind: 'bars', x: [1, 2, 3, 4], y: [10_000, 5000, 0, 1], width: 1 }]));
  const heights = [...path('series1').matchAll(/v-([\d.]+)/g)].map(([, height]) => +height);
  expect(heights).toEqual([2 * heights[1], expect.any(Number), 3]);
});

test('a line of a million values takes a short path and keeps its one spike', () => {
  const x = Float64Array.from({ length: 1_000_000 }, (_, at) => at);
  const { points } = read(chartOf([{ kind: 'line', x, y: x.map((at) => (at === 654_321 ? 50 : 0)) }]));
  expect(points('series1').length).toBeLessThan(2 * SIZE.width);
  expect(points('series1').filter(([, y]) => y === 50)).toHaveLength(1);
});

test('a value that is not finite breaks a line, and one beyond the domain lies on its edge', () => {
  const line = { kind: 'line', x: [0, 1, 2, 3, 4], y: [0, -200, -Infinity, -20, -30] };
  const { path, points } = read(chartOf([line], { isWhole: true }, { domain: [-60, 0] }));
  expect(path('series1').match(/M/g)).toHaveLength(2);
  expect(points('series1')[1]).toEqual([1, -60]);
});

test('any values give a finite picture whose labels keep apart', () => {
  const values = fc.array(fc.float(), { maxLength: 6 });
  const kind = fc.constantFrom('line', 'band', 'bars', 'points');
  const series = fc.record({ kind, x: values, y: values, low: values, width: fc.constant(1) });
  fc.assert(
    fc.property(fc.array(series, { maxLength: 3 }), (all) => {
      const { shapes, ticks } = read(chartOf(all));
      expect(JSON.stringify(shapes)).not.toMatch(/NaN|Infinity|null/);
      for (const [a, b] of pairs(ticks('middle')))
        expect(b.x - a.x).toBeGreaterThan(3.3 * (a.text.length + b.text.length));
    }),
    { seed: 4, numRuns: 300 },
  );
});

test('as SVG, text stays text', () => {
  const chart = chartOf([{ kind: 'line', x: [1, 2], y: [1, 2], label: '<b>.sgy' }]);
  const svg = chartSvg({ ...chart, description: 'a <b> c' }, SIZE);
  expect(svg).toContain('<title>a &lt;b&gt; c</title>');
  expect(svg).toContain('>&lt;b&gt;.sgy</text>');
  expect(svg).not.toContain('<b>');
});
