import { onlineManager } from '@tanstack/react-query';

import { SERVER_QUERY_KEY } from '../infrastructure/session/session-hooks';
import { createQueryClient } from './query-client';

function getOfflineFetchStatus(queryKey) {
  onlineManager.setOnline(false);
  const queryClient = createQueryClient({ gcTime: Infinity });
  void queryClient.prefetchQuery({ queryKey, queryFn: async () => null });
  return queryClient.getQueryState(queryKey).fetchStatus;
}

describe('createQueryClient', () => {
  it('runs a local query while offline', () => {
    expect(getOfflineFetchStatus(['journal', 'streak'])).toBe('fetching');
  });

  it('pauses a server query while offline', () => {
    expect(getOfflineFetchStatus([SERVER_QUERY_KEY, 'feed'])).toBe('paused');
  });
});
