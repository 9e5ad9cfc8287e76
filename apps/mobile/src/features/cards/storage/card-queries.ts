import { keepPreviousData } from '@tanstack/react-query';

import { useJournalMutation, useJournalQuery } from '../../../infrastructure/journal/journal-hooks';
import type { LocalDate } from '../../../shared/dates/local-date';
import { getBoard } from './board-repository';
import { getBoxDay, listBoxDates } from './box-card-repository';
import { listBoardCards, restoreCard } from './card-repository';

export function useBoard(date: LocalDate) {
  return useJournalQuery({
    queryKey: ['board', date],
    read: (connection) => getBoard(connection, date),
  });
}

export function useBoardCards(date: LocalDate) {
  return useJournalQuery({
    queryKey: ['board-cards', date],
    read: (connection) => listBoardCards(connection, date),
  });
}

/** Returns the previous day until `date` has loaded, so that the board does not flash. */
export function useBoxDay(boxId: string, date: LocalDate) {
  return useJournalQuery({
    queryKey: ['box-day', boxId, date],
    read: (connection) => getBoxDay(connection, boxId, date),
    placeholderData: keepPreviousData,
  });
}

export function useBoxDates(boxId: string, startDate: LocalDate) {
  return useJournalQuery({
    queryKey: ['box-dates', boxId, startDate],
    read: (connection) => listBoxDates(connection, boxId, startDate),
    placeholderData: keepPreviousData,
  });
}

export function useRestoreCard() {
  return useJournalMutation(restoreCard);
}
