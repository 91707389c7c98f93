import { decodeText, ENCODING_NAMES, type TextEncoding } from './characterSets';
import { countMatches, detectEncoding } from './detectEncoding';

/** Words that stand a space apart. Neither padding nor text in a wrong encoding has them. */
const wordGaps = (text: string): number => countMatches(text, /[^\s\0] [^\s\0]/g);

/** Why a text record may be garbled in this encoding, in words for the user, or null. */
export function encodingDoubt(record: Uint8Array, encoding: TextEncoding): string | null {
  const text = decodeText(record, encoding);
  const detected = detectEncoding(record);
  if (wordGaps(decodeText(record, detected)) > wordGaps(text))
    return `This text looks like ${ENCODING_NAMES[detected]}.`;

  // A degree sign or an accent is no fault, but a run of them is.
  const garbled = encoding === 'ebcdic' || encoding === 'ascii' ? /[\xa1-\xff]{3}/ : /\ufffd/;
  return garbled.test(text) ? 'This text may be in another encoding.' : null;
}
