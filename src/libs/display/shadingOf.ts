import { formatValue } from '@/src/utils/formatNumber';

import { type Amplitudes, clipLevel, suitableClipPct } from './Amplitudes';
import { COLOR_STOPS } from './colorMaps';
import { constantGainOf, type DisplayMode, type DisplaySettings } from './displaySettings';

/** Everything about a picture that changes without touching a sample. */
export interface Shading {
  mode: DisplayMode;
  clipPct: number;
  /** log2 of constant gain over clip level. */
  logGain: number;
  polarity: 1 | -1;
  /** In clip levels: the amplitude at the colour ramp's middle, and from there to either end. */
  ramp: [middle: number, reach: number];
  /** Evenly spaced colours, as red, green and blue from 0 to 1. */
  stops: number[][];
  /** The amplitudes, before constant gain and polarity, at the ramp's two ends or at a full swing left and right. */
  ends: [number, number];
  /** The ends are limits that the user typed. */
  isTyped: boolean;
  /** Straight lines between samples. A cubic overshoots at a step, which would add a layer to a velocity model. */
  isLinear: boolean;
}

/** AGC or trace balance leaves no value that a limit could name. */
export function takesLimits({ mode, colorMap, gainType, balanced }: DisplaySettings): boolean {
  return mode === 'density' && colorMap === 'viridis' && gainType !== 'agc' && !balanced;
}

/** The ramp between two typed values, which stand in for both the clip and constant gain. */
function between(
  [low, high]: [number, number],
  polarity: 1 | -1,
): Pick<Shading, 'logGain' | 'ramp' | 'ends'> {
  const size = Math.max(Math.abs(low), Math.abs(high)) || 1;
  return {
    logGain: -Math.log2(size),
    ramp: [(polarity * (low + high)) / 2 / size, (high - low) / 2 / size || Number.EPSILON],
    ends: polarity > 0 ? [low, high] : [high, low],
  };
}

/** One shading for sections that are seen together, at the greatest of their clip levels. */
export function shadingOf(settings: DisplaySettings, sections: Amplitudes[]): Shading {
  const clipPct = settings.clipPct ?? Math.min(99, ...sections.map(suitableClipPct));
  const clip = Math.max(0, ...sections.map((amplitudes) => clipLevel(amplitudes, clipPct))) || 1;
  const gain = constantGainOf(settings);
  const polarity = settings.reversed ? -1 : 1;

  // Velocities, envelopes and the like would use half of the ramp or less.
  const isAllPositive =
    settings.mode === 'density' &&
    sections.some(({ peak }) => peak > 0) &&
    !sections.some(({ hasNegative }) => hasNegative);
  const least = Math.min(...sections.map(({ levels }) => levels[0] ?? 0)) / clip;
  // Levels are known to 1%, so a range of under 3% cannot be spread over the ramp.
  const floor = isAllPositive ? (least < 0.97 ? least : 0) : -1;
  const middle = (polarity * (1 + floor)) / 2;
  const reach = (1 - floor) / 2;
  const stored = (shown: number): number => (polarity * shown * clip) / gain;
  const limits = takesLimits(settings) ? settings.limits : null;
  return {
    mode: settings.mode,
    clipPct,
    logGain: Math.log2(gain / clip),
    polarity,
    ramp: [middle, reach],
    stops: COLOR_STOPS[settings.colorMap],
    ends: [stored(middle - reach), stored(middle + reach)],
    isTyped: limits !== null,
    isLinear: settings.mode === 'density' && settings.colorMap === 'viridis',
    ...(limits && between(limits, polarity)),
  };
}

/** What sets the scale: "Clip 99%", "Clip 99% of Inline 103" while it is held, or "Limits 1500 to 4000". */
export function describeScale({ isTyped, ends, clipPct }: Shading, heldFrom?: string): string {
  if (isTyped) return `Limits ${ends.map(formatValue).join(' to ')}`;
  return `Clip ${formatValue(clipPct)}%${heldFrom ? ` of ${heldFrom}` : ''}`;
}
