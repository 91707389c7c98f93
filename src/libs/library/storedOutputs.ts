import pLimit from 'p-limit';

import type { FileRepository, ReportRepository } from '@/src/libs/db';
import { type FileContent, OutOfSpaceError, type Platform } from '@/src/libs/platform';
import { CancelledError } from '@/src/utils/job';

import { failureOf, FILE_GONE, LibraryError } from './failures';
import { folderOf } from './storedCopies';

/** What is made from a file to be shared. A file keeps its last report, and its last export until the next start. */
export interface StoredOutputs {
  /** Resolves to the report's path. `stem` is its name without an extension. On failure the last report stays. */
  saveReport(fileId: string, stem: string, html: string): Promise<string>;
  /** Resolves to the export's path. */
  saveExport(fileId: string, name: string, content: FileContent): Promise<string>;
  /** Prints a page about several files, which is kept like an export of `JOINT`. */
  saveJointReport(stem: string, html: string): Promise<string>;
  /** Removes exports, and what a killed app left half made. */
  tidy(fileId: string): Promise<void>;
}

/** In place of a file's id, for what is made from several. That goes when any file is deleted. */
export const JOINT = 'joint';

// Each output has a folder of its own, so that it can carry the name under which it is shared.
const PREFIX = 'output-';
const NO_REPORT = 'The report was not generated';
const DEVICE_FULL = 'The device is full. Delete files from the Library or from the device, then try again.';

export function storedOutputs(
  platform: Platform,
  repository: FileRepository,
  reports: ReportRepository,
): StoredOutputs {
  const { files } = platform;
  const inTurn = pLimit(1);

  async function sweep(fileId: string, spared?: string): Promise<void> {
    const outputs = (await files.list(folderOf(fileId))).filter((name) => name.startsWith(PREFIX));
    if (outputs.length === 0) return;
    const kept = [spared, await reports.pathOf(fileId)];
    for (const folder of outputs.map((name) => `${folderOf(fileId)}/${name}`)) {
      if (!kept.some((path) => path?.startsWith(`${folder}/`))) await files.remove(folder);
    }
  }

  /** Whether the file was deleted meanwhile. Writing will have brought its folder back, so that goes again. */
  async function wasDeleted(fileId: string): Promise<boolean> {
    if (fileId === JOINT || (await repository.find(fileId))) return false;
    await files.remove(folderOf(fileId));
    return true;
  }

  async function make(
    fileId: string,
    title: string,
    write: (folder: string) => Promise<string>,
  ): Promise<string> {
    const folder = `${folderOf(fileId)}/${PREFIX}${platform.newId()}`;
    try {
      const path = await write(folder);
      // Leftovers only take space, and go at the next start.
      await sweep(fileId, path).catch(() => {});
      if (!(await wasDeleted(fileId).catch(() => false))) return path;
      throw new LibraryError(FILE_GONE);
    } catch (error) {
      await files.remove(folder).catch(() => {});
      if (error instanceof CancelledError) throw error;
      if (await wasDeleted(fileId).catch(() => false)) throw new LibraryError(FILE_GONE);
      throw new LibraryError(
        error instanceof OutOfSpaceError ? { title, reason: DEVICE_FULL } : failureOf(error, title),
      );
    }
  }

  return {
    saveReport: (fileId, stem, html) =>
      inTurn(make, fileId, NO_REPORT, async (folder) => {
        const path = await platform.printToFile(html, `${folder}/${stem}`);
        await reports.replace({ id: platform.newId(), fileId, path, createdAt: new Date().toISOString() });
        return path;
      }),
    saveExport: (fileId, name, content) =>
      inTurn(make, fileId, 'Nothing was exported', async (folder) => {
        await files.write(`${folder}/${name}`, content);
        return `${folder}/${name}`;
      }),
    saveJointReport: (stem, html) =>
      inTurn(make, JOINT, NO_REPORT, (folder) => platform.printToFile(html, `${folder}/${stem}`)),
    tidy: (fileId) => inTurn(() => sweep(fileId)),
  };
}
