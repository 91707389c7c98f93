import { range } from 'd3-array';

import { decodePieces, type TextEncoding } from './characterSets';

const TEXT_ROWS = 40;
const TEXT_COLUMNS = 80;

/** Whether line breaks end the lines, rather than being strays among cards or standing before a card's padding. */
function isTyped(cards: string[]): boolean {
  const broken = cards.filter((card) => /[\r\n][\s\0]*[^\s\0]/.test(card)).length;
  const numbered = cards.slice(1).filter((card) => /^C[ \d]/.test(card)).length;
  return broken > numbered;
}

/** The lines of a text record as they were written: its 80-byte cards, or what its line breaks divide. */
export function plainText(record: Uint8Array, encoding: TextEncoding): string {
  const cards = decodePieces(
    range(0, record.length, TEXT_COLUMNS).map((start) => record.subarray(start, start + TEXT_COLUMNS)),
    encoding,
  );
  const lines = isTyped(cards) ? cards.join('').split(/\r\n?|\n/) : cards;
  return lines
    .map((line) => line.replace(/[\0\t\r\n]/g, ' ').trimEnd())
    .join('\n')
    .trimEnd();
}

/** A text record as at least 40 rows of exactly 80 characters. A longer line runs on in the next row. */
export function textLines(record: Uint8Array, encoding: TextEncoding): string[] {
  const rows = plainText(record, encoding)
    .split('\n')
    .flatMap((line) => {
      const characters = Array.from(line);
      return range(0, characters.length || 1, TEXT_COLUMNS).map((start) =>
        characters.slice(start, start + TEXT_COLUMNS),
      );
    });
  return range(Math.max(TEXT_ROWS, rows.length)).map((row) => {
    const characters = rows[row] ?? [];
    return characters.join('') + ' '.repeat(TEXT_COLUMNS - characters.length);
  });
}
