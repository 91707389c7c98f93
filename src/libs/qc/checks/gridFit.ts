import { cellPosition, findStrays, formatDistance, type GridTransform } from '@/src/libs/geometry';
import type { Job } from '@/src/utils/job';
import { selectIndexes } from '@/src/utils/selectIndexes';

import {
  affecting,
  type Check,
  type CheckInput,
  NO_GRID,
  NO_LINE_NUMBERS,
  type Verdict,
  verdict,
} from '../Check';
import { agreeing, whereAre } from '../whereAre';

async function withoutGrid({ survey, traces }: CheckInput, job: Job): Promise<Verdict> {
  const { numbering, layers, line, possiblyUnassigned, hasFloatBits } = survey;
  if (numbering?.shape === 'line' || line?.layer === 'cdp')
    return verdict('skipped', 'A single line has no grid to fit.');
  if (!layers.includes('cdp')) return verdict('skipped', 'There are no coordinates at the mapped bytes.');
  if (possiblyUnassigned.coordinates && !hasFloatBits) {
    return verdict('skipped', 'X and Y fit no grid, and in revision 0 their bytes are possibly unassigned.');
  }
  if (numbering?.isShots && !hasFloatBits) {
    return verdict('skipped', 'Field records and channels need not lie on a grid, and these do not.');
  }
  const positioned = await selectIndexes(job, traces.count, (from, to, selected) => {
    for (let trace = from; trace < to; trace++)
      if (traces.x[trace] !== 0 || traces.y[trace] !== 0) selected.push(trace);
  });
  const message = hasFloatBits
    ? 'X and Y are too large to be coordinates, and look like floats read as integers. IEEE floats can be mapped; IBM floats cannot.'
    : 'X and Y follow no regular grid with the line numbers. They may be mapped to the wrong bytes, or the file may hold separate 2D lines.';
  return verdict('warn', message, affecting(positioned, traces));
}

function furthestMiss({ placed }: CheckInput, transform: GridTransform, strays: number[]): number {
  return strays.reduce((furthest, trace) => {
    const [x, y] = cellPosition(transform, placed.inline[trace], placed.crossline[trace]);
    return Math.max(furthest, Math.hypot(placed.x[trace] - x, placed.y[trace] - y));
  }, 0);
}

const MOST_MEASURED = 2000;

export const gridFit: Check = async (input, job) => {
  const { survey, traces, placed, bins } = input;
  if (!bins) return NO_LINE_NUMBERS;
  if (survey.numbering?.shape === 'sparse') return NO_GRID;
  if (!survey.grid) return withoutGrid(input, job);

  const { transform } = survey.grid;
  const strays = await findStrays(placed, bins, transform, job);
  if (strays.length === 0)
    return verdict('pass', 'Every position lies within its own bin of the fitted grid.');
  const miss = formatDistance(
    furthestMiss(input, transform, strays.slice(0, MOST_MEASURED)),
    survey.coordinates,
  );
  const howFar =
    strays.length > MOST_MEASURED
      ? `some by ${miss}`
      : `${agreeing(strays, '', 'up to ')}${miss} from the centre`;
  const message = `${whereAre(strays, traces, survey)} ${agreeing(strays, 'lies outside its', 'lie outside their')} own bin, ${howFar}. Suspect a mistyped coordinate, a wrong scalar or a misnumbered line.`;
  return verdict('warn', message, affecting(strays, traces));
};
