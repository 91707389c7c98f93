import type { InventoryColumn } from '@/src/libs/segy';

import type { CoordinateSystem, Point } from './coordinateSystem';
import type { GridFit } from './gridTransform';
import type { Keys } from './kinds/keys';
import type { Kind } from './kinds/KINDS';
import type { Axes } from './numbering/Axis';
import type { FoldStatistics } from './numbering/foldStatistics';
import type { Layer } from './positions';

export interface Corner {
  inline: number;
  crossline: number;
  /** X and Y, or longitude and latitude in degrees. */
  position: Point;
}

export interface FittedGrid {
  transform: GridFit;
  /** The distance between neighbouring inlines, and between neighbouring crosslines, one step apart. */
  inlineSpacing: number;
  crosslineSpacing: number;
  /** The direction of rising crossline number, clockwise from grid north. */
  azimuthDeg: number;
  /** The angle between inlines and crosslines, from 0 to 90. */
  angleDeg: number;
  /** Of the bins that hold a trace. */
  area: number;
  /** In order around the grid, from the first inline and crossline. */
  corners: Corner[];
}

export interface LineEnd {
  trace: number;
  /** X and Y, or longitude and latitude in degrees. */
  position: Point;
  shotpoint: number;
}

/** The path of a line, or of the sources of a run of shots, without its strays and jumps. */
export interface MeasuredLine {
  layer: Layer;
  length: number;
  /** The usual distance from one number to the next. */
  spacing: number;
  /** From the start to the end, clockwise from grid north. */
  azimuthDeg: number;
  start: LineEnd;
  end: LineEnd;
}

export interface Numbering extends Axes {
  /** The cells that hold a trace. */
  binCount: number;
  /** Null when it could not be told. */
  missing: { holes: number; outside: number } | null;
  fold: FoldStatistics;
}

/** What the scanned headers say of the geometry. Plain data, so it can be stored. */
export interface Survey {
  kind: Kind;
  /** Why it is taken to be of that kind, in words for the user. */
  kindReason: string;
  /** The user has set it, so the headers may not bear it out. */
  isKindChosen: boolean;
  /** The scanned traces, and those of them that have a place: all but the auxiliary and the misnumbered. */
  traces: number;
  dataTraces: number;
  auxiliaryTraces: number;
  unnumberedTraces: number;
  /** The file goes on beyond all of this. */
  isPartial: boolean;
  /** Auxiliary traces are left out, unless there are no others. */
  hasOnlyAuxiliary: boolean;
  /** Null when the traces have no numbers to be known by. */
  keys: Keys | null;
  /** Null too when the numbers are too scattered to be laid out in cells. */
  numbering: Numbering | null;
  /** What tells apart the traces that rightly share a cell. */
  toldApartBy: InventoryColumn[];
  grid: FittedGrid | null;
  line: MeasuredLine | null;
  coordinates: CoordinateSystem;
  /** The positions lie about the origin, so 0, 0 is a place like any other. */
  isLocal: boolean;
  /** The kinds of position that at least one trace has. */
  layers: Layer[];
  /** Those by which this kind of data is placed and checked, which the map opens with. */
  mainLayers: Layer[];
  /** Those that are read as integers but look like floats. Nothing is measured from them. */
  floatLayers: Layer[];
  /** Revision 0 leaves the default bytes free for a vendor's own use. */
  possiblyUnassigned: { inline: boolean; crossline: boolean; coordinates: boolean };
}
