/**
 * Holds an edit to `most` characters by shortening what it put in, so that a long paste into the middle of a
 * text never pushes out the text's own end.
 */
export function fitEdit(before: string, after: string, most: number): string {
  if (after.length <= most) return after;
  let head = 0;
  while (head < before.length && before[head] === after[head]) head++;
  let tail = 0;
  while (tail < before.length - head && before[before.length - 1 - tail] === after[after.length - 1 - tail])
    tail++;
  // Neither part may hold half of a character that takes two code units.
  const start = after.slice(0, most - tail).replace(/[\uD800-\uDBFF]$/, '');
  return start + after.slice(after.length - tail).replace(/^[\uDC00-\uDFFF]/, '');
}
