import pLimit from 'p-limit';

import { type Connection, type FileRepository, loadSheetRepository } from '@/src/libs/db';
import type { LoadSheet } from '@/src/libs/loadSheet';

import { LibraryError } from './failures';
import type { FileAnalyses } from './fileAnalyses';

/** A change also brings the verdict of each file that it touches up to date, and reads no trace. */
export interface LoadSheets {
  list(): Promise<LoadSheet[]>;
  /** Adds or replaces a sheet, and attaches it to these files besides those that have it. */
  save(sheet: LoadSheet, fileIds: string[]): Promise<void>;
  /** Takes the place of any sheet that the files have. Null only detaches. */
  attach(id: string | null, fileIds: string[]): Promise<void>;
  /** Also detaches it from its files. */
  remove(id: string): Promise<void>;
}

interface Parts {
  connection: Connection;
  repository: FileRepository;
  /** `FileAnalyses.setLoadSheet`, while the files' long work is stopped. */
  setLoadSheet: FileAnalyses['setLoadSheet'];
}

const SHEET_GONE = { title: 'This load sheet is not in the Library', reason: 'It may have been deleted.' };

export function storedLoadSheets({ connection, repository, setLoadSheet }: Parts): LoadSheets {
  const sheets = loadSheetRepository(connection);
  // So that the files which have a sheet stay the same throughout a change to it.
  const inTurn = pLimit(1);
  const filesWith = async (id: string): Promise<string[]> =>
    (await repository.list()).filter(({ loadSheet }) => loadSheet?.id === id).map((file) => file.id);

  return {
    list: sheets.list,
    save: (sheet, fileIds) =>
      inTurn(async () => {
        const ids = [...new Set([...fileIds, ...(await filesWith(sheet.id))])];
        await setLoadSheet(ids, sheet, (files) => sheets.save(sheet, files));
      }),
    attach: (id, fileIds) =>
      inTurn(async () => {
        const sheet = id === null ? null : (await sheets.list()).find((one) => one.id === id);
        if (sheet === undefined) throw new LibraryError(SHEET_GONE);
        await setLoadSheet(fileIds, sheet, (files) => sheets.attach(id, files));
      }),
    remove: (id) =>
      inTurn(async () => {
        await setLoadSheet(await filesWith(id), null, (files) => sheets.remove(id, files));
        await connection.scrub().catch(() => {});
      }),
  };
}
