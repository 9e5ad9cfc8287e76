import type { CardPayload, CardType } from '@dayleaf/types';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const syncColumns = {
  id: text().primaryKey(),
  updatedAt: text().notNull(),
  /** The server revision of the row, or 0 if the server has not returned it. */
  revision: integer().notNull().default(0),
};

export const boards = sqliteTable('boards', {
  ...syncColumns,
  date: text().notNull().unique(),
  background: text().notNull(),
  cardStyle: text().notNull(),
  sharedWithCircle: integer({ mode: 'boolean' }).notNull(),
  sharedWith: text({ mode: 'json' }).$type<string[]>().notNull(),
  sharingChangeId: text(),
  deletedAt: text(),
});

/** SQLite uses a partial index only for a query that repeats its condition. */
export const isLinkWithoutTitle = sql`type = 'link' AND deleted_at IS NULL AND json_extract(payload, '$.title') IS NULL`;

export const cards = sqliteTable(
  'cards',
  {
    ...syncColumns,
    boardId: text(),
    boxId: text(),
    authorId: text(),
    date: text().notNull(),
    type: text().$type<CardType>().notNull(),
    x: integer().notNull(),
    y: integer().notNull(),
    w: integer().notNull(),
    h: integer().notNull(),
    payload: text({ mode: 'json' }).$type<CardPayload>().notNull(),
    conflictTexts: text({ mode: 'json' }).$type<string[]>().notNull(),
    createdAt: text().notNull(),
    deletedAt: text(),
    /** Derived from `payload` by `upsertRows`. */
    searchText: text(),
  },
  (table) => [
    index('cards_by_date').on(table.boxId, table.deletedAt, table.date, table.type),
    index('links_without_title').on(table.createdAt).where(isLinkWithoutTitle),
    index('cards_by_deletion')
      .on(table.deletedAt)
      .where(sql`deleted_at IS NOT NULL`),
    // Lets a search scan the text in result order, and read only the rows that match.
    index('cards_by_search_text')
      .on(table.boxId, table.deletedAt, table.date, table.type, table.searchText)
      .where(sql`search_text IS NOT NULL`),
  ],
);

export const routines = sqliteTable('routines', {
  ...syncColumns,
  text: text().notNull(),
  active: integer({ mode: 'boolean' }).notNull(),
  startDate: text().notNull(),
  createdAt: text().notNull(),
  deletedAt: text(),
});

export const profileSettings = sqliteTable('profile_settings', {
  ...syncColumns,
  defaultCurrency: text(),
  reminderTime: text(),
});
