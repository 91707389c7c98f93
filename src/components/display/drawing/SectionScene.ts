import type { SkFont, SkImage, SkRect, SkRuntimeEffect, SkTypeface } from '@shopify/react-native-skia';
import type { Colors } from '@/components';
import {
  colorsAlong,
  formatAmplitude,
  type Patch,
  type Section,
  type SectionPicture,
  type Shading,
  type Strip,
  type Viewport,
} from '@/src/libs/display';
import { formatValue } from '@/src/utils/formatNumber';

export const FONT_SIZE = 11;
export const LABEL_ROW_HEIGHT = 14;
const BAR_STEPS = 55;
const LOWEST_WITH_LEGEND = 170;
const LOWEST_WITH_STRIP = 260;
const STRIP_HEIGHT = 32;
export const STRIP_BARS = { top: 17, height: 18 };
/** In points. Closer than this, lines are too fine to show a swing, and merge into a tone. */
export const TIGHTEST_WIGGLES = 1.5;
const MARGINS = { left: 54, right: 12, top: 12, bottom: 34 };

export interface Size {
  width: number;
  height: number;
}

export interface DrawingTools {
  effect: SkRuntimeEffect;
  font: SkFont;
  typeface: SkTypeface;
}

/** A trace that is pointed out, and perhaps one of its samples. */
export interface Mark {
  column: number;
  time?: number;
}

interface Stage extends DrawingTools {
  plot: SkRect;
  bounds: Viewport;
  pixelRatio: number;
  /** For the axes. The section itself looks the same in every theme. */
  colors: Colors;
  shading: Shading;
  mark?: Mark;
  /** The outline of its bars is an SVG path, in columns across and from 0 to 1 up. */
  strip?: Pick<Strip, 'name' | 'span'> & { outline: string };
  tightestWiggles?: number;
}

export interface Legend {
  /** The colour bar's ends. A wiggle's swing is a size, whatever the polarity. */
  endLabels: string[];
  barColors: string[];
}

/** All that a frame needs besides the viewport, as data that the UI thread can hold. */
export interface SectionScene
  extends Stage, Legend, Pick<Section, 'labels' | 'breaks' | 'topTime' | 'interval' | 'timeUnit'> {
  patches: Patch<SkImage>[];
  isSharp: boolean;
  /** The most characters in any column's label. */
  labelLength: number;
  tightestWiggles: number;
}

export function plotWidthIn(width: number): number {
  return width - MARGINS.left - MARGINS.right;
}

export function hasRoomForStrip({ height }: Size): boolean {
  return height >= LOWEST_WITH_STRIP;
}

/** The room inside the axes. A low canvas gives up rows of labels, and then the legend, which falls off its foot. */
export function plotIn({ width, height }: Size, labelRows: number, hasStrip = false): SkRect {
  const rows = Math.min(labelRows, Math.max(1, Math.floor(height / 110)));
  const y = MARGINS.top + (hasStrip ? STRIP_HEIGHT : 0) + LABEL_ROW_HEIGHT * rows;
  const bottom = height < LOWEST_WITH_LEGEND ? MARGINS.right : MARGINS.bottom;
  return { x: MARGINS.left, y, width: plotWidthIn(width), height: Math.max(1, height - y - bottom) };
}

export function legendOf({ mode, ends, stops, isTyped }: Shading): Legend {
  const format = isTyped ? formatValue : formatAmplitude;
  return {
    endLabels: ends.map((end) => format(mode === 'density' ? end : Math.abs(end))),
    barColors: colorsAlong(stops, BAR_STEPS).map(
      (rgb) => `rgb(${rgb.map((share) => Math.round(255 * share))})`,
    ),
  };
}

const NO_BARS: Strip = { name: '', span: '', heights: [] };

/** A strip that is still being read keeps its room, and is given as `undefined`. Null is no strip. */
export function stripScene(strip: Strip | null = NO_BARS): Stage['strip'] {
  if (!strip) return undefined;
  // On a phone, Skia throws on a path that it cannot parse.
  const steps = strip.heights.map(
    (height, column) => `V${Math.round(100 * height) / 100 || 0}H${column + 1}`,
  );
  return { name: strip.name, span: strip.span, outline: `M0 0${steps.join('')}V0` };
}

export function sceneOf(picture: SectionPicture<SkImage>, stage: Stage): SectionScene {
  const { breaks, topTime, interval, timeUnit } = picture.section;
  const labelsTop = MARGINS.top + (stage.strip ? STRIP_HEIGHT : 0);
  const labels = picture.section.labels.slice(0, (stage.plot.y - labelsTop) / LABEL_ROW_HEIGHT);
  return {
    tightestWiggles: TIGHTEST_WIGGLES,
    ...stage,
    ...legendOf(stage.shading),
    labels,
    breaks,
    topTime,
    interval,
    timeUnit,
    patches: picture.patches(),
    isSharp: picture.isSharp(),
    labelLength: Math.max(...labels.map(({ longest }) => longest)),
  };
}
