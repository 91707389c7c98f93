import { parseWholeNumber } from './parseWholeNumber';

test.each([
  [' 189 ', 189],
  ['-5', -5],
  ['−5', -5],
  ['250,000', 250_000],
  ['1 500', 1500],
])('reads "%s"', (text, value) => {
  expect(parseWholeNumber(text)).toBe(value);
});

test.each(['', '1,5', '1.5', '1e3', '0x10', '12a'])('does not guess at "%s"', (text) => {
  expect(parseWholeNumber(text)).toBeNaN();
});
