import { create } from 'zustand';

import { useToday } from '../../shared/dates/today-store';
import { getYearMonth, type YearMonth } from '../../shared/dates/year-month';

const useSelectedMonthStore = create<{ month: YearMonth | null }>(() => ({ month: null }));

/** The month that History shows. It follows today until the user selects one. */
export function useSelectedMonth(): YearMonth {
  const today = useToday();
  return useSelectedMonthStore((state) => state.month) ?? getYearMonth(today);
}

export function selectMonth(month: YearMonth): void {
  useSelectedMonthStore.setState({ month });
}
