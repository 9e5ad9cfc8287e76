import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { showToast } from '../../shared/feedback/feedback';
import { createRequiredContext } from '../../shared/react/required-context';
import type { Connection } from '../database/database';
import type { JournalStore, JournalWriter } from './journal-store';
import { describeWriteError } from './write-error';

const JOURNAL_QUERY_KEY = 'journal';

export const [JournalStoreContext, useJournalStore] =
  createRequiredContext<JournalStore>('JournalStoreContext');

export function invalidateJournalQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [JOURNAL_QUERY_KEY] });
}

interface JournalQueryOptions<Data> extends Omit<UseQueryOptions<Data>, 'queryFn'> {
  read: (connection: Connection) => Promise<Data>;
}

/**
 * Reads from SQLite, and again after every change to the journal. A failed read goes to the error
 * boundary. A screen with costly reads passes `subscribed: useIsFocused()`.
 */
export function useJournalQuery<Data>({
  queryKey,
  read,
  ...options
}: JournalQueryOptions<Data>): UseQueryResult<Data> {
  const store = useJournalStore();
  return useQuery({
    queryKey: [JOURNAL_QUERY_KEY, ...queryKey],
    queryFn: () => store.read(read),
    staleTime: Infinity,
    retry: false,
    throwOnError: true,
    ...options,
  });
}

/** Runs `write` in one transaction. A failure shows a toast unless `options` has `onError`. */
export function useJournalMutation<Input = void, Result = void>(
  write: (writer: JournalWriter, input: Input) => Promise<Result>,
  options?: Pick<UseMutationOptions<Result, Error, Input>, 'onSuccess' | 'onError'>,
): UseMutationResult<Result, Error, Input> {
  const store = useJournalStore();
  return useMutation({
    mutationFn: (input: Input) => store.write((writer) => write(writer, input)),
    onError: (error) => showToast({ severity: 'danger', message: describeWriteError(error) }),
    ...options,
  });
}
