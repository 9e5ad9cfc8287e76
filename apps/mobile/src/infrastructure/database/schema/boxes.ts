import type { ApiSchemas } from '@dayleaf/types';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A copy of `GET /boxes`, which lets a box open while offline. */
export const boxes = sqliteTable('boxes', {
  id: text().primaryKey(),
  /** The user for whom the box was loaded. */
  accountId: text().notNull(),
  name: text().notNull(),
  ownerId: text().notNull(),
  joinCode: text().notNull(),
  createdAt: text().notNull(),
  members: text({ mode: 'json' }).$type<ApiSchemas['BoxMemberResponse'][]>().notNull(),
  /** False once the server stops listing the box. The row stays until the user dismisses the notice. */
  isMember: integer({ mode: 'boolean' }).notNull(),
});
