/** What one unit of the 24-bit fraction is worth, by an IBM float's first byte: its sign and its power of 16. */
export const IBM_UNITS = Float64Array.from(
  { length: 256 },
  (_, first) => (first < 128 ? 1 : -1) * 16 ** ((first & 127) - 70),
);

/** Exact, whether or not the word is normalised. */
export function ibmValue(word: number): number {
  return (word & 0xffffff) * IBM_UNITS[word >>> 24];
}
