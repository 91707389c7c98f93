import { type Gaps, MOST_LISTED } from '@/src/libs/geometry';
import { extentOf } from '@/src/utils/extentOf';
import { countOf } from '@/src/utils/formatNumber';

import { type Check, NO_GRID, NO_LINE_NUMBERS, verdict } from '../Check';
import { span } from '../whereAre';

function describeHoles({ holes, holeCells, absentInlines, absentCrosslines }: Gaps): string {
  const [inlines, crosslines] = ['inline', 'crossline'].map((noun, axis) => {
    const { min, max } = extentOf(holeCells.map((cell) => cell[axis]));
    return span(noun, min, max);
  });
  const absent = [
    absentInlines > 0 && countOf(absentInlines, 'whole inline'),
    absentCrosslines > 0 && countOf(absentCrosslines, 'whole crossline'),
  ].filter(Boolean);
  const where = `${holes > holeCells.length ? 'the first within ' : ''}${inlines}, ${crosslines}`;
  const including = absent.length > 0 ? `, including ${absent.join(' and ')}` : '';
  return `${countOf(holes, 'hole')} inside the survey (${where})${including}: traces were dropped or never recorded.`;
}

export const ilXlGaps: Check = ({ survey, gaps }) => {
  if (!survey.numbering) return NO_LINE_NUMBERS;
  if (survey.numbering.shape === 'sparse') return NO_GRID;
  if (!gaps) {
    return verdict(
      'skipped',
      'The traces are not sorted by line, so an empty cell may be filled beyond the inventory bound.',
    );
  }
  const { holes, outside, holeCells, outsideCells } = gaps;
  if (holes + outside === 0) return verdict('pass', 'Every cell of the grid has a trace.');

  const ragged = `${countOf(outside, 'cell')} outside a ragged outline, which is usual where a survey is not a rectangle.`;
  const parts = [holes > 0 ? describeHoles(gaps) : 'No holes inside the survey.', outside > 0 && ragged];
  return verdict('warn', parts.filter(Boolean).join(' '), {
    count: holes + outside,
    cells: [...holeCells, ...outsideCells].slice(0, MOST_LISTED),
  });
};
