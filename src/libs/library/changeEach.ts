import type { ReadOptions } from '@/src/libs/analysis';
import type { FileRecord } from '@/src/libs/db';

import { type Failure, failureOf } from './failures';
import type { Library } from './openLibrary';

/** Null leaves the file as it is. */
export type ChangeOf = (file: FileRecord, library: Library) => Promise<Partial<ReadOptions> | null>;

export interface Changes {
  changed: string[];
  left: string[];
  failed: { name: string; failure: Failure }[];
  cancelled: string[];
}

/** Changes the read options of many files, and names them by what came of it. A failure does not stop the rest. */
export async function changeEach(
  library: Library,
  files: FileRecord[],
  changeOf: ChangeOf,
  { signal, onProgress }: { signal: AbortSignal; onProgress(fraction: number): void },
): Promise<Changes> {
  const changes: Changes = { changed: [], left: [], failed: [], cancelled: [] };
  for (const [at, file] of files.entries()) {
    const report = (fraction: number): void => onProgress((at + fraction) / files.length);
    try {
      signal.throwIfAborted();
      report(0);
      const change = await changeOf(file, library);
      if (change) await library.setReadOptions(file.id, change, { signal, onProgress: report });
      changes[change ? 'changed' : 'left'].push(file.name);
    } catch (error) {
      if (signal.aborted) changes.cancelled.push(file.name);
      else changes.failed.push({ name: file.name, failure: failureOf(error) });
    }
  }
  return changes;
}
