export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "a", "a and b", "a, b and c". */
export function listWords(words: string[]): string {
  return words.length > 1
    ? `${words.slice(0, -1).join(', ')} and ${words[words.length - 1]}`
    : words.join('');
}

/** "a, b, c and 7 more". */
export function listSome(words: string[], most: number = 3): string {
  return listWords(
    words.length > most + 1 ? [...words.slice(0, most), `${words.length - most} more`] : words,
  );
}
