import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The user's own photos. File paths and the remote key derive from `id`. */
export const media = sqliteTable(
  'media',
  {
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
  },
  (table) => [index('media_by_upload_state').on(table.uploadState, table.isBackupReduced)],
);

/** The `mediaIds` of every photo card, deleted or not, for lookups by media id. */
export const cardPhotos = sqliteTable(
  'card_photos',
  { cardId: text().notNull(), mediaId: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.mediaId, table.cardId] }),
    index('card_photos_by_card').on(table.cardId),
  ],
);
