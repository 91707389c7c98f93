import { decodeText, type TextEncoding } from './characterSets';

const TEXT_ROWS = 40;
const TEXT_COLUMNS = 80;

function cards(text: string): string[] {
  return text.match(/[^]{1,80}/g) ?? [''];
}

function blankControls(text: string): string {
  return text.replace(/[\0\t\r\n]/g, ' ');
}

/** The lines of a header that was typed with line breaks instead of being padded to cards, if it was. */
function brokenLines(text: string): string[] | null {
  const lines = text.split(/\r?\n/).map((line) => blankControls(line).trimEnd());
  while (lines[lines.length - 1] === '') lines.pop();
  const fits =
    lines.length > 2 && lines.length <= TEXT_ROWS && lines.every((line) => line.length <= TEXT_COLUMNS);
  return fits ? lines : null;
}

/** A 3,200-byte text record as 40 lines of exactly 80 characters. */
export function textLines(record: Uint8Array, encoding: TextEncoding): string[] {
  const text = decodeText(record, encoding);
  const lines = brokenLines(text) ?? cards(blankControls(text));
  return Array.from({ length: TEXT_ROWS }, (_, row) => (lines[row] ?? '').padEnd(TEXT_COLUMNS));
}
