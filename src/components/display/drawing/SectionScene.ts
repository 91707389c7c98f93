import type { SkFont, SkImage, SkRect, SkRuntimeEffect } from '@shopify/react-native-skia';
import { range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { Colors } from '@/components';
import {
  formatAmplitude,
  type Patch,
  type Section,
  type SectionPicture,
  type Shading,
  type Viewport,
} from '@/src/libs/display';

export const FONT_SIZE = 11;
export const LABEL_ROW_HEIGHT = 14;
const BAR_STEPS = 55;
const LOWEST_WITH_LEGEND = 170;
const MARGINS = { left: 54, right: 12, top: 12, bottom: 34 };

export interface Size {
  width: number;
  height: number;
}

export interface DrawingTools {
  effect: SkRuntimeEffect;
  font: SkFont;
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
}

/** All that a frame needs besides the viewport, as data that the UI thread can hold. */
export interface SectionScene
  extends Stage, Pick<Section, 'labels' | 'breaks' | 'topTime' | 'interval' | 'timeUnit'> {
  patches: Patch<SkImage>[];
  isSharp: boolean;
  /** The most characters in any column's label. */
  labelLength: number;
  /** The colour bar's ends. A wiggle's swing is a size, whatever the polarity. */
  endLabels: string[];
  barColors: string[];
}

export function plotWidthIn(width: number): number {
  return width - MARGINS.left - MARGINS.right;
}

/** The room inside the axes. A low canvas gives up rows of labels, and then the legend, which falls off its foot. */
export function plotIn({ width, height }: Size, labelRows: number): SkRect {
  const y = MARGINS.top + LABEL_ROW_HEIGHT * Math.min(labelRows, Math.max(1, Math.floor(height / 110)));
  const bottom = height < LOWEST_WITH_LEGEND ? MARGINS.right : MARGINS.bottom;
  return { x: MARGINS.left, y, width: plotWidthIn(width), height: Math.max(1, height - y - bottom) };
}

function colorsAlong(stops: Shading['stops']): string[] {
  const colors = stops.map((stop) => `rgb(${stop.map((share) => Math.round(255 * share))})`);
  const places = stops.map((_, index) => (index * (BAR_STEPS - 1)) / (stops.length - 1));
  return range(BAR_STEPS).map(scaleLinear(places, colors));
}

export function sceneOf(picture: SectionPicture<SkImage>, stage: Stage): SectionScene {
  const { breaks, topTime, interval, timeUnit } = picture.section;
  const labels = picture.section.labels.slice(0, (stage.plot.y - MARGINS.top) / LABEL_ROW_HEIGHT);
  const { mode, ends } = stage.shading;
  return {
    ...stage,
    labels,
    breaks,
    topTime,
    interval,
    timeUnit,
    patches: picture.patches(),
    isSharp: picture.isSharp(),
    labelLength: Math.max(...labels.map(({ longest }) => longest)),
    endLabels: ends.map((end) => formatAmplitude(mode === 'density' ? end : Math.abs(end))),
    barColors: colorsAlong(stage.shading.stops),
  };
}
