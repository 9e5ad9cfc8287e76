import { spacing } from '@dayleaf/tokens';
import type { Profile } from '@dayleaf/types';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../infrastructure/session/session-hooks';
import { Avatar } from '../../shared/components/avatar';
import { ListGroup } from '../../shared/components/list-group';
import { ListRow } from '../../shared/components/list-row';
import { NavigationHeader } from '../../shared/components/navigation-header';
import { Screen } from '../../shared/components/screen';
import { ScreenScrollView } from '../../shared/components/screen-scroll-view';
import { Text } from '../../shared/components/text';
import { BackupAlerts } from '../backup/backup-alerts';
import { BackupSection } from '../backup/backup-section';
import { useIsPro } from '../pro/use-plan-limits';
import { AccountActionsSection } from './account-actions-section';
import { SignInPrompt } from './sign-in-prompt';

function AccountDetails({ account }: { account: Profile }) {
  const isPro = useIsPro();
  return (
    <>
      <View style={styles.identity}>
        <Avatar userId={account.id} displayName={account.displayName} size={56} />
        <Text variant="title" align="center">
          {account.displayName}
        </Text>
      </View>
      <BackupAlerts />
      <ListGroup title="Profile">
        <ListRow
          icon="person"
          title="Name"
          subtitle="What your circle and boxes see"
          onPress={() => router.push('/display-name')}
        />
        <ListRow
          icon="sparkles"
          title="Plan"
          value={isPro ? 'Pro' : 'Free'}
          onPress={() => router.push('/pro')}
        />
      </ListGroup>
      <BackupSection />
      <AccountActionsSection />
    </>
  );
}

export default function AccountScreen() {
  const account = useAccount();
  return (
    <Screen>
      <NavigationHeader title="Account" />
      <ScreenScrollView>
        {account ? (
          <AccountDetails account={account} />
        ) : (
          <SignInPrompt message="Back up your journal and open it on any of your phones." />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
