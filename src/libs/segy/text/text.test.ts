import { decodeText, detectEncoding, textLines } from '..';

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

test('there are always 40 lines of 80, with control bytes as spaces', () => {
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
