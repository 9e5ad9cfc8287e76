import { useQueryClient } from '@tanstack/react-query';

import { completeSignIn } from '../src/features/account/account-actions';
import { useMediaDependencies } from '../src/features/media/use-media-dependencies';
import { requireBillingAccount } from '../src/features/pro/billing-queries';
import { SERVER_QUERY_KEY, useSession } from '../src/infrastructure/session/session-hooks';
import { findAccountLink } from '../src/infrastructure/sync/account-link';
import { useSyncEngine } from '../src/infrastructure/sync/sync-hooks';
import { submitFakeReceipt, type FakeReceiptState } from '../test/fakes/fake-billing';
import { loadSampleAccount } from './sample-journal/load-sample-account';
import { createTestSession, type SampleAccount } from './sample-journal/sample-accounts';

const DEFAULT_LOGIN_NAME = 'Alex';

export interface AccountCommands {
  loadSampleAccount: (dayCount?: number) => Promise<void>;
  setProStatus: (state: FakeReceiptState) => Promise<void>;
}

/** Commands that change the account on the dev server. A signed-out app first signs in as Alex. */
export function useAccountCommands(): AccountCommands {
  const dependencies = useMediaDependencies();
  const session = useSession();
  const syncEngine = useSyncEngine();
  const queryClient = useQueryClient();

  async function signInAsDefaultUser(): Promise<void> {
    const response = await createTestSession(DEFAULT_LOGIN_NAME);
    const link = await dependencies.store.read(findAccountLink);
    if (link && link.userId !== response.profile.id) {
      throw new Error(`the journal is linked to userId=${link.userId}; sign in first`);
    }
    await completeSignIn({ ...dependencies, session }, response);
  }

  async function updateAccount(
    update: (account: SampleAccount) => Promise<unknown>,
  ): Promise<void> {
    if (session.state.getState().status !== 'signedIn') await signInAsDefaultUser();
    await update(requireBillingAccount(session));
    // Invalidation alone would reuse a first request that began before the update.
    await queryClient.cancelQueries({ queryKey: [SERVER_QUERY_KEY] });
    await queryClient.invalidateQueries({ queryKey: [SERVER_QUERY_KEY] });
  }

  return {
    loadSampleAccount: (dayCount) =>
      updateAccount((account) => loadSampleAccount(dependencies, syncEngine, account, dayCount)),
    setProStatus: (state) => updateAccount((account) => submitFakeReceipt(account, state)),
  };
}
