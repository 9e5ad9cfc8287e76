import { and, eq, ne, sql } from 'drizzle-orm';

import type { Connection } from '../../infrastructure/database/database';
import { media } from '../../infrastructure/database/schema/media';

export type MediaRow = typeof media.$inferSelect;

const isOnLiveCard = sql`${media.id} IN (
  SELECT item.value FROM cards, json_each(cards.payload, '$.mediaIds') AS item
  WHERE cards.type = 'photo' AND cards.deleted_at IS NULL
)`;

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

/** Counts the photos on cards that exist only on this device. */
export async function countPhotosAwaitingBackup(connection: Connection): Promise<number> {
  return connection.$count(
    media,
    and(eq(media.storedVariant, 'full'), ne(media.uploadState, 'uploaded'), isOnLiveCard),
  );
}

/** Queues every photo for upload, when the journal is linked to a different account. */
export async function resetUploadState(connection: Connection): Promise<void> {
  await connection
    .update(media)
    .set({ uploadState: 'pending', isBackupReduced: false, failureCount: 0, lastFailedAt: null });
}
