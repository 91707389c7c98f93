import { sum } from 'd3-array';

import {
  alongLine,
  isGrid,
  KEYS,
  type LostChannels,
  MOST_LISTED,
  type Places,
  span,
  type Survey,
} from '@/src/libs/geometry';
import { countOf, formatCount } from '@/src/utils/formatNumber';

import { type Check, unnumbered, verdict } from '../Check';
import { capitalised, listSome } from '../describePlaces';

const MOST_SENTENCES = 4;

/** The noun for the numbers of a single line, or null for a grid. */
function nounAlong({ numbering }: Survey): string | null {
  const key = numbering && !isGrid(numbering) && alongLine(numbering).key;
  return key ? KEYS[key].noun : null;
}

/** A sentence for each run of records that lack the same, and one for the channels that none has. */
function describeLost({ records, recordCount, channels }: LostChannels, step: number): string[] {
  const shown = records.slice(0, records.length > MOST_SENTENCES ? MOST_SENTENCES - 1 : MOST_SENTENCES);
  const more = recordCount - sum(shown, ({ record, last }) => (last - record) / step + 1);
  const absent = channels.map((channel) => `channel ${channel}`);
  return [
    ...shown.map(({ record, last, channels: held, expected }) => {
      const which = capitalised(span('record', record, last));
      if (held === 0) return `${which} ${record === last ? 'is' : 'are'} missing.`;
      return `${which} ${record === last ? 'has' : 'have'} ${formatCount(held)} of ${countOf(expected, 'channel')}.`;
    }),
    more > 0 && `${countOf(more, 'more record')} lack channels or are missing.`,
    absent.length > 0 && `No record has ${listSome(absent, 'others')}.`,
  ].filter((sentence) => sentence !== false);
}

/** `noun` is that of a single line's numbers. */
function describeHoles({ count, groups }: Places, noun: string | null): string {
  if (count === 0) return 'The survey has no holes.';
  const where = listSome(groups);
  let fault = `${countOf(count, 'cell')} inside the survey ${count === 1 ? 'is' : 'are'} empty (${where})`;
  if (noun)
    fault =
      count === 1
        ? `${capitalised(where)} is missing`
        : `${countOf(count, noun)} are missing (${where.replaceAll(`${noun}s `, '').replaceAll(`${noun} `, '')})`;
  return `${fault}: dropped, or never recorded.`;
}

export const ilXlGaps: Check<'headers'> = {
  id: 'ilXlGaps',
  reads: 'headers',
  title: 'Missing grid cells',
  wordsFor(survey) {
    if (survey.kind === 'shots') return { title: 'Missing records and channels' };
    const noun = nounAlong(survey);
    if (noun && survey.numbering!.binCount > 1) return { title: `Missing ${noun}s`, unit: noun };
    return survey.kind === 'line' || survey.kind === 'unknown'
      ? { title: 'Missing traces' }
      : { unit: 'cell' };
  },
  explanation: {
    summary: 'Bins within the line ranges that have no trace.',
    tags: ['gaps', 'holes', 'missing lines', 'coverage', 'ragged outline'],
    tests: `
Warns for cells of the [grid](inline-crossline-fold) that hold no trace, and counts cells, not traces. It
uses the file’s own line steps, so a file of every second inline has no gaps.

The finding tells holes (enclosed cells and absent lines) from cells outside a ragged outline. Where the scan
stopped at its bound, cells beyond it do not count, and a file that is not sorted by line is not checked.`,
    causes: [
      'The survey is not a rectangle. This is normal.',
      'An obstacle, such as a platform or a village, left a hole.',
      'Lines were lost in an export, or the file was cut short.',
      'A wrong line number in one trace stretched the ranges.',
    ],
    remedy: `
Compare the grid plot with the coverage map that came with the delivery. Query holes that it does not show,
and any whole line that is absent.`,
  },
  rule({ survey, gaps }) {
    const { numbering } = survey;
    if (!numbering) return unnumbered(survey);
    if (!gaps)
      return verdict(
        'skipped',
        'The traces are not in order, so a gap may be filled in the part not yet read.',
      );
    const { holes, outside, outsideCells, lost } = gaps;
    const noun = nounAlong(survey);
    if (holes.count + outside === 0) {
      if (lost?.isPatchChanging) {
        const message =
          'No record is missing. The number of channels goes up and down, as with a 3D patch, so hold it against the observer’s log.';
        return verdict('pass', message);
      }
      if (lost) return verdict('pass', 'No record is missing, and none lacks channels.');
      return verdict('pass', noun ? `No ${noun} is missing.` : 'Every cell of the grid has a trace.');
    }

    const sentences = lost ? describeLost(lost, numbering.rows.step) : [describeHoles(holes, noun)];
    if (outside > 0) {
      const cells = `${countOf(outside, 'empty cell')} ${outside === 1 ? 'lies' : 'lie'}`;
      sentences.push(
        `${cells} outside its ragged outline, which is usual where a survey is not a rectangle.`,
      );
    }
    return verdict('warn', sentences.join(' '), {
      count: holes.count + outside,
      cells: [...holes.listed.map(({ cell }) => cell!), ...outsideCells].slice(0, MOST_LISTED),
      groups: holes.groups,
    });
  },
};
