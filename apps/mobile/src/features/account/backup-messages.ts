import { formatPendingCounts, type PendingCounts } from '../backup/pending-counts';

/** What the user is told about the backup before the journal leaves its account. */
export interface BackupMessages {
  isComplete: boolean;
  beforeSignOut: string;
  beforeClearing: string;
}

/** For an account without a valid session, which another device may have deleted. */
export const UNVERIFIED_BACKUP_MESSAGES: BackupMessages = {
  isComplete: false,
  beforeSignOut: 'Dayleaf can’t check your backup until you sign in again.',
  beforeClearing:
    'This may be the only copy. You will lose whatever isn’t backed up, and a deleted account has no backup.',
};

export function buildBackupMessages(pendingCounts: PendingCounts): BackupMessages {
  const pendingText = formatPendingCounts(pendingCounts);
  if (pendingText) {
    return {
      isComplete: false,
      beforeSignOut: `Not backed up yet: ${pendingText}.`,
      beforeClearing: `You will lose ${pendingText} not backed up yet.`,
    };
  }
  return {
    isComplete: true,
    beforeSignOut: 'Your backup stays in your account.',
    beforeClearing: 'Everything is backed up. Sign in to the same account to get it back.',
  };
}
