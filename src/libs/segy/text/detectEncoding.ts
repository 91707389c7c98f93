import { decodeText, type TextEncoding } from './characterSets';

const COMMENT_CARD = /^C[ -~]{79}$/;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

export function detectEncoding(bytes: Uint8Array): TextEncoding {
  const ebcdic = decodeText(bytes, 'ebcdic');
  const ascii = decodeText(bytes, 'ascii');
  // A clean first card settles it, since the later lines can be junk.
  if (COMMENT_CARD.test(ebcdic.slice(0, 80))) return 'ebcdic';
  if (COMMENT_CARD.test(ascii.slice(0, 80))) return 'ascii';
  // Words before spaces: some writers pad with the other encoding's space.
  const evidence = (text: string): number =>
    countMatches(text, /[a-z0-9]/gi) + countMatches(text, / /g) / 1000;
  return evidence(ascii) > evidence(ebcdic) ? 'ascii' : 'ebcdic';
}

/** The bytes as text, in whichever encoding suits them. */
export function decodeDetected(bytes: Uint8Array): string {
  return decodeText(bytes, detectEncoding(bytes));
}

/** Tells a text record from trace headers and samples, which are never nearly all printable. */
export function looksLikeText(bytes: Uint8Array): boolean {
  const text = decodeDetected(bytes);
  const opensStanza = /^\s*\(\([ -~]{3,}\)\)/.test(text);
  return opensStanza || (text.length > 0 && countMatches(text, /[ -~\t\r\n]/g) >= 0.97 * text.length);
}
