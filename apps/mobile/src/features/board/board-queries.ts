import {
  keepPreviousData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useJournalMutation, useJournalQuery } from '../../infrastructure/journal/journal-hooks';
import type { DateRange, LocalDate } from '../../shared/dates/local-date';
import { playHaptic } from '../../shared/feedback/haptics';
import type { LayoutItem } from '../cards/grid/grid-layout';
import { buildDefaultBoard } from '../cards/storage/board-repository';
import { useBoard } from '../cards/storage/card-queries';
import { saveLayout } from '../cards/storage/card-repository';
import { listActiveDays, listFutureDates, type ActiveDay } from './calendar-repository';
import { addMoodIfMissing, type QuickMood } from './quick-mood-repository';

export function useActiveDays(range: DateRange): UseQueryResult<ActiveDay[]> {
  return useJournalQuery({
    queryKey: ['board-active-days', range],
    read: (connection) => listActiveDays(connection, range),
    placeholderData: keepPreviousData,
  });
}

/** Keeps the previous day's background until that of `date` has been read. */
export function useBackgroundId(date: LocalDate): string {
  const { data: board } = useBoard(date, { placeholderData: keepPreviousData });
  return (board ?? buildDefaultBoard(date)).background;
}

export function useFutureDates(today: LocalDate): UseQueryResult<LocalDate[]> {
  return useJournalQuery({
    queryKey: ['board-future-dates', today],
    read: (connection) => listFutureDates(connection, today),
  });
}

export function useAddQuickMood(): UseMutationResult<void, Error, QuickMood> {
  return useJournalMutation(addMoodIfMissing, { onSuccess: () => playHaptic('success') });
}

export function useSaveLayout(
  date: LocalDate,
): UseMutationResult<void, Error, readonly LayoutItem[]> {
  return useJournalMutation((writer, layout: readonly LayoutItem[]) =>
    saveLayout(writer, date, layout),
  );
}
