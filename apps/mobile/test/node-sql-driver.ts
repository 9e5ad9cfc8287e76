import { DatabaseSync } from 'node:sqlite';

import type { SqlDriver } from '../src/infrastructure/database/sql-driver';

export function createNodeSqlDriver(path = ':memory:'): SqlDriver {
  const database = new DatabaseSync(path, { returnArrays: true });
  return {
    runStatement: async (statement, parameters) =>
      database
        .prepare(statement)
        .all(...parameters)
        .map((row) => Object.values(row)),
    runScript: async (script) => database.exec(script),
    isInTransaction: async () => database.isTransaction,
  };
}
