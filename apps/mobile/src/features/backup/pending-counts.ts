import type { Connection } from '../../infrastructure/database/database';
import { rejectedRows } from '../../infrastructure/database/schema/sync';
import { countPendingRows } from '../../infrastructure/sync/sync-state';
import { formatCount } from '../../shared/text/format-count';
import { countPhotosAwaitingBackup } from '../media/media-repository';

/** What exists only on this device. */
export interface PendingCounts {
  changeCount: number;
  photoCount: number;
}

export async function readPendingCounts(connection: Connection): Promise<PendingCounts> {
  return {
    changeCount: (await countPendingRows(connection)) + (await connection.$count(rejectedRows)),
    photoCount: await countPhotosAwaitingBackup(connection),
  };
}

/** Returns "2 changes and 1 photo", or an empty string if both counts are 0. */
export function formatPendingCounts({ changeCount, photoCount }: PendingCounts): string {
  const parts = [
    changeCount > 0 && formatCount(changeCount, 'change'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ];
  return parts.filter(Boolean).join(' and ');
}
