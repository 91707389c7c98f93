import { formatCount, formatMeasure } from '@/src/utils/formatNumber';
import { selectIndexes } from '@/src/utils/selectIndexes';

import { affecting, type Check, NO_LINE_NUMBERS, verdict } from '../Check';
import { whereAre } from '../whereAre';

export const foldSpread: Check = async ({ survey, traces, bins }, job) => {
  if (!bins || !survey.numbering) return NO_LINE_NUMBERS;
  const { min, median, max } = survey.numbering.fold;
  if (min === max) return verdict('pass', `Every bin has fold ${formatCount(max)}.`);
  const compared = (relation: string): string =>
    `The largest fold, ${formatCount(max)}, is ${relation} twice the median of ${formatMeasure(median)}.`;
  if (max <= 2 * median) return verdict('pass', compared('within'));

  const crowded = await selectIndexes(job, traces.count, (from, to, selected) => {
    const { fold, binOfTrace } = bins;
    for (let trace = from; trace < to; trace++)
      if (fold[binOfTrace[trace]] > 2 * median) selected.push(trace);
  });
  const where = `${whereAre(crowded, traces, survey)} lie in such bins, as happens with infill, repeated shots or wrong binning.`;
  return verdict('warn', `${compared('more than')} ${where}`, affecting(crowded, traces));
};
