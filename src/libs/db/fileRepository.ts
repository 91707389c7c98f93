import { ANALYSIS_VERSION, DEFAULT_READ_OPTIONS, type StageRecords } from '@/src/libs/analysis';
import type { DisplaySettings } from '@/src/libs/display';

import type { Connection } from './connect';
import type { EncodingChoice, FileRecord, NewFile } from './FileRecord';
import { SHEET_JSON } from './loadSheetRepository';
import { readStages, type StoredAnalysis, writeAnalysis } from './storedStages';

export interface FileRepository {
  /** Newest first. */
  list(): Promise<FileRecord[]>;
  find(id: string): Promise<FileRecord | null>;
  add(file: NewFile, analysis: StoredAnalysis): Promise<void>;
  /** Stores options and what was derived with them, all or nothing. `stored` is what it replaces. */
  saveAnalysis(id: string, analysis: StoredAnalysis, stored: StageRecords): Promise<void>;
  loadStages(id: string): Promise<StageRecords>;
  setPaused(id: string, isPaused: boolean): Promise<void>;
  rename(id: string, name: string): Promise<void>;
  setTextEncoding(id: string, encoding: EncodingChoice): Promise<void>;
  /** Only the settings that were ever changed for this file. */
  loadDisplaySettings(id: string): Promise<Partial<DisplaySettings> | null>;
  /** Adds to those already stored. */
  saveDisplaySettings(id: string, change: Partial<DisplaySettings>): Promise<void>;
  /** Removes the files with every row that refers to them, all or none. */
  remove(ids: string[]): Promise<void>;
}

type Flag = 'isSample' | 'isPending' | 'isFinished' | 'isPaused';
type Json = 'options' | 'summary' | 'decision' | 'loadSheet';
type FileRow = Omit<FileRecord, Flag | Json> & Record<Flag, number> & Record<Json, string>;

const SELECT_FILES = `
  SELECT id, name, local_path AS localPath, size_bytes AS sizeBytes, imported_at AS importedAt,
    is_sample AS isSample, read_options AS options, text_encoding AS textEncoding, is_paused AS isPaused,
    summary, version <> '${ANALYSIS_VERSION}' AS isPending, is_finished AS isFinished,
    ifnull((SELECT decision FROM decisions WHERE file_id = files.id), 'null') AS decision,
    (SELECT ${SHEET_JSON} FROM load_sheets WHERE load_sheets.id = load_sheet_id) AS loadSheet
  FROM files JOIN summaries ON file_id = id`;

function recordOf(row: FileRow): FileRecord {
  return {
    ...row,
    options: { ...DEFAULT_READ_OPTIONS, ...JSON.parse(row.options) },
    loadSheet: JSON.parse(row.loadSheet ?? 'null'),
    summary: JSON.parse(row.summary),
    isSample: row.isSample === 1,
    isPending: row.isPending === 1,
    isFinished: row.isFinished === 1 && row.isPending === 0,
    isPaused: row.isPaused === 1,
    decision: JSON.parse(row.decision),
  };
}

export function fileRepository({ run, transaction }: Connection): FileRepository {
  async function update(
    column: 'name' | 'text_encoding' | 'is_paused',
    id: string,
    value: string | number,
  ): Promise<void> {
    await run((database) => database.runAsync(`UPDATE files SET ${column} = ? WHERE id = ?`, [value, id]));
  }

  return {
    async list() {
      const rows = await run((database) =>
        database.getAllAsync<FileRow>(`${SELECT_FILES} ORDER BY files.rowid DESC`, []),
      );
      return rows.map(recordOf);
    },
    async find(id) {
      const row = await run((database) =>
        database.getFirstAsync<FileRow>(`${SELECT_FILES} WHERE id = ?`, [id]),
      );
      return row && recordOf(row);
    },
    add: (file, analysis) =>
      transaction(async (database) => {
        await database.runAsync(
          `INSERT INTO files (id, name, local_path, size_bytes, imported_at, is_sample, read_options)
          VALUES (?, ?, ?, ?, ?, ?, '{}')`,
          [file.id, file.name, file.localPath, file.sizeBytes, file.importedAt, Number(file.isSample)],
        );
        await writeAnalysis(database, file.id, analysis, {});
      }),
    saveAnalysis: (id, analysis, stored) =>
      transaction((database) => writeAnalysis(database, id, analysis, stored)),
    loadStages: (id) => run((database) => readStages(database, id)),
    setPaused: (id, isPaused) => update('is_paused', id, Number(isPaused)),
    rename: (id, name) => update('name', id, name),
    setTextEncoding: (id, encoding) => update('text_encoding', id, encoding),
    async loadDisplaySettings(id) {
      const row = await run((database) =>
        database.getFirstAsync<{ saved: string | null }>(
          'SELECT display_settings AS saved FROM files WHERE id = ?',
          [id],
        ),
      );
      return row?.saved ? JSON.parse(row.saved) : null;
    },
    async saveDisplaySettings(id, change) {
      const entries = Object.entries(change);
      await run((database) =>
        database.runAsync(
          `UPDATE files SET display_settings =
             json_set(ifnull(display_settings, '{}')${', ?, json(?)'.repeat(entries.length)}) WHERE id = ?`,
          [...entries.flatMap(([key, value]) => [`$.${key}`, JSON.stringify(value)]), id],
        ),
      );
    },
    remove: (ids) =>
      transaction(async (database) => {
        for (const id of ids) await database.runAsync('DELETE FROM files WHERE id = ?', [id]);
      }),
  };
}
