import type { SyncRecord } from '@dayleaf/types';
import { and, gt, notInArray, sql } from 'drizzle-orm';

import type { Connection } from '../database/database';
import { boards, cards, profileSettings, routines } from '../database/schema/journal';
import { cardTombstones, outbox } from '../database/schema/sync';
import { isOneOf } from '../journal/row-selection';
import { deleteCardRows, upsertRows } from '../journal/row-storage';

export const SYNCED_TABLES = [boards, cards, routines, profileSettings];

async function readRevisions(connection: Connection, ids: string[]): Promise<Map<string, number>> {
  const lookups = [...SYNCED_TABLES, cardTombstones].map(
    (table) => sql`(SELECT ${table.revision} FROM ${table} WHERE ${table.id} = value)`,
  );
  const entries = await connection.values<[string, number]>(
    sql`SELECT value, coalesce(${sql.join(lookups, sql`, `)}, 0) FROM json_each(${JSON.stringify(ids)})`,
  );
  return new Map(entries);
}

async function readPendingIds(connection: Connection, ids: string[]): Promise<Set<string>> {
  const entries = await connection
    .select({ entityId: outbox.entityId })
    .from(outbox)
    .where(isOneOf(outbox.entityId, ids));
  return new Set(entries.map(({ entityId }) => entityId));
}

async function removePurgedCards(
  connection: Connection,
  records: readonly SyncRecord[],
): Promise<void> {
  const purgedRecords = records.filter((record) => record.entityType === 'purgedCard');
  if (purgedRecords.length === 0) return;
  const purgedIds = purgedRecords.map(({ row }) => row.id);
  await deleteCardRows(connection, isOneOf(cards.id, purgedIds));
  const tombstones = purgedRecords.flatMap(({ row: { id, boxId }, revision }) =>
    boxId === null ? [] : { id, boxId, revision },
  );
  if (tombstones.length === 0) return;
  await connection
    .insert(cardTombstones)
    .values(tombstones)
    .onConflictDoUpdate({ target: cardTombstones.id, set: { revision: sql`excluded.revision` } });
}

/**
 * Stores each record whose row has no change in the outbox and a lower revision on the device, or
 * with `replacesEqualRevision` the same one. Returns the stored records.
 */
export async function storeRecords(
  connection: Connection,
  records: readonly SyncRecord[],
  { replacesEqualRevision = false } = {},
): Promise<SyncRecord[]> {
  if (records.length === 0) return [];
  const ids = records.map(({ row }) => row.id);
  const pendingIds = await readPendingIds(connection, ids);
  const revisionsById = await readRevisions(connection, ids);
  const acceptedRecords = records.filter(({ row, revision }) => {
    if (pendingIds.has(row.id)) return false;
    const storedRevision = revisionsById.get(row.id) ?? 0;
    return replacesEqualRevision ? revision >= storedRevision : revision > storedRevision;
  });
  const rowRecords = acceptedRecords.filter((record) => record.entityType !== 'purgedCard');
  await upsertRows(connection, rowRecords);
  await removePurgedCards(connection, acceptedRecords);
  return acceptedRecords;
}

/** Deletes the cards, but not the outbox changes, of every other box. Returns their number. */
export async function removeCardsOfOtherBoxes(
  connection: Connection,
  boxIds: string[],
): Promise<number> {
  await connection.delete(cardTombstones).where(notInArray(cardTombstones.boxId, boxIds));
  // Unlike IS NOT NULL, this comparison uses the index and skips the journal's cards.
  return deleteCardRows(connection, and(gt(cards.boxId, ''), notInArray(cards.boxId, boxIds)));
}
