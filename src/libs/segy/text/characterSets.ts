export type TextEncoding = 'ebcdic' | 'ascii';

export const ENCODING_NAMES: Record<TextEncoding, string> = { ebcdic: 'EBCDIC', ascii: 'ASCII' };

// Code page 037 from 40 upwards, except that AD and BD are brackets and 6A is a bar, as other pages in use have them.
const EBCDIC_FROM_40 = [
  '  âäàáãåçñ¢.<(+|&éêëèíîïìß!$*);¬',
  '-/ÂÄÀÁÃÅÇÑ|,%_>?øÉÊËÈÍÎÏÌ`:#@\'="',
  'Øabcdefghi«»ðýþ±°jklmnopqrªºæ¸Æ¤',
  'µ~stuvwxyz¡¿Ð[Þ®^£¥·©§¶¼½¾[]¯]´×',
  '{ABCDEFGHI-ôöòóõ}JKLMNOPQR¹ûüùúÿ',
  '\\÷STUVWXYZ²ÔÖÒÓÕ0123456789³ÛÜÙÚ ',
].join('');

const EBCDIC_CONTROLS: Record<number, string | undefined> = {
  0x05: '\t',
  0x0d: '\r',
  0x15: '\n',
  0x25: '\n',
};
const ASCII_CONTROLS: Record<number, string | undefined> = { 0x09: '\t', 0x0d: '\r', 0x0a: '\n' };

/** Stands for NUL and every other control byte that means nothing in text. */
const NOT_TEXT = '\0';

function ebcdicCharacter(byte: number): string {
  if (byte === 0xff) return NOT_TEXT;
  return byte < 0x40 ? (EBCDIC_CONTROLS[byte] ?? NOT_TEXT) : EBCDIC_FROM_40[byte - 0x40];
}

function asciiCharacter(byte: number): string {
  if (byte < 0x20 || (byte >= 0x7f && byte <= 0xa0)) return ASCII_CONTROLS[byte] ?? NOT_TEXT;
  // The upper half is read as Latin-1, whose soft hyphen would take no column.
  return byte === 0xad ? '-' : String.fromCharCode(byte);
}

const CHARACTERS: Record<TextEncoding, string[]> = {
  ebcdic: Array.from({ length: 256 }, (_, byte) => ebcdicCharacter(byte)),
  ascii: Array.from({ length: 256 }, (_, byte) => asciiCharacter(byte)),
};

/** One character for each byte. */
export function decodeText(bytes: Uint8Array, encoding: TextEncoding): string {
  const characters = CHARACTERS[encoding];
  return Array.from(bytes, (byte) => characters[byte]).join('');
}
