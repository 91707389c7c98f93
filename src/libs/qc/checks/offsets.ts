import { positionsOf, samplePositioned } from '@/src/libs/geometry';
import { isConstant } from '@/src/utils/isConstant';
import { formatMeasure } from '@/src/utils/formatNumber';
import { selectIndexes } from '@/src/utils/selectIndexes';

import { affecting, type Check, NO_TRACES, verdict } from '../Check';
import { agreeing, whereAre } from '../whereAre';

const TOLERANCE_UNITS = 2;
const TOLERANCE_SHARE = 0.02;

export const offsets: Check = async ({ survey, traces }, job) => {
  const { layers, coordinates } = survey;
  if (traces.count === 0) return NO_TRACES;
  const hasBoth = (trace: number): boolean =>
    Boolean(
      (traces.sourceX[trace] || traces.sourceY[trace]) &&
      (traces.receiverX[trace] || traces.receiverY[trace]),
    );
  const isComparable =
    layers.includes('source') &&
    layers.includes('receiver') &&
    samplePositioned(positionsOf(traces, 'receiver'), 256).some(hasBoth);
  if (!isComparable) return verdict('skipped', 'It needs traces with both a source and a receiver position.');
  if (coordinates.kind !== 'length') return verdict('skipped', 'The positions are angles, not lengths.');
  if (traces.offset[0] === 0 && isConstant(traces.offset))
    return verdict('skipped', 'No trace has an offset.');

  const wrong = await selectIndexes(job, traces.count, (from, to, selected) => {
    const { offset, sourceX, sourceY, receiverX, receiverY } = traces;
    for (let trace = from; trace < to; trace++) {
      const east = receiverX[trace] - sourceX[trace];
      const north = receiverY[trace] - sourceY[trace];
      const squared = east * east + north * north;
      let stated = offset[trace];
      if (stated < 0) stated = -stated;
      // Compared as squares, since a call to Math.sqrt would cost as much as all the rest.
      const longest = stated + TOLERANCE_UNITS;
      const shortest = stated - TOLERANCE_UNITS;
      const isFar = squared > longest * longest && squared * (1 - TOLERANCE_SHARE) ** 2 > stated * stated;
      const isNear =
        shortest > 0 &&
        squared < shortest * shortest &&
        squared * (1 + TOLERANCE_SHARE) ** 2 < stated * stated;
      if ((isFar || isNear) && hasBoth(trace)) selected.push(trace);
    }
  });
  if (wrong.length === 0)
    return verdict('pass', 'Every offset matches the distance from source to receiver.');

  const [first] = wrong;
  const distance = Math.hypot(
    traces.receiverX[first] - traces.sourceX[first],
    traces.receiverY[first] - traces.sourceY[first],
  );
  const example = `${agreeing(wrong, 'it', 'the first')} states ${formatMeasure(traces.offset[first])} for ${formatMeasure(distance, 1)}`;
  const message = `${whereAre(wrong, traces, survey)} ${agreeing(wrong, 'has', 'have')} an offset that is not the distance from source to receiver: ${example}. Suspect nominal offsets, mixed units or a wrong scalar.`;
  return verdict('warn', message, affecting(wrong, traces));
};
