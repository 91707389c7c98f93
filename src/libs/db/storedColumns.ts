import type { SqlDatabase } from '@/src/libs/platform';
import { isConstant } from '@/src/utils/isConstant';

/** Stores a column as little-endian doubles. Most columns of most files never change, and take one value. */
export async function writeColumn(
  database: SqlDatabase,
  fileId: string,
  name: string,
  column: Float64Array,
): Promise<void> {
  const values = isConstant(column) ? [column[0] ?? 0, null] : [null, new Uint8Array(column.slice().buffer)];
  await database.runAsync(
    'INSERT INTO inventory_columns (file_id, name, length, constant, doubles) VALUES (?, ?, ?, ?, ?)',
    [fileId, name, column.length, ...values],
  );
}

async function readDoubles(database: SqlDatabase, fileId: string, name: string): Promise<Float64Array> {
  // One blob a query: in a browser expo-sqlite returns views into its own memory, which the next row overwrites.
  const row = await database.getFirstAsync<{ doubles: Uint8Array }>(
    'SELECT doubles FROM inventory_columns WHERE file_id = ? AND name = ?',
    [fileId, name],
  );
  return new Float64Array(new Uint8Array(row!.doubles).buffer);
}

export async function readColumns(
  database: SqlDatabase,
  fileId: string,
): Promise<Record<string, Float64Array>> {
  const rows = await database.getAllAsync<{ name: string; length: number; constant: number | null }>(
    'SELECT name, length, constant FROM inventory_columns WHERE file_id = ?',
    [fileId],
  );
  const columns: Record<string, Float64Array> = {};
  for (const { name, length, constant } of rows) {
    columns[name] =
      constant === null ? await readDoubles(database, fileId, name) : new Float64Array(length).fill(constant);
  }
  return columns;
}
