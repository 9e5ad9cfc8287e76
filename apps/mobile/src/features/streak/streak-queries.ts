import type { UseQueryResult } from '@tanstack/react-query';

import { useJournalQuery } from '../../infrastructure/journal/journal-hooks';
import { useToday } from '../../shared/dates/today-store';
import { getBestStreak, getStreak } from './streak-repository';

export function useStreak(): UseQueryResult<number> {
  const today = useToday();
  return useJournalQuery({
    queryKey: ['streak', today],
    read: (connection) => getStreak(connection, today),
  });
}

/** The query's cost grows with the journal, so it runs only while `isEnabled`. */
export function useBestStreak({ isEnabled }: { isEnabled: boolean }): UseQueryResult<number> {
  const today = useToday();
  return useJournalQuery({
    queryKey: ['best-streak', today],
    read: (connection) => getBestStreak(connection, today),
    enabled: isEnabled,
  });
}
