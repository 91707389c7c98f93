import { ascending, quantileSorted } from 'd3-array';

/**
 * Undefined for no items. NaN is left out.
 * d3's own `quantile` fills a typed array from a generator, which Hermes leaves empty.
 */
export function quantile<Item>(
  items: Item[],
  share: number,
  valueOf: (item: Item) => number,
): number | undefined {
  const values = items.map(valueOf).filter((value) => !Number.isNaN(value));
  return quantileSorted(values.sort(ascending), share);
}

export function median<Item>(items: Item[], valueOf: (item: Item) => number): number | undefined {
  return quantile(items, 0.5, valueOf);
}
