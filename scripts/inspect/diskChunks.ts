import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';

import { type ColumnStore, columnStore } from '@/src/libs/columns';

import { withFileSource } from '../fileSource';

/** Runs `use` with columns kept in a temporary folder, so that a file of any size takes little memory. */
export async function withDiskColumns<Result>(use: (store: ColumnStore) => Promise<Result>): Promise<Result> {
  const root = await mkdtemp(join(tmpdir(), 'inspect-'));
  let folders = 0;
  const store = columnStore({
    newFolder: () => `${basename(root)}-${folders++}`,
    async write(path, parts) {
      await mkdir(dirname(join(root, path)), { recursive: true });
      await writeFile(join(root, path), parts);
    },
    read: (path, read) => withFileSource(join(root, path), read),
  });
  return use(store).finally(() => rm(root, { recursive: true }));
}
