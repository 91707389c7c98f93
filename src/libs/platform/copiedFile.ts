import type { FileStore, OpenFile, PickedFile, StoreOptions } from './types';

export const copyChunkBytes = 4 * 1024 * 1024;

async function* readThrough(
  source: OpenFile,
  { signal, onProgress }: StoreOptions,
): AsyncGenerator<Uint8Array> {
  // A source that ends before its stated size makes `read` throw, so a copy that finishes is whole.
  for (let offset = 0; offset < source.size; offset += copyChunkBytes) {
    signal.throwIfAborted();
    onProgress(offset / source.size);
    const chunk = await source.read(offset, copyChunkBytes);
    yield chunk;
    source.release?.(chunk);
  }
  signal.throwIfAborted();
}

/** A picked file that is not ours to move: it is stored by copying it a chunk at a time. */
export function copiedFile(
  files: FileStore,
  original: Pick<PickedFile, 'name' | 'size' | 'open'>,
): PickedFile {
  return {
    ...original,
    spaceNeeded: original.size,
    async storeAt(path, options) {
      const source = await original.open();
      try {
        await files.write(path, readThrough(source, options));
      } finally {
        await source.close();
      }
      options.onProgress(1);
    },
    async discard() {},
  };
}
