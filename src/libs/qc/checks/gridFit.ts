import { cellPosition, findStrays, formatDistance, type GridTransform } from '@/src/libs/geometry';
import { TRACE_FIELDS } from '@/src/libs/segy';

import {
  affecting,
  affectingAll,
  type Check,
  type CheckInput,
  NO_GRID,
  NO_LINE_NUMBERS,
  type Verdict,
  verdict,
} from '../Check';
import { agreeing, whereAre } from '../whereAre';

function withoutGrid({ survey, traces, mapping }: CheckInput): Verdict {
  if (survey.numbering?.shape === 'line') return verdict('skipped', 'A single line has no grid to fit.');
  if (!survey.layers.includes('cdp'))
    return verdict('skipped', 'There are no coordinates at the mapped bytes.');
  if (survey.possiblyUnassigned.coordinates) {
    return verdict('skipped', 'X and Y fit no grid, and in revision 0 their bytes are possibly unassigned.');
  }
  if (
    mapping.inline.startByte === TRACE_FIELDS.record.start &&
    mapping.crossline.startByte === TRACE_FIELDS.channel.start
  ) {
    return verdict('skipped', 'Field records and channels need not lie on a grid, and these do not.');
  }
  const message =
    'X and Y follow no regular grid with the line numbers. They may be mapped to the wrong bytes, or the file may hold separate 2D lines.';
  return verdict('warn', message, affectingAll(traces, traces));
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
  if (!survey.grid) return withoutGrid(input);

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
      : `${agreeing(strays, '', 'up to ')}${miss} from its centre`;
  const message = `${whereAre(strays, traces, survey)} ${agreeing(strays, 'lies outside its', 'lie outside their')} own bin, ${howFar}. Suspect a mistyped coordinate, a wrong scalar or a misnumbered line.`;
  return verdict('warn', message, affecting(strays, traces));
};
