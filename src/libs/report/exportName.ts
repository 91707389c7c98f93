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

/** "line 7 Inline 103 2027-01-06 14.20.05.png", in the device's time, so that no two pictures are named alike. */
export function pictureName(fileName: string, subject: string, now: Date): string {
  const local = new Date(now.getTime() - 60_000 * now.getTimezoneOffset()).toISOString();
  return exportName(
    fileName,
    `${subject} ${local.slice(0, 10)} ${local.slice(11, 19).replace(/:/g, '.')}.png`,
  );
}
