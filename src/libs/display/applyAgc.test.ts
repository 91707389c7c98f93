import fc from 'fast-check';

import { applyAgc } from './applyAgc';

function directAgc(samples: number[], half: number) {
  const finite = samples.map((value) => (Number.isFinite(value) ? value : 0));
  return finite.map((value, index) => {
    const window = finite.slice(Math.max(0, index - half), index + half + 1);
    const rms = Math.sqrt(window.reduce((sum, other) => sum + other * other, 0) / window.length);
    return rms === 0 ? 0 : value / rms;
  });
}

test('agrees with a direct calculation for any trace and window, whatever is not finite', () => {
  fc.assert(
    fc.property(
      fc.array(fc.float(), { maxLength: 80, size: 'max' }),
      fc.integer({ min: 1, max: 50 }),
      (samples, half) => {
        const gained = applyAgc(Float32Array.from(samples), half);
        directAgc(samples, half).forEach((expected, index) => expect(gained[index]).toBeCloseTo(expected, 5));
      },
    ),
    { seed: 5, numRuns: 400 },
  );
});

test('recovers tiny samples after a huge spike', () => {
  const samples = Float32Array.from({ length: 200 }, (_, index) =>
    index === 20 ? 1e30 : (-1) ** index * 1e-20,
  );
  const gained = applyAgc(samples, 10);
  expect(gained[20]).toBeCloseTo(Math.sqrt(21), 5);
  for (let index = 31; index < 200; index++) expect(gained[index]).toBeCloseTo((-1) ** index, 5);
});

test('leaves a dead trace at zero', () => {
  expect(applyAgc(new Float32Array(30), 4)).toEqual(new Float32Array(30));
});
