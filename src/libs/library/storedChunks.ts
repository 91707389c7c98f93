import type { StageRecords } from '@/src/libs/analysis';
import { type ColumnStore, columnStore } from '@/src/libs/columns';
import type { Platform } from '@/src/libs/platform';

import { folderOf } from './storedCopies';

const rootOf = (id: string): string => `${folderOf(id)}/columns`;

/** A file's columns lie in its own folder, so they go with it. A chunk counts only once a stage's record says so. */
export function storedColumns({ files, newId }: Platform, id: string): ColumnStore {
  return columnStore({
    newFolder: newId,
    write: (path, parts) =>
      files.write(
        `${rootOf(id)}/${path}`,
        (async function* () {
          yield* parts;
        })(),
      ),
    hasFolder: (folder) => files.exists(`${rootOf(id)}/${folder}`),
    async read(path, use) {
      const file = await files.open(`${rootOf(id)}/${path}`);
      return use(file).finally(() => file.close());
    },
  });
}

/** Removes the tables that no record refers to: replaced ones, and those of work that was stopped before it counted. */
export async function sweepColumns({ files }: Platform, id: string, records: StageRecords): Promise<void> {
  const kept = Object.values(records).map(({ result }) => 'table' in result && result.table?.folder);
  for (const folder of await files.list(rootOf(id))) {
    if (!kept.includes(folder)) await files.remove(`${rootOf(id)}/${folder}`);
  }
}
