import { ascending } from 'd3-array';

const keyOf = (name: string): string =>
  name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(20, '0'));

/** Orders as people count: "line 9" comes before "line 10". */
export function byName(a: { name: string }, b: { name: string }): number {
  return ascending(keyOf(a.name), keyOf(b.name));
}
