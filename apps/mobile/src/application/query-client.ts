import { QueryClient } from '@tanstack/react-query';

import { SERVER_QUERY_KEY } from '../infrastructure/session/session-hooks';

/**
 * Only reads from the server pause while the device is offline. With the library's default
 * networkMode, 'online', SQLite and device calls would pause too, and a write would wait silently.
 */
export function createQueryClient(cacheOptions?: { gcTime: number }): QueryClient {
  const options = { networkMode: 'always', ...cacheOptions } as const;
  const queryClient = new QueryClient({ defaultOptions: { queries: options, mutations: options } });
  queryClient.setQueryDefaults([SERVER_QUERY_KEY], { networkMode: 'online' });
  return queryClient;
}
