import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from './sql-driver';

export async function openExpoSqlDriver(): Promise<SqlDriver> {
  const database = await openDatabaseAsync('dayleaf.db');
  return {
    async runStatement(source, parameters) {
      const statement = await database.prepareAsync(source);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    runScript: (script) => database.execAsync(script),
    isInTransaction: () => database.isInTransactionAsync(),
  };
}
