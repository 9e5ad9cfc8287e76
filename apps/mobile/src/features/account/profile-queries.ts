import { skipToken, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '../../infrastructure/api/api-client';
import { requireApiClient } from '../../infrastructure/session/session';
import {
  SERVER_QUERY_KEY,
  useApiClient,
  useSession,
} from '../../infrastructure/session/session-hooks';

export const PROFILE_QUERY_KEY = [SERVER_QUERY_KEY, 'profile'];

/** Refreshes the cached profile at launch, on reconnect and on a return to the foreground. */
export function useProfileRefresh(): void {
  const api = useApiClient();
  const session = useSession();
  async function refreshProfile(client: ApiClient, signal: AbortSignal) {
    const profile = await client.request((http) => http.GET('/profile'), { signal });
    await session.updateProfile(profile);
    return profile;
  }
  useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: api ? ({ signal }) => refreshProfile(api, signal) : skipToken,
    retry: false,
  });
}

export function useUpdateDisplayName(): UseMutationResult<void, Error, string> {
  const session = useSession();
  return useMutation({
    async mutationFn(displayName: string) {
      const profile = await requireApiClient(session).request((http) =>
        http.PATCH('/profile', { body: { displayName } }),
      );
      await session.updateProfile(profile);
    },
    // The default networkMode, 'online', would wait silently while the device is offline.
    networkMode: 'always',
  });
}
