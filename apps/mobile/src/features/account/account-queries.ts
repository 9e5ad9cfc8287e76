import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import {
  invalidateJournalQueries,
  useJournalStore,
} from '../../infrastructure/journal/journal-hooks';
import { updatePreferences } from '../../infrastructure/preferences/preferences-store';
import { useServices } from '../../infrastructure/services';
import { SERVER_QUERY_KEY, useSession } from '../../infrastructure/session/session-hooks';
import type { AccountDependencies } from './account-actions';

/** Runs an `action` that changes the account or erases the journal, then drops the cached data. */
export function useAccountMutation<Input = void, Result = void>(
  action: (dependencies: AccountDependencies, input: Input) => Promise<Result>,
  options?: Pick<UseMutationOptions<Result, Error, Input>, 'onSuccess' | 'onError'>,
): UseMutationResult<Result, Error, Input> {
  const store = useJournalStore();
  const session = useSession();
  const { files } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => action({ store, session, files, updatePreferences }, input),
    onSettled() {
      void queryClient.resetQueries({ queryKey: [SERVER_QUERY_KEY] });
      void invalidateJournalQueries(queryClient);
    },
    ...options,
  });
}
