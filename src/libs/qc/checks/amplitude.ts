import type { Chunk } from '@/src/libs/columns';
import { cellCount } from '@/src/libs/geometry';
import { formatCount } from '@/src/utils/formatNumber';
import type { Job } from '@/src/utils/job';

import { type Check, type CheckInputs, NO_TRACES, verdict } from '../Check';
import { compareInEnsembles } from '../samples/compareInEnsembles';
import { compareInPlace } from '../samples/compareInPlace';
import type { Comparison } from '../samples/Comparison';
import { ratioOf } from '../samples/levels';

// A little under ten, so that a gain of exactly ten is found. Field records vary more, and short traces most.
const STACKED_RATIO = 8;
const FIELD_RATIO = 10;
const SHORT_RATIO = 30;
const SHORT_TRACE = 16;
/** With fewer samples than this, a sound trace can be as weak as you like. */
const LEAST_SAMPLES = 4;
/** Beyond these there is no room to lay the traces out, and they are compared in the order of the file. */
const MOST_CELLS = 25_000_000;
const MOST_GATHERS = 5_000_000;

function compare(input: CheckInputs['samples'], job: Job): Promise<Comparison> {
  const { kind, numbering } = input.survey;
  const isStacked = kind === 'volume' || kind === 'line';
  const usualRatio = isStacked ? STACKED_RATIO : FIELD_RATIO;
  const ratio = input.layout.samplesPerTrace < SHORT_TRACE ? SHORT_RATIO : usualRatio;
  const cells = numbering ? cellCount(numbering) : Infinity;
  if (numbering && (kind === 'shots' || (kind === 'gathers' && cells <= MOST_GATHERS)))
    return compareInEnsembles(input, numbering, ratio, job);
  const fits = isStacked && cells <= MOST_CELLS && numbering!.fold.median === 1;
  return compareInPlace(input, fits ? numbering : null, ratio, job);
}

/** How many samples the live part of a trace has, on average. */
function usualLiveLength({ firstLive, lastLive, count }: Chunk<'firstLive' | 'lastLive'>): number {
  let [samples, traces] = [0, 0];
  for (let row = 0; row < count; row++) {
    if (firstLive[row] < 0) continue;
    samples += lastLive[row] - firstLive[row] + 1;
    traces++;
  }
  return samples / traces;
}

/** The ratios are too rough for more digits. */
function times(ratio: number): string {
  if (ratio > 1e6) return 'over a million times';
  return `about ${formatCount(Number(ratio.toPrecision(1)))} times`;
}

export const amplitude: Check<'samples'> = {
  id: 'amplitude',
  reads: 'samples',
  title: 'Amplitudes',
  evidence: () => ['rms', 'peak'],
  measure: { title: 'Off by', format: times },
  explanation: {
    summary: 'Traces, lines, records or channels that are far stronger or weaker than their neighbours.',
    tags: ['spike', 'gain', 'noisy channel', 'weak', 'rms', 'peak', 'samples'],
    tests: `
Warns where the RMS or the peak jumps about tenfold from one trace to the next. In a volume, traces are compared
along inlines and crosslines. In records and gathers they are compared by channel or offset, and each whole record
or gather with those beside it.

A gradual change passes: a bright spot, a taper, the rise towards a source. Zero, dead and auxiliary traces are
left out, and a trace that is mostly muted is not called weak. A reversed trace has the right strength, so it is
not found.`,
    causes: [
      'A spike, from a telemetry error or an unstable process.',
      'A noisy, leaking or badly planted channel, or a misfire.',
      'Lines or surveys were merged with different scaling.',
    ],
    remedy: `
Look at the traces in the [display](display-modes) with AGC off, since AGC hides the difference. Ask for spikes to
be edited and for scaling to be matched. Compare bad channels with the observer’s log.`,
  },
  async rule(input, job) {
    const { survey, layout } = input;
    if (survey.traces === 0) return NO_TRACES;
    if (survey.dataTraces === 1) return verdict('skipped', 'One trace has no neighbours to compare with.');
    const sound = verdict('pass', 'No trace is far stronger or weaker than its neighbours.');
    const comparison = await compare(input, job);
    if (!comparison) return sound;

    const [strong, weak] = ['stronger', 'weaker'].map((word) => ({ word, count: 0, worst: 0 }));
    return {
      columns: [...comparison.columns, 'firstLive', 'lastLive'],
      visit(chunk, cells, pick) {
        const { firstLive, lastLive } = chunk;
        let shortest: number | undefined;
        comparison.visit(chunk, cells, (row, excess) => {
          if (firstLive[row] < 0) return;
          if (excess < 0) {
            shortest ??= usualLiveLength(chunk) / 2;
            if (lastLive[row] - firstLive[row] + 1 < shortest || layout.samplesPerTrace < LEAST_SAMPLES)
              return;
          }
          const side = excess > 0 ? strong : weak;
          const ratio = ratioOf(excess);
          side.count++;
          if (ratio > side.worst) side.worst = ratio;
          pick(row, ratio);
        });
      },
      conclude({ count, who, details }) {
        if (count === 0) return sound;
        const sides = [strong, weak].filter((side) => side.count > 0);
        const how = sides.map(({ word }) => word).join(' or ');
        const worst = sides.map((side) => `${times(side.worst)} ${side.word}`).join(', and ');
        const message =
          count === 1
            ? `${who} is ${worst} than its neighbours.`
            : `${who} are far ${how} than their neighbours: at worst, ${worst}.`;
        return verdict('warn', message, details);
      },
    };
  },
};
