import type { Card, CardType } from '@dayleaf/types';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Unsaved editor input, kept so that it survives the process being killed. */
export const drafts = sqliteTable('drafts', {
  cardId: text().primaryKey(),
  type: text().$type<CardType>().notNull(),
  date: text().notNull(),
  boxId: text(),
  /** The card as it was when the editor opened, or null for a new card. */
  card: text({ mode: 'json' }).$type<Card>(),
  value: text({ mode: 'json' }).notNull(),
});
