import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { findJournalRange } from '../../infrastructure/journal/date-selection';
import { useJournalQuery } from '../../infrastructure/journal/journal-hooks';
import { useToday } from '../../shared/dates/today-store';
import { getYearMonth, type YearMonth } from '../../shared/dates/year-month';
import { countActiveDaysByMonth, listHistoryDays, type HistoryDay } from './history-repository';

export function useHistoryDays(month: YearMonth): UseQueryResult<HistoryDay[]> {
  return useJournalQuery({
    queryKey: ['history-days', month],
    read: (connection) => listHistoryDays(connection, month),
    subscribed: useIsFocused(),
  });
}

export function useActiveDayCounts(year: number): UseQueryResult<Record<YearMonth, number>> {
  return useJournalQuery({
    queryKey: ['active-day-counts', year],
    read: (connection) => countActiveDaysByMonth(connection, year),
  });
}

/** The months that span today and every card. After travel, a card can be later than today. */
export function useJournalMonths(): { firstMonth: YearMonth; lastMonth: YearMonth } {
  const today = useToday();
  const { data: range } = useJournalQuery({ queryKey: ['journal-range'], read: findJournalRange });
  return {
    firstMonth: getYearMonth(range && range.startDate < today ? range.startDate : today),
    lastMonth: getYearMonth(range && range.endDate > today ? range.endDate : today),
  };
}
