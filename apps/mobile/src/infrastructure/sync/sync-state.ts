import type { Card } from '@dayleaf/types';
import { eq, sql } from 'drizzle-orm';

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

/** Counts up to `limit` rows that the user changed and the server lacks, without default boards. */
export function countPendingRows(connection: Connection, limit: number): Promise<number> {
  const pendingRows = connection
    .selectDistinct({ id: outbox.entityId })
    .from(outbox)
    .where(sql`${outbox.change} ->> '$.after.updatedAt' != ${DEFAULT_ROW_TIMESTAMP}`)
    .limit(limit);
  return connection.$count(pendingRows.as('pending_rows'));
}
