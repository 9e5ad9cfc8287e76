import { and, eq, inArray, ne, or, sql } from 'drizzle-orm';

import type { Connection } from '../../infrastructure/database/database';
import { media } from '../../infrastructure/database/schema/media';

export type MediaRow = typeof media.$inferSelect;

/** A FROM clause with one row for each photo of a card that is not deleted. `item.value` is its id. */
const liveCardPhotos = sql`cards JOIN json_each(cards.payload, '$.mediaIds') AS item
  ON cards.type = 'photo' AND cards.deleted_at IS NULL`;

/** Photos of drafts and deleted cards stay on the device. */
const isUploadable = and(
  eq(media.storedVariant, 'full'),
  sql`${media.id} IN (SELECT item.value FROM ${liveCardPhotos})`,
);
const isNotUploaded = ne(media.uploadState, 'uploaded');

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

/** Counts the photos on cards that exist only on this device. */
export async function countPhotosAwaitingBackup(connection: Connection): Promise<number> {
  return connection.$count(media, and(isNotUploaded, isUploadable));
}

/** Counts those of `mediaIds` that exist only on this device. */
export async function countPendingUploads(
  connection: Connection,
  mediaIds: string[],
): Promise<number> {
  return connection.$count(
    media,
    and(inArray(media.id, mediaIds), eq(media.storedVariant, 'full'), isNotUploaded),
  );
}

/** In upload order: photos without any backup first, and among those the ones that failed least. */
export async function listQueuedUploads(
  connection: Connection,
  includesReducedBackups: boolean,
): Promise<MediaRow[]> {
  const isReduced = includesReducedBackups ? eq(media.isBackupReduced, true) : undefined;
  return connection
    .select()
    .from(media)
    .where(and(or(isNotUploaded, isReduced), isUploadable))
    .orderBy(media.isBackupReduced, media.failureCount, media.createdAt);
}

/** The photos on the cards of `userId` that are not fully stored, newest day first. */
export async function listMissingMediaIds(
  connection: Connection,
  userId: string,
): Promise<string[]> {
  const rows = await connection.values<[string]>(sql`
    SELECT item.value FROM ${liveCardPhotos}
    WHERE coalesce(cards.author_id, ${userId}) = ${userId}
      AND item.value NOT IN (SELECT id FROM media WHERE stored_variant = 'full')
    GROUP BY item.value
    ORDER BY max(cards.date) DESC, min(item.key)`);
  return rows.map(([mediaId]) => mediaId);
}

/** A value that changes whenever a photo card is written, on this device or by a sync. */
export async function readPhotoCardVersion(connection: Connection): Promise<string> {
  const rows = await connection.values(sql`
    SELECT count(*), total(revision), max(updated_at)
    FROM cards WHERE type = 'photo' AND deleted_at IS NULL`);
  return JSON.stringify(rows);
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
