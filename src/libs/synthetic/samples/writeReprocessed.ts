import type { SurveyBin } from '../surveyGrid';
import type { TraceSpec } from '../writeSegy';
import type { Processing } from './renderTrace';
import { BINS } from './sampleSurvey';
import { writeSample } from './writeSample';
import { STACK_BINARY, stackedTrace } from './writeStack';

type Span = [first: number, last: number];
type Patch = { inlines: Span; crosslines: Span };

const PROCESSING: Processing = { sampleIntervalUs: 2000, peakHz: 60, gain: 5600, noise: 0.1 };

const DUPLICATE: Patch = { inlines: [1004, 1004], crosslines: [2030, 2030] };
const HOLE: Patch = { inlines: [1011, 1012], crosslines: [2084, 2089] };
const STRAY: Patch = { inlines: [1014, 1014], crosslines: [2040, 2040] };
const DEAD: Patch = { inlines: [1001, 1001], crosslines: [2100, 2102] };
const UNPLACED: Patch = { inlines: [1006, 1006], crosslines: [2110, 2113] };
const STRAY_METRES = 500;

function isIn({ inlines, crosslines }: Patch, { inline, crossline }: SurveyBin): boolean {
  return (
    inline >= inlines[0] && inline <= inlines[1] && crossline >= crosslines[0] && crossline <= crosslines[1]
  );
}

function card({ inlines, crosslines }: Patch, fault: string): string {
  const span = (ends: Span): string => [...new Set(ends)].join('-').padEnd(12);
  return `  ${span(inlines)}${span(crosslines)}${fault}`;
}

function tracesAt(bin: SurveyBin): TraceSpec[] {
  if (isIn(HOLE, bin)) return [];
  const trace = stackedTrace(isIn(STRAY, bin) ? { ...bin, y: bin.y + STRAY_METRES } : bin, PROCESSING);
  if (isIn(DEAD, bin)) return [{ header: { ...trace.header, 29: 2 } }];
  if (isIn(UNPLACED, bin)) {
    return [{ ...trace, header: { ...trace.header, 73: 0, 77: 0, 81: 0, 85: 0, 181: 0, 185: 0 } }];
  }
  return isIn(DUPLICATE, bin) ? [trace, trace] : [trace];
}

/** The stack's survey again, sharper and louder, with errors for QC to find. */
export function writeReprocessed(): Uint8Array {
  return writeSample({
    title: '3D MARINE STACK, REPROCESSED, WITH ERRORS',
    description: [
      'THE SAME SURVEY AS THE SAMPLE STACK, AT HALF ITS SAMPLE INTERVAL, WITH A',
      'WIDER BANDWIDTH, LESS NOISE AND AMPLITUDES ABOUT 1.6 TIMES AS LARGE.',
      '',
      'ERRORS PLANTED FOR QC TO FIND',
      '  INLINE      CROSSLINE   ERROR',
      card(DUPLICATE, 'ONE TRACE WRITTEN TWICE'),
      card(HOLE, 'A HOLE OF 12 BINS'),
      card(STRAY, `ONE TRACE PLACED ${STRAY_METRES} M NORTH OF ITS BIN`),
      card(DEAD, '3 DEAD TRACES (CODE 2 AT BYTES 29-30)'),
      card(UNPLACED, '4 TRACES WITH ZERO COORDINATES'),
    ],
    bins: BINS,
    processing: PROCESSING,
    formatCode: 3,
    binary: STACK_BINARY,
    traces: BINS.flatMap(tracesAt),
  });
}
