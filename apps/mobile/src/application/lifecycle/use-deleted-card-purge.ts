import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  invalidateJournalQueries,
  useJournalMutation,
} from '../../infrastructure/journal/journal-hooks';
import { purgeDeletedCards } from '../../infrastructure/sync/purge';
import { useToday } from '../../shared/dates/today-store';

/** Purges at launch and when the day changes. */
export function useDeletedCardPurge(): void {
  const today = useToday();
  const queryClient = useQueryClient();
  const { mutate: purgeCards } = useJournalMutation(
    ({ connection, timestamp }) => purgeDeletedCards(connection, new Date(timestamp)),
    {
      onSuccess: (purgedCount) => purgedCount > 0 && invalidateJournalQueries(queryClient),
      // No toast: the user did not ask for this write, and the next launch repeats it.
      onError: undefined,
    },
  );
  useEffect(() => purgeCards(), [purgeCards, today]);
}
