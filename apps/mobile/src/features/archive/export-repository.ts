import type { Card } from '@dayleaf/types';
import { and, asc, count, countDistinct, eq, gt, inArray, isNull, sql } from 'drizzle-orm';

import type { Connection } from '../../infrastructure/database/database';
import { boards, cards } from '../../infrastructure/database/schema/journal';
import { cardPhotos, media } from '../../infrastructure/database/schema/media';
import { accountLink } from '../../infrastructure/database/schema/sync';
import { selectCards } from '../../infrastructure/journal/row-selection';
import type { ExportedBoard, ExportedPhoto } from './export-format';

const CARDS_PER_PAGE = 500;

export interface JournalTotals {
  dayCount: number;
  cardCount: number;
  photoCount: number;
}

export interface ExportTotals extends JournalTotals {
  missingPhotoCount: number;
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
  const { width, height, storedVariant } = media;
  const rows = await connection
    .selectDistinct({ id: cardPhotos.mediaId, width, height, storedVariant })
    .from(cardPhotos)
    .innerJoin(cards, eq(cards.id, cardPhotos.cardId))
    .leftJoin(media, eq(media.id, cardPhotos.mediaId))
    .where(isExportedCard)
    .orderBy(asc(cardPhotos.mediaId));
  return rows.map(({ storedVariant, ...photo }) => ({
    ...photo,
    isStored: storedVariant === 'full',
  }));
}

export async function getJournalTotals(connection: Connection): Promise<ExportTotals> {
  const [totals = { dayCount: 0, cardCount: 0 }] = await connection
    .select({ dayCount: countDistinct(cards.date), cardCount: count() })
    .from(cards)
    .where(isExportedCard);
  const photos = await listReferencedPhotos(connection);
  const missingPhotoCount = photos.filter((photo) => !photo.isStored).length;
  return { ...totals, photoCount: photos.length, missingPhotoCount };
}
