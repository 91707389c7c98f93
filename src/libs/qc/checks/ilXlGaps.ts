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
import { capitalise } from '@/src/utils/words';

import { type Check, unnumbered, verdict } from '../Check';
import { listSome } from '../describePlaces';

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
      const which = capitalise(span('record', record, last));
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
        ? `${capitalise(where)} is missing`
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
    summary: 'Bins, CDPs, records or channels that have no trace.',
    tags: ['gaps', 'holes', 'missing lines', 'coverage', 'ragged outline', 'lost record'],
    tests: `
Warns for numbers within the file’s ranges that have no trace. It uses the file’s own steps, so a file of every second
inline has no gaps.

On a [grid](inline-crossline-fold), an empty cell is a hole if it has traces on both sides along either line, or if its
whole line is absent. Other empty cells lie outside a ragged outline. Along a line, it names the missing CDPs or pings.

In shots, it names the records that are missing or lack channels. None of these is a fault: a spread that rolls on or
off, a step in the channel numbers from one cable to the next, and record numbers that start afresh at a round hundred.
Where the number of channels keeps going up and down, as with a 3D patch, a record that stops short cannot be told.

If only part of the file was read, the rest does not count, and a file that is not in order is not checked.`,
    causes: [
      'The survey is not a rectangle. This is normal.',
      'An obstacle, such as a platform or a village, left a hole.',
      'Misfires, test records or bad channels were edited out.',
      'Lines were lost in an export, or the file was cut short.',
      'A [misnumbered trace](check-lineNumbers) left its own place empty.',
    ],
    remedy: `
Compare the plot with the coverage map or the observer’s log that came with the delivery. Query gaps that they do not
show, and any whole line that is absent.`,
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
