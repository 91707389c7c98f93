import { timeLeft } from './timeLeft';

test('the time left follows the pace since work was taken up, once there is one', () => {
  const at = timeLeft();
  expect([at(0, 0), at(0.5, 1000), at(0.51, 1200)]).toEqual([null, null, null]);
  expect(at(0.6, 11_000)).toBeCloseTo(40);
  // After five minutes of giving way.
  expect(at(0.6, 311_000)).toBeNull();
  expect(at(0.7, 321_000)).toBeCloseTo(30);
});
