import fc from 'fast-check';

import { columnTicks, timeTicks } from './ticks';
import { fit, pan, spacingOf, zoom } from './viewport';

const bounds = { left: -0.5, right: 499.5, top: 100, bottom: 2100 };
const limits = { bounds, plotWidth: 320, shortestTime: 48, readableSpacing: 0 };

test('zooming keeps the point under the fingers, and each axis has its own factor', () => {
  expect(zoom(bounds, limits, { x: 2, y: 4 }, { x: 0.2, y: 0.5 })).toEqual({
    left: 49.5,
    right: 299.5,
    top: 850,
    bottom: 1350,
  });
});

test('no run of gestures leaves the section or spaces traces wider than 40 px', () => {
  const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const pair = (min: number, max: number) => fc.record({ x: between(min, max), y: between(min, max) });
  fc.assert(
    fc.property(fc.array(fc.tuple(pair(0.01, 100), pair(0, 1), pair(-3, 3))), (gestures) => {
      const view = gestures.reduce(
        (now, [factor, about, by]) => pan(zoom(now, limits, factor, about), limits, by.x, by.y),
        bounds,
      );
      expect(Math.min(view.left - bounds.left, bounds.right - view.right)).toBeGreaterThan(-1e-6);
      expect(Math.min(view.top - bounds.top, bounds.bottom - view.bottom)).toBeGreaterThan(-1e-6);
      expect(spacingOf(view, limits)).toBeLessThan(40.001);
    }),
    { seed: 3 },
  );
});

test('a few traces are centred at the widest spacing', () => {
  expect(fit({ ...limits, bounds: { ...bounds, right: 1.5 } })).toMatchObject({ left: -3.5, right: 4.5 });
});

test.each([
  [102, 990, 150, ['200', '400', '600', '800']],
  [-260, 260, 180, ['-200', '0', '200']],
  [0.03, 0.34, 0.08, ['0.1', '0.2', '0.3']],
])('times from %d to %d are labelled in round numbers', (top, bottom, leastStep, labels) => {
  expect(timeTicks({ ...bounds, top, bottom }, leastStep).flatMap(({ label }) => label ?? [])).toEqual(
    labels,
  );
});

test('column ticks fall on round line numbers and skip gaps', () => {
  const values = Array.from({ length: 30 }, (_, column) => (column === 13 ? NaN : 877 + column));
  expect(columnTicks(values, { ...bounds, right: 29.5 }, 7).map((column) => values[column])).toEqual([
    880, 900,
  ]);
});
