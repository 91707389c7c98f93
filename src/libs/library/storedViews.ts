import { fromByteArray } from 'base64-js';
import pLimit from 'p-limit';

import type { ReportView, ViewRepository } from '@/src/libs/db';
import type { Platform } from '@/src/libs/platform';

import { LibraryError } from './failures';
import { folderOf } from './storedCopies';

/** The views in a file's report. Each is kept as a picture, so it stays what the reviewer saw whatever changes later. */
export interface StoredViews {
  list: ViewRepository['list'];
  /** With their pictures. One that cannot be read is null, and does not stop the report. */
  load(fileId: string): Promise<(ReportView & { base64: string | null })[]>;
  /** Resolves to the view's number. */
  add(fileId: string, picture: { png: Uint8Array; caption: string[] }): Promise<number>;
  remove(fileId: string, id: string): Promise<void>;
  /** Removes the pictures that a killed app left without a view. */
  tidy(fileId: string): Promise<void>;
}

/** The report is printed from one string, which holds every picture. */
export const MOST_VIEWS = 12;
export const VIEW_NOT_ADDED = 'The view was not added';

const viewsOf = (fileId: string): string => `${folderOf(fileId)}/views`;
const pathOf = (fileId: string, id: string): string => `${viewsOf(fileId)}/${id}.png`;

export function storedViews({ files, newId }: Platform, repository: ViewRepository): StoredViews {
  const inTurn = pLimit(1);

  async function read(path: string): Promise<string> {
    const file = await files.open(path);
    return fromByteArray(await file.read(0, file.size).finally(() => file.close()));
  }

  async function add(fileId: string, png: Uint8Array, caption: string[]): Promise<number> {
    const views = await repository.list(fileId);
    if (views.length >= MOST_VIEWS) {
      const reason = `A report holds ${MOST_VIEWS} views. Remove one on the Report screen first.`;
      throw new LibraryError({ title: VIEW_NOT_ADDED, reason });
    }
    const view = { id: newId(), number: (views[views.length - 1]?.number ?? 0) + 1, caption };
    await files.write(pathOf(fileId, view.id), png);
    await repository.add(fileId, view).catch(async (error: unknown) => {
      await files.remove(pathOf(fileId, view.id));
      throw error;
    });
    return view.number;
  }

  return {
    list: repository.list,
    load: async (fileId) =>
      Promise.all(
        (await repository.list(fileId)).map(async (view) => ({
          ...view,
          base64: await read(pathOf(fileId, view.id)).catch(() => null),
        })),
      ),
    add: (fileId, { png, caption }) => inTurn(add, fileId, png, caption),
    async remove(fileId, id) {
      await repository.remove(id);
      // A leftover only takes space, and goes at the next start.
      await files.remove(pathOf(fileId, id)).catch(() => {});
    },
    async tidy(fileId) {
      const names = await files.list(viewsOf(fileId));
      const kept = names.length > 0 ? (await repository.list(fileId)).map(({ id }) => `${id}.png`) : [];
      for (const name of names) if (!kept.includes(name)) await files.remove(`${viewsOf(fileId)}/${name}`);
    },
  };
}
