import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useJournalMutation, useJournalQuery } from '../../infrastructure/journal/journal-hooks';
import { useIsOnline } from '../../infrastructure/network/use-is-online';
import { useSessionState } from '../../infrastructure/session/session-hooks';
import {
  discardRejectedRow,
  listRejectedRows,
  type RejectedRow,
} from '../../infrastructure/sync/rejected-rows';
import { useSyncStatus } from '../../infrastructure/sync/sync-hooks';
import { showToast } from '../../shared/feedback/feedback';
import { PENDING_UPLOAD_COUNT_KEY } from '../media/media-queries';
import { useTransferProgress } from '../media/transfer-progress';
import {
  describePhotoProgress,
  describeSyncProgress,
  type BackupProgress,
} from './backup-progress';
import {
  describeBackup,
  getBackupFailure,
  type BackupFailure,
  type BackupStatus,
} from './backup-status';
import { readPendingCounts, type PendingCounts } from './pending-counts';
import { reuseRejectedRow } from './rejected-row-reuse';

function usePendingCounts(): UseQueryResult<PendingCounts> {
  // With this key the query is also read again after each photo upload.
  return useJournalQuery({ queryKey: [PENDING_UPLOAD_COUNT_KEY, 'all'], read: readPendingCounts });
}

/** Null while signed out. */
export function useBackupFailure(): BackupFailure | null {
  const sessionStatus = useSessionState(({ status }) => status);
  const isOnline = useIsOnline();
  const error = useSyncStatus((status) => status.error);
  if (sessionStatus === 'signedOut') return null;
  return getBackupFailure({ isExpired: sessionStatus === 'expired', isOnline, error });
}

export function useBackupStatus(): BackupStatus {
  const failure = useBackupFailure();
  const { data: pendingCounts } = usePendingCounts();
  const hasSynced = useSyncStatus(({ lastSyncedAt }) => lastSyncedAt !== null);
  return describeBackup({ failure, pendingCounts, hasSynced });
}

/** Null unless a first sync or a large transfer is running. */
export function useBackupProgress(): BackupProgress | null {
  const syncStatus = useSyncStatus((status) => status);
  const { upload, download } = useTransferProgress();
  return (
    describeSyncProgress(syncStatus) ??
    describePhotoProgress('Backing up your photos', upload) ??
    describePhotoProgress('Restoring your photos', download)
  );
}

export function useRejectedRows(): UseQueryResult<RejectedRow[]> {
  return useJournalQuery({ queryKey: ['rejected-rows'], read: listRejectedRows });
}

export function useReuseRejectedRow(): UseMutationResult<void, Error, RejectedRow> {
  return useJournalMutation(reuseRejectedRow, {
    onSuccess: () => showToast({ message: 'Added to your journal' }),
  });
}

export function useDiscardRejectedRow(): UseMutationResult<boolean, Error, number> {
  return useJournalMutation(({ connection }, id: number) => discardRejectedRow(connection, id));
}
