import { subDays } from 'date-fns/subDays';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';

import type { Connection } from '../../infrastructure/database/database';
import { media } from '../../infrastructure/database/schema/media';
import type { FileStorage } from '../../infrastructure/files/file-storage';
import type { JournalStore } from '../../infrastructure/journal/journal-store';
import { isOneOf } from '../../infrastructure/journal/row-selection';
import { getPhotoPath, MEDIA_VARIANTS } from './media-paths';

/** An import stores its photos before it writes their cards. */
const GRACE_PERIOD_DAYS = 1;
/** Bounds how long one call holds the database. The next call deletes the remainder. */
const MAX_DELETION_COUNT = 100;

const isOnNoCard = sql`NOT EXISTS (SELECT 1 FROM card_photos WHERE media_id = media.id)`;

// The first condition excludes nearly every row, so the substring searches run for few.
const isUnreferenced = sql`
  ${isOnNoCard}
  AND NOT EXISTS (SELECT 1 FROM drafts WHERE instr(value, media.id) OR instr(card, media.id))
  AND NOT EXISTS (SELECT 1 FROM outbox WHERE instr(change, media.id))
  AND NOT EXISTS (SELECT 1 FROM rejected_rows WHERE instr(change, media.id))`;

/** Until a pull has reached the end, the server can hold cards that this device lacks. */
const isNotNeededByServer = sql`
  ((upload_state = 'uploaded' AND NOT is_backup_reduced) OR NOT EXISTS (
    SELECT 1 FROM account_link WHERE cursor IS NULL OR last_synced_at IS NULL
  ))`;

async function deletePhotos(
  connection: Connection,
  files: FileStorage,
  where: SQL | undefined,
  limit = -1,
): Promise<void> {
  const rows = await connection.select({ id: media.id }).from(media).where(where).limit(limit);
  for (const { id } of rows) {
    for (const variant of MEDIA_VARIANTS) await files.deleteFile(getPhotoPath(id, variant));
    await connection.delete(media).where(eq(media.id, id));
  }
}

/** Deletes those of `mediaIds` that are on no card, without a grace period. */
export function deletePhotosWithoutCard(
  connection: Connection,
  files: FileStorage,
  mediaIds: readonly string[],
): Promise<void> {
  return deletePhotos(connection, files, and(isOneOf(media.id, mediaIds), isOnNoCard));
}

/** Deletes the photos that no card (deleted or not), draft, unsent or rejected change refers to. */
export function deleteUnreferencedPhotos(store: JournalStore, files: FileStorage): Promise<void> {
  // The transaction prevents a new reference between the query and the deletion.
  return store.write(async ({ connection, timestamp }) => {
    const isPastGracePeriod = lt(
      media.createdAt,
      subDays(timestamp, GRACE_PERIOD_DAYS).toISOString(),
    );
    const isDeletable = and(isPastGracePeriod, isUnreferenced, isNotNeededByServer);
    await deletePhotos(connection, files, isDeletable, MAX_DELETION_COUNT);
  });
}
