import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createApiClient } from '../../infrastructure/api/api-client';
import { useJournalStore } from '../../infrastructure/journal/journal-hooks';
import { useServices } from '../../infrastructure/services';
import { useSession } from '../../infrastructure/session/session-hooks';
import { findAccountLink } from '../../infrastructure/sync/account-link';
import { linkJournal } from './journal-linking';

/** The mutation resolves with false if the user cancels. */
export function useSignIn(): UseMutationResult<boolean, Error, void> {
  const { apiUrl, fetch, requestIdToken } = useServices();
  const session = useSession();
  const store = useJournalStore();

  async function signIn(): Promise<boolean> {
    const idToken = await requestIdToken();
    if (idToken === null) return false;
    const { sessionToken, profile } = await createApiClient({ baseUrl: apiUrl, fetch }).request(
      (http) => http.POST('/auth/google', { body: { idToken } }),
    );
    const link = await store.read(findAccountLink);
    if (link?.userId !== profile.id) await store.write((writer) => linkJournal(writer, profile.id));
    await session.start(sessionToken, profile);
    return true;
  }

  return useMutation({ mutationFn: signIn, networkMode: 'always' });
}
