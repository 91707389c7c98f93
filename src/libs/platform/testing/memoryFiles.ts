import { chunksOf } from '../chunksOf';
import { OutOfSpaceError } from '../OutOfSpaceError';
import { queuedFile } from '../queuedFile';
import type { FileStore, OpenFile } from '../types';

export interface MemoryFiles extends FileStore {
  /** Every stored file by its path. */
  contents: Map<string, Uint8Array>;
  /** The disk's size. Lower it to fill the disk. */
  capacity: number;
  /** Files, picked ones included, that were opened and not yet closed. */
  openCount: number;
  openBytes(bytes: Uint8Array): OpenFile;
}

export function memoryFiles(databaseBytes: () => number): MemoryFiles {
  const contents = new Map<string, Uint8Array>();
  const within = (path: string) =>
    [...contents.keys()].filter((key) => !path || `${key}/`.startsWith(`${path}/`));

  const files: MemoryFiles = {
    contents,
    capacity: 2 ** 40,
    openCount: 0,
    openBytes(bytes) {
      files.openCount++;
      const file = queuedFile({
        size: bytes.length,
        readSome: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
        release: () => files.openCount--,
      });
      // Spoils what is released, so that a later use of it fails a test.
      return { ...file, release: (spent) => void spent.fill(0xa5) };
    },
    async open(path) {
      const bytes = contents.get(path);
      if (!bytes) throw new Error(`No file at ${path}.`);
      return files.openBytes(bytes);
    },
    async write(path, content) {
      // As on a real disk, a file that is being written is already there, and partial.
      contents.set(path, new Uint8Array(0));
      try {
        for await (const chunk of chunksOf(content)) {
          if (chunk.length > (await files.freeBytes())) throw new OutOfSpaceError();
          contents.set(path, new Uint8Array(Buffer.concat([contents.get(path) ?? new Uint8Array(0), chunk])));
        }
      } catch (error) {
        contents.delete(path);
        throw error;
      }
    },
    remove: async (path) => within(path).forEach((key) => contents.delete(key)),
    list: async (folder) => [
      ...new Set(within(folder).map((key) => key.slice(folder ? folder.length + 1 : 0).split('/')[0])),
    ],
    exists: async (path) => within(path).length > 0,
    freeBytes: async () => Math.max(0, files.capacity - (await files.usedBytes())),
    usedBytes: async () => [...contents.values()].reduce((sum, bytes) => sum + bytes.length, databaseBytes()),
  };
  return files;
}
