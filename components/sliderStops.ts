import { scaleLinear, scaleLog } from 'd3-scale';

export interface SliderRange {
  min: number;
  max: number;
  /** Between values on a linear scale. A log scale gives two significant figures. */
  step?: number;
  scale?: 'linear' | 'log';
}

const stopsPerDecade = 20;
/** More than a finger can tell apart. The native slider's wrapper makes an array of its stops on each render. */
const mostSteps = 1000;

/**
 * Numbers a range's values from 1 to `last`. Whole stops survive the phones' 32-bit floats, and they start at 1
 * because the native slider takes a value of 0 for no value.
 */
export function sliderStops({ min, max, step = 1, scale = 'linear' }: SliderRange) {
  const log = scale === 'log';
  const steps = Math.round(log ? Math.log10(max / min) * stopsPerDecade : (max - min) / step);
  const last = 1 + Math.min(mostSteps, Math.max(1, steps));
  const place = (log ? scaleLog() : scaleLinear()).domain([min, max]).rangeRound([1, last]).clamp(true);

  function valueAt(stop: number): number {
    const exact = place.invert(stop);
    const tidy = log ? exact.toPrecision(2) : (min + Math.round((exact - min) / step) * step).toPrecision(12);
    return Math.min(max, Math.max(min, Number(tidy)));
  }

  return { last, stopOf: (value: number) => place(value), valueAt };
}
