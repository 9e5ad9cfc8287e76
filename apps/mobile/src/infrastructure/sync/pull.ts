import type { SyncRecord } from '@dayleaf/types';

import { accountLink } from '../database/schema/sync';
import { findAccountLink } from './account-link';
import { removeCardsOfOtherBoxes, storeRecords } from './record-storage';
import { SYNC_TIMEOUT_MS, type SyncContext } from './sync-context';

interface PulledPage {
  hasMore: boolean;
  hasChangedRows: boolean;
  /** The records that raised a revision on this device. */
  newRecords: SyncRecord[];
  boxIds: string[];
}

/** Fetches the page after the cursor, and stores its rows and the new cursor in one transaction. */
export async function pullPage({ api, database }: SyncContext): Promise<PulledPage> {
  const link = await database.read(findAccountLink);
  const { records, cursor, hasMore, scopeIds } = await api.request(
    (http) => http.GET('/sync/pull', { params: { query: { since: link?.cursor ?? undefined } } }),
    { timeoutMs: SYNC_TIMEOUT_MS },
  );
  const boxIds = scopeIds.filter((scopeId) => scopeId !== link?.userId);
  return database.write(async (connection) => {
    const newRecords = await storeRecords(connection, records);
    const removedCount = await removeCardsOfOtherBoxes(connection, boxIds);
    const lastSyncedAt = hasMore ? undefined : new Date().toISOString();
    await connection.update(accountLink).set({ cursor, lastSyncedAt });
    return { hasMore, hasChangedRows: newRecords.length + removedCount > 0, newRecords, boxIds };
  });
}
