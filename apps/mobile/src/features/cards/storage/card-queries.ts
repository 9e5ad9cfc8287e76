import { useJournalMutation, useJournalQuery } from '../../../infrastructure/journal/journal-hooks';
import type { LocalDate } from '../../../shared/dates/local-date';
import { getBoard } from './board-repository';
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

export function useRestoreCard() {
  return useJournalMutation(restoreCard);
}
