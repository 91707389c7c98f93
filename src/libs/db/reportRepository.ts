import type { Connection } from './connect';

export interface ReportRecord {
  id: string;
  fileId: string;
  /** Relative to the app's folder. */
  path: string;
  createdAt: string;
}

/** A file has one report at most: the last that was generated. */
export interface ReportRepository {
  pathOf(fileId: string): Promise<string | null>;
  replace(report: ReportRecord): Promise<void>;
}

export function reportRepository({ run }: Connection): ReportRepository {
  return {
    async pathOf(fileId) {
      const row = await run((database) =>
        database.getFirstAsync<{ path: string }>('SELECT path FROM reports WHERE file_id = ?', [fileId]),
      );
      return row?.path ?? null;
    },
    async replace({ id, fileId, path, createdAt }) {
      await run((database) =>
        database.runAsync(
          'INSERT OR REPLACE INTO reports (id, file_id, path, created_at) VALUES (?, ?, ?, ?)',
          [id, fileId, path, createdAt],
        ),
      );
    },
  };
}
