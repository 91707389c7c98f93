import fc from 'fast-check';

import { createJob } from './job';
import { BLOCK_BYTES, forEachListedRange, WIDEST_GAP } from './readBlocks';

/** Each byte is its own offset, modulo 251. */
function countingSource(reads) {
  return {
    size: 2 ** 40,
    async read(offset, length) {
      reads.push(length);
      const bytes = new Uint8Array(length);
      for (let at = 0; at < length; at++) bytes[at] = (offset + at) % 251;
      return bytes;
    },
  };
}

test('every range is visited once with its own bytes, in any order and at any spacing', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom(0, 7, 70_000, 5_000_000), fc.nat(300), fc.nat()), { maxLength: 30 }),
      async (steps) => {
        let end = 0;
        const list = steps
          .map(([gap, length, order]) => ({ start: (end += gap), end: (end += length), order }))
          .sort((a, b) => a.order - b.order);
        const [reads, seen] = [[], []];
        await forEachListedRange(countingSource(reads), list, createJob(), (index, block, at) => {
          seen[index] = [block[at], block[at + list[index].end - list[index].start - 1]];
        });
        expect(Array.from(list, (_, index) => seen[index])).toEqual(
          list.map((range) =>
            range.end > range.start ? [range.start % 251, (range.end - 1) % 251] : undefined,
          ),
        );
        expect(Math.max(0, ...reads)).toBeLessThanOrEqual(BLOCK_BYTES);
      },
    ),
    { seed: 1, numRuns: 40 },
  ));

test('near neighbours share a read, and far ones do not', async () => {
  const readsAt = async (spacing) => {
    const reads = [];
    const list = Array.from({ length: 100 }, (_, at) => ({ start: at * spacing, end: at * spacing + 240 }));
    await forEachListedRange(countingSource(reads), list, createJob(), () => {});
    return reads;
  };
  expect(await readsAt(2000)).toEqual([99 * 2000 + 240]);
  expect(await readsAt(1.5 * WIDEST_GAP)).toEqual(Array(100).fill(240));
  expect(await readsAt(1_000_000)).toEqual(Array(100).fill(240));
});
