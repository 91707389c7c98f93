import type {
  CoordinateSystem,
  GridTransform,
  Layer,
  LineNumbers,
  Axis as NumberAxis,
  Point,
  Positions,
} from '@/src/libs/geometry';

import type { Frame } from './frameBulk';
import type { LegendEntry } from './legend';

/** A position for each data trace, with the code of its paint. */
export interface CodedPoints extends Positions {
  codes: Uint8Array;
}

export interface PlotLayer extends CodedPoints {
  /** The grid plot's one layer counts as `cdp`. */
  name: Layer;
}

/** The traces that sit in their cells of a regular grid, which can be drawn as areas. */
export interface Lattice extends LineNumbers {
  codes: Uint8Array;
  transform: GridTransform;
  inlines: NumberAxis;
  crosslines: NumberAxis;
  /** The cells each way that one of these traces stands for. */
  grain: number;
}

export type MarkKind = 'dead' | 'hole' | 'stray' | 'duplicate' | 'marked' | 'markedGap';

/** Places that are drawn over the rest, large enough to be seen at any zoom. */
export interface Marks extends Positions {
  kind: MarkKind;
}

export interface Axis {
  title: string;
  lines: NumberAxis;
}

interface Plotted {
  layers: PlotLayer[];
  /** Of the `cdp` layer. */
  lattice: Lattice | null;
  marks: Marks[];
  frame: Frame;
  legend: LegendEntry[];
  /** Sentences on what the picture leaves out. */
  notes: string[];
}

export interface MapPlot extends Plotted {
  kind: 'map';
  coordinates: CoordinateSystem;
  /** The corners of a grid, or the ends of a line. */
  landmarks: { at: Point; lines: string[] }[];
}

export interface GridPlot extends Plotted {
  kind: 'grid';
  across: Axis;
  up: Axis;
}

/** What a picture shows, at any size and zoom. */
export type Plot = MapPlot | GridPlot;

/** The grid plot of a single line has only one direction to move in. */
export function isStrip(plot: Plot): boolean {
  return plot.kind === 'grid' && plot.up.lines.count === 1;
}
