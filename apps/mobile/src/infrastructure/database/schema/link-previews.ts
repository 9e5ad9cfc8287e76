import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The link cards for which this device has requested a preview and received no title. */
export const linkPreviewFailures = sqliteTable('link_preview_failures', {
  cardId: text().primaryKey(),
  /** The card's `updatedAt` at the time. An edited card, whose URL may differ, starts over. */
  cardUpdatedAt: text().notNull(),
  attemptCount: integer().notNull(),
  /** Null when there is no further attempt. */
  retryAt: text(),
});
