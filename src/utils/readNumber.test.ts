import fc from 'fast-check';

import { readNumber } from './readNumber';

const decimals = true;

test.each([
  [' 189 ', 189],
  ['+7', 7],
  ['007', 7],
  ['-0', 0],
  ['−5', -5],
  ['– 5', -5],
  ['1,000', 1000],
  ['1 000', 1000],
  ['1\u00a0000', 1000],
  ['1\u202f000', 1000],
  ['1’000', 1000],
  ['2,50,000', 250_000],
  ['1.234.567', 1_234_567],
  ['－１２', -12],
  ['١٨٩', 189],
  ['۱۸۹', 189],
])('reads "%s" as a whole number', (text, value) => {
  expect(readNumber(text)).toEqual({ value });
});

test.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  ['3.125', 3.125],
  ['0,125', 0.125],
  ['1234,567', 1234.567],
  ['.5', 0.5],
  ['−,5', -0.5],
  ['5.', 5],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['6 734 000,25', 6_734_000.25],
  ['6,734,000', 6_734_000],
  ['4.52E+05', 452_000],
])('reads "%s" as a decimal', (text, value) => {
  expect(readNumber(text, { decimals })).toEqual({ value });
});

test.each(['', '-', '.', 'e5', '0x10', '12a', '1 2', '1.2.3', '1,234,5', '1 234,567,890', '--1', '1e999'])(
  'does not guess at "%s"',
  (text) => expect(readNumber(text, { decimals })).toEqual({ problem: 'Enter a number.' }),
);

test.each([
  ['1,5', {}, 'Enter a whole number.'],
  ['1.000', {}, 'Enter a whole number.'],
  ['1e3', {}, 'Enter a whole number.'],
  ['3,125', { decimals }, 'Enter 3125 or 3.125: it could be either.'],
  ['2001', { min: 1, max: 2000 }, 'Enter 1 to 2,000.'],
  ['', { min: 1, max: 2000 }, 'Enter 1 to 2,000.'],
  ['0', { min: 0.5, decimals }, 'Enter 0.5 or more.'],
  ['9', { max: 8 }, 'Enter 8 or less.'],
])('says why "%s" is refused', (text, rule, problem) => {
  expect(readNumber(text, rule)).toEqual({ problem });
});

test.each(['', ' ', '−'])('an optional field may hold "%s"', (text) => {
  expect(readNumber(text, { min: 1, optional: true })).toEqual({});
});

test('reads back what Intl writes in eight countries', () => {
  const locales = ['en-US', 'de-DE', 'fr-FR', 'nb-NO', 'de-CH', 'en-IN', 'pt-BR', 'ru-RU'];
  fc.assert(
    fc.property(fc.constantFrom(...locales), fc.integer(), (locale, hundredths) => {
      const value = hundredths / 100;
      const text = value.toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(readNumber(text, { decimals })).toEqual({ value });
    }),
    { seed: 1, numRuns: 500 },
  );
});
