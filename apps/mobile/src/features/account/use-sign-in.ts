import type { UseMutationResult } from '@tanstack/react-query';

import { createApiClient } from '../../infrastructure/api/api-client';
import { useServices } from '../../infrastructure/services';
import { findAccountLink } from '../../infrastructure/sync/account-link';
import {
  completeSignIn,
  revokeSession,
  signOut,
  type AccountDependencies,
} from './account-actions';
import { askForAccountSwitchMode } from './account-dialogs';
import { useAccountMutation } from './account-queries';

/** Resolves with false if the journal belongs to another account and the user cancels. */
async function prepareJournal(dependencies: AccountDependencies, userId: string): Promise<boolean> {
  const link = await dependencies.store.read(findAccountLink);
  if (!link || link.userId === userId) return true;
  const mode = await askForAccountSwitchMode();
  if (mode) await signOut(dependencies, mode);
  return mode !== null;
}

/** The mutation resolves with false if the user cancels. */
export function useSignIn(): UseMutationResult<boolean, Error, void> {
  const { apiUrl: baseUrl, fetch, requestIdToken } = useServices();
  return useAccountMutation(async (dependencies) => {
    const idToken = await requestIdToken();
    if (idToken === null) return false;
    const response = await createApiClient({ baseUrl, fetch }).request((http) =>
      http.POST('/auth/google', { body: { idToken } }),
    );
    const isConfirmed = await prepareJournal(dependencies, response.profile.id);
    if (isConfirmed) await completeSignIn(dependencies, response);
    else await revokeSession(createApiClient({ baseUrl, fetch, token: response.sessionToken }));
    return isConfirmed;
  });
}
