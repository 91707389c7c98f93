import { queuedFile } from './queuedFile';

/** Gives at most three bytes a call, each its offset modulo 251, and has nothing from `end` on. */
function grudging(size, end = size) {
  return queuedFile({
    size,
    readSome: async (offset, length) =>
      Uint8Array.from({ length: Math.min(3, length, end - offset) }, (_, index) => (offset + index) % 251),
  });
}

test('joins short reads, past 4 GiB too', async () => {
  const offset = 251 * 2 ** 25;
  expect([...(await grudging(2 ** 34).read(offset, 8))]).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
});

test('a file that ends before its stated size is an error, not a short result', async () => {
  await expect(grudging(100, 40).read(30, 20)).rejects.toThrow('ends at byte 40 of 100');
});

test.each([-1, 0.5, NaN])('an offset of %d never reaches the system', async (offset) => {
  await expect(grudging(100).read(offset, 1)).rejects.toThrow(RangeError);
});
