import type { SyncStatus } from '../../infrastructure/sync/sync-engine';
import { formatCount } from '../../shared/text/format-count';
import type { TransferProgress } from '../media/transfer-progress';

// Smaller transfers are part of daily use, and finish without a progress display.
const MIN_ROW_COUNT = 200;
const MIN_PHOTO_COUNT = 12;

export interface BackupProgress {
  label: string;
  detail?: string;
  /** From 0 to 1, or undefined if the total is unknown. */
  fraction?: number;
}

export function describeSyncProgress({
  progress,
  lastSyncedAt,
  error,
}: Pick<SyncStatus, 'progress' | 'lastSyncedAt' | 'error'>): BackupProgress | null {
  if (!progress) return null;
  const transferredCount =
    progress.phase === 'push' ? progress.sentCount : progress.receivedCardCount;
  // A retry shows nothing until it transfers a row, so that repeated failures do not flicker.
  if (error !== null && transferredCount === 0) return null;

  if (progress.phase === 'push' && progress.totalCount >= MIN_ROW_COUNT) {
    const fraction = transferredCount / progress.totalCount;
    return { label: 'Backing up your journal', detail: `${Math.floor(fraction * 100)}%`, fraction };
  }
  if (progress.phase === 'pull' && transferredCount >= MIN_ROW_COUNT) {
    return { label: 'Restoring your journal', detail: formatCount(transferredCount, 'card') };
  }
  return lastSyncedAt === null ? { label: 'Checking your backup' } : null;
}

export function describePhotoProgress(
  label: string,
  progress: TransferProgress | null,
): BackupProgress | null {
  if (!progress || progress.totalCount < MIN_PHOTO_COUNT) return null;
  const { completedCount, totalCount } = progress;
  const detail = `${completedCount.toLocaleString()} of ${totalCount.toLocaleString()}`;
  return { label, detail, fraction: completedCount / totalCount };
}
