import '@kayahr/text-encoding/encodings/windows-1251';

import { TextDecoder } from '@kayahr/text-encoding/no-encodings';

/** The two that the standard allows, and that are told apart without the user. */
export type StandardEncoding = 'ebcdic' | 'ascii';
export type TextEncoding = StandardEncoding | 'utf-8' | 'windows-1251';

export const ENCODING_NAMES: Record<TextEncoding, string> = {
  ebcdic: 'EBCDIC',
  ascii: 'ASCII',
  'utf-8': 'UTF-8',
  'windows-1251': 'Windows-1251',
};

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

const CHARACTERS: Record<StandardEncoding, string[]> = {
  ebcdic: Array.from({ length: 256 }, (_, byte) => ebcdicCharacter(byte)),
  ascii: Array.from({ length: 256 }, (_, byte) => asciiCharacter(byte)),
};

/** Decodes a text piece by piece. A character that is cut in two goes to the piece that ends it. */
export function decodePieces(pieces: Uint8Array[], encoding: TextEncoding): string[] {
  if (encoding === 'ebcdic' || encoding === 'ascii') {
    const characters = CHARACTERS[encoding];
    return pieces.map((bytes) => Array.from(bytes, (byte) => characters[byte]).join(''));
  }
  const decoder = new TextDecoder(encoding);
  return pieces.map((bytes, index) =>
    decoder
      .decode(bytes, { stream: index < pieces.length - 1 })
      .replace(/[^ -~\xa1-\uffff]|\xad/g, (control) => asciiCharacter(control.charCodeAt(0))),
  );
}

/** One character for each byte, except in UTF-8. */
export function decodeText(bytes: Uint8Array, encoding: TextEncoding): string {
  return decodePieces([bytes], encoding)[0];
}
