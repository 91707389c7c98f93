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

import { readColumns, writeColumn } from './storedColumns';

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
  for (const name of INVENTORY_COLUMNS) await writeColumn(database, fileId, name, inventory[name]);
  for (const [name, column] of Object.entries({ ...traces }))
    await writeColumn(database, fileId, name, column);
}

/** What was derived, without the large columns. */
export type StoredOutline = Pick<StoredAnalysis, 'layout' | 'analysis'>;

/** Null when there is none of this release's analysis version. */
export async function readOutline(database: SqlDatabase, fileId: string): Promise<StoredOutline | null> {
  const row = await database.getFirstAsync<{ layout: string; analysis: string }>(
    'SELECT layout, analysis FROM analyses WHERE file_id = ? AND version = ?',
    [fileId, ANALYSIS_VERSION],
  );
  return row && { layout: JSON.parse(row.layout), analysis: JSON.parse(row.analysis) };
}

export async function readAnalysis(database: SqlDatabase, fileId: string): Promise<StoredAnalysis | null> {
  const outline = await readOutline(database, fileId);
  if (!outline) return null;
  const columns = await readColumns(database, fileId);
  const { layout } = outline;
  return {
    ...outline,
    traces: layout.variableLength ? { starts: columns.starts, sampleCounts: columns.sampleCounts } : null,
    inventory: createInventory(scannedCount({ layout }), (name) => columns[name]),
  };
}
