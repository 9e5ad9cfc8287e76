import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useJournalMutation, useJournalQuery } from '../../infrastructure/journal/journal-hooks';
import { useServices } from '../../infrastructure/services';
import { useToday } from '../../shared/dates/today-store';
import {
  countDeletedCards,
  eraseCards,
  listDeletedCards,
  type DeletedCard,
} from './recently-deleted-repository';

export function useDeletedCards(): UseQueryResult<DeletedCard[]> {
  return useJournalQuery({
    queryKey: ['deleted-cards', useToday()],
    read: (connection) => listDeletedCards(connection, new Date()),
  });
}

export function useDeletedCardCount(): UseQueryResult<number> {
  return useJournalQuery({
    queryKey: ['deleted-card-count', useToday()],
    read: (connection) => countDeletedCards(connection, new Date()),
  });
}

export function useEraseCards(): UseMutationResult<void, Error, string[]> {
  const { files } = useServices();
  const today = useToday();
  return useJournalMutation((writer, cardIds: string[]) =>
    eraseCards(writer, files, { cardIds, today }),
  );
}
