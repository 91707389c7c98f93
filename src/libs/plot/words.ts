import { alongLine, type Cell, isGrid, KEYS, type Survey } from '@/src/libs/geometry';
import { formatValue } from '@/src/utils/formatNumber';

import type { MarkKind } from './Plot';

/** What the grid plot is called over its panel, and on its tab. */
export function gridNames({ kind, numbering }: Survey): { title: string; tab: string } {
  if (kind === 'shots') return { title: 'Record against channel', tab: 'Records' };
  const key = numbering && !isGrid(numbering) && alongLine(numbering).key;
  return key
    ? { title: `${KEYS[key].title}s along the line`, tab: `${KEYS[key].title}s` }
    : { title: 'Inline/crossline grid', tab: 'Grid' };
}

export function markLabel({ kind, numbering }: Survey, mark: MarkKind): string {
  const key = numbering && (kind === 'shots' ? 'channel' : !isGrid(numbering) && alongLine(numbering).key);
  const noun = key && KEYS[key].noun;
  return {
    dead: 'Dead',
    hole: noun ? `Missing ${noun}` : 'Hole',
    duplicate: noun && kind !== 'gathers' ? `Repeated ${noun}` : 'Duplicate',
    stray: kind === 'shots' ? 'Misplaced shot' : numbering && !key ? 'Outside its bin' : 'Off the line',
    jump: 'Jump',
    freeze: 'Frozen position',
    marked: 'This finding',
    markedGap: 'This finding',
  }[mark];
}

/** "inline 190, crossline 300", or "CDP 12". */
export function nameCell({ numbering }: Survey, cell: Cell): string {
  return [numbering?.rows.key, numbering?.columns.key]
    .flatMap((key, at) => (key ? [`${KEYS[key].noun} ${formatValue(cell[at])}`] : []))
    .join(', ');
}

/** Only traces that are sorted into bins have a fold. */
export const hasFold = ({ kind }: Survey): boolean => kind === 'volume' || kind === 'gathers';
