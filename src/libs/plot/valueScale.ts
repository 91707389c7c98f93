import { range } from 'd3-array';
import { format } from 'd3-format';

import { formatCount } from '@/src/utils/formatNumber';
import { quantile } from '@/src/utils/quantile';

import { RAMP_CODE, RAMP_PAINTS, SILENT_CODE } from './palette';

/** Turns one measure of a trace's samples into the code of a paint. */
export interface ValueScale {
  codeOf(value: number): number;
  labelOf(code: number): string;
  /** Low values are as suspect as high ones. */
  isGraded: boolean;
}

const MIDDLE = (RAMP_PAINTS.length - 1) / 2;
/** Four traces in five fall within this many steps, which keeps the ramp's ends for those that stand apart. */
const USUAL_STEPS = 4;
const LEAST_AMPLITUDE_STEP = Math.log(1.15);

/** The ramp about the median of some sampled levels. Its two end colours take all that lies beyond. */
function rampAbout(levels: number[], stepOf: (spread: number) => number, write: (level: number) => string) {
  const [low, middle, high] = [0.1, 0.5, 0.9].map((share) => quantile(levels, share, (level) => level) ?? 0);
  const step = stepOf((high - low) / USUAL_STEPS);
  const [reach, centre] = [MIDDLE, RAMP_CODE + MIDDLE];
  return {
    codeAt(level: number): number {
      const steps = (level - middle) / step;
      return (centre + 0.5 + (steps > reach ? reach : steps < -reach ? -reach : steps)) | 0;
    },
    labelOf(code: number): string {
      const steps = code - centre;
      if (Math.abs(steps) < reach) return write(middle + steps * step);
      return `${steps < 0 ? '<' : '>'} ${write(middle + (steps - Math.sign(steps) / 2) * step)}`;
    },
  };
}

const formatSize = (size: number): string => format(size >= 1e-3 && size < 1e6 ? ',.2~r' : '.1~e')(size);

/** By ratios, so that a line ten times too weak is as plain as one ten times too strong. */
function amplitudeScale(sampled: number[]): ValueScale {
  const { codeAt, labelOf } = rampAbout(
    sampled.filter((value) => value > 0).map(Math.log),
    (spread) => Math.max(LEAST_AMPLITUDE_STEP, spread),
    (level) => formatSize(Math.exp(level)),
  );
  const { log } = Math;
  return { codeOf: (value) => (value > 0 ? codeAt(log(value)) : SILENT_CODE), labelOf, isGraded: true };
}

function sampleNumberScale(sampled: number[]): ValueScale {
  const { codeAt, labelOf } = rampAbout(
    sampled.filter((index) => index >= 0),
    (spread) => Math.max(1, Math.ceil(spread)),
    (index) => formatCount(Math.max(1, index + 1)),
  );
  return { codeOf: (index) => (index >= 0 ? codeAt(index) : SILENT_CODE), labelOf, isGraded: true };
}

/** Even one is a fault, so any count lies far from none on the ramp. */
function countScale(): ValueScale {
  const [none, few, some, many] = [3, ...range(10, 15, 2)].map((step) => RAMP_CODE + step);
  return {
    codeOf: (count) => (count === 0 ? none : count < 10 ? few : count < 100 ? some : many),
    labelOf: (code) => ({ [none]: 'None', [few]: '1–9', [some]: '10–99', [many]: '100+' })[code],
    isGraded: false,
  };
}

/** The measures that a plot can be coloured by. Each is a column of a file's `samples`. */
export const TRACE_VALUES = {
  rms: { title: 'RMS', scaleFor: amplitudeScale },
  peak: { title: 'Peak', scaleFor: amplitudeScale },
  firstLive: { title: 'First live sample', scaleFor: sampleNumberScale },
  lastLive: { title: 'Last live sample', scaleFor: sampleNumberScale },
  nonFinite: { title: 'Samples not finite', scaleFor: countScale },
};
export type TraceValue = keyof typeof TRACE_VALUES;
