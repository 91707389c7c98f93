import type { DisplaySettings } from '@/src/libs/display';
import { type AnalysedSegy, ANALYSIS_VERSION } from '@/src/libs/qc';
import type { ByteMapping } from '@/src/libs/segy';

import type { Connection } from './connect';
import type { EncodingChoice, FileRecord, NewFile } from './FileRecord';
import {
  readAnalysis,
  readOutline,
  type StoredAnalysis,
  type StoredOutline,
  writeAnalysis,
} from './storedAnalysis';

export interface FileRepository {
  /** Newest first. */
  list(): Promise<FileRecord[]>;
  find(id: string): Promise<FileRecord | null>;
  add(file: NewFile, analysed: AnalysedSegy): Promise<void>;
  /** Stores a mapping and what was derived with it, both or neither. */
  replaceAnalysis(id: string, mapping: ByteMapping, analysed: AnalysedSegy): Promise<void>;
  loadAnalysis(id: string): Promise<StoredAnalysis | null>;
  loadOutline(id: string): Promise<StoredOutline | null>;
  rename(id: string, name: string): Promise<void>;
  setTextEncoding(id: string, encoding: EncodingChoice): Promise<void>;
  /** Only the settings that were ever changed for this file. */
  loadDisplaySettings(id: string): Promise<Partial<DisplaySettings> | null>;
  /** Adds to those already stored. */
  saveDisplaySettings(id: string, change: Partial<DisplaySettings>): Promise<void>;
  /** Removes the files with every row that refers to them, all or none. */
  remove(ids: string[]): Promise<void>;
}

type Flag = 'isSample' | 'traceCountIsLowerBound' | 'inventoryTruncated';
type FileRow = Omit<FileRecord, Flag | 'mapping'> & Record<Flag, number> & { mapping: string };

const SELECT_FILES = `
  SELECT id, name, local_path AS localPath, size_bytes AS sizeBytes, imported_at AS importedAt,
    is_sample AS isSample, mapping, text_encoding AS textEncoding, revision, trace_count AS traceCount,
    trace_count_is_lower_bound AS traceCountIsLowerBound, inventory_truncated AS inventoryTruncated,
    iif(version = ${ANALYSIS_VERSION}, qc_status, 'pending') AS qcStatus
  FROM files JOIN analyses ON file_id = id`;

function recordOf(row: FileRow): FileRecord {
  return {
    ...row,
    mapping: JSON.parse(row.mapping),
    isSample: row.isSample === 1,
    traceCountIsLowerBound: row.traceCountIsLowerBound === 1,
    inventoryTruncated: row.inventoryTruncated === 1,
  };
}

export function fileRepository({ run, transaction }: Connection): FileRepository {
  async function update(column: 'name' | 'text_encoding', id: string, value: string): Promise<void> {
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
    add: (file, analysed) =>
      transaction(async (database) => {
        await database.runAsync(
          `INSERT INTO files (id, name, local_path, size_bytes, imported_at, is_sample, mapping)
           VALUES (?, ?, ?, ?, ?, ?, ?)`,
          [
            file.id,
            file.name,
            file.localPath,
            file.sizeBytes,
            file.importedAt,
            Number(file.isSample),
            JSON.stringify(file.mapping),
          ],
        );
        await writeAnalysis(database, file.id, analysed);
      }),
    replaceAnalysis: (id, mapping, analysed) =>
      transaction(async (database) => {
        await database.runAsync('UPDATE files SET mapping = ? WHERE id = ?', [JSON.stringify(mapping), id]);
        await writeAnalysis(database, id, analysed);
      }),
    loadAnalysis: (id) => run((database) => readAnalysis(database, id)),
    loadOutline: (id) => run((database) => readOutline(database, id)),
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
