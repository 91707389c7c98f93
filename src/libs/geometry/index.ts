export { analyseGeometry, type Geometry, MOST_LISTED } from './analyseGeometry';
export { type Bins, binTraces, cellCount } from './binTraces';
export { type CoordinateSystem, fromPlane, type Point, toPlane } from './coordinateSystem';
export { type DataTraces, dataTraces, isAuxiliary, isDead } from './dataTraces';
export {
  describeSurvey,
  formatDistance,
  formatLineRange,
  formatPosition,
  type SurveyRow,
} from './describeSurvey';
export { findDuplicates } from './duplicates';
export { type Cell, findGaps, type Gaps } from './findGaps';
export { findStrays } from './fitGrid';
export type { FoldStatistics } from './foldStatistics';
export { cellPosition, type GridTransform } from './gridTransform';
export type { LineRange } from './lineRange';
export { type Layer, LAYERS, type Positions, positionsOf, samplePositioned } from './positions';
export { type MappingSuggestion, suggestMapping } from './suggest/suggestMapping';
export type { Corner, FittedGrid, Numbering, Survey } from './Survey';
