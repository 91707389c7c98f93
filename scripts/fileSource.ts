import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

import type { ByteSource } from '@/src/utils/byteSource';

/** Runs `use` on a file on disk, read by range. */
export async function withFileSource<Result>(
  path: string,
  use: (source: ByteSource) => Promise<Result>,
): Promise<Result> {
  const descriptor = openSync(path, 'r');
  try {
    const { size } = fstatSync(descriptor);
    return await use({
      size,
      async read(offset, length) {
        const bytes = Buffer.allocUnsafeSlow(Math.max(0, Math.min(length, size - offset)));
        return bytes.subarray(0, readSync(descriptor, bytes, 0, bytes.length, offset));
      },
    });
  } finally {
    closeSync(descriptor);
  }
}
