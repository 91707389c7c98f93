import type { FileSummary } from '@/src/libs/analysis';
import type { LoadSheet } from '@/src/libs/loadSheet';
import type { SqlDatabase } from '@/src/libs/platform';

import type { Connection } from './connect';

/** The files that a change touches, each with its summary after the change. Null leaves the summary as it is. */
export type Summaries = Map<string, FileSummary | null>;

/** Each change is stored together with the summaries that follow from it, all or nothing. */
export interface LoadSheetRepository {
  /** By name. */
  list(): Promise<LoadSheet[]>;
  /** Adds or replaces the sheet, and attaches it to the files. */
  save(sheet: LoadSheet, files: Summaries): Promise<void>;
  /** Null detaches. */
  attach(id: string | null, files: Summaries): Promise<void>;
  remove(id: string, files: Summaries): Promise<void>;
}

/** A row of `load_sheets` as the JSON of a `LoadSheet`. */
export const SHEET_JSON = `json_object('id', load_sheets.id, 'name', load_sheets.name, 'expected', json(expected))`;

async function attach(database: SqlDatabase, id: string | null, files: Summaries): Promise<void> {
  for (const [fileId, summary] of files) {
    await database.runAsync('UPDATE files SET load_sheet_id = ? WHERE id = ?', [id, fileId]);
    if (summary)
      await database.runAsync('UPDATE summaries SET summary = ? WHERE file_id = ?', [
        JSON.stringify(summary),
        fileId,
      ]);
  }
}

export function loadSheetRepository({ run, transaction }: Connection): LoadSheetRepository {
  return {
    async list() {
      const rows = await run((database) =>
        database.getAllAsync<{ sheet: string }>(
          `SELECT ${SHEET_JSON} AS sheet FROM load_sheets ORDER BY name COLLATE NOCASE`,
          [],
        ),
      );
      return rows.map(({ sheet }) => JSON.parse(sheet));
    },
    save: ({ id, name, expected }, files) =>
      transaction(async (database) => {
        await database.runAsync(
          `INSERT INTO load_sheets (id, name, expected) VALUES (?, ?, ?)
           ON CONFLICT (id) DO UPDATE SET name = excluded.name, expected = excluded.expected`,
          [id, name, JSON.stringify(expected)],
        );
        await attach(database, id, files);
      }),
    attach: (id, files) => transaction((database) => attach(database, id, files)),
    remove: (id, files) =>
      transaction(async (database) => {
        await attach(database, null, files);
        await database.runAsync('DELETE FROM load_sheets WHERE id = ?', [id]);
      }),
  };
}
