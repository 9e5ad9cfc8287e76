import { useQueryClient, type QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useServerMutation, useServerQuery } from '../../../infrastructure/api/server-hooks';
import { circleKeys, useInvalidation } from '../circle-cache';
import type { Activity } from '../circle-types';

/** The server lists, and marks as seen, at most this many activities per request. */
const MAX_ACTIVITY_COUNT = 200;

/** Newest first. Empty while signed out. */
export function useUnseenActivities(): Activity[] {
  const { data: activities = [] } = useServerQuery({
    queryKey: circleKeys.activity,
    request: async (api) => (await api.request((http) => http.GET('/circle/activity'))).activities,
    // Push messages keep the list current, and it reloads whenever the socket connects.
    refetchOnMount: false,
  });
  return activities;
}

export function addUnseenActivity(queryClient: QueryClient, activity: Activity): void {
  queryClient.setQueryData<Activity[]>(circleKeys.activity, (activities = []) => [
    activity,
    ...activities.filter(({ id }) => id !== activity.id).slice(0, MAX_ACTIVITY_COUNT - 1),
  ]);
  // A response that is already in transit lacks `activity`.
  void queryClient.invalidateQueries({ queryKey: circleKeys.activity, fetchStatus: 'fetching' });
}

export function useMarkActivitiesSeen(): UseMutationResult<unknown, Error, string[]> {
  const queryClient = useQueryClient();
  return useServerMutation(
    (api, activityIds: string[]) =>
      api.request((http) => http.POST('/circle/activity/seen', { body: { activityIds } })),
    {
      onMutate: async (activityIds) => {
        await queryClient.cancelQueries({ queryKey: circleKeys.activity });
        queryClient.setQueryData<Activity[]>(circleKeys.activity, (activities) =>
          activities?.filter(({ id }) => !activityIds.includes(id)),
        );
      },
      onSuccess: useInvalidation(circleKeys.activity),
      // After a failure the activities return with the next reload, so it needs no message.
      onError: undefined,
    },
  );
}

/** While the calling screen is focused, marks the activities that it displays as seen. */
export function useSeenActivityTracking(isDisplayed: (activity: Activity) => boolean): void {
  const isFocused = useIsFocused();
  const { mutate: markSeen } = useMarkActivitiesSeen();
  // A string, so that the effect runs only when the ids change.
  const joinedIds = useUnseenActivities()
    .filter(isDisplayed)
    .map(({ id }) => id)
    .join();

  useEffect(() => {
    if (isFocused && joinedIds !== '') markSeen(joinedIds.split(','));
  }, [isFocused, joinedIds, markSeen]);
}
