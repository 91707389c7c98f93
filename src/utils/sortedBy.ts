const DIGIT_BITS = 12;

/**
 * The items in rising order of their keys, which are whole, not negative and under 2^31. Ties keep their order. A radix
 * sort, since on Hermes `sort` with a comparison is several times slower.
 */
export function sortedBy(items: Int32Array, keys: ArrayLike<number>): Int32Array {
  const { length } = items;
  const mask = 2 ** DIGIT_BITS - 1;
  const digits = new Int32Array(length);
  for (let shift = 0, allBits = 1; shift < 31 && allBits >> shift > 0; shift += DIGIT_BITS) {
    const places = new Int32Array(mask + 1);
    for (let at = 0; at < length; at++) {
      const key = keys[items[at]];
      allBits |= key;
      places[(digits[at] = (key >> shift) & mask)]++;
    }
    for (let digit = 0, place = 0; digit <= mask; digit++) {
      const count = places[digit];
      places[digit] = place;
      place += count;
    }
    const sorted = new Int32Array(length);
    for (let at = 0; at < length; at++) sorted[places[digits[at]]++] = items[at];
    items = sorted;
  }
  return items;
}
