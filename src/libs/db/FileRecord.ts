import type { QcStatus } from '@/src/libs/qc';
import type { ByteMapping, TextEncoding } from '@/src/libs/segy';

export type EncodingChoice = TextEncoding | 'automatic';

export interface NewFile {
  id: string;
  name: string;
  /** Relative to the app's folder, which iOS moves on update. */
  localPath: string;
  sizeBytes: number;
  importedAt: string;
  isSample: boolean;
  mapping: ByteMapping;
}

/** A file as the Library lists it. */
export interface FileRecord extends NewFile {
  /** Null until the user chooses one for this file. */
  textEncoding: EncodingChoice | null;
  revision: string;
  traceCount: number;
  traceCountIsLowerBound: boolean;
  inventoryTruncated: boolean;
  /** Pending when an earlier release checked it; it is checked again when opened. */
  qcStatus: QcStatus | 'pending';
}
