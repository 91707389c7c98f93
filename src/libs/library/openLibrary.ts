import pLimit from 'p-limit';

import { type ReadOptions } from '@/src/libs/analysis';
import {
  type ComparisonRepository,
  comparisonRepository,
  connect,
  type DecisionRepository,
  decisionRepository,
  type FileRepository,
  fileRepository,
  noteRepository,
  reportRepository,
  viewRepository,
} from '@/src/libs/db';
import type { PickedFile, Platform } from '@/src/libs/platform';
import { createJob, type JobOptions } from '@/src/utils/job';

import { type FileAnalyses, fileAnalyses } from './fileAnalyses';
import { importFile, type ImportOptions } from './importFile';
import { type Notes, openNotes } from './openNotes';
import { removeRows } from './removeRows';
import { storedCopies } from './storedCopies';
import { type LoadSheets, storedLoadSheets } from './storedLoadSheets';
import { JOINT, storedOutputs, type StoredOutputs } from './storedOutputs';
import { type StoredViews, storedViews } from './storedViews';
import { type Work, type WorkQueue, workQueue } from './workQueue';

type Preferences = Pick<
  FileRepository,
  'rename' | 'setTextEncoding' | 'loadDisplaySettings' | 'saveDisplaySettings'
>;

export interface Watcher {
  /** A file's summary or findings have changed. */
  onChange(id: string): void;
  onWork(id: string, work: Work | null): void;
}

/** Everything that the app does to its stored files. */
export interface Library extends Preferences {
  listFiles: FileRepository['list'];
  importFile(picked: PickedFile, options: ImportOptions): Promise<string>;
  openFile: FileAnalyses['open'];
  /** Resolves once the file can be opened under the new options. Any long work that they bring is queued. */
  setReadOptions(id: string, change: Partial<ReadOptions>, options?: JobOptions): Promise<void>;
  /** Starts the long work of every file that has some left and is not paused. */
  startWork(watcher?: Watcher): void;
  /** Resuming also retries work that failed. */
  setPaused(id: string, isPaused: boolean): Promise<void>;
  whenIdle: WorkQueue['whenIdle'];
  /** Removes the rows in one transaction, then the copies, their reports and what is left of their text. */
  deleteFiles(ids: string[]): Promise<void>;
  notes: Omit<Notes, 'forget'>;
  loadSheets: LoadSheets;
  comparisons: ComparisonRepository;
  decide: DecisionRepository['save'];
  views: Omit<StoredViews, 'tidy'>;
  saveReport: StoredOutputs['saveReport'];
  saveExport: StoredOutputs['saveExport'];
  saveJointReport: StoredOutputs['saveJointReport'];
}

export async function openLibrary(platform: Platform): Promise<Library> {
  const connection = await connect(await platform.openDatabase());
  const repository = fileRepository(connection);
  const copies = storedCopies(platform.files);
  let watcher: Watcher | undefined;
  const analyses = fileAnalyses({ platform, repository, copies, onChange: (id) => watcher?.onChange(id) });
  const queue = workQueue(platform, analyses, (id, work) => watcher?.onWork(id, work));
  const outputs = storedOutputs(platform, repository, reportRepository(connection));
  const views = storedViews(platform, viewRepository(connection));
  const notes = await openNotes(noteRepository(connection), platform.keyValues);
  const stored = await repository.list();
  // Leftovers only take space, so failing to remove one neither stops the start nor fails a delete.
  await copies.removeAllBut(stored.map(({ id }) => id)).catch(() => {});
  await Promise.allSettled(stored.flatMap(({ id }) => [outputs.tidy(id), views.tidy(id)]));
  // Also at each start: release 1.0, a kill or a full disk may have left deleted text behind.
  await connection.scrub().catch(() => {});

  for (const { id, isFinished, isPaused } of [...stored].reverse())
    if (!isFinished) queue[isPaused ? 'pause' : 'add'](id);

  const awake =
    <Given extends unknown[], Result>(work: (...given: Given) => Promise<Result>) =>
    (...given: Given): Promise<Result> =>
      platform.stayAwake(() => work(...given));

  // Always in one order, or two changes could each wait for a file that the other holds.
  const interruptAll = (ids: string[], change: () => Promise<void>): Promise<void> =>
    [...new Set(ids)].sort().reduce((inner, id) => () => queue.interrupt(id, inner), change)();

  // One import at a time, so that each sees the space and the names that the last one took.
  const inTurn = pLimit(1);
  const { rename, setTextEncoding, loadDisplaySettings, saveDisplaySettings } = repository;
  return {
    listFiles: repository.list,
    importFile: awake(async (picked, options) => {
      const id = await inTurn(importFile, { platform, repository, copies }, picked, options);
      queue.add(id);
      return id;
    }),
    openFile: awake(analyses.open),
    setReadOptions: awake((id, change, options) =>
      queue.interrupt(id, async () => {
        await analyses.setOptions(id, change, createJob(options));
        // Asking for more checking is asking for it now.
        await repository.setPaused(id, false).catch(() => {});
        queue.add(id, change.wholeFile);
      }),
    ),
    startWork(given) {
      watcher = given;
      queue.start();
    },
    async setPaused(id, isPaused) {
      // Stored before it is shown, but it also works on a device too full to remember it.
      await repository.setPaused(id, isPaused).catch(() => {});
      queue[isPaused ? 'pause' : 'add'](id);
    },
    whenIdle: queue.whenIdle,
    async deleteFiles(ids) {
      const remove = async (): Promise<void> => {
        await Promise.all(ids.map(analyses.forget));
        await removeRows({ connection, repository, copies }, ids);
        ids.forEach(queue.remove);
        await Promise.all(ids.map(analyses.forget));
      };
      await interruptAll(ids, remove);
      await Promise.allSettled([notes.forget(ids), ...[...ids, JOINT].map(copies.remove)]);
      await connection.scrub().catch(() => {});
    },
    rename,
    setTextEncoding,
    loadDisplaySettings,
    saveDisplaySettings,
    notes,
    views,
    loadSheets: storedLoadSheets({
      connection,
      repository,
      setLoadSheet: (ids, ...change) => interruptAll(ids, () => analyses.setLoadSheet(ids, ...change)),
    }),
    comparisons: comparisonRepository(connection, platform.newId),
    decide: decisionRepository(connection).save,
    saveReport: awake(outputs.saveReport),
    saveExport: awake(outputs.saveExport),
    saveJointReport: awake(outputs.saveJointReport),
  };
}
