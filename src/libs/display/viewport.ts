import { type DisplayMode, type DisplaySettings, SETTING_RANGES } from './displaySettings';
import type { Section } from './openSection';
import type { VisibleArea } from './loadPicture';
import type { Area } from './tileGrid';
import type { TimeSpan } from './timeSpan';

/** What the plot shows. Across, a trace stands at its column's number; down is time. */
export interface Viewport {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ViewLimits {
  bounds: Viewport;
  /** The times of a first view, which leaves out traces that lie far from the rest. */
  opening: TimeSpan;
  plotWidth: number;
  shortestTime: number;
  /** The tightest spacing that still makes a readable picture, in this mode and with these gathers. */
  readableSpacing: number;
}

const WIDEST_SPACING = SETTING_RANGES.traceSpacingPx.max;
const TIGHTEST_WIGGLES = 3;
const FEWEST_ROWS = 12;
/** A first view gives each gather or line about this much width. */
const GATHER_WIDTH = 56;

/** Columns of room beyond the outer traces, in which a wiggle can swing. */
export function marginOf(mode: DisplayMode): number {
  'worklet';
  return mode === 'density' ? 0.5 : 1;
}

function openingTimes({ usualTimes, topTime, interval, rows }: Section): TimeSpan {
  const end = topTime + rows * interval;
  const [top, bottom] = [Math.max(topTime, usualTimes.top), Math.min(end, usualTimes.bottom)];
  const span = top < bottom ? { top, bottom } : { top: topTime, bottom: end };
  return { top: span.top - interval / 2, bottom: span.bottom - interval / 2 };
}

/** The limits of sections that are seen in step.  */
export function limitsOf(sections: Section[], mode: DisplayMode, plotWidth: number): ViewLimits {
  const margin = marginOf(mode);
  const bounds = {
    left: -margin,
    right: Math.max(...sections.map(({ traces }) => traces.length)) - 1 + margin,
    top: Math.min(...sections.map(({ topTime, interval }) => topTime - interval / 2)),
    bottom: Math.max(...sections.map(({ topTime, interval, rows }) => topTime + (rows - 0.5) * interval)),
  };
  const finest = Math.min(...sections.map(({ interval }) => interval));
  const forGathers = Math.max(
    ...sections.map(({ traces, breaks }) =>
      breaks.length > 0 ? (GATHER_WIDTH * (breaks.length + 1)) / traces.length : 0,
    ),
  );
  const openings = sections.map(openingTimes);
  return {
    bounds,
    opening: {
      top: Math.min(...openings.map(({ top }) => top)),
      bottom: Math.max(...openings.map(({ bottom }) => bottom)),
    },
    plotWidth,
    shortestTime: Math.min(FEWEST_ROWS * finest, bounds.bottom - bounds.top),
    readableSpacing: Math.max(
      Math.min(forGathers, TIGHTEST_WIGGLES),
      mode === 'density' ? 0 : TIGHTEST_WIGGLES,
    ),
  };
}

function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.max(least, Math.min(most, value));
}

/** Slides a view back inside the bounds. One that is wider than they are is centred on them. */
export function constrain(
  { left, right, top, bottom }: Viewport,
  { bounds, shortestTime }: ViewLimits,
): Viewport {
  'worklet';
  const width = right - left;
  const spare = bounds.right - bounds.left - width;
  const height = clamp(bottom - top, shortestTime, bounds.bottom - bounds.top);
  const x = spare < 0 ? bounds.left + spare / 2 : clamp(left, bounds.left, bounds.left + spare);
  const y = clamp(top, bounds.top, bounds.bottom - height);
  return { left: x, right: x + width, top: y, bottom: y + height };
}

/** Moves the picture by shares of the plot's width and height. */
export function pan(view: Viewport, limits: ViewLimits, byX: number, byY: number): Viewport {
  'worklet';
  const x = byX * (view.right - view.left);
  const y = byY * (view.bottom - view.top);
  return constrain(
    { left: view.left - x, right: view.right - x, top: view.top - y, bottom: view.bottom - y },
    limits,
  );
}

type Pair = { x: number; y: number };

/** Magnifies traces and time, each by its own factor, about a point given in shares of the plot. */
export function zoom(view: Viewport, limits: ViewLimits, factor: Pair, about: Pair): Viewport {
  'worklet';
  const { bounds, plotWidth, shortestTime } = limits;
  const oldWidth = view.right - view.left;
  const oldHeight = view.bottom - view.top;
  const widest = Math.max(oldWidth, bounds.right - bounds.left);
  const width = clamp(oldWidth / factor.x, plotWidth / WIDEST_SPACING, widest);
  const height = clamp(oldHeight / factor.y, shortestTime, bounds.bottom - bounds.top);
  const left = view.left + about.x * (oldWidth - width);
  const top = view.top + about.y * (oldHeight - height);
  return constrain({ left, right: left + width, top, bottom: top + height }, limits);
}

/** The whole window. */
export function fit(limits: ViewLimits): Viewport {
  'worklet';
  const { bounds, plotWidth } = limits;
  const right = Math.max(bounds.right, bounds.left + plotWidth / WIDEST_SPACING);
  return constrain({ ...bounds, right }, limits);
}

export function spacingOf({ left, right }: Viewport, { plotWidth }: ViewLimits): number {
  return plotWidth / (right - left);
}

/** The spacing when none is set: the traces fill the width, unless that is too tight to read. */
export function automaticSpacing(limits: ViewLimits): number {
  const fitted = spacingOf(fit(limits), limits);
  // A little tighter is better than leaving a few traces out of sight.
  return fitted >= 0.75 * limits.readableSpacing ? fitted : limits.readableSpacing;
}

/** The spacing in px that a setting gives. One under the slider's range comes from fitting, and fits no tighter than it must. */
export function spacingFor(setting: DisplaySettings['traceSpacingPx'], limits: ViewLimits): number {
  const fitted = spacingOf(fit(limits), limits);
  if (setting === null) return automaticSpacing(limits);
  if (setting === 'fit') return fitted;
  return setting < SETTING_RANGES.traceSpacingPx.min ? Math.max(setting, fitted) : setting;
}

/** The setting that keeps a view's spacing, or undefined if `current` already does. */
export function spacingSetting(
  view: Viewport,
  limits: ViewLimits,
  current: DisplaySettings['traceSpacingPx'],
): DisplaySettings['traceSpacingPx'] | undefined {
  const reached = spacingOf(view, limits);
  const gives = (setting: typeof current): boolean =>
    Math.abs(spacingFor(setting, limits) / reached - 1) < 0.002;
  if (gives(current)) return undefined;
  return gives(null) ? null : gives('fit') ? 'fit' : reached;
}

/** The window's usual times at a spacing, from its first trace or about the column `focus`. */
export function openingView(limits: ViewLimits, spacing: number, focus?: number): Viewport {
  const width = limits.plotWidth / spacing;
  const left = focus === undefined ? limits.bounds.left : focus - width / 2;
  return constrain({ ...limits.opening, left, right: left + width }, limits);
}

export function rowAt({ topTime, interval }: Pick<Section, 'topTime' | 'interval'>, time: number): number {
  'worklet';
  return (time - topTime) / interval;
}

/** The columns and rows of a section whose middles lie in a view. */
export function cellsInView(section: Section, view?: Viewport): Area {
  const { traces, rows } = section;
  if (!view) return { fromColumn: 0, toColumn: traces.length, fromRow: 0, toRow: rows };
  const fromColumn = clamp(Math.ceil(view.left), 0, traces.length);
  const fromRow = clamp(Math.ceil(rowAt(section, view.top)), 0, rows);
  return {
    fromColumn,
    toColumn: clamp(Math.floor(view.right) + 1, fromColumn, traces.length),
    fromRow,
    toRow: clamp(Math.floor(rowAt(section, view.bottom)) + 1, fromRow, rows),
  };
}

export function visibleAreaOf(section: Section, view: Viewport, plotPixels: number): VisibleArea {
  const fromRow = rowAt(section, view.top) + 0.5;
  const toRow = rowAt(section, view.bottom) + 0.5;
  const rowsPerPixel = (toRow - fromRow) / plotPixels;
  return { fromColumn: view.left + 0.5, toColumn: view.right + 0.5, fromRow, toRow, rowsPerPixel };
}
