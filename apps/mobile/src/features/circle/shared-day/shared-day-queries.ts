import type { ApiSchemas } from '@dayleaf/types';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { ApiClient } from '../../../infrastructure/api/api-client';
import { getApiErrorCode } from '../../../infrastructure/api/api-error';
import { useServerQuery } from '../../../infrastructure/api/server-hooks';
import type { LocalDate } from '../../../shared/dates/local-date';
import { circleKeys, removeFeedDays } from '../circle-cache';
import type { DayKey, SharedDay } from '../circle-types';
import { buildDayPath } from '../day-key';

export function isDayNotFoundError(error: unknown): boolean {
  return getApiErrorCode(error) === 'day_not_found';
}

async function fetchFriendDay(api: ApiClient, day: DayKey): Promise<SharedDay | null> {
  try {
    return await api.request((http) =>
      http.GET('/circle/days/{owner_id}/{date}', { params: { path: buildDayPath(day) } }),
    );
  } catch (error) {
    if (isDayNotFoundError(error)) return null;
    throw error;
  }
}

/** The data is null for a day that is not shared with the user. An error would keep the old data. */
export function useFriendDay(day: DayKey): UseQueryResult<SharedDay | null> {
  const queryClient = useQueryClient();
  return useServerQuery({
    queryKey: circleKeys.buildFriendDayKey(day),
    request: async (api) => {
      const sharedDay = await fetchFriendDay(api, day);
      if (!sharedDay) {
        removeFeedDays(
          queryClient,
          ({ owner, date }) => owner.id === day.ownerId && date === day.date,
        );
      }
      return sharedDay;
    },
    // The server confirms access each time the day is opened.
    gcTime: 0,
  });
}

/** The audience, reactions and comments of one of the user's days. */
export function useOwnDay(date: LocalDate): UseQueryResult<ApiSchemas['OwnDayResponse']> {
  return useServerQuery({
    queryKey: circleKeys.buildOwnDayKey(date),
    request: (api) =>
      api.request((http) => http.GET('/circle/own-days/{date}', { params: { path: { date } } })),
  });
}
