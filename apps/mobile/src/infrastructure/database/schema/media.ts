import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const media = sqliteTable('media', {
  id: text().primaryKey(),
  /** Relative to the document directory. */
  localPath: text().notNull(),
  width: integer().notNull(),
  height: integer().notNull(),
  uploadState: text({ enum: ['pending', 'uploaded', 'failed'] })
    .notNull()
    .default('pending'),
  createdAt: text().notNull(),
});
