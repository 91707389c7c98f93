import pLimit from 'p-limit';

import type { SqlDatabase } from '@/src/libs/platform';

import { migrate, USER_TABLES } from './migrations';

type Task<Result> = (database: SqlDatabase) => Promise<Result>;

/** The one connection. Tasks take turns, so that none joins another's transaction or sees it half done. */
export interface Connection {
  run<Result>(task: Task<Result>): Promise<Result>;
  transaction(task: Task<void>): Promise<void>;
  /** Writes the user's tables afresh, so that no byte of a deleted row is left in the file. */
  scrub(): Promise<void>;
  /** Lets `work` delete on a disk with no room for a journal. A last resort: a kill in mid-commit is not undone. */
  withJournalInMemory(work: () => Promise<void>): Promise<void>;
}

// FAST zeroes only pages that are written anyway. ON would journal and zero each page that is freed.
const USUAL_SETTINGS = 'PRAGMA foreign_keys = ON; PRAGMA secure_delete = FAST; PRAGMA temp_store = MEMORY';

// `secure_delete` misses the copies that a row leaves as it moves between pages, but zeroes all of an emptied table.
// VACUUM would also do, but on phones it builds the whole database in memory.
const rewrite = (table: string): string => `
  CREATE TEMP TABLE kept AS SELECT * FROM ${table} ORDER BY rowid;
  DELETE FROM ${table};
  INSERT INTO ${table} SELECT * FROM kept ORDER BY rowid;
  DROP TABLE kept;`;

async function scrub(database: SqlDatabase): Promise<void> {
  try {
    await database.execAsync('PRAGMA foreign_keys = OFF; PRAGMA secure_delete = ON');
    await database.withTransactionAsync(() => database.execAsync(USER_TABLES.map(rewrite).join('')));
  } finally {
    await database.execAsync(USUAL_SETTINGS);
  }
}

export async function connect(database: SqlDatabase): Promise<Connection> {
  const inTurn = pLimit(1);
  const setJournal = (mode: string): Promise<void> =>
    inTurn(() => database.execAsync(`PRAGMA journal_mode = ${mode}`));
  const connection: Connection = {
    run: (task) => inTurn(task, database),
    transaction: (task) => inTurn(() => database.withTransactionAsync(() => task(database))),
    scrub: () => inTurn(scrub, database),
    withJournalInMemory: (work) =>
      setJournal('MEMORY')
        .then(work)
        .finally(() => setJournal('DELETE')),
  };
  // A full device must not keep the user from the Library, where room is made.
  await migrate(database).catch(() => connection.withJournalInMemory(() => migrate(database)));
  await database.execAsync(USUAL_SETTINGS);
  return connection;
}
