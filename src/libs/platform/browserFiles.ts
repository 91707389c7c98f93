import { chunksOf } from './chunksOf';
import { chunkOffsets } from './copiedFile';
import { OutOfSpaceError } from './OutOfSpaceError';
import { queuedFile } from './queuedFile';
import type { FileStore, OpenFile, PickedFile, StoreOptions } from './types';

/** In the origin's private file system, beside expo-sqlite's own folder. */
const root = 'store';

const smallestReused = 256 * 1024;
let spare = new ArrayBuffer(0);

/** Large reads go into the last buffer that was released. New ones would pile up until a garbage collection. */
async function readRange(range: Blob): Promise<Uint8Array> {
  if (range.size < smallestReused) return new Uint8Array(await range.arrayBuffer());
  const into =
    spare.byteLength >= range.size ? new Uint8Array(spare, 0, range.size) : new Uint8Array(range.size);
  // Reading moves the buffer into the result, which leaves the spare empty.
  const { value } = await range.stream().getReader({ mode: 'byob' }).read(into, { min: range.size });
  return value ?? new Uint8Array(0);
}

function openBlob(blob: Blob): OpenFile {
  return {
    ...queuedFile({
      size: blob.size,
      readSome: (offset, length) => readRange(blob.slice(offset, offset + length)),
    }),
    release({ buffer }) {
      if (buffer.byteLength > spare.byteLength) spare = buffer as ArrayBuffer;
    },
  };
}

/** The folder that holds a path, and the path's name in it. */
async function locate(path: string, create = false): Promise<[FileSystemDirectoryHandle, string]> {
  const names = [root, ...path.split('/').filter(Boolean)];
  let folder = await navigator.storage.getDirectory();
  for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name, { create });
  return [folder, names[names.length - 1]];
}

function isNamed(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}

async function unlessAbsent<T>(fallback: T, step: () => Promise<T>): Promise<T> {
  try {
    return await step();
  } catch (error) {
    if (isNamed(error, 'NotFoundError')) return fallback;
    throw error;
  }
}

async function namesIn(folder: FileSystemDirectoryHandle): Promise<string[]> {
  return Array.fromAsync(folder.keys());
}

async function sizeOf(folder: FileSystemDirectoryHandle): Promise<number> {
  let total = 0;
  for await (const entry of folder.values()) {
    total += await unlessAbsent(0, async () =>
      entry.kind === 'file' ? (await entry.getFile()).size : sizeOf(entry),
    );
  }
  return total;
}

type Parts = AsyncIterable<Uint8Array> | Iterable<Blob>;

async function fill(path: string, parts: Parts): Promise<void> {
  const [folder, name] = await locate(path, true);
  const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
  try {
    for await (const part of parts) await stream.write(part as Uint8Array<ArrayBuffer> | Blob);
    await stream.close();
  } catch (error) {
    await stream.abort();
    throw error;
  }
}

async function writeParts(path: string, parts: Parts): Promise<void> {
  try {
    await fill(path, parts);
  } catch (cause) {
    await browserFiles.remove(path);
    throw isNamed(cause, 'QuotaExceededError') ? new OutOfSpaceError(undefined, { cause }) : cause;
  }
}

/** The copy waits for the page between slices, and a cancel waits for the slice. */
const sliceBytes = 32 * 1024 * 1024;

/** The browser copies the slices itself, which is far quicker than passing their bytes through the page. */
export function pickedBlob(blob: Blob, name: string): PickedFile {
  function* slices(options: StoreOptions): Generator<Blob> {
    for (const offset of chunkOffsets(blob.size, sliceBytes, options))
      yield blob.slice(offset, offset + sliceBytes);
  }
  return {
    name,
    size: blob.size,
    spaceNeeded: blob.size,
    // Reading a file that has changed since it was picked fails.
    isSnapshot: true,
    open: async () => openBlob(blob),
    storeAt: (path, options) => writeParts(path, slices(options)),
    async discard() {},
  };
}

export async function browserFileAt(path: string): Promise<File> {
  const [folder, name] = await locate(path);
  return (await folder.getFileHandle(name)).getFile();
}

export const browserFiles: FileStore = {
  open: async (path) => openBlob(await browserFileAt(path)),
  write: (path, content) => writeParts(path, chunksOf(content)),
  remove: (path) =>
    unlessAbsent(undefined, async () => {
      const [folder, name] = await locate(path);
      await folder.removeEntry(name, { recursive: true });
    }),
  list: (path) =>
    unlessAbsent([], async () => {
      const [folder, name] = await locate(path);
      return namesIn(await folder.getDirectoryHandle(name));
    }),
  exists: (path) =>
    unlessAbsent(false, async () => {
      const [folder, name] = await locate(path);
      return (await namesIn(folder)).includes(name);
    }),
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  usedBytes: async () => sizeOf(await navigator.storage.getDirectory()),
};
