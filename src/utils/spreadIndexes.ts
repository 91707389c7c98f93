export const GOLDEN_FRACTION = (Math.sqrt(5) - 1) / 2;

/**
 * Up to `most` rising indexes spread over `count` items. The spacing is uneven, so that the picks cannot all
 * fall on the same place in rows of any one length.
 */
export function spreadIndexes(count: number, most: number): number[] {
  if (count <= most) return Array.from({ length: count }, (_, index) => index);
  const startOf = (part: number): number => Math.floor((part * count) / most);
  return Array.from({ length: most }, (_, part) => {
    const width = startOf(part + 1) - startOf(part);
    return startOf(part) + Math.floor(((part * GOLDEN_FRACTION) % 1) * width);
  });
}
