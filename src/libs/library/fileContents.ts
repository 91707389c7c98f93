import { LRUCache } from 'lru-cache';

import type { ComparedFile } from '@/src/libs/compare';
import type { FileRecord, FileRepository } from '@/src/libs/db';
import { analyse, type AnalysedSegy } from '@/src/libs/qc';
import type { ByteMapping } from '@/src/libs/segy';
import { createJob, type JobOptions } from '@/src/utils/job';

import { FILE_GONE, LibraryError } from './failures';
import type { StoredCopies } from './storedCopies';

/** All that was read from a file, under one mapping. */
export interface FileContents extends AnalysedSegy {
  mapping: ByteMapping;
}

export interface ContentsStore {
  /** From memory, from the database, or rebuilt from the stored copy if an earlier release derived them. */
  open(id: string): Promise<FileContents>;
  /** The same without the inventory, which takes most of the time to load. */
  outline(id: string): Promise<ComparedFile>;
  /** Rebuilds the inventory and findings. If it fails or is cancelled, the old ones stay. */
  remap(id: string, mapping: ByteMapping, options?: JobOptions): Promise<void>;
  forget(id: string): void;
}

// Two, for Compare. A full inventory is 28 MB.
const MOST_IN_MEMORY = 2;

export function contentsStore(repository: FileRepository, copies: StoredCopies): ContentsStore {
  const cache = new LRUCache<string, Promise<FileContents>>({ max: MOST_IN_MEMORY });

  async function recordOf(id: string): Promise<FileRecord> {
    const record = await repository.find(id);
    if (!record) throw new LibraryError(FILE_GONE);
    return record;
  }

  async function derive(
    record: FileRecord,
    mapping: ByteMapping,
    options?: JobOptions,
  ): Promise<FileContents> {
    return { ...(await analyse(await copies.sourceOf(record), mapping, createJob(options))), mapping };
  }

  async function load(id: string): Promise<FileContents> {
    const record = await recordOf(id);
    const stored = await repository.loadAnalysis(id);
    if (stored) {
      const { layout, traces, ...derived } = stored;
      return {
        ...derived,
        segy: { source: await copies.sourceOf(record), layout, traces },
        mapping: record.mapping,
      };
    }
    const rebuilt = await derive(record, record.mapping);
    // A full disk must not lock the user out of a file: it is only rebuilt again next time.
    await repository.replaceAnalysis(id, record.mapping, rebuilt).catch(() => {});
    return rebuilt;
  }

  const store: ContentsStore = {
    open(id) {
      const cached = cache.get(id);
      if (cached) return cached;
      const loading = load(id);
      cache.set(id, loading);
      loading.catch(() => cache.peek(id) === loading && cache.delete(id));
      return loading;
    },
    async outline(id) {
      const stored = await repository.loadOutline(id);
      if (!stored) return store.open(id);
      const source = await copies.sourceOf(await recordOf(id));
      return { segy: { source, layout: stored.layout }, analysis: stored.analysis };
    },
    async remap(id, mapping, options) {
      try {
        const contents = await derive(await recordOf(id), mapping, options);
        await repository.replaceAnalysis(id, mapping, contents).catch(() => {
          const reason = 'The device may be full. The old mapping, inventory and findings are kept.';
          throw new LibraryError({ title: 'The mapping could not be saved', reason });
        });
        cache.set(id, Promise.resolve(contents));
      } catch (error) {
        // Deleting the file under way breaks whichever step is running, so name that as the cause.
        await recordOf(id);
        throw error;
      }
    },
    forget: (id) => void cache.delete(id),
  };
  return store;
}
