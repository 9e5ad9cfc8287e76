import { radii, spacing } from '@dayleaf/tokens';
import { View } from 'react-native';

import { createStyleHook } from '../../shared/theme/theme';
import { BackupAlerts } from './backup-alerts';
import { useBackupFailure, useBackupStatus } from './backup-queries';
import { BackupStatusLine } from './backup-status-line';

function ConnectionNotice() {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <BackupStatusLine status={useBackupStatus()} />
    </View>
  );
}

/** Shown above a board. It is empty while the user is signed out or the backup works. */
export function BoardBackupNotices() {
  const failure = useBackupFailure();
  return (
    <View style={{ gap: spacing.xs }}>
      {(failure === 'offline' || failure === 'server') && <ConnectionNotice />}
      <BackupAlerts />
      {/* Adds a gap below the last notice, and no height when there is none. */}
      <View />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  notice: {
    maxWidth: '100%',
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
