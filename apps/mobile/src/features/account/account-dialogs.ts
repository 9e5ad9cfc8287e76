import { confirmDestructiveAction, showDialog } from '../../shared/feedback/feedback';
import { formatPendingCounts, type PendingCounts } from '../backup/pending-counts';
import type { SignOutMode } from './account-actions';

function confirmClearing(pendingCounts: PendingCounts): Promise<boolean> {
  const pendingText = formatPendingCounts(pendingCounts);
  return confirmDestructiveAction({
    title: 'Clear this phone’s journal?',
    message: pendingText
      ? `You will lose ${pendingText} not backed up yet.`
      : 'Everything is backed up. Sign in to the same account to get it back.',
    confirmLabel: pendingText ? 'Clear anyway' : 'Clear',
  });
}

/** Resolves with null if the user cancels. */
export async function askForSignOutMode(pendingCounts: PendingCounts): Promise<SignOutMode | null> {
  const pendingText = formatPendingCounts(pendingCounts);
  const mode = await showDialog({
    title: 'Sign out?',
    message: pendingText
      ? `Not backed up yet: ${pendingText}.`
      : 'Your backup stays in your account.',
    icon: 'signOut',
    severity: pendingText ? 'warning' : 'info',
    actions: [
      { value: 'keep', label: 'Keep journal on this phone' },
      { value: 'clear', label: 'Clear it from this phone', variant: 'danger' },
    ],
  });
  return mode === 'clear' && !(await confirmClearing(pendingCounts)) ? null : mode;
}

/** Asks what happens to the journal of the former account. Resolves with null if the user cancels. */
export async function askForAccountSwitchMode(
  pendingCounts: PendingCounts,
): Promise<SignOutMode | null> {
  const mode = await showDialog({
    title: 'Bring this journal along?',
    message:
      'The journal on this phone belongs to another account. If you add it to this one, its shared days become private.',
    icon: 'person',
    actions: [
      { value: 'keep', label: 'Add it to this account' },
      { value: 'clear', label: 'Start without it', variant: 'danger' },
    ],
  });
  return mode === 'clear' && !(await confirmClearing(pendingCounts)) ? null : mode;
}

export function askForAccountDeletion(): Promise<'export' | 'delete' | null> {
  return showDialog({
    title: 'Delete your account?',
    message:
      'Your days, photos, comments and box cards will be erased from your backup and this phone. This can’t be undone.\n\nIf you pay for Pro, cancel it in your app store too, or billing will go on.',
    icon: 'delete',
    severity: 'danger',
    actions: [
      { value: 'export', label: 'Export first', variant: 'secondary' },
      { value: 'delete', label: 'Delete everything', variant: 'danger' },
    ],
  });
}
