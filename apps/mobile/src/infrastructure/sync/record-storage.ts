import type { SyncRecord } from '@dayleaf/types';
import { and, eq, gt, notInArray, sql } from 'drizzle-orm';

import type { Connection } from '../database/database';
import { boards, cards, profileSettings, routines } from '../database/schema/journal';
import { cardTombstones, outbox } from '../database/schema/sync';
import { isOneOf } from '../journal/row-selection';
import { deleteCardRows, upsertRows } from '../journal/row-storage';

export const SYNCED_TABLES = [boards, cards, routines, profileSettings];

async function readRevisions(connection: Connection, ids: string[]): Promise<Map<string, number>> {
  const revisionsById = new Map<string, number>();
  for (const table of [cardTombstones, ...SYNCED_TABLES]) {
    const rows = await connection
      .select({ id: table.id, revision: table.revision })
      .from(table)
      .where(isOneOf(table.id, ids));
    for (const { id, revision } of rows) revisionsById.set(id, revision);
  }
  return revisionsById;
}

async function readPendingIds(connection: Connection, ids: string[]): Promise<Set<string>> {
  const entries = await connection
    .select({ entityId: outbox.entityId })
    .from(outbox)
    .where(isOneOf(outbox.entityId, ids));
  return new Set(entries.map(({ entityId }) => entityId));
}

async function writeRows(connection: Connection, records: readonly SyncRecord[]): Promise<void> {
  const rowRecords = records.filter((record) => record.entityType !== 'purgedCard');
  await upsertRows(connection, rowRecords);
  const revisionsById = Object.fromEntries(
    rowRecords.map(({ row, revision }) => [row.id, revision]),
  );
  for (const table of SYNCED_TABLES) {
    await connection
      .update(table)
      .set({ revision: sql`revisions.value` })
      .from(sql`json_each(${JSON.stringify(revisionsById)}) AS revisions`)
      .where(eq(table.id, sql`revisions.key`));
  }
}

async function removePurgedCards(
  connection: Connection,
  records: readonly SyncRecord[],
): Promise<void> {
  const purgedRecords = records.filter((record) => record.entityType === 'purgedCard');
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
 * Stores each record whose row has no change in the outbox and no higher revision on the device.
 * Returns the records that raised a revision.
 */
export async function storeRecords(
  connection: Connection,
  records: readonly SyncRecord[],
): Promise<SyncRecord[]> {
  if (records.length === 0) return [];
  const ids = records.map(({ row }) => row.id);
  const pendingIds = await readPendingIds(connection, ids);
  const revisionsById = await readRevisions(connection, ids);
  // An equal revision is stored too: it reverts a local edit that lost the merge.
  const acceptedRecords = records.filter(
    ({ row, revision }) => !pendingIds.has(row.id) && revision >= (revisionsById.get(row.id) ?? 0),
  );
  await writeRows(connection, acceptedRecords);
  await removePurgedCards(connection, acceptedRecords);
  return acceptedRecords.filter(({ row, revision }) => revision !== revisionsById.get(row.id));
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
