import { confirmDestructiveAction, showDialog } from '../../shared/feedback/feedback';
import type { SignOutMode } from './account-actions';
import { UNVERIFIED_BACKUP_MESSAGES, type BackupMessages } from './backup-messages';

function confirmClearing({ isComplete, beforeClearing }: BackupMessages): Promise<boolean> {
  return confirmDestructiveAction({
    title: 'Clear this phone’s journal?',
    message: beforeClearing,
    confirmLabel: isComplete ? 'Clear' : 'Clear anyway',
  });
}

/** Resolves with null if the user cancels. */
export async function askForSignOutMode(messages: BackupMessages): Promise<SignOutMode | null> {
  const mode = await showDialog({
    title: 'Sign out?',
    message: messages.beforeSignOut,
    icon: 'signOut',
    severity: messages.isComplete ? 'info' : 'warning',
    actions: [
      { value: 'keep', label: 'Keep journal on this phone' },
      { value: 'clear', label: 'Clear it from this phone', variant: 'danger' },
    ],
  });
  return mode === 'clear' && !(await confirmClearing(messages)) ? null : mode;
}

/** Asks what happens to the journal of the former account. Resolves with null if the user cancels. */
export async function askForAccountSwitchMode(): Promise<SignOutMode | null> {
  const mode = await showDialog({
    title: 'Bring this journal along?',
    message:
      'The journal on this phone is from another account, or from one that was deleted. If you add it to this one, its shared days become private.',
    icon: 'person',
    actions: [
      { value: 'keep', label: 'Add it to this account' },
      { value: 'clear', label: 'Start without it', variant: 'danger' },
    ],
  });
  return mode === 'clear' && !(await confirmClearing(UNVERIFIED_BACKUP_MESSAGES)) ? null : mode;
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

export function askToSignInBeforeDeletion(): Promise<'signIn' | 'signOut' | null> {
  return showDialog({
    title: 'Sign in to delete your account',
    message: 'Already deleted it on another phone? Sign out to clear the journal from this one.',
    icon: 'person',
    actions: [
      { value: 'signIn', label: 'Sign in' },
      { value: 'signOut', label: 'Sign out', variant: 'secondary' },
    ],
  });
}
