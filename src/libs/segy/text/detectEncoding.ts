import { decodeText, type StandardEncoding } from './characterSets';

const ENCODINGS: StandardEncoding[] = ['ebcdic', 'ascii'];
const COMMENT_CARD = /^C[ -~]{79}$/;
const BYTES_JUDGED = 480;

export function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

export function detectEncoding(bytes: Uint8Array): StandardEncoding {
  // A clean first card settles it, since the later lines can be junk.
  const byCard = ENCODINGS.find((encoding) => COMMENT_CARD.test(decodeText(bytes.subarray(0, 80), encoding)));
  if (byCard) return byCard;
  // Words before spaces: some writers pad with the other encoding's space.
  const evidence = (text: string): number =>
    countMatches(text, /[a-z0-9]/gi) + countMatches(text, / /g) / 1000;
  return evidence(decodeText(bytes, 'ascii')) > evidence(decodeText(bytes, 'ebcdic')) ? 'ascii' : 'ebcdic';
}

/** The bytes as text, in whichever encoding suits them. */
export function decodeDetected(bytes: Uint8Array): string {
  return decodeText(bytes, detectEncoding(bytes));
}

/** Tells a text record from trace headers and samples, which are never nearly all printable. */
export function looksLikeText(bytes: Uint8Array): boolean {
  return ENCODINGS.some((encoding) => {
    const text = decodeText(bytes.subarray(0, BYTES_JUDGED), encoding);
    const opensStanza = /^\s*\(\([ -~]{3,}\)\)/.test(text);
    return opensStanza || (text.length > 0 && text.replace(/[ -~\t\r\n]+/g, '').length <= 0.03 * text.length);
  });
}
