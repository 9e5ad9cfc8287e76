import { useMutation, useQueryClient } from '@tanstack/react-query';

import { eraseJournal } from '../../infrastructure/journal/erase-journal';
import {
  invalidateJournalQueries,
  useJournalStore,
} from '../../infrastructure/journal/journal-hooks';
import { updatePreferences } from '../../infrastructure/preferences/preferences-store';
import { useServices } from '../../infrastructure/services';
import { showToast } from '../../shared/feedback/feedback';

export function useEraseJournal() {
  const store = useJournalStore();
  const { files } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => eraseJournal(store, files),
    networkMode: 'always',
    onSuccess: () => updatePreferences({ hiddenMemoryDates: [] }),
    onError: () =>
      showToast({ severity: 'danger', message: 'Couldn’t erase everything. Try again.' }),
    onSettled: () => invalidateJournalQueries(queryClient),
  });
}
