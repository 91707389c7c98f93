import { median, quantile } from 'd3-array';

import { inSlices, type Job } from '@/src/utils/job';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

import { type Positions, samplePositioned } from './positions';

export interface LineMeasure {
  length: number;
  /** The median distance between one position and the next different one. */
  spacing: number;
}

// A path that is longer than this many times its extent goes to and fro over an area.
const MOST_WINDING = 3;
const SAMPLE = 512;

function bulkOf(values: Float64Array, sample: number[]): { low: number; high: number } {
  const [low = 0, high = 0] = [0.05, 0.95].map((share) => quantile(sample, share, (trace) => values[trace]));
  return { low, high };
}

/** The length of the path through the positions of `traces` in their order, or null if that path is no line. */
export async function measureLine(
  positions: Positions,
  traces: ArrayLike<number> | null,
  job: Job,
): Promise<LineMeasure | null> {
  const { x, y } = positions;
  const sample = samplePositioned(positions, SAMPLE);
  const [east, north] = [bulkOf(x, sample), bulkOf(y, sample)];
  const extent = Math.hypot(east.high - east.low, north.high - north.low);
  if (extent === 0) return null;

  // A mistyped coordinate, far from the bulk of the line, would add a long way there and back.
  const [centreX, centreY] = [(east.low + east.high) / 2, (north.low + north.high) / 2];
  const isStray = (trace: number): boolean => Math.hypot(x[trace] - centreX, y[trace] - centreY) > 2 * extent;
  const count = traces?.length ?? x.length;
  const steps = new Float64Array(count);
  const path = { stepCount: 0, length: 0, previous: -1 };
  await inSlices(job, count, (from, to) => {
    let { stepCount, length, previous } = path;
    for (let at = from; at < to && length <= MOST_WINDING * extent; at++) {
      const trace = traces ? traces[at] : at;
      if (x[trace] === 0 && y[trace] === 0) continue;
      const eastward = previous < 0 ? Infinity : x[trace] - x[previous];
      const northward = previous < 0 ? 0 : y[trace] - y[previous];
      if (eastward === 0 && northward === 0) continue;
      const step = Math.sqrt(eastward * eastward + northward * northward);
      if (step > extent && isStray(trace)) continue;
      if (previous >= 0) length += steps[stepCount++] = step;
      previous = trace;
    }
    Object.assign(path, { stepCount, length, previous });
  });

  const spacing = median(spreadIndexes(path.stepCount, SAMPLE), (step) => steps[step]);
  return spacing && path.length <= MOST_WINDING * extent ? { length: path.length, spacing } : null;
}
