import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { SERVER_QUERY_KEY, useSession } from '../../infrastructure/session/session-hooks';
import { useSyncEngine } from '../../infrastructure/sync/sync-hooks';
import { rejectAfterTimeout } from '../../shared/async/reject-after-timeout';
import { showToast, type ToastOptions } from '../../shared/feedback/feedback';
import { getBackupFailure, type BackupFailure } from './backup-status';

/** A longer sync goes on without the spinner. */
const SPINNER_TIMEOUT_MS = 10_000;

const SIGN_IN_ACTION = { label: 'Sign in', onPress: () => router.push('/sign-in') };

const FAILURE_TOASTS: Record<BackupFailure | 'signedOut', ToastOptions> = {
  signedOut: { message: 'Your journal is only on this phone.', action: SIGN_IN_ACTION },
  expired: { message: 'Backup is paused.', action: SIGN_IN_ACTION },
  offline: { message: 'You’re offline. Your cards are safe on this phone.' },
  server: { message: 'Dayleaf can’t connect. It will keep trying.' },
  storage: { message: 'Check that your phone has free space.', severity: 'danger' },
};

/** A sync that the user asks for. It also reloads server queries, and explains a failure. */
export function useManualSync(): { isSyncing: boolean; startSync: () => void } {
  const engine = useSyncEngine();
  const session = useSession();
  const queryClient = useQueryClient();
  // RefreshControl needs this in the render that follows the pull; a mutation's state comes later.
  const [isSyncing, setIsSyncing] = useState(false);

  async function runSync(): Promise<void> {
    setIsSyncing(true);
    void queryClient.invalidateQueries({ queryKey: [SERVER_QUERY_KEY] });
    await rejectAfterTimeout(engine.requestSync(), SPINNER_TIMEOUT_MS).catch(() => undefined);
    setIsSyncing(false);
    reportFailure();
  }

  function reportFailure(): void {
    const { status } = session.state.getState();
    if (status === 'signedOut') return showToast(FAILURE_TOASTS.signedOut);
    const failure = getBackupFailure({
      isExpired: status === 'expired',
      isOnline: onlineManager.isOnline(),
      error: engine.status.getState().error,
    });
    if (failure) showToast(FAILURE_TOASTS[failure]);
  }

  return { isSyncing, startSync: () => void runSync() };
}
