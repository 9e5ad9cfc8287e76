import type { Card } from '@dayleaf/types';
import { and, asc, count, countDistinct, gt, inArray, isNull, sql } from 'drizzle-orm';

import type { Connection } from '../../infrastructure/database/database';
import { boards, cards } from '../../infrastructure/database/schema/journal';
import { media } from '../../infrastructure/database/schema/media';
import { accountLink } from '../../infrastructure/database/schema/sync';
import { selectCards } from '../../infrastructure/journal/row-selection';
import type { ExportedBoard, ExportedPhoto } from './export-format';

const CARDS_PER_PAGE = 500;

export interface JournalTotals {
  dayCount: number;
  cardCount: number;
  photoCount: number;
}

export interface ReferencedPhoto extends ExportedPhoto {
  /** False if the device has at most its thumbnail. */
  isStored: boolean;
}

/**
 * Matches the live cards of the journal, and those that the user wrote in boxes. The unary plus
 * keeps SQLite on the primary key: through `cards_by_date`, every page would sort all cards.
 */
const isExportedCard = sql`+${cards.deletedAt} IS NULL AND (+${cards.boxId} IS NULL
  OR ${inArray(cards.authorId, sql`(SELECT ${accountLink.userId} FROM ${accountLink})`)})`;

export function countExportedCards(connection: Connection): Promise<number> {
  return connection.$count(cards, isExportedCard);
}

/** Returns the next cards after `lastId` in id order, or none at the end. */
export function listCardPage(connection: Connection, lastId: string): Promise<Card[]> {
  return selectCards(connection, {
    where: and(isExportedCard, gt(cards.id, lastId)),
    orderBy: [asc(cards.id)],
    limit: CARDS_PER_PAGE,
  });
}

/** Selects no sharing column: restoring a file must never share a day. */
export function listExportedBoards(connection: Connection): Promise<ExportedBoard[]> {
  const { date, background, cardStyle, updatedAt } = boards;
  return connection
    .select({ date, background, cardStyle, updatedAt })
    .from(boards)
    .where(isNull(boards.deletedAt))
    .orderBy(asc(date));
}

export async function listReferencedPhotos(connection: Connection): Promise<ReferencedPhoto[]> {
  const rows = await connection.values<[string, number | null, number | null, string | null]>(sql`
    SELECT DISTINCT item.value, ${media.width}, ${media.height}, ${media.storedVariant}
    FROM ${cards}, json_each(${cards.payload}, '$.mediaIds') AS item
    LEFT JOIN ${media} ON ${media.id} = item.value
    WHERE ${cards.type} = 'photo' AND ${isExportedCard}
    ORDER BY item.value`);
  return rows.map(([id, width, height, storedVariant]) => ({
    id,
    width,
    height,
    isStored: storedVariant === 'full',
  }));
}

export async function getJournalTotals(
  connection: Connection,
): Promise<JournalTotals & { missingPhotoCount: number }> {
  const [totals = { dayCount: 0, cardCount: 0 }] = await connection
    .select({ dayCount: countDistinct(cards.date), cardCount: count() })
    .from(cards)
    .where(isExportedCard);
  const photos = await listReferencedPhotos(connection);
  const missingPhotoCount = photos.filter((photo) => !photo.isStored).length;
  return { ...totals, photoCount: photos.length, missingPhotoCount };
}
