import { range, sum } from 'd3-array';

import type { AnalysedFile } from '@/src/libs/analysis';
import { isDecoded, verticalUnitOf } from '@/src/libs/segy';
import { alignTraces, amplitudeSpectrum, type Spectrum } from '@/src/libs/signal';
import type { Job } from '@/src/utils/job';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

import type { Matching, Pair } from './matchTraces';
import { areSame, LONGEST_TRACE, type Overlap, overlapOf, readTraces, type Trace } from './tracePairs';

/** Of a spread of matched traces, over the times that both have. */
export interface SampleComparison {
  traces: number;
  /** Traces were read only as far as `LONGEST_TRACE`. */
  isCut: boolean;
  /** Those that differ by more than a format's rounding, or in length, interval or delay. */
  differing: number;
  /** B over A. Infinite when only A is all zeros, and NaN when both are. */
  rmsRatio: number;
  /** Positive when B is later. Null when no pair varies. */
  shiftMs: number | null;
  /** At that shift. */
  correlation: number | null;
  /** The coarser of the two intervals, at which they were correlated. */
  step: number;
  spectra: Pair<Spectrum | null>;
}

const MOST_SAMPLES = 150_000;
const [FEWEST_TRACES, MOST_TRACES] = [4, 200];
/** At less than this the best lag is chance, so neither it nor its sign means anything. */
export const isAlike = (correlation: number): boolean => Math.abs(correlation) >= 0.3;

/** A file that states no interval is taken sample for sample. */
function intervalsOf(files: Pair<AnalysedFile>): number[] {
  const stated = files.map(({ segy }) => segy.layout.sampleIntervalUs / 1000);
  return stated.map((interval) => interval || Math.max(...stated) || 1);
}

function rmsOf(traces: Float64Array[]): number {
  let squares = 0;
  for (const trace of traces) for (let at = 0; at < trace.length; at++) squares += trace[at] * trace[at];
  return Math.sqrt(squares / sum(traces, ({ length }) => length));
}

/** Or why the samples cannot be compared. */
export async function compareSamples(
  files: Pair<AnalysedFile>,
  { matched }: Matching,
  job: Job,
): Promise<SampleComparison | string> {
  const layouts = files.map(({ segy }) => segy.layout);
  const undecoded = ['A', 'B'].filter((_, side) => !isDecoded(layouts[side]));
  if (undecoded.length > 0) return `${undecoded.join(' and ')} ${undecoded[1] ? 'are' : 'is'} not decoded`;
  const [unitA, unitB] = layouts.map(verticalUnitOf);
  if (unitA !== unitB) return `A is in ${unitA} and B in ${unitB}`;

  const longest = Math.max(...layouts.map(({ maxSamples }) => maxSamples));
  const affordable = Math.floor(MOST_SAMPLES / Math.min(longest, LONGEST_TRACE));
  const spread = spreadIndexes(matched[0].length, Math.max(FEWEST_TRACES, Math.min(MOST_TRACES, affordable)));
  const intervals = intervalsOf(files);
  const sides: Trace[][] = [];
  for (const [side, { segy }] of files.entries()) {
    const indexes = spread.map((pair) => matched[side][pair]);
    sides.push(await readTraces(segy, indexes, intervals[side], job));
  }

  const pairs = range(spread.length).map((at) => sides.map((traces) => traces[at]));
  const step = Math.max(...intervals);
  const overlapsAt = async (shift: number): Promise<Overlap[]> => {
    const overlaps: Overlap[] = [];
    for (const [a, b] of pairs) {
      overlaps.push(overlapOf([a, { ...b, delay: b.delay - shift }], step));
      await job.checkpoint();
    }
    return overlaps;
  };
  const differing = pairs.filter((pair) => !areSame(pair)).length;
  let overlaps = await overlapsAt(0);
  if (differing > 0 && overlaps.every(({ held }) => held.some(({ length }) => length === 0)))
    return 'the two have no time in common';
  const alignment = await alignTraces(
    overlaps.map(({ stepped }) => stepped),
    job.part(0.1, 0.7),
  );
  // Strength is measured on the same events, not on those that a shift moved out of one file.
  const shift = alignment && isAlike(alignment.correlation) ? Math.round(alignment.lag) * step : 0;
  if (shift !== 0) overlaps = await overlapsAt(shift);
  const [heldA, heldB] = [0, 1].map((side) => overlaps.map(({ held }) => held[side]));
  return {
    traces: pairs.length,
    isCut: longest > LONGEST_TRACE,
    differing,
    rmsRatio: rmsOf(heldB) / rmsOf(heldA),
    shiftMs: alignment && alignment.lag * step,
    correlation: alignment && alignment.correlation,
    step,
    spectra: [
      await amplitudeSpectrum(heldA, intervals[0], job),
      await amplitudeSpectrum(heldB, intervals[1], job),
    ],
  };
}
