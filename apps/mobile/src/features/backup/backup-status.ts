import { ApiError } from '../../infrastructure/api/api-error';
import type { IconName } from '../../shared/components/icon-symbols';
import { formatPendingCounts, type PendingCounts } from './pending-counts';

export type BackupFailure = 'expired' | 'storage' | 'offline' | 'server';

export interface BackupStatus {
  icon: IconName;
  label: string;
}

export function getBackupFailure({
  isExpired,
  isOnline,
  error,
}: {
  isExpired: boolean;
  isOnline: boolean;
  error: unknown;
}): BackupFailure | null {
  if (isExpired) return 'expired';
  if (!isOnline) return 'offline';
  if (error === null) return null;
  return error instanceof ApiError ? 'server' : 'storage';
}

interface BackupState {
  failure: BackupFailure | null;
  /** Undefined until it has been read. */
  pendingCounts: PendingCounts | undefined;
  hasSynced: boolean;
}

export function describeBackup({ failure, pendingCounts, hasSynced }: BackupState): BackupStatus {
  if (failure === 'expired') return { icon: 'alert', label: 'Sign in again' };
  if (failure === 'storage') return { icon: 'alert', label: 'Backup paused' };

  const pendingText = pendingCounts && formatPendingCounts(pendingCounts);
  const waitingText = pendingText && `${pendingText} waiting`;
  if (failure) {
    const cause = failure === 'offline' ? 'Offline' : 'Can’t connect';
    return { icon: 'cloudOff', label: waitingText ? `${cause} · ${waitingText}` : cause };
  }
  if (waitingText) return { icon: 'cloudUpload', label: waitingText };
  if (!hasSynced || !pendingCounts) return { icon: 'refresh', label: 'Checking…' };
  return { icon: 'cloudDone', label: 'Backed up' };
}
