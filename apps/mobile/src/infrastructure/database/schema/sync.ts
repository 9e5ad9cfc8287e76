import type { Profile } from '@dayleaf/types';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RowChange } from '../../journal/row-change';

/** Holds one row while the journal is linked to an account, and none before. */
export const accountLink = sqliteTable('account_link', {
  userId: text().primaryKey(),
  cursor: text(),
  /** Cached for offline launches. Null while the user is signed out. */
  profile: text({ mode: 'json' }).$type<Profile>(),
  /** When a pull last reached the end. Null until the first one after a sign-in has. */
  lastSyncedAt: text(),
});

export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    changeId: text().notNull(),
    scopeId: text().notNull(),
    entityId: text().notNull(),
    change: text({ mode: 'json' }).$type<RowChange>().notNull(),
  },
  (table) => [index('outbox_by_entity').on(table.entityId)],
);

/** Rows that the server refused, until the user reuses or discards them. */
export const rejectedRows = sqliteTable('rejected_rows', {
  id: integer().primaryKey({ autoIncrement: true }),
  reason: text({ enum: ['changes_forbidden', 'changes_invalid'] }).notNull(),
  /** The last queued change of the row. Its `after` is the row as the user left it. */
  change: text({ mode: 'json' }).$type<RowChange>().notNull(),
});

/** The revisions of removed box cards, so that a late socket event does not insert one again. */
export const cardTombstones = sqliteTable('card_tombstones', {
  id: text().primaryKey(),
  boxId: text().notNull(),
  revision: integer().notNull(),
});
