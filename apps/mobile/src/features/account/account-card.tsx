import { leafCorners, radii, sizes, spacing } from '@dayleaf/tokens';
import type { Profile } from '@dayleaf/types';
import { router } from 'expo-router';
import { View } from 'react-native';

import { useAccount } from '../../infrastructure/session/session-hooks';
import { Avatar } from '../../shared/components/avatar';
import { Icon } from '../../shared/components/icon';
import { IconBadge } from '../../shared/components/icon-badge';
import { Panel } from '../../shared/components/panel';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { createStyleHook } from '../../shared/theme/theme';
import { useBackupStatus } from '../backup/backup-queries';
import { BackupStatusLine } from '../backup/backup-status-line';
import { useIsPro } from '../pro/use-plan-limits';

const AVATAR_SIZE = 48;

function AccountSummary({ account }: { account: Profile }) {
  const styles = useStyles();
  const status = useBackupStatus();
  return (
    <Touchable
      aria-label={`Account, ${account.displayName}, ${status.label}`}
      onPress={() => router.push('/settings/account')}
      style={styles.summary}
    >
      <Avatar userId={account.id} displayName={account.displayName} size={AVATAR_SIZE} />
      <View style={styles.texts}>
        <Text variant="subheading" numberOfLines={1}>
          {account.displayName}
        </Text>
        <BackupStatusLine status={status} />
      </View>
    </Touchable>
  );
}

function SignInSummary() {
  const styles = useStyles();
  return (
    <Touchable aria-label="Sign in" onPress={() => router.push('/sign-in')} style={styles.summary}>
      <IconBadge icon="cloudUpload" size={AVATAR_SIZE} />
      <View style={styles.texts}>
        <Text variant="subheading">Backup</Text>
        <Text variant="captionStrong" color="accent">
          Sign in to use this
        </Text>
      </View>
    </Touchable>
  );
}

/** The top of Settings: who is signed in, the state of the backup and the way to Pro. */
export function AccountCard() {
  const styles = useStyles();
  const account = useAccount();
  const isPro = useIsPro();
  return (
    <Panel style={styles.card}>
      {account ? <AccountSummary account={account} /> : <SignInSummary />}
      <Touchable
        aria-label={isPro ? 'Manage Pro' : 'Get Pro'}
        onPress={() => router.push('/pro')}
        style={styles.proButton}
      >
        <View style={styles.proBadge}>
          {isPro && <Icon name="sparkles" size={16} color="highlightText" />}
          <Text variant="labelStrong" color="highlightText" maxFontSizeMultiplier={1.3}>
            {isPro ? 'Pro' : 'Get Pro'}
          </Text>
        </View>
      </Touchable>
    </Panel>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    ...leafCorners,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: 14,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  proButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  proBadge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 7,
    borderRadius: radii.full,
    backgroundColor: colors.highlightSubtle,
  },
}));
