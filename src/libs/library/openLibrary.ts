import pLimit from 'p-limit';

import {
  type ComparisonRepository,
  comparisonRepository,
  connect,
  type FileRepository,
  fileRepository,
  noteRepository,
  reportRepository,
} from '@/src/libs/db';
import type { PickedFile, Platform } from '@/src/libs/platform';

import { type ContentsStore, contentsStore } from './fileContents';
import { importFile, type ImportOptions } from './importFile';
import { type Notes, openNotes } from './openNotes';
import { removeRows } from './removeRows';
import { storedCopies } from './storedCopies';
import { type StoredOutputs, storedOutputs } from './storedOutputs';

type Preferences = Pick<
  FileRepository,
  'rename' | 'setTextEncoding' | 'loadDisplaySettings' | 'saveDisplaySettings'
>;

/** Everything that the app does to its stored files. */
export interface Library extends Preferences {
  listFiles: FileRepository['list'];
  importFile(picked: PickedFile, options: ImportOptions): Promise<string>;
  openFile: ContentsStore['open'];
  openOutline: ContentsStore['outline'];
  remap: ContentsStore['remap'];
  /** Removes the rows in one transaction, then the copies, their reports and what is left of their text. */
  deleteFiles(ids: string[]): Promise<void>;
  notes: Omit<Notes, 'forget'>;
  comparisons: ComparisonRepository;
  saveReport: StoredOutputs['saveReport'];
  saveExport: StoredOutputs['saveExport'];
}

export async function openLibrary(platform: Platform): Promise<Library> {
  const connection = await connect(await platform.openDatabase());
  const repository = fileRepository(connection);
  const copies = storedCopies(platform.files);
  const contents = contentsStore(repository, copies);
  const outputs = storedOutputs(platform, repository, reportRepository(connection));
  const notes = await openNotes(noteRepository(connection), platform.keyValues);
  const stored = await repository.list();
  // Leftovers only take space, so failing to remove one neither stops the start nor fails a delete.
  await copies.removeAllBut(stored.map(({ id }) => id)).catch(() => {});
  await Promise.allSettled(stored.map(({ id }) => outputs.tidy(id)));
  // Also at each start: release 1.0, a kill or a full disk may have left deleted text behind.
  await connection.scrub().catch(() => {});

  const awake =
    <Given extends unknown[], Result>(work: (...given: Given) => Promise<Result>) =>
    (...given: Given): Promise<Result> =>
      platform.stayAwake(() => work(...given));

  // One import at a time, so that each sees the space and the names that the last one took.
  const inTurn = pLimit(1);
  const { rename, setTextEncoding, loadDisplaySettings, saveDisplaySettings } = repository;
  return {
    listFiles: repository.list,
    importFile: awake((picked, options) =>
      inTurn(importFile, { platform, repository, copies }, picked, options),
    ),
    openFile: awake(contents.open),
    openOutline: awake(contents.outline),
    remap: awake(contents.remap),
    async deleteFiles(ids) {
      await removeRows({ connection, repository, copies }, ids);
      ids.forEach(contents.forget);
      await Promise.allSettled([notes.forget(ids), ...ids.map(copies.remove)]);
      await connection.scrub().catch(() => {});
    },
    rename,
    setTextEncoding,
    loadDisplaySettings,
    saveDisplaySettings,
    notes,
    comparisons: comparisonRepository(connection, platform.newId),
    saveReport: awake(outputs.saveReport),
    saveExport: awake(outputs.saveExport),
  };
}
