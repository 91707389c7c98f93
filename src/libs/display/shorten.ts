const LONGEST_END = 12;
/** Characters kept before the first difference. */
const LEAD = 5;

/** Cuts a name to `most` characters. It keeps the end, and the place where the name first differs from `other`. */
export function shorten(text: string, most: number, other = ''): string {
  if (text.length <= most) return text;
  const shared = text.split('').findIndex((character, index) => character !== other[index]);
  const from = Math.min((shared < 0 ? text.length : shared) - LEAD, text.length - most + 1);
  if (from > 0) return `…${shorten(text.slice(from), most - 1)}`;
  const end = Math.min(LONGEST_END, Math.floor(most / 3));
  return `${text.slice(0, most - end - 1)}…${text.slice(text.length - end)}`;
}
