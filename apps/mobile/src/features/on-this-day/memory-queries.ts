import { useJournalQuery } from '../../infrastructure/journal/journal-hooks';
import { usePreferences } from '../../infrastructure/preferences/preferences-store';
import type { LocalDate } from '../../shared/dates/local-date';
import { useToday } from '../../shared/dates/today-store';
import { listMemoryDates } from './memory-repository';

export function useVisibleMemoryDates(): LocalDate[] {
  const today = useToday();
  const { isOnThisDayEnabled, hiddenMemoryDates } = usePreferences();
  const { data: dates = [] } = useJournalQuery({
    queryKey: ['memory-dates', today],
    read: (connection) => listMemoryDates(connection, today),
    enabled: isOnThisDayEnabled,
  });
  return isOnThisDayEnabled ? dates.filter((date) => !hiddenMemoryDates.includes(date)) : [];
}
