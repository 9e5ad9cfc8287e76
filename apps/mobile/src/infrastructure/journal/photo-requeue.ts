import { and, eq } from 'drizzle-orm';

import type { Connection } from '../database/database';
import { media } from '../database/schema/media';
import type { RowChange } from './row-change';
import { isOneOf } from './row-selection';

function listRestoredMediaIds({ entityType, before, after }: RowChange): string[] {
  if (entityType !== 'card' || after.type !== 'photo' || after.deletedAt !== null) return [];
  return before?.deletedAt === null ? [] : after.payload.mediaIds;
}

/**
 * Queues the uploaded photos of each restored or recreated card again. The server deletes the photos
 * of a purged card or a deleted box, and ignores an upload that it already has.
 */
export async function requeueRestoredPhotos(
  connection: Connection,
  changes: readonly RowChange[],
): Promise<void> {
  const mediaIds = changes.flatMap(listRestoredMediaIds);
  if (mediaIds.length === 0) return;
  await connection
    .update(media)
    .set({ uploadState: 'pending' })
    .where(and(isOneOf(media.id, mediaIds), eq(media.storedVariant, 'full')));
}
