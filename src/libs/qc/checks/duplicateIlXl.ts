import { findDuplicates } from '@/src/libs/geometry';

import { affecting, type Check, NO_LINE_NUMBERS, verdict } from '../Check';
import { whereAre } from '../whereAre';

export const duplicateIlXl: Check = async ({ survey, traces, bins }, job) => {
  if (!bins || !survey.numbering) return NO_LINE_NUMBERS;
  const { isGathers } = survey.numbering;
  const duplicates = await findDuplicates(traces, bins, isGathers, job);
  const repeated = isGathers ? 'bin, offset, source and receiver' : 'inline and crossline';
  const reading = isGathers ? 'Read as gathers, since most bins hold several offsets. ' : '';
  if (duplicates.length === 0) return verdict('pass', `${reading}No two traces have the same ${repeated}.`);

  const cause =
    duplicates.length > traces.count / 2
      ? 'The data may have been written twice, be gathers without offsets, or be numbered at other bytes.'
      : 'They were probably written twice or misnumbered; a loader would keep only one of each.';
  const message = `${reading}${whereAre(duplicates, traces, survey)} have the same ${repeated} as ${duplicates.length === 2 ? 'each other' : 'another'}. ${cause}`;
  return verdict('fail', message, affecting(duplicates, traces));
};
