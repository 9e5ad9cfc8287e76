import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RowChange } from '../../journal/row-change';

/** Holds one row while the journal is linked to an account, and none before. */
export const accountLink = sqliteTable('account_link', {
  userId: text().primaryKey(),
  cursor: text(),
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
