import { useCallback, useState } from 'react';

import { useTask } from '@/src/components/shared';
import type { Inventory } from '@/src/libs/segy';
import { type NumberRule, readNumber } from '@/src/utils/readNumber';
import { selectByValue } from '@/src/utils/selectIndexes';

export interface InlineRange {
  from: string;
  to: string;
}

export const EVERY_INLINE: InlineRange = { from: '', to: '' };
export const INLINE_BOUND: NumberRule = { optional: true };

export interface InlineFilter {
  range: InlineRange;
  setRange(range: InlineRange): void;
  isReversed: boolean;
  /** The traces in the range, or null for all. */
  traces: number[] | null;
}

export function useInlineFilter({ inline }: Inventory): InlineFilter {
  const [range, setRange] = useState(EVERY_INLINE);
  const [traces, setTraces] = useState<number[] | null>(null);
  const from = readNumber(range.from, INLINE_BOUND).value ?? -Infinity;
  const to = readNumber(range.to, INLINE_BOUND).value ?? Infinity;

  // The rows are kept until the next are ready, so that the table does not blink with each key.
  useTask(
    useCallback(
      async (job) => {
        const isOpen = from === -Infinity && to === Infinity;
        setTraces(isOpen ? null : await selectByValue(job, inline, (value) => value >= from && value <= to));
      },
      [inline, from, to],
    ),
  );

  return { range, setRange, isReversed: from > to, traces };
}
