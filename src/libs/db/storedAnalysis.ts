import type { SqlDatabase } from '@/src/libs/platform';
import { type AnalysedSegy, type Analysis, ANALYSIS_VERSION, qcStatusOf } from '@/src/libs/qc';
import {
  createInventory,
  type Inventory,
  INVENTORY_COLUMNS,
  isInventoryTruncated,
  type Layout,
  revisionLabel,
  scannedCount,
  type TraceTable,
} from '@/src/libs/segy';

import { fromBlob, toBlob } from './columnBlobs';

export interface StoredAnalysis {
  layout: Layout;
  traces: TraceTable | null;
  inventory: Inventory;
  analysis: Analysis;
}

/** Replaces what was derived from a file. Call it within a transaction. */
export async function writeAnalysis(
  database: SqlDatabase,
  fileId: string,
  { segy, inventory, analysis }: AnalysedSegy,
): Promise<void> {
  const { layout, traces } = segy;
  await database.runAsync('DELETE FROM analyses WHERE file_id = ?', [fileId]);
  await database.runAsync(
    `INSERT INTO analyses (file_id, version, revision, trace_count, trace_count_is_lower_bound,
       inventory_truncated, qc_status, layout, analysis) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      fileId,
      ANALYSIS_VERSION,
      revisionLabel(layout),
      layout.traceCount,
      Number(layout.traceCountIsLowerBound),
      Number(isInventoryTruncated(layout)),
      qcStatusOf(analysis.findings),
      JSON.stringify(layout),
      JSON.stringify(analysis),
    ],
  );
  const columns = [
    ...INVENTORY_COLUMNS.map((name) => [name, inventory[name]] as const),
    ...Object.entries({ ...traces }),
  ];
  for (const [name, column] of columns.filter(([, { length }]) => length > 0)) {
    await database.runAsync(
      'INSERT INTO inventory_columns (file_id, name, length, doubles) VALUES (?, ?, ?, ?)',
      [fileId, name, column.length, toBlob(column)],
    );
  }
}

/** Null when there is none of this release's analysis version. */
export async function readAnalysis(database: SqlDatabase, fileId: string): Promise<StoredAnalysis | null> {
  const row = await database.getFirstAsync<{ layout: string; analysis: string }>(
    'SELECT layout, analysis FROM analyses WHERE file_id = ? AND version = ?',
    [fileId, ANALYSIS_VERSION],
  );
  if (!row) return null;
  const stored = await database.getAllAsync<{ name: string; length: number; doubles: Uint8Array }>(
    'SELECT name, length, doubles FROM inventory_columns WHERE file_id = ?',
    [fileId],
  );
  const columns = new Map(stored.map(({ name, length, doubles }) => [name, fromBlob(doubles, length)]));
  const column = (name: string): Float64Array => columns.get(name) ?? new Float64Array(0);
  const layout: Layout = JSON.parse(row.layout);
  return {
    layout,
    traces: layout.variableLength ? { starts: column('starts'), sampleCounts: column('sampleCounts') } : null,
    inventory: createInventory(scannedCount({ layout }), column),
    analysis: JSON.parse(row.analysis),
  };
}
