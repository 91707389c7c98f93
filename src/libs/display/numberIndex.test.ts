import fc from 'fast-check';

import { createJob } from '@/src/utils/job';

import { numberIndex } from './numberIndex';

function inventoryOf(count, chunkRows, numberOf) {
  const chunk = jest.fn(async (number) => {
    const first = number * chunkRows;
    const inline = new Float64Array(Math.min(chunkRows, count - first)).map((_, row) =>
      numberOf(first + row),
    );
    return { first, count: inline.length, inline };
  });
  return { count, chunkRows, chunk };
}

test('finds what a plain search finds, in any order of numbers', async () => {
  const run = fc.tuple(
    fc.integer({ min: -9, max: 30 }),
    fc.constantFrom(0, 1, -1, 2, 0.1),
    fc.constantFrom(1, 2, 25, 70),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(run, { minLength: 1 }), async (runs) => {
      const values = runs.flatMap(([first, step, length]) =>
        Array.from({ length }, (_, at) => first + step * at + 0),
      );
      const job = createJob();
      const index = await numberIndex(
        inventoryOf(values.length, 100, (row) => values[row]),
        'inline',
        job,
      );
      expect(index.numbers).toEqual([...new Set(values)].sort((a, b) => a - b));
      expect(await index.numbersOf([...values.keys()], job)).toEqual(values);
      for (const wanted of [values[0], values.at(-1), 7, 1000])
        expect(await index.tracesWith(wanted, job)).toEqual(
          [...values.keys()].filter((row) => values[row] === wanted),
        );
    }),
    { seed: 5, numRuns: 150 },
  );
});

test('a line that crosses every chunk of a million traces is found without loading one again', async () => {
  const inventory = inventoryOf(1_000_000, 25_000, (row) => 200 + (row % 800));
  await numberIndex(inventory, 'inline', createJob());
  inventory.chunk.mockClear();
  const index = await numberIndex(inventory, 'inline', createJob());
  const traces = await index.tracesWith(205, createJob());
  expect(traces).toEqual(Array.from({ length: 1250 }, (_, line) => 800 * line + 5));
  expect(new Set(await index.numbersOf(traces, createJob()))).toEqual(new Set([205]));
  expect(inventory.chunk).not.toHaveBeenCalled();
});
