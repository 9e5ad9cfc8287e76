import type { Board, Card } from '@dayleaf/types';
import {
  keepPreviousData,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useJournalMutation, useJournalQuery } from '../../../infrastructure/journal/journal-hooks';
import type { LocalDate } from '../../../shared/dates/local-date';
import { getBoard } from './board-repository';
import { getBoxDay, listBoxDates, type BoxDay } from './box-card-repository';
import { listBoardCards, restoreCard } from './card-repository';

export function useBoard(
  date: LocalDate,
  options?: Pick<UseQueryOptions<Board>, 'placeholderData'>,
): UseQueryResult<Board> {
  return useJournalQuery({
    queryKey: ['board', date],
    read: (connection) => getBoard(connection, date),
    ...options,
  });
}

export function useBoardCards(date: LocalDate): UseQueryResult<Card[]> {
  return useJournalQuery({
    queryKey: ['board-cards', date],
    read: (connection) => listBoardCards(connection, date),
  });
}

/** Returns the previous day until `date` has loaded, so that the board does not flash. */
export function useBoxDay(boxId: string, date: LocalDate): UseQueryResult<BoxDay> {
  return useJournalQuery({
    queryKey: ['box-day', boxId, date],
    read: (connection) => getBoxDay(connection, boxId, date),
    placeholderData: keepPreviousData,
  });
}

export function useBoxDates(boxId: string, startDate: LocalDate): UseQueryResult<LocalDate[]> {
  return useJournalQuery({
    queryKey: ['box-dates', boxId, startDate],
    read: (connection) => listBoxDates(connection, boxId, startDate),
    placeholderData: keepPreviousData,
  });
}

export function useRestoreCard(): UseMutationResult<void, Error, string> {
  return useJournalMutation(restoreCard);
}
