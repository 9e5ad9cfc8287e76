import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import type { SqlDriver } from '../../src/infrastructure/database/sql-driver';
import { createNodeSqlDriver } from '../node-sql-driver';
import type { AppProcessOptions } from './app-process';

const TASK_TIMEOUT_MS = 120_000;

/** Leaves no connection to the copy open, because one would spare SQLite its crash recovery. */
async function copyDatabase(driver: SqlDriver, databasePath: string): Promise<void> {
  await driver.runStatement('VACUUM INTO ?', [databasePath]);
  const copy = new DatabaseSync(databasePath);
  copy.exec('PRAGMA journal_mode = WAL');
  copy.close();
}

/**
 * Copies the database of `driver` to `options.databasePath`, and runs `options.task` on that file
 * in a process that ends by SIGKILL. Resolves with a new connection to the file.
 */
export async function killAppDuringTask(
  driver: SqlDriver,
  options: AppProcessOptions,
): Promise<SqlDriver> {
  await copyDatabase(driver, options.databasePath);
  const child = fork(path.join(__dirname, 'app-process.ts'), {
    execArgv: ['--import', 'tsx'],
    timeout: TASK_TIMEOUT_MS,
  });
  child.send(options);
  await once(child, 'exit');
  if (child.signalCode !== 'SIGKILL') {
    throw new Error(`task=${options.task.name} ended with exitCode=${child.exitCode}, not SIGKILL`);
  }
  return createNodeSqlDriver(options.databasePath);
}
