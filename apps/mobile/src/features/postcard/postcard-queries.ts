import { useMutation } from '@tanstack/react-query';
import type { HostInstance } from 'react-native';

import { useJournalQuery } from '../../infrastructure/journal/journal-hooks';
import { useServices } from '../../infrastructure/services';
import type { LocalDate } from '../../shared/dates/local-date';
import { showToast } from '../../shared/feedback/feedback';
import { playHaptic } from '../../shared/feedback/haptics';
import { countConsecutiveDays } from '../streak/streak-repository';
import { POSTCARD_PIXEL_SIZE } from './postcard-metrics';

export function useConsecutiveDayCount(endDate: LocalDate) {
  return useJournalQuery({
    queryKey: ['consecutive-day-count', endDate],
    read: (connection) => countConsecutiveDays(connection, endDate),
  });
}

export function useSharePostcard() {
  const { viewCapture, sharing } = useServices();
  return useMutation({
    mutationFn: async (view: HostInstance) =>
      sharing.shareFile(await viewCapture.capturePng(view, POSTCARD_PIXEL_SIZE), 'image/png'),
    networkMode: 'always',
    onError: () =>
      showToast({ severity: 'danger', message: 'Couldn’t share the postcard. Try again.' }),
  });
}

export function useSavePostcard() {
  const { viewCapture, photoLibrary } = useServices();
  return useMutation({
    async mutationFn(view: HostInstance): Promise<'saved' | 'denied'> {
      // The capture comes first, because the app lock hides `view` behind a permission prompt.
      const uri = await viewCapture.capturePng(view, POSTCARD_PIXEL_SIZE);
      if (!(await photoLibrary.requestPermission())) return 'denied';
      await photoLibrary.saveImage(uri);
      return 'saved';
    },
    networkMode: 'always',
    onSuccess(result) {
      if (result === 'denied') return;
      playHaptic('success');
      showToast({ message: 'Saved to your photos' });
    },
    onError: () =>
      showToast({ severity: 'danger', message: 'Couldn’t save the postcard. Try again.' }),
  });
}
