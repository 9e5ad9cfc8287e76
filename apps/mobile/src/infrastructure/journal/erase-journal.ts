import { sql } from 'drizzle-orm';

import type { Connection } from '../database/database';
import type { FileStorage } from '../files/file-storage';
import type { Preferences } from '../preferences/preferences-store';
import type { JournalStore } from './journal-store';

export interface JournalStorage {
  store: JournalStore;
  files: FileStorage;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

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
 * Deletes every row, stored file and preference about the journal's content on this device. It
 * writes no outbox entry and notifies no store listener, so the caller invalidates the queries.
 */
export async function eraseJournal({
  store,
  files,
  updatePreferences,
}: JournalStorage): Promise<void> {
  await store.write(({ connection }) => deleteAllRows(connection));
  updatePreferences({ hiddenMemoryDates: [] });
  await files.deleteAllFiles();
  // VACUUM cannot run in the transaction that `write` opens.
  await store.read(compactDatabase);
}
