import type { Paint } from './palette';

export interface PathShape {
  d: string;
  fill?: Paint;
  /** Strokes have round ends, so a stroke of no length is a dot. */
  stroke?: Paint;
  strokeWidth?: number;
  transform?: string;
}

export interface TextShape {
  text: string;
  x: number;
  y: number;
  anchor: 'start' | 'middle' | 'end';
  fill: Paint;
}

export type Shape = PathShape | TextShape;

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

export interface Picture extends Size {
  shapes: Shape[];
}

/** A plot as a few shapes, which the screen and the report both draw. */
export interface PlotScene {
  /** The data, measured from the corner of the plot's area and clipped to it. */
  data: Shape[];
  /** Axes, scale bar and labels, measured from the corner of the whole picture. */
  furniture: Shape[];
}

/** All text is monospace, so its width is known without measuring. */
export const FONT_SIZE = 11;

export function textWidth(text: string): number {
  return text.length * FONT_SIZE * 0.6;
}

/** A tenth of a point is finer than any screen, and keeps paths short. */
export function tenths(value: number): number {
  return Math.round(value * 10) / 10;
}

export function rectPath({ x, y, width, height }: Rect): string {
  return `M${tenths(x)} ${tenths(y)}h${tenths(width)}v${tenths(height)}h${tenths(-width)}z`;
}
