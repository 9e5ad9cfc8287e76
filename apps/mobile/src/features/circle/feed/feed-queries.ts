import type { ApiSchemas } from '@dayleaf/types';
import { skipToken, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApiClient } from '../../../infrastructure/session/session-hooks';
import { circleKeys } from '../circle-cache';
import type { FeedDay } from '../circle-types';

/** The days shared with the user, newest first. It reloads whenever its screen regains focus. */
export function useFeed(): UseInfiniteQueryResult<FeedDay[]> {
  const api = useApiClient();
  return useInfiniteQuery({
    queryKey: circleKeys.feed,
    queryFn: api
      ? ({ pageParam: cursor, signal }) =>
          api.request((http) => http.GET('/circle/feed', { params: { query: { cursor } } }), {
            signal,
          })
      : skipToken,
    initialPageParam: null as string | null,
    getNextPageParam: (page: ApiSchemas['FeedResponse']) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.days),
    subscribed: useIsFocused(),
    retry: false,
  });
}
