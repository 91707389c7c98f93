import { binHeader, type SurveyBin } from '../surveyGrid';
import type { HeaderValues, TraceSpec } from '../writeSegy';
import { reflectionsAt } from './earthModel';
import { type Processing, renderTrace } from './renderTrace';
import { BINS, cdpNumber, placeOf, spreadHeader } from './sampleSurvey';
import { writeSample } from './writeSample';

// The gain is of the size that 16-bit samples need, so that the reprocessed file can share a clip level.
const PROCESSING: Processing = { sampleIntervalUs: 4000, peakHz: 44, gain: 3000, noise: 0.16 };

export const STACK_BINARY: HeaderValues = { 3213: 1, 3227: 1, 3229: 4 };

export function stackedTrace(bin: SurveyBin, processing: Processing): TraceSpec {
  const place = placeOf(bin);
  return {
    header: { ...binHeader(bin), ...spreadHeader(bin, 0), 21: cdpNumber(bin), 25: 1, 33: 24 },
    samples: renderTrace(reflectionsAt(place), place, processing),
  };
}

/** A 3D stack with nothing wrong with it. */
export function writeStack(): Uint8Array {
  return writeSample({
    title: '3D MARINE STACK',
    description: [
      'ONE TRACE A BIN, SORTED BY INLINE AND THEN CROSSLINE. SOURCE AND RECEIVER',
      'ARE PLACED AT THE BIN CENTRE. AMPLITUDES HAVE NO UNIT, AND NO AGC.',
      '',
      'WHAT TO LOOK FOR ALONG AN INLINE',
      '  130-190 MS   THE SEABED, A STRONG PEAK UNDER QUIET WATER',
      '  190-320 MS   FLAT YOUNG BEDS, CUT BY A BURIED CHANNEL',
      '  320-570 MS   THE SLOPING BEDS OF A DELTA',
      '  500-590 MS   AN UNCONFORMITY THAT CUTS OFF THE FOLDED BEDS BELOW IT',
      '  720-780 MS   A BRIGHT SPOT OVER A FLAT SPOT, NEAR CROSSLINE 2044',
      '  BELOW 550 MS FOUR NORMAL FAULTS',
    ],
    bins: BINS,
    processing: PROCESSING,
    formatCode: 5,
    binary: STACK_BINARY,
    traces: BINS.map((bin) => stackedTrace(bin, PROCESSING)),
  });
}
