import pLimit from 'p-limit';

import type { NoteRepository } from '@/src/libs/db';
import type { KeyValueStorage } from '@/src/libs/platform';

export interface Notes extends NoteRepository {
  /** The database refused the latest text. `load` gives that text all the same. */
  hasFailed(fileId: string): boolean;
  forget(fileIds: string[]): Promise<void>;
}

const KEY = 'unsavedNotes';

/**
 * Notes that can be saved at every keystroke. The database may be busy or full, so each text is first jotted
 * in the key-value store, and what is found there at the start is saved then.
 */
export async function openNotes(repository: NoteRepository, storage: KeyValueStorage): Promise<Notes> {
  const unsaved = new Map<string, string>(JSON.parse((await storage.getItem(KEY)) ?? '[]'));
  // Only a second copy, so a failure here is no failure to save. An outdated one must not be replayed, though.
  const jot = (): Promise<void> =>
    storage.setItem(KEY, JSON.stringify([...unsaved])).catch(() => storage.removeItem(KEY).catch(() => {}));
  const failed = new Set<string>();
  const inTurn = pLimit(1);

  // Typing outruns the database: a turn writes the latest text, and later turns find nothing left to do.
  async function writeLatest(fileId: string): Promise<void> {
    const text = unsaved.get(fileId);
    if (text === undefined) return;
    await repository.save(fileId, text).catch((error: unknown) => {
      failed.add(fileId);
      throw error;
    });
    failed.delete(fileId);
    if (unsaved.get(fileId) !== text) return;
    unsaved.delete(fileId);
    await jot();
  }

  await Promise.allSettled([...unsaved.keys()].map(writeLatest));
  return {
    load: async (fileId) => unsaved.get(fileId) ?? repository.load(fileId),
    async save(fileId, text) {
      unsaved.set(fileId, text);
      await Promise.all([jot(), inTurn(writeLatest, fileId)]);
    },
    hasFailed: (fileId) => failed.has(fileId),
    async forget(fileIds) {
      if (fileIds.filter((id) => unsaved.delete(id)).length > 0) await jot();
    },
  };
}
