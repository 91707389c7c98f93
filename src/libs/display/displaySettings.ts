import { type Key } from '@/src/libs/geometry';
import type { Band } from '@/src/libs/signal';

export type DisplayMode = 'wiggle' | 'wiggleFill' | 'density';
type GainType = 'none' | 'constant' | 'agc';
export type ColorMap = 'grey' | 'rwb' | 'viridis';
/** Trace RMS, the header field that starts at a byte, or no strip. */
export type StripChoice = 'rms' | number | null;

/** The traces that share a number: an inline, a crossline, a record, a channel or a CDP gather. */
export interface Line {
  axis: Key;
  number: number;
  /** Narrows a line to the gather that has this number along it. */
  bin?: number;
}

export interface DisplaySettings {
  mode: DisplayMode;
  gainType: GainType;
  /** Applies only with constant gain. */
  gainValue: number;
  agcWindowMs: number;
  bandPass: Band | null;
  /** Gives every trace the same RMS. */
  balanced: boolean;
  /** Null takes the percentile that suits the section's amplitudes. */
  clipPct: number | null;
  reversed: boolean;
  /** `fit` puts the window across the width, whatever it holds. So does null, unless that is too tight to read. */
  traceSpacingPx: number | 'fit' | null;
  /** Null shows the traces in file order. */
  line: Line | null;
  /** With no line chosen, two single lines are matched by one number of each. Null pairs them in file order. */
  matchedBy: Key[] | null;
  /** The window that is loaded, counted from 0 through the file or along the line. */
  firstTrace: number;
  traceWindow: number;
  /** Shows too long a line whole, as every Nth trace. Null does so for stacked lines. */
  everyNth: boolean | null;
  /** Where the window starts in traces too long to draw at once. Null is their top. */
  firstTime: number | null;
  colorMap: ColorMap;
  /** The values at the ends of the sequential map. Null takes them from the clip. */
  limits: [low: number, high: number] | null;
  /** Keeps one clip level from line to line. */
  holdsClip: boolean;
  strip: StripChoice;
}

/** The most that is drawn at once. */
export const MAX_TRACES = 2000;
export const MAX_SAMPLES = 8000;

export const SETTING_RANGES = {
  gainValue: { min: 0.01, max: 1000 },
  agcWindowMs: { min: 20, max: 2000 },
  clipPct: { min: 90, max: 100 },
  traceSpacingPx: { min: 1, max: 40 },
  traceWindow: { min: 1, max: MAX_TRACES },
} as const;

export const DEFAULT_DISPLAY_SETTINGS: DisplaySettings = {
  mode: 'density',
  gainType: 'none',
  gainValue: 1,
  agcWindowMs: 500,
  bandPass: null,
  balanced: false,
  clipPct: null,
  reversed: false,
  traceSpacingPx: null,
  line: null,
  matchedBy: null,
  firstTrace: 0,
  traceWindow: MAX_TRACES,
  everyNth: null,
  firstTime: null,
  colorMap: 'grey',
  limits: null,
  holdsClip: true,
  strip: 'rms',
};

export const MODE_NAMES: Record<DisplayMode, string> = {
  wiggle: 'Wiggle',
  wiggleFill: 'Wiggle with fill',
  density: 'Variable density',
};

export const COLOR_MAP_NAMES: Record<ColorMap, string> = {
  grey: 'Greyscale',
  rwb: 'Red-white-blue',
  viridis: 'Sequential',
};

export function constantGainOf({ gainType, gainValue }: DisplaySettings): number {
  return gainType === 'constant' ? gainValue : 1;
}

export function agcWindowOf({ gainType, agcWindowMs }: DisplaySettings): number | null {
  return gainType === 'agc' ? agcWindowMs : null;
}
