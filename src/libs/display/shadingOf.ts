import { type Amplitudes, clipLevel, suitableClipPct } from './Amplitudes';
import { type ColorMap, constantGainOf, type DisplayMode, type DisplaySettings } from './displaySettings';

/** Everything about a picture that changes without touching a sample. */
export interface Shading {
  mode: DisplayMode;
  clipPct: number;
  /** log2 of constant gain over clip level. */
  logGain: number;
  polarity: 1 | -1;
  /** In clip levels: the amplitude at the colour ramp's middle, and from there to either end. */
  ramp: [middle: number, reach: number];
  /** Five evenly spaced colours, as red, green and blue from 0 to 1. */
  stops: number[][];
  /** The amplitudes, before constant gain and polarity, at the ramp's two ends or at a full swing left and right. */
  ends: [number, number];
}

const COLOR_STOPS: Record<ColorMap, number[][]> = {
  grey: [1, 0.75, 0.5, 0.25, 0].map((grey) => [grey, grey, grey]),
  rwb: [
    [0.68, 0.04, 0.08],
    [0.93, 0.45, 0.36],
    [1, 1, 1],
    [0.36, 0.56, 0.86],
    [0.04, 0.16, 0.58],
  ],
};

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
  const floor = isAllPositive ? (least < 0.9 ? least : 0) : -1;
  const middle = (polarity * (1 + floor)) / 2;
  const reach = (1 - floor) / 2;
  const stored = (shown: number): number => (polarity * shown * clip) / gain;
  return {
    mode: settings.mode,
    clipPct,
    logGain: Math.log2(gain / clip),
    polarity,
    ramp: [middle, reach],
    stops: COLOR_STOPS[settings.colorMap],
    ends: [stored(middle - reach), stored(middle + reach)],
  };
}
