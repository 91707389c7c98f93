import { KEYS, listKeys, type Survey } from '@/src/libs/geometry';
import { listWords } from '@/src/utils/words';

import { type Check, unnumbered, verdict } from '../Check';

/** What two traces must share, besides their numbers, to be duplicates. */
function alsoShared({ toldApartBy }: Survey): string[] {
  const nouns = { offset: 'offset', sourceX: 'source', receiverX: 'receiver' };
  return Object.entries(nouns).flatMap(([column, noun]) =>
    toldApartBy.some((one) => one === column) ? noun : [],
  );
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
    summary: 'Traces that claim the same bin, CDP or channel.',
    tags: ['duplicates', 'repeated'],
    tests: `
Fails when traces share their numbers: inline and crossline in a volume, the CDP or ping along a line, or record and
channel in shots. The count is of every trace involved, so one repeated trace counts 2.

[Gathers](inline-crossline-fold) have several traces in a bin by design. There a duplicate also repeats the offset, the
source, the receiver and the identification code. Nor are traces of a stack duplicates if they have real sources and
receivers that differ.

In shots, the components of a receiver may share a channel if their identification codes differ. Where each cable or
node counts its own channels, a duplicate also repeats the receiver.`,
    causes: [
      'Parts that overlap were merged, or a line or a record was written twice.',
      'The mapping reads a field that does not change from trace to trace.',
      'The file holds gathers with no offsets, or several volumes one after another.',
    ],
    remedy: `
If nearly every trace is listed, check the kind of data and the [byte mapping](byte-mapping) first. If only a few are,
compare them in the display and query the delivery: a program that loads it may keep either trace, or refuse the file.`,
  },
  rule({ survey, repeats }) {
    if (!survey.keys) return unnumbered(survey);
    const also = alsoShared(survey);
    const shared = listWords([...listKeys(survey.keys).map((key) => KEYS[key].noun), ...also]);
    const sound = verdict('pass', `No two traces have the same ${shared}.`);
    if (!repeats) return sound;
    return {
      columns: repeats.columns,
      visit: repeats.pickFrom,
      conclude({ count, who, details }) {
        if (count === 0) return sound;
        const [place] = (count === 2 && survey.numbering && details.groups) || [];
        const fault = place
          ? `2 traces share ${place}${also.length > 0 ? `, with the same ${listWords(also)}` : ''}. One was`
          : `${who} share their ${shared} with another. They were`;
        const cause =
          count > Math.max(2, survey.dataTraces / 2)
            ? 'written twice, or lack the offsets or numbers that would tell them apart. Check the byte mapping first.'
            : 'written twice or misnumbered, and a loader may keep either.';
        return verdict('fail', `${fault} probably ${cause}`, details);
      },
    };
  },
};
