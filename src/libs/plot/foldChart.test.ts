import { sum } from 'd3-array';
import fc from 'fast-check';

import { foldChart } from './foldChart';
import { foldClasses } from './foldClasses';

function statistics(folds) {
  const rising = [...folds].sort((a, b) => a - b);
  const histogram = [...new Set(rising)].map((fold) => ({
    fold,
    bins: rising.filter((one) => one === fold).length,
  }));
  return { min: rising[0], median: rising[rising.length >> 1], max: rising[rising.length - 1], histogram };
}

test('every fold has one colour, and every bin one bar', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 400 }), { minLength: 1 }), (folds) => {
      const classes = foldClasses(statistics(folds));
      expect(new Set(classes.map(({ paint }) => paint)).size).toBe(classes.length);
      for (const fold of folds)
        expect(classes.filter(({ least, most }) => least <= fold && fold <= most)).toHaveLength(1);
      const bars = foldChart(statistics(folds)).series.flatMap(({ y }) => Array.from(y));
      expect(bars.length).toBeLessThanOrEqual(32);
      expect(sum(bars)).toBe(folds.length);
    }),
    { seed: 4 },
  );
});

test('a spike does not flatten the other folds into one colour', () => {
  const classes = foldClasses(statistics([1, 2, 3, 4, 4, 6, 8, 900]));
  expect(classes.map(({ label }) => label)).toEqual(['1–2', '3–4', '5–6', '7–8', '9–900']);
});
