import type { Card } from '@dayleaf/types';
import { millisecondsInDay } from 'date-fns/constants';
import { and, desc, eq, gt, sql, type SQL } from 'drizzle-orm';

import type { Connection } from '../../infrastructure/database/database';
import { cards } from '../../infrastructure/database/schema/journal';
import type { FileStorage } from '../../infrastructure/files/file-storage';
import type { JournalWriter } from '../../infrastructure/journal/journal-store';
import type { RowChange } from '../../infrastructure/journal/row-change';
import { isOneOf, selectCards } from '../../infrastructure/journal/row-selection';
import { deleteCardRows } from '../../infrastructure/journal/row-storage';
import { DELETED_CARD_RETENTION_DAYS } from '../../infrastructure/sync/purge';
import type { LocalDate } from '../../shared/dates/local-date';
import { deletePhotosWithoutCard } from '../media/photo-cleanup';
import { isRoutineCard } from '../routines/routine-card';
import { ERASURE_TIMESTAMP } from './card-erasure';

const RETENTION_MS = DELETED_CARD_RETENTION_DAYS * millisecondsInDay;

function buildRestorableCondition(now: Date): SQL | undefined {
  return and(
    // The unary plus keeps SQLite on `cards_by_deletion`, which is already in result order.
    sql`+${cards.boxId} IS NULL`,
    gt(cards.deletedAt, new Date(now.getTime() - RETENTION_MS).toISOString()),
    sql`json_array_length(${cards.payload}, '$.items') IS NOT 0`,
  );
}

/** Counts a started day as a whole one, so the result is from 1 to 30 for a restorable card. */
function countRemainingDays(deletedAt: string, now: Date): number {
  const elapsedMs = Math.max(now.getTime() - Date.parse(deletedAt), 0);
  return Math.ceil((RETENTION_MS - elapsedMs) / millisecondsInDay);
}

export interface DeletedCard {
  card: Card;
  remainingDayCount: number;
}

/** Returns the latest deletion first. A checklist without items has nothing to restore. */
export async function listDeletedCards(connection: Connection, now: Date): Promise<DeletedCard[]> {
  const deletedCards = await selectCards(connection, {
    where: buildRestorableCondition(now),
    orderBy: [desc(cards.deletedAt)],
  });
  return deletedCards.flatMap((card) =>
    card.deletedAt ? { card, remainingDayCount: countRemainingDays(card.deletedAt, now) } : [],
  );
}

export function countDeletedCards(connection: Connection, now: Date): Promise<number> {
  return connection.$count(cards, buildRestorableCondition(now));
}

function buildErasure(before: Card, today: LocalDate, updatedAt: string): RowChange {
  // Today's routine card keeps an empty row: without one, the routines would generate it again.
  const after: Card =
    isRoutineCard(before) && before.date >= today
      ? { ...before, payload: { ...before.payload, items: [] }, conflictTexts: [] }
      : { ...before, deletedAt: ERASURE_TIMESTAMP };
  return { entityType: 'card', before, after: { ...after, updatedAt } };
}

/** Permanently deletes those of `cardIds` that are still deleted, and their photos. */
export async function eraseCards(
  { connection, timestamp, applyChanges }: JournalWriter,
  files: FileStorage,
  { cardIds, today }: { cardIds: string[]; today: LocalDate },
): Promise<void> {
  const deletedCards = await selectCards(connection, {
    where: and(isOneOf(cards.id, cardIds), buildRestorableCondition(new Date(timestamp))),
  });
  await applyChanges(deletedCards.map((card) => buildErasure(card, today, timestamp)));
  // The outbox holds the changes, so the rows need not wait for a sync.
  await deleteCardRows(connection, eq(cards.deletedAt, ERASURE_TIMESTAMP));
  const mediaIds = deletedCards.flatMap((card) =>
    card.type === 'photo' ? card.payload.mediaIds : [],
  );
  await deletePhotosWithoutCard(connection, files, mediaIds);
}
