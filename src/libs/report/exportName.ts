import filenamify from 'filenamify/browser';

import { shortenMiddle } from '@/src/utils/shortenMiddle';

// At four bytes each, this leaves room for an ending within the 255 bytes of a file name. Cutting here also
// keeps filenamify from its own cutting, which needs the Intl.Segmenter that Hermes lacks.
const MOST_CHARACTERS = 50;

/** A name that is safe on any system, such as "line 7 report" for the file "line 7.sgy". */
export function exportName(fileName: string, ending: string): string {
  const stem = fileName.replace(/\.(se?gy|seg)$/i, '').replace(/^[.\s]+/, '');
  const short = shortenMiddle(stem, MOST_CHARACTERS);
  return filenamify(`${short} ${ending}`.trim(), { replacement: '_', maxLength: Infinity });
}
