import { LRUCache } from 'lru-cache';

import type { FileRecord } from '@/src/libs/db';
import type { FileStore, OpenFile } from '@/src/libs/platform';
import type { ByteSource } from '@/src/utils/byteSource';

import { LibraryError, UNREADABLE } from './failures';

type Copy = Pick<FileRecord, 'id' | 'localPath' | 'sizeBytes'>;

/** The app's copies of imported files. Each has a folder of its own, which also holds its reports. */
export interface StoredCopies {
  /** A source that needs no closing: it opens the copy when it reads. Throws if the copy is not whole. */
  sourceOf(copy: Copy): Promise<ByteSource>;
  remove(id: string): Promise<void>;
  /** Removes what a failed or killed import or delete left behind. */
  removeAllBut(ids: string[]): Promise<void>;
}

const ROOT = 'files';
const MOST_OPEN = 4;

export function folderOf(id: string): string {
  return `${ROOT}/${id}`;
}

export function storedCopies(files: FileStore): StoredCopies {
  const close = (opening?: Promise<OpenFile>): Promise<void> | undefined =>
    opening?.then((file) => file.close()).catch(() => {});
  const handles = new LRUCache<string, Promise<OpenFile>>({ max: MOST_OPEN, dispose: close });

  async function open({ localPath, sizeBytes }: Copy): Promise<OpenFile> {
    const advice = 'Delete it from the Library and import the original again.';
    if (!(await files.exists(localPath))) {
      throw new LibraryError({ title: UNREADABLE, reason: `The app’s copy of it is missing. ${advice}` });
    }
    const file = await files.open(localPath);
    if (file.size === sizeBytes) return file;
    await file.close();
    throw new LibraryError({ title: UNREADABLE, reason: `The app’s copy of it has changed size. ${advice}` });
  }

  async function withFile<Result>(copy: Copy, use: (file: OpenFile) => Promise<Result>): Promise<Result> {
    const opening = handles.get(copy.id) ?? open(copy);
    handles.set(copy.id, opening);
    try {
      return await use(await opening);
    } catch (error) {
      // A retry gets a fresh handle.
      if (handles.peek(copy.id) === opening) handles.delete(copy.id);
      throw error;
    }
  }

  async function remove(id: string): Promise<void> {
    // Closed last, or a read under way would open it again.
    await files.remove(folderOf(id)).finally(() => {
      const opening = handles.peek(id);
      handles.delete(id);
      return close(opening);
    });
  }

  return {
    async sourceOf(copy) {
      const { release } = await withFile(copy, async (file) => file);
      return {
        size: copy.sizeBytes,
        read: (offset, length) => withFile(copy, (file) => file.read(offset, length)),
        release,
      };
    },
    remove,
    async removeAllBut(ids) {
      const kept = new Set(ids);
      for (const id of await files.list(ROOT)) if (!kept.has(id)) await remove(id);
    },
  };
}
