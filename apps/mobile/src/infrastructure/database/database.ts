import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { MIGRATIONS } from './migrations';
import { applyMigrations } from './migrator';
import type { SqlDriver, SqlValue } from './sql-driver';
import { runInTransaction } from './transaction';

/** Holds ten years of cards and their search index. SQLite allocates it only as it is needed. */
const PAGE_CACHE_KIB = 32_768;

/** The query builder. Its `.get()` is not supported: take the first element of the result. */
export type Connection = SqliteRemoteDatabase;

/**
 * Serializes access to the single connection, so that no query runs inside another caller's
 * transaction. An `operation` that calls `read` or `write` again deadlocks.
 */
export interface Database {
  read: <Result>(operation: (connection: Connection) => Promise<Result>) => Promise<Result>;
  write: <Result>(operation: (connection: Connection) => Promise<Result>) => Promise<Result>;
}

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  await driver.runScript('PRAGMA journal_mode = WAL');
  await driver.runScript(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  await applyMigrations(driver, MIGRATIONS);

  const mutex = new Mutex();
  const connection = drizzle(
    async (statement, parameters: SqlValue[]) => ({
      rows: await driver.runStatement(statement, parameters),
    }),
    // drizzle ignores `casing` unless the configuration is the third argument.
    undefined,
    { casing: 'snake_case' },
  );
  return {
    read: (operation) => mutex.runExclusive(() => operation(connection)),
    write: (operation) =>
      mutex.runExclusive(() => runInTransaction(driver, () => operation(connection))),
  };
}
