import type { Card } from '@dayleaf/types';
import { countDistinct, eq, sql } from 'drizzle-orm';

import type { Connection } from '../database/database';
import { outbox } from '../database/schema/sync';
import { DEFAULT_ROW_TIMESTAMP } from '../journal/row-change';
import { findAccountLink } from './account-link';

export type SyncState = 'local' | 'pending' | 'conflict' | 'synced';

export async function getCardSyncState(connection: Connection, card: Card): Promise<SyncState> {
  if (!(await findAccountLink(connection))) return 'local';
  if ((await connection.$count(outbox, eq(outbox.entityId, card.id))) > 0) return 'pending';
  return card.conflictTexts.length > 0 ? 'conflict' : 'synced';
}

/** Counts the rows that the user changed and the server lacks. A default board is no such row. */
export async function countPendingRows(connection: Connection): Promise<number> {
  const [result] = await connection
    .select({ rowCount: countDistinct(outbox.entityId) })
    .from(outbox)
    .where(sql`${outbox.change} ->> '$.after.updatedAt' != ${DEFAULT_ROW_TIMESTAMP}`);
  return result?.rowCount ?? 0;
}
