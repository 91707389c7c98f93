/** At most `most` characters, cut from the middle: long file names tend to differ only at their ends. */
export function shortenMiddle(text: string, most: number): string {
  const characters = Array.from(text);
  if (characters.length <= most) return text;
  const half = Math.floor((most - 1) / 2);
  return `${characters.slice(0, half).join('')}…${characters.slice(half + 1 - most).join('')}`;
}
