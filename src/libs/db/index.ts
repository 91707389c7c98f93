export {
  type ComparisonRepository,
  comparisonRepository,
  type NewComparison,
  type SavedComparison,
} from './comparisonRepository';
export { connect, type Connection } from './connect';
export { type DecisionRepository, decisionRepository } from './decisionRepository';
export type { EncodingChoice, FileRecord } from './FileRecord';
export { type FileRepository, fileRepository } from './fileRepository';
export { loadSheetRepository, type Summaries } from './loadSheetRepository';
export { NOTE_MAX_LENGTH, type NoteRepository, noteRepository } from './noteRepository';
export { type ReportRepository, reportRepository } from './reportRepository';
export {
  DEFAULT_SETTINGS,
  type Settings,
  type SettingsRepository,
  settingsRepository,
} from './settingsRepository';
export type { StoredAnalysis } from './storedStages';
export { type ReportView, type ViewRepository, viewRepository } from './viewRepository';
