import { millisecondsInDay } from 'date-fns/constants';
import { and, lt, notInArray } from 'drizzle-orm';

import type { Connection } from '../database/database';
import { cards } from '../database/schema/journal';
import { outbox } from '../database/schema/sync';
import { deleteCardRows } from '../journal/row-storage';

export const DELETED_CARD_RETENTION_DAYS = 30;

/**
 * Removes the cards that were deleted more than 30 days before `now`, except those whose deletion
 * has not reached the server yet. Returns their number.
 */
export function purgeDeletedCards(connection: Connection, now: Date): Promise<number> {
  const cutoff = new Date(
    now.getTime() - DELETED_CARD_RETENTION_DAYS * millisecondsInDay,
  ).toISOString();
  const pendingIds = connection.select({ id: outbox.entityId }).from(outbox);
  return deleteCardRows(
    connection,
    and(lt(cards.deletedAt, cutoff), notInArray(cards.id, pendingIds)),
  );
}
