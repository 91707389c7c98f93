import { useState } from 'react';

import { type NumberRule, readNumber } from '@/src/utils/readNumber';

export interface InlineRange {
  from: string;
  to: string;
}

export const EVERY_INLINE: InlineRange = { from: '', to: '' };
export const INLINE_BOUND: NumberRule = { optional: true };

export interface InlineFilter {
  range: InlineRange;
  setRange(range: InlineRange): void;
  /** Infinite where nothing is typed. */
  bounds: { from: number; to: number };
}

export function useInlineFilter(): InlineFilter {
  const [range, setRange] = useState(EVERY_INLINE);
  const from = readNumber(range.from, INLINE_BOUND).value ?? -Infinity;
  const to = readNumber(range.to, INLINE_BOUND).value ?? Infinity;
  return { range, setRange, bounds: { from, to } };
}
