import { router } from 'expo-router';

import { Banner } from '../../shared/components/banner';
import { formatCount } from '../../shared/text/format-count';
import { BackupProgressBanner } from './backup-progress-banner';
import { useBackupFailure, useRejectedRows } from './backup-queries';

/** The progress of a large transfer, and whatever needs the user's action. Usually nothing. */
export function BackupAlerts() {
  const failure = useBackupFailure();
  const rejectedCount = useRejectedRows().data?.length ?? 0;
  return (
    <>
      <BackupProgressBanner />
      {failure === 'expired' && (
        <Banner
          severity="warning"
          icon="cloudOff"
          message="Sign in again to back up this phone’s journal."
          action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
        />
      )}
      {failure === 'storage' && (
        <Banner
          severity="warning"
          icon="alert"
          message="Backup is paused. Check that your phone has free space."
        />
      )}
      {rejectedCount > 0 && (
        <Banner
          severity="warning"
          icon="alert"
          message={`${formatCount(rejectedCount, 'change')} couldn’t be sent.`}
          action={{ label: 'Review', onPress: () => router.push('/settings/unsent') }}
        />
      )}
    </>
  );
}
