import { AUXILIARY, cellCount, forEachPlaced, isDead, isGrid } from '@/src/libs/geometry';
import { countOf } from '@/src/utils/formatNumber';
import type { Job } from '@/src/utils/job';

import { affectingAll, type Check, type CheckInputs, NO_TRACES, verdict } from '../Check';
import { anyTrace } from '../samples/anyTrace';
import { withoutDead } from '../samples/Comparison';
import { findOutline, LIVE, ZERO } from '../samples/findOutline';

async function findLive(
  { traces, survey }: CheckInputs['samples'],
  job: Job,
): Promise<{ hasData: boolean; isPadding: ((cell: number) => boolean) | null }> {
  const { numbering, kind } = survey;
  const grid = numbering && kind !== 'shots' && isGrid(numbering) ? numbering : null;
  const held = new Uint8Array(grid ? cellCount(grid) : 0);
  let hasData = false;
  await forEachPlaced(traces, survey, ['peak', 'nonFinite'], job, (chunk, cells) => {
    const { peak, nonFinite, count } = chunk;
    for (let row = 0; row < count && !hasData; row++)
      hasData = cells[row] !== AUXILIARY && peak[row] + nonFinite[row] > 0;
    if (!grid) return;
    for (let row = 0, places = withoutDead(chunk, cells); row < count; row++) {
      const cell = places[row];
      if (cell >= 0 && held[cell] !== LIVE) held[cell] = peak[row] > 0 || nonFinite[row] > 0 ? LIVE : ZERO;
    }
  });
  const isOutside = grid && (await findOutline(held, grid.columns.count, job));
  return { hasData, isPadding: isOutside && ((cell) => cell >= 0 && isOutside(cell)) };
}

export const zeroTraces: Check<'samples'> = {
  id: 'zeroTraces',
  reads: 'samples',
  title: 'Zero traces',
  evidence: () => ['traceId', 'peak'],
  explanation: {
    summary: 'Traces that hold nothing but zeros, yet are not marked dead.',
    tags: ['empty', 'blank', 'padding', 'dead channel', 'samples'],
    tests: `
Warns for traces whose every sample is zero, unless bytes 29–30 mark them dead or auxiliary. Fails if the whole
file is like that.

Zero traces outside the ragged outline of a volume are padding: they pass, and are counted. A line of zeros
along the edge of a volume that is otherwise a full rectangle is reported, since it may have been lost.`,
    causes: [
      'A processing job failed on some lines, and zeros were written in their place.',
      'A channel was disconnected, or a shot misfired.',
      'Traces were killed or muted whole, without being marked dead.',
      'A transfer stopped early, and the rest of the file was filled with zeros.',
    ],
    remedy: `
Open the finding and see where they lie. A few at the ends of a line or at the far offsets of a gather usually come
from the mute. For any others, ask for the data again, or for the traces to be marked dead and listed in the report.`,
  },
  async rule(input, job) {
    const { survey, traces } = input;
    if (survey.traces === 0) return NO_TRACES;
    if (!(await anyTrace(traces, 'firstLive', (first) => first < 0, job.part(0, 0.1))))
      return verdict('pass', 'No trace is all zero.');

    const { hasData, isPadding } = await findLive(input, job);
    if (!hasData)
      return survey.isPartial
        ? verdict('warn', 'Every sample read so far is zero.', affectingAll(survey))
        : verdict('fail', 'Every sample is zero: the file holds no seismic data.', affectingAll(survey));

    let padding = 0;
    return {
      columns: ['firstLive'],
      visit({ firstLive, traceId, count }, cells, pick) {
        for (let row = 0; row < count; row++) {
          if (firstLive[row] >= 0 || cells[row] === AUXILIARY || isDead(traceId[row])) continue;
          if (isPadding?.(cells[row])) padding++;
          else pick(row);
        }
      },
      conclude({ count, who, verb, details }) {
        const padded = `${countOf(padding, 'zero trace')} outside the live outline ${padding === 1 ? 'is' : 'are'} padding.`;
        if (count === 0)
          return verdict('pass', padding > 0 ? padded : 'The only zero traces are marked dead or auxiliary.');
        const found = `${who} ${verb('holds', 'hold')} only zeros, and ${verb('is', 'are')} not marked dead at bytes 29–30.`;
        return verdict('warn', padding > 0 ? `${found} Another ${padded}` : found, details);
      },
    };
  },
};
