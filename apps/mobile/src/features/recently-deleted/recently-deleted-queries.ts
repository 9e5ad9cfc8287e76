import { useJournalMutation, useJournalQuery } from '../../infrastructure/journal/journal-hooks';
import { useServices } from '../../infrastructure/services';
import { useToday } from '../../shared/dates/today-store';
import { countDeletedCards, eraseCards, listDeletedCards } from './recently-deleted-repository';

export function useDeletedCards() {
  return useJournalQuery({
    queryKey: ['deleted-cards', useToday()],
    read: (connection) => listDeletedCards(connection, new Date()),
  });
}

export function useDeletedCardCount() {
  return useJournalQuery({
    queryKey: ['deleted-card-count', useToday()],
    read: (connection) => countDeletedCards(connection, new Date()),
  });
}

export function useEraseCards() {
  const { files } = useServices();
  const today = useToday();
  return useJournalMutation((writer, cardIds: string[]) =>
    eraseCards(writer, files, { cardIds, today }),
  );
}
