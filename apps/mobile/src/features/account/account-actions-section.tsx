import { router } from 'expo-router';
import { ActivityIndicator } from 'react-native';

import { describeApiError } from '../../infrastructure/api/api-error';
import { useJournalStore } from '../../infrastructure/journal/journal-hooks';
import { describeWriteError } from '../../infrastructure/journal/write-error';
import { useSessionState } from '../../infrastructure/session/session-hooks';
import { ListGroup } from '../../shared/components/list-group';
import { ListRow } from '../../shared/components/list-row';
import { showToast } from '../../shared/feedback/feedback';
import { useTheme } from '../../shared/theme/theme';
import { readPendingCounts } from '../backup/pending-counts';
import { deleteAccount, signOut } from './account-actions';
import {
  askForAccountDeletion,
  askForSignOutMode,
  askToSignInBeforeDeletion,
} from './account-dialogs';
import { useAccountMutation } from './account-queries';
import { buildBackupMessages, UNVERIFIED_BACKUP_MESSAGES } from './backup-messages';

function returnToToday(message: string): void {
  router.dismissTo('/');
  showToast({ message });
}

export function AccountActionsSection() {
  const store = useJournalStore();
  const isExpired = useSessionState(({ status }) => status === 'expired');
  const { colors } = useTheme();
  const signOutMutation = useAccountMutation(signOut, {
    onSuccess: () => returnToToday('You’re signed out.'),
    onError: (error) => showToast({ severity: 'danger', message: describeWriteError(error) }),
  });
  const deleteMutation = useAccountMutation(deleteAccount, {
    onSuccess: () => returnToToday('Your account was deleted.'),
    onError: (error) => showToast({ severity: 'danger', message: describeApiError(error) }),
  });
  const isBusy = signOutMutation.isPending || deleteMutation.isPending;
  const spinner = <ActivityIndicator aria-label="Please wait" color={colors.accent} />;

  async function requestSignOut(): Promise<void> {
    const mode = await askForSignOutMode(
      isExpired
        ? UNVERIFIED_BACKUP_MESSAGES
        : buildBackupMessages(await store.read(readPendingCounts)),
    );
    if (mode) signOutMutation.mutate(mode);
  }

  async function requestDeletion(): Promise<void> {
    const selection = await (isExpired ? askToSignInBeforeDeletion() : askForAccountDeletion());
    if (selection === 'signIn') router.push('/sign-in');
    if (selection === 'signOut') await requestSignOut();
    if (selection === 'export') router.push('/settings/export');
    if (selection === 'delete') deleteMutation.mutate();
  }

  return (
    <ListGroup>
      <ListRow
        icon="signOut"
        title="Sign out"
        trailing={signOutMutation.isPending ? spinner : undefined}
        onPress={isBusy ? undefined : () => void requestSignOut()}
      />
      <ListRow
        icon="delete"
        title="Delete account and data"
        isDestructive
        trailing={deleteMutation.isPending ? spinner : undefined}
        onPress={isBusy ? undefined : () => void requestDeletion()}
      />
    </ListGroup>
  );
}
