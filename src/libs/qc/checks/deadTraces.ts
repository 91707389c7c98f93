import { isDead } from '@/src/libs/geometry';
import { selectByValue } from '@/src/utils/selectIndexes';

import { affecting, type Check, NO_TRACES, verdict } from '../Check';
import { agreeing, whereAre } from '../whereAre';

export const deadTraces: Check = async ({ inventory, survey }, job) => {
  if (inventory.count === 0) return NO_TRACES;
  const dead = await selectByValue(job, inventory.traceId, isDead);
  if (dead.length === 0) return verdict('pass', 'No trace is marked dead at bytes 29–30.');
  const message = `${whereAre(dead, inventory, survey)} ${agreeing(dead, 'is', 'are')} marked dead or dummy at bytes 29–30: killed in editing, or padding to fill the grid.`;
  return verdict('warn', message, affecting(dead));
};
