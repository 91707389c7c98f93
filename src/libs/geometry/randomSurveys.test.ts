import fc from 'fast-check';

import { dice, FAULTS, LAYOUTS, trySurvey } from './testing';

describe.each(Object.keys(LAYOUTS))('%s', (layout) => {
  test.each([
    ['a sound survey gets its kind and raises no alarm', [null]],
    ['one planted fault is found, and nothing else', Object.keys(FAULTS)],
  ])('%s', (_, faults) =>
    fc.assert(
      fc.asyncProperty(dice, async (thrown) => {
        const tried = await trySurvey(thrown, layout, thrown.pick('fault', ...faults));
        fc.pre(tried !== null);
        expect(tried.found).toEqual(tried.expected);
      }),
      { seed: Number(process.env.FUZZ_SEED ?? 1), numRuns: Number(process.env.FUZZ_RUNS ?? 15) },
    ),
  );
});
