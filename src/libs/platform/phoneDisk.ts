import { FileMode, Paths, type File } from 'expo-file-system';
import { copyChunkBytes } from './copiedFile';
import { OutOfSpaceError } from './OutOfSpaceError';
import { queuedFile } from './queuedFile';
import type { OpenFile } from './types';

/** Throws for a source that cannot seek, such as the pipe that some Android providers give. */
export function openRanges(file: File): OpenFile {
  const handle = file.open(FileMode.ReadOnly);
  const { size, offset } = handle;
  if (size == null || offset == null) {
    handle.close();
    throw new Error('The file cannot be read by range.');
  }
  return queuedFile({
    size,
    async readSome(from, length) {
      handle.offset = from;
      const bytes = await handle.readBytes(length);
      // Android pads a short read with zeros. Only the offset tells how much was read.
      return bytes.subarray(0, handle.offset - from);
    },
    release: () => handle.close(),
  });
}

/** Runs a step that writes, and names its failure when the cause is a full disk. */
export async function writing<T>(step: () => T | Promise<T>): Promise<T> {
  try {
    return await step();
  } catch (cause) {
    // Neither system gives a code that survives the bridge, and iOS translates its messages, so ask the disk too.
    const full = /ENOSPC|No space left/.test(String(cause)) || Paths.availableDiskSpace < 2 * copyChunkBytes;
    throw full ? new OutOfSpaceError(undefined, { cause }) : cause;
  }
}

export function moveTo(file: File, target: File): Promise<void> {
  return writing(() => {
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    return file.move(target, { overwrite: true });
  });
}

export function deleteIfPresent(entry: { exists: boolean; delete(): void }): void {
  if (entry.exists) entry.delete();
}
