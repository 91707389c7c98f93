import { range } from 'd3-array';

import { binHeader, type SurveyBin } from '../surveyGrid';
import type { TraceSpec } from '../writeSegy';
import { type Reflection, reflectionsAt, seabedMs } from './earthModel';
import { type Processing, renderTrace } from './renderTrace';
import { BINS, cdpNumber, placeOf, spreadHeader } from './sampleSurvey';
import { writeSample } from './writeSample';

const PROCESSING: Processing = { sampleIntervalUs: 4000, peakHz: 36, gain: 3000, noise: 0.16 };

const ROWS = { first: 5, last: 10 };
const COLUMNS = { first: 41, last: 51 };
const FULL_FOLD = 24;
const FOLD_FROM_EDGE = [12, 18];
const NEAR_OFFSET = 50;
const GROUP_INTERVAL = 50;
const WATER_VELOCITY = 1480;

function binsFromEdge({ row, column }: SurveyBin): number {
  return Math.min(row - ROWS.first, ROWS.last - row, column - COLUMNS.first, COLUMNS.last - column);
}

/** Hyperbolic moveout, at a stacking velocity that rises below the seabed. */
function movedOut({ timeMs, strength }: Reflection, offset: number, seabed: number): Reflection {
  const velocity = WATER_VELOCITY + 0.75 * Math.max(0, timeMs - seabed);
  const arrivalMs = Math.hypot(timeMs, (1000 * offset) / velocity);
  return { timeMs: arrivalMs, strength: strength * Math.sqrt(timeMs / arrivalMs) };
}

function gather(bin: SurveyBin): TraceSpec[] {
  const place = placeOf(bin);
  const reflections = reflectionsAt(place);
  const seabed = seabedMs(place);
  return range(FOLD_FROM_EDGE[binsFromEdge(bin)] ?? FULL_FOLD).map((group) => {
    const offset = NEAR_OFFSET + group * GROUP_INTERVAL;
    // Half a group interval is one bin, so the next channel sees this bin from the next shot.
    const shot = 1000 * (bin.row + 1) + bin.column + group;
    return {
      header: {
        ...binHeader(bin),
        ...spreadHeader(bin, offset),
        9: shot,
        13: group + 1,
        17: shot,
        21: cdpNumber(bin),
        25: group + 1,
      },
      samples: renderTrace(
        reflections.map((reflection) => movedOut(reflection, offset, seabed)),
        { along: offset, across: 1000 * cdpNumber(bin) },
        PROCESSING,
      ),
    };
  });
}

/** CDP gathers over the crest of the stack's fold. */
export function writeGathers(): Uint8Array {
  const bins = BINS.filter((bin) => binsFromEdge(bin) >= 0);
  return writeSample({
    title: '3D MARINE CDP GATHERS',
    description: [
      'A SMALL PART OF THE SAMPLE STACK BEFORE STACKING, OVER ITS BRIGHT SPOT.',
      'SORTED BY INLINE, CROSSLINE AND OFFSET. SHOT AT BYTES 9-12, CHANNEL 13-16.',
      '',
      `OFFSETS    ${NEAR_OFFSET}-${NEAR_OFFSET + (FULL_FOLD - 1) * GROUP_INTERVAL} M, EVERY ${GROUP_INTERVAL} M, ALONG THE INLINES`,
      `FOLD       ${FULL_FOLD} IN THE MIDDLE, TAPERING TO ${FOLD_FROM_EDGE[0]} AT THE EDGES`,
      'MOVEOUT    NOT CORRECTED, SO EACH REFLECTION IS A HYPERBOLA',
      `VELOCITY   ${WATER_VELOCITY} M/S IN THE WATER, RISING BELOW THE SEABED`,
    ],
    bins,
    processing: PROCESSING,
    formatCode: 3,
    binary: { 3213: FULL_FOLD, 3227: FULL_FOLD, 3229: 2 },
    traces: bins.flatMap(gather),
  });
}
