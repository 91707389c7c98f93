import pLimit from 'p-limit';

import type { SqlDatabase } from '@/src/libs/platform';

import { migrate } from './migrations';

type Task<Result> = (database: SqlDatabase) => Promise<Result>;

/** The one connection. Tasks take turns, so that none joins another's transaction or sees it half done. */
export interface Connection {
  run<Result>(task: Task<Result>): Promise<Result>;
  transaction(task: Task<void>): Promise<void>;
}

export async function connect(database: SqlDatabase): Promise<Connection> {
  await migrate(database);
  await database.execAsync('PRAGMA foreign_keys = ON');
  const inTurn = pLimit(1);
  return {
    run: (task) => inTurn(task, database),
    transaction: (task) => inTurn(() => database.withTransactionAsync(() => task(database))),
  };
}
