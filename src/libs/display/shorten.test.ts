import { shorten } from './shorten';

const LONG = 'ST0202R08_PZ_PSDM_OFFSET_PP_TIME.MIG_FIN.POST_STACK.3D.JS-017534';

test('a name that fits is whole, and a long one keeps both ends', () => {
  expect(shorten('raw.sgy', 7, 'raw.segy')).toBe('raw.sgy');
  expect(shorten(LONG, 21, 'raw.sgy')).toBe('ST0202R08_….JS-017534');
});

test.each([0, 18, 40, LONG.length])('a difference at character %i stays in sight, with the end', (at) => {
  const [near, far] = ['NEAR', 'FAR'].map((word) => `${LONG.slice(0, at)}${word}${LONG.slice(at)}.sgy`);
  expect(shorten(near, 24, far)).toMatch(/NEAR.*\.sgy$/);
  expect(shorten(far, 24, near)).toMatch(/FAR.*\.sgy$/);
  expect(shorten(near, 24, far)).toHaveLength(24);
});
