import type { Profile } from '@dayleaf/types';
import { skipToken, useQuery, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '../../infrastructure/api/api-client';
import { useServerMutation } from '../../infrastructure/api/server-hooks';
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
  async function refreshProfile(client: ApiClient, signal: AbortSignal): Promise<Profile> {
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
  return useServerMutation(
    async (api, displayName: string) => {
      const profile = await api.request((http) =>
        http.PATCH('/profile', { body: { displayName } }),
      );
      await session.updateProfile(profile);
    },
    // No toast: the editor shows the error beside the field.
    { onError: undefined },
  );
}
