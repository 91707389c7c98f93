import { sliderStops } from './sliderStops';

const valuesOf = (range) => {
  const { last, valueAt } = sliderStops(range);
  return Array.from({ length: last }, (_, index) => valueAt(index + 1));
};

test('a log scale reaches both ends and every power of ten, each from a stop above 0', () => {
  const { stopOf, valueAt } = sliderStops({ min: 0.01, max: 1000, scale: 'log' });
  const powers = [0.01, 0.1, 1, 10, 100, 1000];
  expect(powers.map(stopOf)).toEqual([1, 21, 41, 61, 81, 101]);
  expect(powers.map(stopOf).map(valueAt)).toEqual(powers);
});

test('fractional steps give round values', () => {
  expect(valuesOf({ min: 99.6, max: 100, step: 0.1 })).toEqual([99.6, 99.7, 99.8, 99.9, 100]);
});

test('a vast range has few stops and keeps its ends, and a range of one value gives that value', () => {
  const values = valuesOf({ min: 1, max: 5_000_000 });
  expect([values.length, values[0], values.at(-1)]).toEqual([1001, 1, 5_000_000]);
  expect(new Set(valuesOf({ min: 3, max: 3 }))).toEqual(new Set([3]));
});
