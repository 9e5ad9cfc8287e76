import { useQueryClient, type UseQueryResult, type UseMutationResult } from '@tanstack/react-query';

import { useServerMutation, useServerQuery } from '../../../infrastructure/api/server-hooks';
import { useJournalQuery, useJournalStore } from '../../../infrastructure/journal/journal-hooks';
import { useServices } from '../../../infrastructure/services';
import { useAccount, useSession } from '../../../infrastructure/session/session-hooks';
import { deleteSharedPhotos } from '../../media/photo-storage';
import { circleKeys, removeFeedDays, useInvalidation } from '../circle-cache';
import type { Circle } from '../circle-types';
import { cacheCircle, findCachedCircle } from './circle-repository';

/** Loads the circle, stores it on the device, and discards what former friends had shared. */
export function useCircleQuery(): UseQueryResult<Circle> {
  const store = useJournalStore();
  const queryClient = useQueryClient();
  const { files } = useServices();
  const session = useSession();

  async function discardSharedContent(ownerId: string): Promise<void> {
    removeFeedDays(queryClient, ({ owner }) => owner.id === ownerId);
    void queryClient.invalidateQueries({ queryKey: circleKeys.days });
    void queryClient.invalidateQueries({ queryKey: circleKeys.activity });
    await deleteSharedPhotos(files, ownerId);
  }

  async function storeCircle(circle: Circle): Promise<void> {
    const { profile } = session.state.getState();
    if (!profile) return;
    const formerFriendIds = await store.write(({ connection }) =>
      cacheCircle(connection, profile.id, circle),
    );
    await Promise.all(formerFriendIds.map(discardSharedContent));
  }

  return useServerQuery({
    queryKey: circleKeys.friends,
    request: async (api) => {
      const circle = await api.request((http) => http.GET('/circle'));
      await storeCircle(circle);
      return circle;
    },
  });
}

/** `circle` is the server's, or the stored one until that arrives, or null if there is neither. */
export function useCircle(): { circle: Circle | null; query: UseQueryResult<Circle> } {
  const userId = useAccount()?.id;
  const query = useCircleQuery();
  const { data: cachedCircle } = useJournalQuery({
    queryKey: ['cached-circle', userId],
    read: async (connection) =>
      userId === undefined ? null : findCachedCircle(connection, userId),
  });
  return { circle: query.data ?? cachedCircle ?? null, query };
}

export function useRemoveFriend(): UseMutationResult<unknown, Error, string> {
  return useServerMutation(
    (api, userId: string) =>
      api.request((http) =>
        http.DELETE('/circle/friends/{user_id}', { params: { path: { user_id: userId } } }),
      ),
    { onSuccess: useInvalidation(circleKeys.friends) },
  );
}

export function useBlockUser(): UseMutationResult<unknown, Error, string> {
  return useServerMutation(
    (api, userId: string) =>
      api.request((http) =>
        http.PUT('/circle/blocks/{user_id}', { params: { path: { user_id: userId } } }),
      ),
    { onSuccess: useInvalidation(circleKeys.all) },
  );
}

export function useUnblockUser(): UseMutationResult<unknown, Error, string> {
  return useServerMutation(
    (api, userId: string) =>
      api.request((http) =>
        http.DELETE('/circle/blocks/{user_id}', { params: { path: { user_id: userId } } }),
      ),
    { onSuccess: useInvalidation(circleKeys.all) },
  );
}
