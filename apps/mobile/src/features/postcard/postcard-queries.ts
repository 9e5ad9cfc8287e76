import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useJournalQuery } from '../../infrastructure/journal/journal-hooks';
import { useServices } from '../../infrastructure/services';
import type { LocalDate } from '../../shared/dates/local-date';
import { showToast } from '../../shared/feedback/feedback';
import { playHaptic } from '../../shared/feedback/haptics';
import { countConsecutiveDays } from '../streak/streak-repository';
import type { CapturePage } from './use-page-capture';

type SaveResult = 'saved' | 'denied';

export function useConsecutiveDayCount(endDate: LocalDate): UseQueryResult<number> {
  return useJournalQuery({
    queryKey: ['consecutive-day-count', endDate],
    read: (connection) => countConsecutiveDays(connection, endDate),
  });
}

export function useSharePostcard(capturePage: CapturePage): UseMutationResult<void, Error, number> {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async (pageIndex) => sharing.shareFile(await capturePage(pageIndex), 'image/png'),
    onError: () =>
      showToast({ severity: 'danger', message: 'Couldn’t share the postcard. Try again.' }),
  });
}

export function useSavePostcard(
  capturePage: CapturePage,
): UseMutationResult<SaveResult, Error, number[]> {
  const { photoLibrary } = useServices();

  async function savePages(pageIndexes: number[]): Promise<SaveResult> {
    // The captures come first, because the app lock hides the page behind a permission prompt.
    const uris: string[] = [];
    for (const pageIndex of pageIndexes) uris.push(await capturePage(pageIndex));
    if (!(await photoLibrary.requestPermission())) return 'denied';
    for (const uri of uris) await photoLibrary.saveImage(uri);
    return 'saved';
  }

  return useMutation({
    mutationFn: savePages,
    onSuccess(result) {
      if (result === 'denied') return;
      playHaptic('success');
      showToast({ message: 'Saved to your photos' });
    },
    onError: () =>
      showToast({ severity: 'danger', message: 'Couldn’t save the postcard. Try again.' }),
  });
}
