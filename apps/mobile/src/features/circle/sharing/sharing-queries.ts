import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useJournalMutation, useJournalQuery } from '../../../infrastructure/journal/journal-hooks';
import type { LocalDate } from '../../../shared/dates/local-date';
import { hasPendingSharingChange, saveRecipients } from './sharing-repository';

export function useSaveRecipients(date: LocalDate): UseMutationResult<void, Error, string[]> {
  return useJournalMutation((writer, recipientIds: string[]) =>
    saveRecipients(writer, date, recipientIds),
  );
}

export function useHasPendingSharingChange(date: LocalDate): UseQueryResult<boolean> {
  return useJournalQuery({
    queryKey: ['pending-sharing-change', date],
    read: (connection) => hasPendingSharingChange(connection, date),
  });
}
