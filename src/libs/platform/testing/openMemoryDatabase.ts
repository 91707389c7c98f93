import initSqlJs, { type BindParams } from 'sql.js';
import type { SqlDatabase } from '../types';

export interface MemoryDatabase extends SqlDatabase {
  /** The database file as it stands. Like a killed app, it loses an open transaction. */
  exportBytes(): Uint8Array;
  sizeBytes(): number;
}

let engine: ReturnType<typeof initSqlJs> | undefined;

/** Real SQLite in memory: empty, or opened from the bytes of a database file. */
export async function openMemoryDatabase(bytes?: Uint8Array): Promise<MemoryDatabase> {
  const { Database } = await (engine ??= initSqlJs());
  const database = new Database(bytes?.slice());
  let closedBytes: Uint8Array | undefined;
  const scalar = (source: string) => database.exec(source)[0].values[0][0] as number;

  function rows<T>(source: string, params: unknown[] = []): T[] {
    try {
      const statement = database.prepare(source, params.map((value) => value ?? null) as BindParams);
      try {
        const found: T[] = [];
        while (statement.step()) found.push(statement.getAsObject() as T);
        return found;
      } finally {
        statement.free();
      }
    } catch (error) {
      // sql.js throws plain strings at times.
      throw typeof error === 'string' ? new Error(error) : error;
    }
  }

  function rollBack(): void {
    try {
      database.exec('ROLLBACK');
    } catch {
      // No transaction was open.
    }
  }

  const self: MemoryDatabase = {
    execAsync: async (source) => void database.exec(source),
    async runAsync(source, params) {
      rows(source, params);
      return { changes: database.getRowsModified(), lastInsertRowId: scalar('SELECT last_insert_rowid()') };
    },
    getAllAsync: async (source, params) => rows(source, params),
    getFirstAsync: async <T>(source: string, params: unknown[]) => rows<T>(source, params)[0] ?? null,
    async withTransactionAsync(task) {
      // As in expo-sqlite, a second transaction begun inside a first fails, and rolls the first back.
      try {
        await self.execAsync('BEGIN');
        await task();
        await self.execAsync('COMMIT');
      } catch (error) {
        rollBack();
        throw error;
      }
    },
    async closeAsync() {
      closedBytes = self.exportBytes();
      database.close();
    },
    exportBytes() {
      if (closedBytes) return closedBytes;
      rollBack();
      // Exporting reopens the connection, which forgets this setting.
      const foreignKeys = scalar('PRAGMA foreign_keys');
      const file = database.export();
      database.exec(`PRAGMA foreign_keys = ${foreignKeys}`);
      return file;
    },
    sizeBytes: () => closedBytes?.length ?? scalar('PRAGMA page_count') * scalar('PRAGMA page_size'),
  };
  return self;
}
