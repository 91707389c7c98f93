import { shortenMiddle } from '@/src/utils/shortenMiddle';

/** Characters kept before the first difference. */
const LEAD = 5;

/** Cuts a name to `most` characters. It keeps the end, and the place where the name first differs from `other`. */
export function shorten(text: string, most: number, other: string): string {
  const shared = text.split('').findIndex((character, index) => character !== other[index]);
  const from = Math.min((shared < 0 ? text.length : shared) - LEAD, text.length - most + 1);
  return from > 0 ? `…${shortenMiddle(text.slice(from), most - 1)}` : shortenMiddle(text, most);
}
