import type { FileSummary, ReadOptions } from '@/src/libs/analysis';
import type { Decision } from '@/src/libs/decision';
import type { LoadSheet } from '@/src/libs/loadSheet';
import type { TextEncoding } from '@/src/libs/segy';

export type EncodingChoice = TextEncoding | 'automatic';

export interface NewFile {
  id: string;
  name: string;
  /** Relative to the app's folder, which iOS moves on update. */
  localPath: string;
  sizeBytes: number;
  importedAt: string;
  isSample: boolean;
}

/** A file as the Library lists it. */
export interface FileRecord extends NewFile {
  options: ReadOptions;
  /** Null until the user chooses one for this file. */
  textEncoding: EncodingChoice | null;
  loadSheet: LoadSheet | null;
  summary: FileSummary;
  /** An earlier release made the summary, so only its revision and trace count hold until the file is checked again. */
  isPending: boolean;
  /** No stage has work left. */
  isFinished: boolean;
  isPaused: boolean;
  /** The reviewer's. `describeDecision` holds it against the present findings. */
  decision: Decision | null;
}
