export { analyse, type AnalysedFile, type Analysis, assemble, type Coverage, unread } from './Analysis';
export { describeReadOptions } from './describeReadOptions';
export { previewReading, type ReadingPreview } from './previewReading';
export { probableRanges } from './probableRanges';
export { DEFAULT_READ_OPTIONS, type ReadOptions } from './ReadOptions';
export { ANALYSIS_VERSION, finish, isFinished, prepare, STAGES, upToDate } from './runStages';
export type { Progress, StageName, StageRecords } from './Stage';
export {
  type FileSummary,
  type FileVerdict,
  formatTraceCount,
  isPartial,
  summarise,
  verdictOf,
} from './verdict';
export {
  MOST_TRACES,
  refuseUnlessWithinLimit,
  spaceForWholeFile,
  TOO_MANY,
  TooManyTracesError,
} from './wholeFile';
