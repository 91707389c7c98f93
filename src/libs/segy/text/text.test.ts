import fc from 'fast-check';

import { decodeText, detectEncoding, encodingDoubt, plainText, textLines } from '..';

const record = (start, fill) => Uint8Array.from({ length: 3200 }, (_, at) => start[at] ?? fill);
const ascii = (text, fill = 0x20) => record(Buffer.from(text, 'latin1'), fill);
// "C 1 Client [A]!|" as Python's cp037 codec encodes it.
const EBCDIC = Buffer.from('c340f140c393898595a340bac1bb5a4f', 'hex');

test('EBCDIC is code page 037, with the brackets and bar of other pages too', () => {
  expect(decodeText(EBCDIC, 'ebcdic')).toBe('C 1 Client [A]!|');
  expect(decodeText(Uint8Array.of(0xad, 0xbd, 0x6a), 'ebcdic')).toBe('[]|');
});

test.each([
  ['EBCDIC cards', record(EBCDIC, 0x40), 'ebcdic'],
  ['EBCDIC padded with NUL', record(EBCDIC, 0), 'ebcdic'],
  ['EBCDIC padded with ASCII spaces', record(EBCDIC, 0x20), 'ebcdic'],
  ['ASCII that starts with NUL', ascii('\0\0\0COMPANY Survey', 0), 'ascii'],
  ['ASCII padded with EBCDIC spaces', ascii('Line 7 of the survey', 0x40), 'ascii'],
  ['a clean first card before junk', ascii('C 1 CLIENT'.padEnd(80), 0xc1), 'ascii'],
  ['ASCII spaces alone', ascii(''), 'ascii'],
])('detects %s', (_, bytes, encoding) => {
  expect(detectEncoding(bytes)).toBe(encoding);
});

test('cards give 40 lines of 80, with control bytes as spaces', () => {
  const lines = textLines(ascii(`A\0B\x07C\x85D${'-'.repeat(73)}E`, 0), 'ascii');
  expect(lines.map((line) => line.length)).toEqual(Array(40).fill(80));
  expect(lines.slice(0, 2).map((line) => line.trimEnd())).toEqual([`A B C D${'-'.repeat(73)}`, 'E']);
});

test.each([
  ['short lines', ['C01 ONE', 'C02 TWO', 'C03 THREE'].join('\r\n')],
  ['full cards', ['C01 ONE', 'C02 TWO', 'C03 THREE'].map((line) => `${line.padEnd(80)}\n`).join('')],
])('a header typed as %s with line breaks keeps its lines', (_, text) => {
  const lines = textLines(ascii(text), 'ascii').map((line) => line.trimEnd());
  expect(lines.slice(0, 4)).toEqual(['C01 ONE', 'C02 TWO', 'C03 THREE', '']);
});

const shownLines = (bytes, encoding = 'ascii') => textLines(bytes, encoding).map((line) => line.trimEnd());
const cardsOf = (lines) =>
  record(Buffer.concat(lines.map((line) => record(line, 0x20).subarray(0, 80))), 0x20);

test.each([
  ['over 40 lines', Array.from({ length: 70 }, (_, line) => `<entry byte="${line}"/>`)],
  ['a line over 80 characters', ['C01 ONE', 'word '.repeat(50).trim(), '', 'C03 THREE']],
  ['two lines', ['C01 ONE', 'C02 TWO']],
])('a typed header with %s keeps them, whatever ends a line', (_, lines) => {
  for (const end of ['\n', '\r\n', '\r'])
    expect(plainText(ascii(lines.join(end), 0), 'ascii')).toBe(lines.join('\n'));
});

test('a long line is shown on further rows, and no line is left out', () => {
  expect(shownLines(ascii(`A\n${'b'.repeat(90)}\nC`)).slice(0, 4)).toEqual([
    'A',
    'b'.repeat(80),
    'b'.repeat(10),
    'C',
  ]);
  expect(shownLines(ascii('row\n'.repeat(70)))).toEqual(Array(70).fill('row'));
});

test('cards stay cards with a stray line break, or with one before their padding', () => {
  const lines = Array.from({ length: 40 }, (_, line) => `C${line + 1} AN ENTRY`);
  const stray = lines.map((line, row) => (row % 10 ? line : line.replace(' ', '\n')));
  expect(shownLines(cardsOf(stray.map((line) => Buffer.from(line))))).toEqual(lines);
  expect(shownLines(cardsOf(lines.map((line) => Buffer.from(`${line}\r\n`))))).toEqual(lines);
});

test('any bytes give rows of 80 that hold all of the text', () => {
  const bytes = fc.uint8Array({ minLength: 3200, maxLength: 3200 });
  const encodings = fc.constantFrom('ebcdic', 'ascii', 'utf-8', 'windows-1251');
  const property = fc.property(bytes, encodings, (header, encoding) => {
    const rows = textLines(header, encoding);
    expect(new Set(rows.map((row) => [...row].length))).toEqual(new Set([80]));
    expect(rows.join('').replace(/\s/g, '')).toBe(decodeText(header, encoding).replace(/[\s\0]/g, ''));
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});

const RUSSIAN = ['C 1 Площадь Северная', 'C 2 Профиль №7'];
// As Python's cp1251 codec encodes them.
const RUSSIAN_1251 = cardsOf(
  ['43203120cfebeef9e0e4fc20d1e5e2e5f0ede0ff', '43203220cff0eef4e8ebfc20b937'].map((hex) =>
    Buffer.from(hex, 'hex'),
  ),
);
const RUSSIAN_UTF8 = cardsOf(RUSSIAN.map((line) => Buffer.from(line)));

test('UTF-8 and Windows-1251 are read in cards of 80 bytes', () => {
  expect(shownLines(RUSSIAN_UTF8, 'utf-8').slice(0, 2)).toEqual(RUSSIAN);
  expect(shownLines(RUSSIAN_1251, 'windows-1251').slice(0, 2)).toEqual(RUSSIAN);
});

test('a UTF-8 character across two cards stays whole', () => {
  const header = record(Buffer.from(`${'a'.repeat(79)}øb`), 0);
  expect(shownLines(header, 'utf-8').slice(0, 2)).toEqual(['a'.repeat(79), 'øb']);
});

test.each([
  ['EBCDIC', 'ascii', record(EBCDIC, 0x40), /looks like EBCDIC/],
  ['EBCDIC', 'utf-8', record(EBCDIC, 0x40), /looks like EBCDIC/],
  ['EBCDIC', 'windows-1251', record(EBCDIC, 0x20), /looks like EBCDIC/],
  ['ASCII', 'ebcdic', ascii('C 1 CLIENT'), /looks like ASCII/],
  ['UTF-8', 'ascii', RUSSIAN_UTF8, /another encoding/],
  ['Windows-1251', 'ebcdic', RUSSIAN_1251, /another encoding/],
  [
    'One Cyrillic word among many',
    'ascii',
    ascii(`${'C 1 CLIENT '.repeat(50)}\xcf\xeb\xee\xf9`),
    /another encoding/,
  ],
  ['Windows-1251', 'utf-8', RUSSIAN_1251, /another encoding/],
])('%s read as %s is doubted', (_, encoding, bytes, doubt) => {
  expect(encodingDoubt(bytes, encoding)).toMatch(doubt);
});

test.each([
  ['ebcdic', record(EBCDIC, 0x40)],
  ['ascii', ascii('C 1 AZIMUTH OF THE INLINES 35°')],
  ['utf-8', ascii('C 1 CLIENT')],
  ['utf-8', RUSSIAN_UTF8],
  ['windows-1251', RUSSIAN_1251],
  ['ascii', ascii('', 0)],
])('text that reads as %s is not doubted', (encoding, bytes) => {
  expect(encodingDoubt(bytes, encoding)).toBeNull();
});
