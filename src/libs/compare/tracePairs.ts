import { decodeSamples, locateTraces, readHeaders, recordingDelayMs, type Segy } from '@/src/libs/segy';
import { viewOf } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';
import { forEachListedRange } from '@/src/utils/readBlocks';

export interface Trace {
  delay: number;
  interval: number;
  /** With zero in place of what is not finite. */
  samples: Float64Array;
  nonFinite: number;
}

/** The times that two traces both have: as each holds them, and at one interval. */
export interface Overlap {
  held: Float64Array[];
  stepped: Float64Array[];
}

export const LONGEST_TRACE = 32_768;
/** An IBM float may keep only 21 bits. */
const ROUNDING = 2e-6;
/** An IEEE float loses what is smaller. */
const UNDERFLOW = 1e-37;

export async function readTraces(
  segy: Segy,
  indexes: number[],
  interval: number,
  job: Job,
): Promise<Trace[]> {
  const { layout } = segy;
  const headers = await readHeaders(segy, indexes, job);
  const { samplesStart, sampleCount } = await locateTraces(segy, indexes);
  const traces = indexes.map((_, row) => ({
    delay: recordingDelayMs(viewOf(headers.bytes), row * headers.stride, layout),
    interval,
    samples: new Float64Array(Math.min(sampleCount[row], LONGEST_TRACE)),
    nonFinite: 0,
  }));
  const ranges = traces.map(({ samples }, row) => ({
    start: samplesStart[row],
    end: samplesStart[row] + samples.length * layout.bytesPerSample,
  }));
  await forEachListedRange(segy.source, ranges, job, (row, block, at) => {
    const { samples } = traces[row];
    decodeSamples(viewOf(block), at, samples.length, layout, samples);
    for (let index = 0; index < samples.length; index++) {
      if (samples[index] * 0 === 0) continue;
      samples[index] = 0;
      traces[row].nonFinite++;
    }
  });
  return traces;
}

export function areSame([a, b]: Trace[]): boolean {
  const shapeOf = ({ delay, interval, samples, nonFinite }: Trace): string =>
    [delay, interval, samples.length, nonFinite].join();
  if (shapeOf(a) !== shapeOf(b)) return false;
  for (let at = 0, { samples: one } = a, { samples: other } = b, { abs } = Math; at < one.length; at++)
    if (one[at] !== other[at] && abs(one[at] - other[at]) > ROUNDING * abs(one[at]) + UNDERFLOW) return false;
  return true;
}

export function overlapOf(pair: Trace[], step: number): Overlap {
  const start = Math.max(...pair.map(({ delay }) => delay));
  const end = Math.min(
    ...pair.map(({ delay, interval, samples }) => delay + interval * (samples.length - 1)),
  );
  const stepsIn = (time: number, size: number): number => Math.max(0, Math.floor(time / size + 1 + 1e-9));
  return {
    held: pair.map(({ delay, interval, samples }) =>
      samples.subarray(Math.ceil((start - delay) / interval - 1e-9), stepsIn(end - delay, interval)),
    ),
    stepped: pair.map(({ delay, interval, samples }) => {
      const out = new Float64Array(stepsIn(end - start, step));
      for (let at = 0, last = samples.length - 1; at < out.length; at++) {
        const place = (start + at * step - delay) / interval;
        const before = place | 0;
        out[at] =
          samples[before] + (before < last ? (place - before) * (samples[before + 1] - samples[before]) : 0);
      }
      return out;
    }),
  };
}
