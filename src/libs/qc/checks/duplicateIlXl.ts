import { KEYS, listKeys, type Survey } from '@/src/libs/geometry';

import { type Check, unnumbered, verdict } from '../Check';

/** What two traces must share to be duplicates. */
function shared({ keys, toldApartBy }: Survey): string {
  const parts = listKeys(keys).map((key) => KEYS[key].noun);
  if (toldApartBy.includes('offset')) parts.push('offset');
  if (toldApartBy.includes('sourceX')) parts.push('source', 'receiver');
  return parts.join(', ').replace(/, ([^,]*)$/, ' and $1');
}

export const duplicateIlXl: Check<'headers'> = {
  id: 'duplicateIlXl',
  reads: 'headers',
  title: 'Duplicate inline/crossline',
  wordsFor({ kind, keys }) {
    if (kind === 'gathers' || (kind !== 'volume' && !keys)) return { title: 'Duplicate traces' };
    return keys && keys.rows !== 'inline' ? { title: `Duplicate ${KEYS[keys.columns].noun}s` } : {};
  },
  evidence: () => ['offset'],
  explanation: {
    summary: 'Traces that claim the same place in the grid.',
    tags: ['duplicates', 'repeated'],
    tests: `
Fails when traces share an inline and a crossline. The count is of every trace involved, so one repeated
trace counts 2.

[Gathers](inline-crossline-fold) have several traces in a bin by design. A file is read as gathers when it
has more than two traces and most of its bins hold several at different offsets. A duplicate is then a trace
that also repeats the offset, the source and receiver positions and the identification code.`,
    causes: [
      'Parts that overlap were merged, or a line was written twice.',
      'The mapping reads a field that does not change from trace to trace.',
      'The file holds gathers with no offsets, or several volumes one after another.',
    ],
    remedy: `
If nearly every trace is listed, check the [byte mapping](byte-mapping) first. If only a few are, compare
them in the display and query the delivery: a program that loads it may keep either trace, or refuse the
file.`,
  },
  rule({ survey, repeats }) {
    if (!survey.keys) return unnumbered(survey);
    const sound = verdict('pass', `No two traces have the same ${shared(survey)}.`);
    if (!repeats) return sound;
    return {
      columns: repeats.columns,
      visit: repeats.pickFrom,
      conclude({ count, who, details }) {
        const cause =
          count > Math.max(2, survey.dataTraces / 2)
            ? 'The data may have been written twice, be gathers without offsets, or be numbered at other bytes.'
            : 'They were probably written twice or misnumbered; a loader would keep only one of each.';
        const message = `${who} have the same ${shared(survey)} as ${count === 2 ? 'each other' : 'another'}. ${cause}`;
        return count > 0 ? verdict('fail', message, details) : sound;
      },
    };
  },
};
