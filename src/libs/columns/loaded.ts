import { LRUCache } from 'lru-cache';

/** Columns in memory, under one ceiling for all files. It holds every changing column of a file at the inventory bound. */
export const loaded = new LRUCache<string, Float64Array>({
  maxSize: 40_000_000,
  sizeCalculation: (values) => values.byteLength + 100,
});

/** A pass over more rows than this would only push out what it loaded, so it keeps nothing. */
export const KEPT_ROWS = 250_000;
