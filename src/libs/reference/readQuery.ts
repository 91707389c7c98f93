/** Words that make a question of a subject, and say nothing of the subject. */
const FILLER = new Set(
  `a about an and are at be can could define definition did do does explain for from has have how i in is it
  me mean meaning means my of on or please s should stand stands tell that the this to was what whats when
  where which who why with you`.split(/\s+/),
);

const SPAN = String.raw`(\d+)(?:\s*[-–]\s*(\d*))?`;
const NAMED_BYTES = new RegExp(String.raw`\bbytes?\s*${SPAN}`, 'i');
const BARE_BYTES = new RegExp(String.raw`^\W*${SPAN}\W*$`, 'i');

export const isFiller = (word: string): boolean => FILLER.has(word.toLowerCase());

export const ungrouped = (text: string): string => text.replace(/(\d),(?=\d{3})/g, '$1');

/** The bytes that a query asks about: a number or range that it calls bytes, or that is all its subject. */
export function bytesAskedIn(query: string): { first: number; last: number } | null {
  const text = ungrouped(query).replace(/(\d)\s+to\s+(?=\d)/i, '$1-');
  const subject = text.replace(/[a-z]+/gi, (word) => (isFiller(word) ? '' : word));
  const [, first, last] = NAMED_BYTES.exec(text) ?? BARE_BYTES.exec(subject) ?? [];
  return first ? { first: Number(first), last: Math.max(Number(first), Number(last || 0)) } : null;
}
