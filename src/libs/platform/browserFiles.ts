import { chunksOf } from './chunksOf';
import { OutOfSpaceError } from './OutOfSpaceError';
import { queuedFile } from './queuedFile';
import type { FileContent, FileStore, OpenFile } from './types';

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

export function openBlob(blob: Blob): OpenFile {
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

async function fill(path: string, content: FileContent): Promise<void> {
  const [folder, name] = await locate(path, true);
  const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
  try {
    for await (const chunk of chunksOf(content)) await stream.write(chunk as Uint8Array<ArrayBuffer>);
    await stream.close();
  } catch (error) {
    await stream.abort();
    throw error;
  }
}

export async function browserFileAt(path: string): Promise<File> {
  const [folder, name] = await locate(path);
  return (await folder.getFileHandle(name)).getFile();
}

export const browserFiles: FileStore = {
  open: async (path) => openBlob(await browserFileAt(path)),
  async write(path, content) {
    try {
      await fill(path, content);
    } catch (cause) {
      await browserFiles.remove(path);
      throw isNamed(cause, 'QuotaExceededError') ? new OutOfSpaceError(undefined, { cause }) : cause;
    }
  },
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
