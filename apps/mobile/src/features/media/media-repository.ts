import { and, eq, inArray, ne, or, sql } from 'drizzle-orm';

import type { Connection } from '../../infrastructure/database/database';
import { media } from '../../infrastructure/database/schema/media';

export type MediaRow = typeof media.$inferSelect;

/** A FROM clause with a row for each photo of a live card. CROSS JOIN fixes the order of the loops. */
const liveCardPhotos = sql`card_photos CROSS JOIN cards
  ON cards.id = card_photos.card_id AND cards.deleted_at IS NULL`;

/** Photos of drafts and deleted cards stay on the device. */
const isUploadable = and(
  eq(media.storedVariant, 'full'),
  sql`EXISTS (SELECT 1 FROM ${liveCardPhotos} WHERE card_photos.media_id = media.id)`,
);
const isNotUploaded = inArray(media.uploadState, ['pending', 'failed']);
const hasReducedBackup = and(eq(media.uploadState, 'uploaded'), eq(media.isBackupReduced, true));

export async function findMedia(connection: Connection, mediaId: string): Promise<MediaRow | null> {
  const [row] = await connection.select().from(media).where(eq(media.id, mediaId));
  return row ?? null;
}

/** Inserts the row, or updates the columns that `row` names. */
export async function upsertMedia(
  connection: Connection,
  row: typeof media.$inferInsert,
): Promise<void> {
  await connection.insert(media).values(row).onConflictDoUpdate({ target: media.id, set: row });
}

export async function updateMedia(
  connection: Connection,
  mediaId: string,
  changes: Partial<MediaRow>,
): Promise<void> {
  await connection.update(media).set(changes).where(eq(media.id, mediaId));
}

/** Counts up to `limit` photos on cards that exist only on this device. */
export function countPhotosAwaitingBackup(connection: Connection, limit: number): Promise<number> {
  const photos = connection
    .select({ id: media.id })
    .from(media)
    .where(and(isNotUploaded, isUploadable))
    .limit(limit);
  return connection.$count(photos.as('photos'));
}

/** Counts those of `mediaIds` that exist only on this device. */
export function countPendingUploads(connection: Connection, mediaIds: string[]): Promise<number> {
  return connection.$count(
    media,
    // Unlike `isNotUploaded`, the last condition cannot draw SQLite off the primary key.
    and(
      inArray(media.id, mediaIds),
      eq(media.storedVariant, 'full'),
      ne(media.uploadState, 'uploaded'),
    ),
  );
}

/** In upload order: photos without any backup first, and among those the ones that failed least. */
export async function listQueuedUploads(
  connection: Connection,
  includesReducedBackups: boolean,
): Promise<MediaRow[]> {
  const isQueued = includesReducedBackups ? or(isNotUploaded, hasReducedBackup) : isNotUploaded;
  return connection
    .select()
    .from(media)
    .where(and(isQueued, isUploadable))
    .orderBy(media.isBackupReduced, media.failureCount, media.createdAt);
}

/** The photos on the cards of `userId` that are not fully stored, newest day first. */
export async function listMissingMediaIds(
  connection: Connection,
  userId: string,
): Promise<string[]> {
  const rows = await connection.values<[string]>(sql`
    SELECT media_id FROM ${liveCardPhotos}
    WHERE coalesce(cards.author_id, ${userId}) = ${userId}
      AND media_id NOT IN (SELECT id FROM media WHERE stored_variant = 'full')
    GROUP BY media_id
    ORDER BY max(cards.date) DESC`);
  return rows.map(([mediaId]) => mediaId);
}

/** Queues every photo for upload, when the journal is linked to a different account. */
export async function resetUploadState(connection: Connection): Promise<void> {
  await connection
    .update(media)
    .set({ uploadState: 'pending', isBackupReduced: false, failureCount: 0, lastFailedAt: null });
}

/** Makes every failed upload due, without resetting its position in the retry schedule. */
export async function clearRetryDelays(connection: Connection): Promise<void> {
  await connection.update(media).set({ lastFailedAt: null }).where(ne(media.failureCount, 0));
}
