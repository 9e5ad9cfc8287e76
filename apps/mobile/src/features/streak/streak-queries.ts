import { useJournalQuery } from '../../infrastructure/journal/journal-hooks';
import { useToday } from '../../shared/dates/today-store';
import { getStreak } from './streak-repository';

export function useStreak() {
  const today = useToday();
  return useJournalQuery({
    queryKey: ['streak', today],
    read: (connection) => getStreak(connection, today),
  });
}
