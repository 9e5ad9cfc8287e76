import { splitIntoChunks } from '../../shared/collections/chunk';
import type { Connection } from '../database/database';
import { buildRowsQuery } from '../database/rows-query';
import { accountLink, outbox } from '../database/schema/sync';
import type { RowChange } from './row-change';
import { ROWS_PER_STATEMENT } from './row-storage';

/** Queues `changes` for the server. A journal that is linked to no account has no outbox. */
export async function appendToOutbox(
  connection: Connection,
  changes: readonly RowChange[],
  createUuid: () => string,
): Promise<void> {
  const [link] = await connection.select().from(accountLink);
  if (!link) return;
  const entries = changes.map((change) => ({
    changeId: createUuid(),
    scopeId: (change.entityType === 'card' ? change.after.boxId : null) ?? link.userId,
    entityId: change.after.id,
    change,
  }));
  for (const chunk of splitIntoChunks(entries, ROWS_PER_STATEMENT)) {
    await connection.insert(outbox).select(buildRowsQuery(outbox, chunk));
  }
}
