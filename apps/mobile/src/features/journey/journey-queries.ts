import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useJournalQuery } from '../../infrastructure/journal/journal-hooks';
import { addCalendarDays } from '../../shared/dates/local-date';
import { useToday } from '../../shared/dates/today-store';
import { getJourney, type Journey } from './journey-repository';

/** The last `dayCount` days, today included. */
export function useJourney(
  dayCount: number,
  { isEnabled = true }: { isEnabled?: boolean } = {},
): UseQueryResult<Journey> {
  const endDate = useToday();
  const range = { startDate: addCalendarDays(endDate, 1 - dayCount), endDate };
  return useJournalQuery<Journey>({
    queryKey: ['journey', range],
    read: (connection) => getJourney(connection, range),
    placeholderData: keepPreviousData,
    enabled: isEnabled,
    subscribed: useIsFocused(),
  });
}
