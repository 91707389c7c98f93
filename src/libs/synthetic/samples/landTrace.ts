import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import { createNoise2D } from 'simplex-noise';

import { type Reflection, reflectionsAt } from './earthModel';
import { type Processing, renderTrace } from './renderTrace';

export const LAND_PROCESSING: Processing = { sampleIntervalUs: 4000, peakHz: 34, gain: 2600, noise: 0.1 };

/** In metres a millisecond. */
const SPEEDS = { weathering: 0.9, refractor: 2.3, slowRoll: 0.36, fastRoll: 0.62 };
const REFRACTION_DELAY_MS = 55;
const ROLL_HZ = { low: 8, high: 19 };

const ground = createNoise2D(randomLcg(0.3));

/** The delay in the loose ground under a station, which makes every event waver together. */
const staticMs = (along: number): number => 4 * ground(along / 330, 0) + 1.2 * ground(along / 45, 5);

/** Surface waves: the lower a frequency, the deeper it reaches and the faster it runs. */
function groundRoll(timeMs: number, distance: number): number {
  const parts = 7;
  return range(parts).reduce((total, part) => {
    const share = part / (parts - 1);
    const hertz = ROLL_HZ.low + share * (ROLL_HZ.high - ROLL_HZ.low);
    const speed = SPEEDS.fastRoll + share * (SPEEDS.slowRoll - SPEEDS.fastRoll);
    const cycles = (hertz * (timeMs - 40 - distance / speed)) / 1000;
    return total + Math.exp(-1.1 * cycles ** 2) * Math.cos(2 * Math.PI * cycles);
  }, 0);
}

/** What a geophone records of a shot, each given in metres along the line: first breaks, reflections and ground roll. */
export function landTrace(source: number, receiver: number): Float64Array {
  const distance = Math.abs(receiver - source);
  const delayMs = staticMs(source) + staticMs(receiver);
  const breakMs =
    24 + Math.min(distance / SPEEDS.weathering, REFRACTION_DELAY_MS + distance / SPEEDS.refractor);
  const breaks: Reflection[] = [2.6, -1.2, 0.7].map((strength, echo) => ({
    timeMs: breakMs + 22 * echo,
    strength,
  }));
  const reflections = reflectionsAt({ along: (source + receiver) / 2, across: 300 })
    .map(({ timeMs, strength }) => ({
      timeMs: Math.hypot(timeMs + 60, distance / (1.55 + timeMs / 1100)),
      strength,
    }))
    .filter(({ timeMs }) => timeMs > breakMs + 30);
  const events = [...breaks, ...reflections].map((event) => ({ ...event, timeMs: event.timeMs + delayMs }));
  const { gain, sampleIntervalUs } = LAND_PROCESSING;
  const roll = (0.42 * gain * Math.min(2, 1 + distance / 150)) / (1 + distance / 700);
  return renderTrace(events, { along: receiver, across: 10 * source }, LAND_PROCESSING).map(
    (sample, index) => sample + roll * groundRoll((index * sampleIntervalUs) / 1000 - delayMs, distance),
  );
}
