import type { Connection } from './connect';

/** A picture that the user added to a file's report. */
export interface ReportView {
  id: string;
  /** It stays when another view is removed, so that a note can refer to it. */
  number: number;
  /** The file's name, what the picture shows, and how it is drawn. */
  caption: string[];
}

export interface ViewRepository {
  list(fileId: string): Promise<ReportView[]>;
  /** Fails for a file that has been deleted. */
  add(fileId: string, view: ReportView): Promise<void>;
  remove(id: string): Promise<void>;
}

export function viewRepository({ run }: Connection): ViewRepository {
  return {
    async list(fileId) {
      const rows = await run((database) =>
        database.getAllAsync<Omit<ReportView, 'caption'> & { caption: string }>(
          'SELECT id, number, caption FROM report_views WHERE file_id = ? ORDER BY number',
          [fileId],
        ),
      );
      return rows.map((row) => ({ ...row, caption: JSON.parse(row.caption) }));
    },
    async add(fileId, { id, number, caption }) {
      await run((database) =>
        database.runAsync('INSERT INTO report_views (id, file_id, number, caption) VALUES (?, ?, ?, ?)', [
          id,
          fileId,
          number,
          JSON.stringify(caption),
        ]),
      );
    },
    async remove(id) {
      await run((database) => database.runAsync('DELETE FROM report_views WHERE id = ?', [id]));
    },
  };
}
