export { connect, type Connection } from './connect';
export type { EncodingChoice, FileRecord } from './FileRecord';
export { type FileRepository, fileRepository } from './fileRepository';
export { NOTE_MAX_LENGTH, type NoteRepository, noteRepository } from './noteRepository';
export {
  DEFAULT_SETTINGS,
  type KeyValueStorage,
  type Settings,
  type SettingsRepository,
  settingsRepository,
} from './settingsRepository';
