import { sql } from 'drizzle-orm';

import type { Connection } from '../database/database';
import type { FileStorage } from '../files/file-storage';
import type { JournalStore } from './journal-store';

async function deleteAllRows(connection: Connection): Promise<void> {
  const tableRows = await connection.values<[string]>(
    sql`SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'`,
  );
  for (const [tableName] of tableRows) {
    await connection.run(sql`DELETE FROM ${sql.identifier(tableName)}`);
  }
}

/** Deleted text stays readable in free pages and in the write-ahead log until both are rewritten. */
async function compactDatabase(connection: Connection): Promise<void> {
  await connection.run(sql`VACUUM`);
  await connection.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}

/**
 * Empties every table and deletes every stored file on this device. It writes no outbox entry and
 * notifies no store listener, so the caller invalidates the journal queries.
 */
export async function eraseJournal(store: JournalStore, files: FileStorage): Promise<void> {
  await store.write(({ connection }) => deleteAllRows(connection));
  await files.deleteAllFiles();
  // VACUUM cannot run in the transaction that `write` opens.
  await store.read(compactDatabase);
}
