import { useCallback, useState } from 'react';

import { useTask } from '@/src/components/shared';
import type { Inventory } from '@/src/libs/segy';
import { parseWholeNumber } from '@/src/utils/parseWholeNumber';
import { selectByValue } from '@/src/utils/selectIndexes';

export interface InlineRange {
  from: string;
  to: string;
}

export const EVERY_INLINE: InlineRange = { from: '', to: '' };

export interface InlineFilter {
  range: InlineRange;
  setRange(range: InlineRange): void;
  problem?: string;
  /** The traces in the range, or null for all. */
  traces: number[] | null;
}

export function useInlineFilter({ inline }: Inventory): InlineFilter {
  const [range, setRange] = useState(EVERY_INLINE);
  const [traces, setTraces] = useState<number[] | null>(null);
  // A lone minus is a number half typed, not a mistake.
  const boundOf = (text: string, open: number): number =>
    /^\s*-?\s*$/.test(text) ? open : parseWholeNumber(text);
  const [from, to] = [boundOf(range.from, -Infinity), boundOf(range.to, Infinity)];
  const isNumeric = !Number.isNaN(from) && !Number.isNaN(to);

  // The rows are kept until the next are ready, so that the table does not blink with each key.
  useTask(
    useCallback(
      async (job) => {
        const isOpen = !isNumeric || (from === -Infinity && to === Infinity);
        setTraces(isOpen ? null : await selectByValue(job, inline, (value) => value >= from && value <= to));
      },
      [inline, isNumeric, from, to],
    ),
  );

  const problem = !isNumeric
    ? 'Inlines are whole numbers.'
    : from > to
      ? 'The first inline is above the last.'
      : undefined;
  return { range, setRange, problem, traces };
}
