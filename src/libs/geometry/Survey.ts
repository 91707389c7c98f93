import type { CoordinateSystem, Point } from './coordinateSystem';
import type { FoldStatistics } from './foldStatistics';
import type { GridFit } from './gridTransform';
import type { LineRange } from './lineRange';
import type { LineMeasure } from './measureLine';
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

export interface Numbering {
  /** `sparse` numbers fill under 1% of their grid, and are probably something else. */
  shape: 'grid' | 'line' | 'sparse';
  inlines: LineRange;
  crosslines: LineRange;
  binCount: number;
  /** Null when it could not be told. */
  missing: { holes: number; outside: number } | null;
  isGathers: boolean;
  /** The mapping keys the file by field record and channel, and these fit no grid. */
  isShots: boolean;
  fold: FoldStatistics;
}

/** What the scanned headers say of the geometry. Plain data, so it can be stored. */
export interface Survey {
  /** The scanned traces, without the auxiliary and the unnumbered ones. */
  dataTraces: number;
  /** The inventory bound was reached, so the file may go on beyond all of this. */
  isPartial: boolean;
  auxiliaryTraces: number;
  unnumberedTraces: number;
  /** Null when the file has no line numbers at the mapped bytes. */
  numbering: Numbering | null;
  grid: FittedGrid | null;
  line: (LineMeasure & { layer: Layer }) | null;
  coordinates: CoordinateSystem;
  /** X and Y are mapped as integers, but look like floats. Nothing is measured from them. */
  hasFloatBits: boolean;
  /** The kinds of position that at least one trace has. */
  layers: Layer[];
  /** Revision 0 leaves the default bytes free for a vendor's own use. */
  possiblyUnassigned: { inline: boolean; crossline: boolean; coordinates: boolean };
}
