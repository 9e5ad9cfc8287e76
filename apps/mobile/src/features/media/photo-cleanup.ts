import { subDays } from 'date-fns/subDays';
import { and, eq, lt, sql } from 'drizzle-orm';

import { media } from '../../infrastructure/database/schema/media';
import type { FileStorage } from '../../infrastructure/files/file-storage';
import type { JournalStore } from '../../infrastructure/journal/journal-store';
import { getPhotoPath, MEDIA_VARIANTS } from './media-paths';

/** An import stores its photos before it writes their cards. */
const GRACE_PERIOD_DAYS = 1;
/** Bounds how long one call holds the database. The next call deletes the remainder. */
const MAX_DELETION_COUNT = 100;

// The first condition excludes nearly every row, so the substring searches run for few.
const isUnreferenced = sql`
  media.id NOT IN (
    SELECT item.value FROM cards, json_each(cards.payload, '$.mediaIds') AS item
    WHERE cards.type = 'photo'
  )
  AND NOT EXISTS (SELECT 1 FROM drafts WHERE instr(value, media.id) OR instr(card, media.id))
  AND NOT EXISTS (SELECT 1 FROM outbox WHERE instr(change, media.id))
  AND NOT EXISTS (SELECT 1 FROM rejected_rows WHERE instr(change, media.id))`;

/** Until a pull has reached the end, the server can hold cards that this device lacks. */
const isNotNeededByServer = sql`
  (upload_state = 'uploaded' OR NOT EXISTS (
    SELECT 1 FROM account_link WHERE cursor IS NULL OR last_synced_at IS NULL
  ))`;

/** Deletes the photos that no card (deleted or not), draft, unsent or rejected change refers to. */
export function deleteUnreferencedPhotos(store: JournalStore, files: FileStorage): Promise<void> {
  // The transaction prevents a new reference between the query and the deletion.
  return store.write(async ({ connection, timestamp }) => {
    const isPastGracePeriod = lt(
      media.createdAt,
      subDays(timestamp, GRACE_PERIOD_DAYS).toISOString(),
    );
    const rows = await connection
      .select({ id: media.id })
      .from(media)
      .where(and(isPastGracePeriod, isUnreferenced, isNotNeededByServer))
      .limit(MAX_DELETION_COUNT);
    for (const { id } of rows) {
      for (const variant of MEDIA_VARIANTS) await files.deleteFile(getPhotoPath(id, variant));
      await connection.delete(media).where(eq(media.id, id));
    }
  });
}
