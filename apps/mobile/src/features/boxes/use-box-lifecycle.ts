import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  invalidateJournalQueries,
  useJournalStore,
} from '../../infrastructure/journal/journal-hooks';
import { useSocketEvent } from '../../infrastructure/realtime/realtime-hooks';
import { useAccount } from '../../infrastructure/session/session-hooks';
import { BOX_LIST_KEY, useBoxListQuery } from './box-queries';
import { deleteBoxesOfOtherAccounts } from './box-repository';

/** Keeps the stored boxes current, and deletes them at sign-out or a change of account. */
export function useBoxLifecycle(): void {
  const store = useJournalStore();
  const queryClient = useQueryClient();
  const accountId = useAccount()?.id ?? null;

  async function reloadBoxes(): Promise<void> {
    // Invalidation alone would reuse a first request that is still running.
    await queryClient.cancelQueries({ queryKey: BOX_LIST_KEY });
    await queryClient.invalidateQueries({ queryKey: BOX_LIST_KEY });
  }

  useBoxListQuery();
  useSocketEvent('connect', () => void reloadBoxes());
  useSocketEvent('box:changed', () => void reloadBoxes());
  useEffect(() => {
    store
      .write(({ connection }) => deleteBoxesOfOtherAccounts(connection, accountId))
      .then((deletedCount) =>
        deletedCount > 0 ? invalidateJournalQueries(queryClient) : undefined,
      )
      // No screen shows another account's boxes, and the next launch repeats the deletion.
      .catch(() => undefined);
  }, [store, queryClient, accountId]);
}
