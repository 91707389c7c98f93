export { analyseGeometry, type Geometry, type GeometryOptions } from './analyseGeometry';
export { gcd } from './bulk';
export {
  type CoordinateSystem,
  fromPlane,
  isOnEarth,
  lengthScale,
  onPlane,
  type Point,
  toPlane,
} from './coordinateSystem';
export {
  describeRanges,
  describeSurvey,
  formatDistance,
  formatPosition,
  formatRange,
  kindName,
} from './describeSurvey';
export { pickImpossible } from './falsePositions';
export { forEachOutsideBin, type LineNumbers } from './fitGrid';
export { cellPosition, type GridTransform } from './gridTransform';
export { type Key, keyColumns, type Keys, KEYS, listKeys, span } from './kinds/keys';
export { type Kind, KINDS } from './kinds/KINDS';
export * from './numbering/Axis';
export { type Bins, binTraces } from './numbering/binTraces';
export { findGaps } from './numbering/findGaps';
export { findLostChannels, type LostChannels } from './numbering/findLostChannels';
export { findRepeats } from './numbering/findRepeats';
export type { FoldStatistics } from './numbering/foldStatistics';
export { collectPlaces, MOST_LISTED, MOST_NAMED, type Places } from './numbering/groupPlaces';
export {
  ASTRAY,
  AUXILIARY,
  BLANK,
  forEachPlaced,
  placeTraces,
  placingColumns,
} from './numbering/placeTraces';
export type { PathFault } from './path/followPath';
export { type Path, stationsOf } from './path/Path';
export { retrace } from './path/retrace';
export * from './positions';
export type { MappingSuggestion } from './suggest/Proposal';
export type { Numbering, Survey } from './Survey';
export { isDead } from './traceIds';
