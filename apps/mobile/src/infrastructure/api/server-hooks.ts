import {
  useMutation,
  useQuery,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { showToast } from '../../shared/feedback/feedback';
import { requireApiClient } from '../session/session';
import { useIsSignedIn, useSession, type SERVER_QUERY_KEY } from '../session/session-hooks';
import type { ApiClient } from './api-client';
import { describeApiError } from './api-error';

interface ServerQueryOptions<Data> extends Omit<UseQueryOptions<Data>, 'queryFn' | 'enabled'> {
  queryKey: readonly [typeof SERVER_QUERY_KEY, ...unknown[]];
  request: (api: ApiClient) => Promise<Data>;
}

/** Reads from the server. It makes no request while signed out, and pauses while offline. */
export function useServerQuery<Data>({
  request,
  ...options
}: ServerQueryOptions<Data>): UseQueryResult<Data> {
  const session = useSession();
  return useQuery({
    queryFn: () => request(requireApiClient(session)),
    enabled: useIsSignedIn(),
    retry: false,
    ...options,
  });
}

/** Writes to the server. A failure shows a toast unless `options` has `onError`. */
export function useServerMutation<Input = void, Result = void>(
  request: (api: ApiClient, input: Input) => Promise<Result>,
  options?: Omit<UseMutationOptions<Result, Error, Input>, 'mutationFn'>,
): UseMutationResult<Result, Error, Input> {
  const session = useSession();
  return useMutation({
    mutationFn: (input: Input) => request(requireApiClient(session), input),
    onError: (error) => showToast({ severity: 'danger', message: describeApiError(error) }),
    ...options,
  });
}
