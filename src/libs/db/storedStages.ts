import {
  ANALYSIS_VERSION,
  type FileSummary,
  type ReadOptions,
  type StageName,
  type StageRecords,
} from '@/src/libs/analysis';
import type { SqlDatabase } from '@/src/libs/platform';

/** A file's options, and what its stages have made of it under them. */
export interface StoredAnalysis {
  options: ReadOptions;
  records: StageRecords;
  summary: FileSummary;
  isFinished: boolean;
}

/** Writes only the records that are not those of `stored`. Call it within a transaction. */
export async function writeAnalysis(
  database: SqlDatabase,
  fileId: string,
  { options, records, summary, isFinished }: StoredAnalysis,
  stored: StageRecords,
): Promise<void> {
  await database.runAsync('UPDATE files SET read_options = ? WHERE id = ?', [
    JSON.stringify(options),
    fileId,
  ]);
  await database.runAsync(
    'INSERT OR REPLACE INTO summaries (file_id, version, is_finished, summary) VALUES (?, ?, ?, ?)',
    [fileId, ANALYSIS_VERSION, Number(isFinished), JSON.stringify(summary)],
  );
  const names = Object.keys(records) as StageName[];
  await database.runAsync(
    'DELETE FROM stages WHERE file_id = ? AND name NOT IN (SELECT value FROM json_each(?))',
    [fileId, JSON.stringify(names)],
  );
  for (const name of names.filter((one) => records[one] !== stored[one])) {
    await database.runAsync('INSERT OR REPLACE INTO stages (file_id, name, record) VALUES (?, ?, ?)', [
      fileId,
      name,
      JSON.stringify(records[name]),
    ]);
  }
}

export async function readStages(database: SqlDatabase, fileId: string): Promise<StageRecords> {
  const rows = await database.getAllAsync<{ name: string; record: string }>(
    'SELECT name, record FROM stages WHERE file_id = ?',
    [fileId],
  );
  return Object.fromEntries(rows.map(({ name, record }) => [name, JSON.parse(record)]));
}
