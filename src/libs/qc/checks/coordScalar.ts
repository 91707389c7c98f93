import { isLegalScalar } from '@/src/libs/segy';
import { formatCount, formatValue } from '@/src/utils/formatNumber';
import { selectByValue } from '@/src/utils/selectIndexes';
import { commonest, tally } from '@/src/utils/tally';

import { affecting, type Check, NO_TRACES, verdict } from '../Check';
import { agreeing, extentAt, span, whereAre } from '../whereAre';

function effectOf(scalar: number): string {
  if (Math.abs(scalar) <= 1) return 'coordinates are used as stored';
  return `coordinates are ${scalar < 0 ? 'divided' : 'multiplied'} by ${formatCount(Math.abs(scalar))}`;
}

export const coordScalar: Check = async ({ survey, traces }, job) => {
  if (traces.count === 0) return NO_TRACES;
  const counts = await tally(job, traces.scalar);
  const usual = commonest(counts);
  if (counts.size === 1 && isLegalScalar(usual)) {
    return verdict('pass', `Every trace has scalar ${usual}: ${effectOf(usual)}.`);
  }

  const odd = await selectByValue(job, traces.scalar, (scalar) => scalar !== usual || !isLegalScalar(scalar));
  const found = `${whereAre(odd, traces, survey)} ${agreeing(odd, 'has', 'have')} ${span('scalar', ...extentAt(traces.scalar, odd))}`;
  const others = [...counts.keys()].filter((scalar) => scalar !== usual);
  const illegal = [usual, ...others].find((scalar) => !isLegalScalar(scalar));
  let why = `, where the rest have ${usual}. Each trace is scaled by its own, but a loader that takes one for the file would misplace these.`;
  if (illegal !== undefined) {
    why = `. ${formatValue(illegal)} is not a power of ten, so it is probably not a scalar, and ${effectOf(illegal)} in error.`;
  } else if ([usual, ...others].every((scalar) => Math.abs(scalar) <= 1)) {
    why = `, where the rest have ${usual}. Neither changes a coordinate, but the traces may come from different sources.`;
  }
  return verdict('warn', found + why, affecting(odd, traces));
};
