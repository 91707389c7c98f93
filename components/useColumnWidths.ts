import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { cellPadding, rowPadding, type Column, type SizedColumn } from './DataTableRow';
import { monoAdvance, typography } from './theme';

interface Widths {
  sized: SizedColumn[];
  /** The least that shows every figure whole. Spare room is shared out; too little scrolls sideways. */
  width: number;
  widen(column: number, chars: number): void;
}

/** A heading wraps between its words, so a column is as wide as the longest, with room for a short one's capitals. */
function charsOf(heading: string): number {
  return Math.max(...heading.split(' ').map(({ length }) => (length < 5 ? length + 1 : length)));
}

export function useColumnWidths(columns: Column[], room: number): Widths {
  const charWidth = typography.monoSmall.fontSize * monoAdvance * useWindowDimensions().fontScale;
  const [longest, setLongest] = useState<Record<number, number>>({});
  const widen = useCallback((column: number, chars: number) => {
    setLongest((seen) => (seen[column] >= chars ? seen : { ...seen, [column]: chars }));
  }, []);

  return useMemo(() => {
    function fit(headingOf: (column: Column) => string, mayStack: boolean = false): Widths {
      const sized = columns.map((column, index) => {
        const [heading, chars] = [headingOf(column), Math.max(column.chars, longest[index] ?? 0)];
        const width = Math.ceil(Math.max(chars, charsOf(heading)) * charWidth) + 2 * cellPadding + 1;
        return { ...column, heading, chars, width, isStacked: mayStack && !!column.stacks };
      });
      sized.forEach((column, index) => {
        if (!column.isStacked) return;
        sized[index - 1].width = Math.max(sized[index - 1].width, column.width);
        column.width = 0;
      });
      return { sized, width: sized.reduce((sum, { width }) => sum + width, 2 * rowPadding), widen };
    }
    const short = ({ title, shortTitle }: Column): string => shortTitle ?? title;
    return [fit(({ title }) => title), fit(short)].find(({ width }) => width <= room) ?? fit(short, true);
  }, [columns, longest, charWidth, room, widen]);
}
