import type { DiffSummary } from '@/src/libs/compare';

import type { Connection } from './connect';

export interface NewComparison {
  leftFileId: string;
  rightFileId: string;
  /** As it stood when saved. Reopening a comparison makes it afresh from the files. */
  diffSummary: DiffSummary;
}

export interface SavedComparison extends NewComparison {
  id: string;
  createdAt: string;
  leftName: string;
  rightName: string;
}

export interface ComparisonRepository {
  /** Newest first. */
  list(): Promise<SavedComparison[]>;
  /** Replaces an earlier one of the same two files in the same order. */
  save(comparison: NewComparison): Promise<void>;
  remove(id: string): Promise<void>;
}

const SELECT_COMPARISONS = `
  SELECT comparisons.id, left_file_id AS leftFileId, right_file_id AS rightFileId, created_at AS createdAt,
    diff_summary AS diffSummary, a.name AS leftName, b.name AS rightName
  FROM comparisons JOIN files a ON a.id = left_file_id JOIN files b ON b.id = right_file_id
  ORDER BY comparisons.rowid DESC`;

type Row = Omit<SavedComparison, 'diffSummary'> & { diffSummary: string };

export function comparisonRepository({ run }: Connection, newId: () => string): ComparisonRepository {
  return {
    async list() {
      const rows = await run((database) => database.getAllAsync<Row>(SELECT_COMPARISONS, []));
      return rows.map((row) => ({ ...row, diffSummary: JSON.parse(row.diffSummary) }));
    },
    async save({ leftFileId, rightFileId, diffSummary }) {
      await run((database) =>
        database.runAsync(
          `INSERT OR REPLACE INTO comparisons (id, left_file_id, right_file_id, created_at, diff_summary)
           VALUES (?, ?, ?, ?, ?)`,
          [newId(), leftFileId, rightFileId, new Date().toISOString(), JSON.stringify(diffSummary)],
        ),
      );
    },
    async remove(id) {
      await run((database) => database.runAsync('DELETE FROM comparisons WHERE id = ?', [id]));
    },
  };
}
