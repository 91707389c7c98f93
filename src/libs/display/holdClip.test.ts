import { contrastOf, holdClip } from './holdClip';

const source = (peak: number, load = {}, treatment = 'none') => ({
  load,
  treatment,
  name: '',
  amplitudes: [{ levels: peak ? [peak] : [], ranks: [1], hasNegative: true, peak }],
});

test('a level is held over other traces, but not over zeros, a correction or another treatment', () => {
  const first = source(2);
  expect(holdClip(first, source(2000))).toBe(first);
  for (const [held, shown] of [
    [source(0), first],
    [first, source(3, first.load)],
    [first, source(3, {}, 'agc')],
  ])
    expect(holdClip(held, shown)).toBe(shown);
});

test('only a threefold difference is worth a word', () => {
  expect([2000, 4, 0.5, 0].map((peak) => contrastOf(source(2), source(peak), 99))).toEqual([
    1000,
    null,
    0.25,
    null,
  ]);
});
