import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The user's own photos. File paths and the remote key derive from `id`. */
export const media = sqliteTable('media', {
  id: text().primaryKey(),
  /** The largest variant that is completely written. A `full` photo also has its thumbnail. */
  storedVariant: text({ enum: ['thumbnail', 'full'] }),
  /** In pixels. Null for a downloaded photo. */
  width: integer(),
  height: integer(),
  uploadState: text({ enum: ['pending', 'uploaded', 'failed'] })
    .notNull()
    .default('pending'),
  /** The server's copy has a lower resolution than this device's. */
  isBackupReduced: integer({ mode: 'boolean' }).notNull().default(false),
  /** Consecutive failed uploads. */
  failureCount: integer().notNull().default(0),
  lastFailedAt: text(),
  createdAt: text().notNull(),
});
