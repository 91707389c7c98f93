import { isAuxiliary } from '@/src/libs/geometry';
import { selectIndexes } from '@/src/utils/selectIndexes';

import { affecting, affectingAll, type Check, NO_TRACES, verdict } from '../Check';
import { agreeing, whereAre } from '../whereAre';

export const coordZero: Check = async ({ survey, traces, inventory, mapping }, job) => {
  if (traces.count === 0) return NO_TRACES;
  const bytes = `bytes ${mapping.x.startByte} and ${mapping.y.startByte}`;
  if (!survey.layers.includes('cdp')) {
    const elsewhere =
      survey.layers.length > 0
        ? `The file does have ${survey.layers.join(' and ')} positions.`
        : 'Navigation was probably never merged into the headers.';
    return verdict(
      'warn',
      `X and Y at ${bytes} are zero in every trace. ${elsewhere}`,
      affectingAll(traces, traces),
    );
  }

  // Over the whole inventory, since traces without line numbers count here too.
  const unplaced = await selectIndexes(job, inventory.count, (from, to, selected) => {
    const { x, y, traceId } = inventory;
    for (let trace = from; trace < to; trace++) {
      if (x[trace] !== 0 || y[trace] !== 0) continue;
      if (survey.auxiliaryTraces === 0 || !isAuxiliary(traceId[trace])) selected.push(trace);
    }
  });
  if (unplaced.length === 0) {
    const doubt = survey.possiblyUnassigned.coordinates
      ? ' In revision 0 these bytes are possibly unassigned.'
      : '';
    return verdict('pass', `No trace has X and Y both zero at ${bytes}.${doubt}`);
  }
  const message = `${whereAre(unplaced, inventory, survey)} ${agreeing(unplaced, 'has', 'have')} X and Y both zero: probably padding, or navigation that was not merged.`;
  return verdict('warn', message, affecting(unplaced));
};
