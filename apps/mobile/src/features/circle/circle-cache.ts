import type { ApiSchemas } from '@dayleaf/types';
import {
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import { SERVER_QUERY_KEY } from '../../infrastructure/session/session-hooks';
import type { LocalDate } from '../../shared/dates/local-date';
import type { DayKey, FeedDay } from './circle-types';

const ROOT_KEY = [SERVER_QUERY_KEY, 'circle'] as const;
const DAYS_KEY = [...ROOT_KEY, 'days'] as const;

export const circleKeys = {
  all: ROOT_KEY,
  friends: [...ROOT_KEY, 'friends'] as const,
  activity: [...ROOT_KEY, 'activity'] as const,
  days: DAYS_KEY,
  feed: [...DAYS_KEY, 'feed'] as const,
  buildFriendDayKey: ({ ownerId, date }: DayKey) => [...DAYS_KEY, ownerId, date] as const,
  buildOwnDayKey: (date: LocalDate) => [...DAYS_KEY, 'own', date] as const,
};

/** Returns a function that reloads the queries under `queryKey`. */
export function useInvalidation(queryKey: QueryKey): () => Promise<void> {
  const queryClient = useQueryClient();
  return async () => {
    // Invalidation reuses a running first request, whose response can predate the mutation.
    await queryClient.cancelQueries({ queryKey, predicate: ({ state }) => !state.data });
    await queryClient.invalidateQueries({ queryKey });
  };
}

/** Drops days from the cached feed, which would otherwise show them until a reload succeeds. */
export function removeFeedDays(
  queryClient: QueryClient,
  shouldRemove: (day: FeedDay) => boolean,
): void {
  queryClient.setQueryData<InfiniteData<ApiSchemas['FeedResponse']>>(
    circleKeys.feed,
    (feed) =>
      feed && {
        ...feed,
        pages: feed.pages.map((page) => ({
          ...page,
          days: page.days.filter((day) => !shouldRemove(day)),
        })),
      },
  );
}
