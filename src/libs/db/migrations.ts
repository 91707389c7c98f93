import type { SqlDatabase } from '@/src/libs/platform';

/** The tables that hold what a user named or wrote. They are small, and are rewritten after each delete. */
export const USER_TABLES = [
  'files',
  'notes',
  'comparisons',
  'reports',
  'report_views',
  'decisions',
  'load_sheets',
];

/** Step N takes a database from `user_version` N to N + 1. A released step is never edited: add another. */
const MIGRATIONS = [
  `
  CREATE TABLE files (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    local_path TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    imported_at TEXT NOT NULL,
    is_sample INTEGER NOT NULL,
    mapping TEXT NOT NULL,
    text_encoding TEXT,
    display_settings TEXT
  );
  CREATE TABLE notes (
    file_id TEXT PRIMARY KEY REFERENCES files ON DELETE CASCADE,
    text TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
  CREATE TABLE comparisons (
    id TEXT PRIMARY KEY,
    left_file_id TEXT NOT NULL REFERENCES files ON DELETE CASCADE,
    right_file_id TEXT NOT NULL REFERENCES files ON DELETE CASCADE,
    created_at TEXT NOT NULL,
    diff_summary TEXT NOT NULL,
    UNIQUE (left_file_id, right_file_id)
  );
  CREATE TABLE reports (
    id TEXT PRIMARY KEY,
    file_id TEXT NOT NULL UNIQUE REFERENCES files ON DELETE CASCADE,
    path TEXT NOT NULL,
    created_at TEXT NOT NULL
  );

  -- Derived from the stored copy, and rebuilt when the analysis version changes.
  CREATE TABLE analyses (
    file_id TEXT PRIMARY KEY REFERENCES files ON DELETE CASCADE,
    version INTEGER NOT NULL,
    revision TEXT NOT NULL,
    trace_count INTEGER NOT NULL,
    trace_count_is_lower_bound INTEGER NOT NULL,
    inventory_truncated INTEGER NOT NULL,
    qc_status TEXT NOT NULL,
    layout TEXT NOT NULL,
    analysis TEXT NOT NULL
  );
  CREATE TABLE inventory_columns (
    file_id TEXT NOT NULL REFERENCES analyses ON DELETE CASCADE,
    name TEXT NOT NULL,
    length INTEGER NOT NULL,
    constant REAL,
    doubles BLOB,
    PRIMARY KEY (file_id, name)
  );
  `,
  `
  -- The mapping becomes one of the read options.
  ALTER TABLE files RENAME COLUMN mapping TO read_options;
  UPDATE files SET read_options = json_object('mapping', json(read_options));
  ALTER TABLE files ADD COLUMN is_paused INTEGER NOT NULL DEFAULT 0;

  CREATE TABLE decisions (
    file_id TEXT PRIMARY KEY REFERENCES files ON DELETE CASCADE,
    decision TEXT NOT NULL
  );

  -- A view's picture lies beside the stored copy.
  CREATE TABLE report_views (
    id TEXT PRIMARY KEY,
    file_id TEXT NOT NULL REFERENCES files ON DELETE CASCADE,
    number INTEGER NOT NULL,
    caption TEXT NOT NULL
  );

  CREATE TABLE load_sheets (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    expected TEXT NOT NULL
  );
  ALTER TABLE files ADD COLUMN load_sheet_id TEXT REFERENCES load_sheets ON DELETE SET NULL;

  -- Derived from the stored copy. A stage's columns lie in chunk files beside it.
  CREATE TABLE summaries (
    file_id TEXT PRIMARY KEY REFERENCES files ON DELETE CASCADE,
    version TEXT NOT NULL,
    is_finished INTEGER NOT NULL,
    summary TEXT NOT NULL
  );
  CREATE TABLE stages (
    file_id TEXT NOT NULL REFERENCES files ON DELETE CASCADE,
    name TEXT NOT NULL,
    record TEXT NOT NULL,
    PRIMARY KEY (file_id, name)
  );
  INSERT INTO summaries SELECT file_id, '', 0, json_object(
    'revision', revision, 'traceCount', trace_count,
    'traceCountIsLowerBound', json(iif(trace_count_is_lower_bound, 'true', 'false')),
    'kind', '', 'qcStatus', qc_status, 'statusIfDecoded', NULL, 'coverage', json_object('headers', 0, 'samples', 0)
  ) FROM analyses;
  DROP TABLE inventory_columns;
  DROP TABLE analyses;
  `,
];

export async function migrate(database: SqlDatabase): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error('The Library was saved by a newer version of the app. Update the app to open it.');
  }
  // Only possible before the first table. Without it, deleting a file would free no space.
  if (version === 0) await database.execAsync('PRAGMA auto_vacuum = FULL');
  for (let step = version; step < MIGRATIONS.length; step++) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${MIGRATIONS[step]}; PRAGMA user_version = ${step + 1}`),
    );
  }
}
