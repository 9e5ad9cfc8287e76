import type { SqlDriver } from './sql-driver';

export async function runInTransaction<Result>(
  driver: SqlDriver,
  operation: () => Promise<Result>,
): Promise<Result> {
  await driver.runScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await driver.runScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself when the disk is full; a second ROLLBACK would mask `error`.
    if (await driver.isInTransaction()) await driver.runScript('ROLLBACK');
    throw error;
  }
}
