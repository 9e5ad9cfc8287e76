import type { ApiSchemas } from '@dayleaf/types';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The last response of `GET /circle`, which lets the user choose recipients while offline. */
export const cachedCircles = sqliteTable('cached_circles', {
  userId: text().primaryKey(),
  circle: text({ mode: 'json' }).$type<ApiSchemas['CircleResponse']>().notNull(),
});
