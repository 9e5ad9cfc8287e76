import type { SqlDriver } from './sql-driver';
import { runInTransaction } from './transaction';

/** Applies the `migrations` that `user_version` does not count yet, each in its own transaction. */
export async function applyMigrations(
  driver: SqlDriver,
  migrations: readonly string[],
): Promise<void> {
  const [versionRow] = await driver.runStatement('PRAGMA user_version', []);
  const version = Number(versionRow?.[0]);
  if (version > migrations.length) {
    throw new Error(`user_version=${version} exceeds the ${migrations.length} known migrations`);
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < version) continue;
    await runInTransaction(driver, () =>
      driver.runScript(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
