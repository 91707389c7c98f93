import { LRUCache } from 'lru-cache';
import prettyBytes from 'pretty-bytes';

import {
  type AnalysedFile,
  assemble,
  type FileSummary,
  finish,
  isFinished,
  prepare,
  type Progress,
  type ReadOptions,
  refuseUnlessWithinLimit,
  spaceForWholeFile,
  summarise,
  unread,
  upToDate,
} from '@/src/libs/analysis';
import type { FileRecord, FileRepository, StoredAnalysis, Summaries } from '@/src/libs/db';
import type { LoadSheet } from '@/src/libs/loadSheet';
import { OutOfSpaceError, type Platform } from '@/src/libs/platform';
import type { ByteSource } from '@/src/utils/byteSource';
import { createJob, type Job } from '@/src/utils/job';

import { FILE_GONE, LibraryError } from './failures';
import { storedColumns, sweepColumns } from './storedChunks';
import type { StoredCopies } from './storedCopies';

/** The stages of the stored files. Of `setOptions`, `setLoadSheet` and `finish`, one at a time may run on a file. */
export interface FileAnalyses {
  /** Loads no column. A file that an earlier release checked is checked again first. */
  open(id: string): Promise<AnalysedFile>;
  /** Reruns the quick stages that the change touches. If it fails or is cancelled, all stays as it was. */
  setOptions(id: string, change: Partial<ReadOptions>, job: Job): Promise<void>;
  /** Gives `store` the summaries that the files have under this sheet. They follow it once that has succeeded. */
  setLoadSheet(
    ids: string[],
    sheet: LoadSheet | null,
    store: (files: Summaries) => Promise<void>,
  ): Promise<void>;
  /** Does the long work, storing each step. */
  finish(id: string, job: Job, onStart: (activity: string) => void): Promise<void>;
  /** Resolves once nothing of the file is being loaded. */
  forget(id: string): Promise<void>;
}

interface Parts {
  platform: Platform;
  repository: FileRepository;
  copies: StoredCopies;
  /** Told when what a file shows has changed. */
  onChange(id: string): void;
}

/** `file` is made from `stored`, unless there was no room to store it. */
interface Held {
  stored: Progress;
  file: AnalysedFile;
}

const MOST_HELD = 16;

export function toStore(progress: Progress): StoredAnalysis {
  return { ...progress, summary: summarise(assemble(progress)), isFinished: isFinished(progress) };
}

export function fileAnalyses({ platform, repository, copies, onChange }: Parts): FileAnalyses {
  const held = new LRUCache<string, Held>({ max: MOST_HELD });
  const loading = new Map<string, Promise<Held>>();
  // A file that was loaded during a change of load sheets would keep the old one.
  let sheetsSettled: Promise<unknown> = Promise.resolve();

  async function recordOf(id: string): Promise<FileRecord> {
    const record = await repository.find(id);
    if (!record) throw new LibraryError(FILE_GONE);
    return record;
  }

  /** What has not changed keeps its identity, so that a screen which shows only that is not redrawn. */
  async function save(
    id: string,
    before: Held | { stored: Progress; file: null },
    stored: Progress,
  ): Promise<Held> {
    await repository.saveAnalysis(id, toStore(stored), before.stored.records).catch((cause: unknown) => {
      throw new OutOfSpaceError(undefined, { cause });
    });
    const [was, now] = [before.stored.records, stored.records];
    let file = before.file;
    if (!file || stored.options !== before.stored.options || now.survey !== was.survey)
      file = assemble(stored);
    else if (now.sampleChecks !== was.sampleChecks)
      file = { ...assemble(stored), segy: file.segy, inventory: file.inventory };
    held.set(id, { stored, file });
    if (file !== before.file || isFinished(stored)) onChange(id);
    return { stored, file };
  }

  // Leftovers only take space, and go at the next sweep.
  const sweep = (id: string, { records }: Progress): Promise<void> =>
    sweepColumns(platform, id, records).catch(() => {});

  async function progressOf({ id, options, loadSheet }: FileRecord, source: ByteSource): Promise<Progress> {
    const start = unread(source, options, storedColumns(platform, id));
    return upToDate({ ...start, loadSheet, records: await repository.loadStages(id) });
  }

  /** From the stored stages alone. Null for a file that has to be checked again anyway. */
  async function summaryUnder(record: FileRecord, loadSheet: LoadSheet | null): Promise<FileSummary | null> {
    const unopened = {
      size: record.sizeBytes,
      read: () => Promise.reject(new Error('The file is not open.')),
    };
    const progress = await progressOf({ ...record, loadSheet }, unopened);
    return progress.records.survey && !record.isPending ? summarise(assemble(progress)) : null;
  }

  async function load(id: string): Promise<Held> {
    await sheetsSettled;
    const record = await recordOf(id);
    const stored = await progressOf(record, await copies.sourceOf(record));
    await sweep(id, stored);
    if (stored.records.survey && !record.isPending) return { stored, file: assemble(stored) };
    try {
      return await save(id, { stored, file: null }, await prepare(stored, createJob()));
    } catch (error) {
      if (!(error instanceof OutOfSpaceError)) throw error;
      // A full disk must not lock the user out of a file.
      await sweep(id, stored);
      const inMemory = { ...unread(stored.source, stored.options), loadSheet: record.loadSheet };
      return { stored, file: assemble(await prepare(inMemory, createJob())) };
    }
  }

  async function requireRoom(progress: Progress): Promise<void> {
    await refuseUnlessWithinLimit(progress);
    const [needed, free] = [await spaceForWholeFile(progress), await platform.files.freeBytes()];
    if (free >= needed) return;
    throw new LibraryError({
      title: 'Not enough space to check the whole file',
      reason: `It needs about ${prettyBytes(needed)} and ${prettyBytes(Math.max(0, free))} is free. Make room, then try again.`,
    });
  }

  function hold(id: string): Held | Promise<Held> {
    const known = held.get(id) ?? loading.get(id);
    if (known) return known;
    const loaded = load(id)
      .then((found) => (held.set(id, found), found))
      .finally(() => loading.delete(id));
    loading.set(id, loaded);
    return loaded;
  }

  return {
    open: async (id) => (await hold(id)).file,

    async setOptions(id, change, job) {
      let current = await hold(id);
      const options = { ...current.stored.options, ...change };
      if (change.wholeFile && current.stored.records.survey) await requireRoom(current.stored);
      try {
        current = await save(id, current, await prepare({ ...current.stored, options }, job));
      } catch (error) {
        if (!(error instanceof OutOfSpaceError)) throw error;
        const reason = 'The device may be full. The file is still read as it was, and its findings are kept.';
        throw new LibraryError({ title: 'The change could not be saved', reason });
      } finally {
        await sweep(id, current.stored);
      }
    },

    setLoadSheet(ids, sheet, store) {
      const change = Promise.allSettled(ids.map((id) => loading.get(id))).then(async () => {
        const summaries: Summaries = new Map();
        for (const record of await repository.list())
          if (ids.includes(record.id)) summaries.set(record.id, await summaryUnder(record, sheet));
        await store(summaries);
        ids.forEach((id) => held.delete(id));
      });
      sheetsSettled = change.catch(() => {});
      return change;
    },

    async finish(id, job, onStart) {
      let current = await hold(id);
      const onStep = async (progress: Progress): Promise<void> =>
        void (current = await save(id, current, progress));
      try {
        if (!current.stored.records.survey) await onStep(await prepare(current.stored, job.part(0, 0)));
        await finish(current.stored, job, { onStart, onStep });
      } finally {
        await sweep(id, current.stored);
      }
    },

    async forget(id) {
      await loading.get(id)?.catch(() => {});
      held.delete(id);
    },
  };
}
