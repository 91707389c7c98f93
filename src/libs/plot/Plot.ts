import type {
  Cell,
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
import type { Paint } from './palette';
import type { Picture } from './Shape';

/** A position for each data trace, with the code of its paint. */
export interface CodedPoints extends Positions {
  codes: Uint8Array;
  /** Where points share a pixel, the most unusual shows instead of the highest. */
  isGraded?: boolean;
}

/** The plotted traces, painted by a measure of their samples. */
export interface Shading
  extends Pick<CodedPoints, 'codes' | 'isGraded'>, Pick<Plotted, 'legend' | 'caveats'> {
  ramp: Ramp;
}

/** The key to a colour ramp. */
export interface Ramp extends Picture {
  description: string;
}

export interface PlotLayer extends CodedPoints {
  /** The grid plot's one layer counts as `cdp`. */
  name: Layer;
  /** One colour for all, in place of those of the codes. */
  paint?: Paint;
}

/** The traces that sit in their cells of a regular grid, which can be drawn as areas. */
export interface Lattice extends LineNumbers, Pick<CodedPoints, 'codes' | 'isGraded'> {
  transform: GridTransform;
  inlines: NumberAxis;
  crosslines: NumberAxis;
  /** The cells each way that one of these traces stands for. */
  grain: number;
}

export type MarkKind = 'dead' | 'hole' | 'stray' | 'jump' | 'freeze' | 'duplicate' | 'marked' | 'markedGap';

/** Places that are drawn over the rest, large enough to be seen at any zoom. */
export interface Marks extends Positions {
  kind: MarkKind;
  /** What each stands for, where no grid can tell: a trace's index in the file, or an empty cell. */
  traces?: ArrayLike<number>;
  cells?: Cell[];
}

export const isOfFinding = ({ kind }: Marks): boolean => kind === 'marked' || kind === 'markedGap';

/** On the map's plane. One with no label is the grid's own. */
export interface DrawnOutline {
  shape: 'area' | 'path';
  points: Point[];
  paint: Paint;
  label?: string;
}

export interface Axis {
  title: string;
  lines: NumberAxis;
}

interface Plotted {
  title: string;
  layers: PlotLayer[];
  /** Of the `cdp` layer. */
  lattice: Lattice | null;
  marks: Marks[];
  frame: Frame;
  legend: LegendEntry[];
  ramp?: Ramp;
  /** Sentences on what the picture leaves out: those that a reader must not miss, and the rest. */
  caveats: string[];
  notes: string[];
}

export interface MapPlot extends Plotted {
  kind: 'map';
  coordinates: CoordinateSystem;
  /** The corners of a grid, or the ends of a line. */
  landmarks: { at: Point; lines: string[] }[];
  outlines: DrawnOutline[];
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
