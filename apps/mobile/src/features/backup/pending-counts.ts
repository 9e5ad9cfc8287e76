import type { Connection } from '../../infrastructure/database/database';
import { rejectedRows } from '../../infrastructure/database/schema/sync';
import { countPendingRows } from '../../infrastructure/sync/sync-state';
import { formatCount } from '../../shared/text/format-count';
import { countPhotosAwaitingBackup } from '../media/media-repository';

/** Counting stops above this, because it is repeated after every write. */
const MAX_EXACT_COUNT = 1000;

/** What exists only on this device. */
export interface PendingCounts {
  changeCount: number;
  photoCount: number;
}

export async function readPendingCounts(connection: Connection): Promise<PendingCounts> {
  const rowCount = await countPendingRows(connection, MAX_EXACT_COUNT + 1);
  return {
    changeCount: rowCount + (await connection.$count(rejectedRows)),
    photoCount: await countPhotosAwaitingBackup(connection, MAX_EXACT_COUNT + 1),
  };
}

function formatPendingCount(count: number, noun: string): string {
  return count > MAX_EXACT_COUNT
    ? `${MAX_EXACT_COUNT.toLocaleString()}+ ${noun}s`
    : formatCount(count, noun);
}

/** Returns "2 changes and 1 photo", or an empty string if both counts are 0. */
export function formatPendingCounts({ changeCount, photoCount }: PendingCounts): string {
  const parts = [
    changeCount > 0 && formatPendingCount(changeCount, 'change'),
    photoCount > 0 && formatPendingCount(photoCount, 'photo'),
  ];
  return parts.filter(Boolean).join(' and ');
}
