import type { FileStore, OpenFile, PickedFile, StoreOptions } from './types';

export const copyChunkBytes = 4 * 1024 * 1024;

/** Where each chunk of a copy starts. It reports the progress, and throws once cancelled. */
export function* chunkOffsets(
  size: number,
  chunkBytes: number,
  { signal, onProgress }: StoreOptions,
): Generator<number> {
  for (let offset = 0; offset < size; offset += chunkBytes) {
    signal.throwIfAborted();
    onProgress(offset / size);
    yield offset;
  }
  signal.throwIfAborted();
  onProgress(1);
}

async function* readThrough(source: OpenFile, options: StoreOptions): AsyncGenerator<Uint8Array> {
  // A source that ends before its stated size makes `read` throw, so a copy that finishes is whole.
  for (const offset of chunkOffsets(source.size, copyChunkBytes, options)) {
    const chunk = await source.read(offset, copyChunkBytes);
    yield chunk;
    source.release?.(chunk);
  }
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
    },
    async discard() {},
  };
}
