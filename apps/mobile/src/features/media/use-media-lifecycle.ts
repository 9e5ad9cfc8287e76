import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '../../infrastructure/session/session-hooks';
import { useSyncStatus } from '../../infrastructure/sync/sync-hooks';
import { useOnForeground } from '../../shared/react/use-on-foreground';
import { processBackupQueues, startPhotoBackup } from './backup/backup-lifecycle';
import { invalidatePendingUploadCounts } from './media-queries';
import { deleteUnreferencedPhotos } from './photo-cleanup';
import { useTransferProgress } from './transfer-progress';
import { useMediaDependencies } from './use-media-dependencies';

// Both tasks read every photo's row, so they wait for the queries of the visible screen.
const BACKUP_DELAY_MS = 1000;
const CLEANUP_DELAY_MS = 5000;

/** Backs up photos while the user is signed in, and deletes unreferenced ones after launch. */
export function useMediaLifecycle(): void {
  const { store, files, imageProcessor } = useMediaDependencies();
  const session = useSession();
  const queryClient = useQueryClient();
  const photoCardVersion = useSyncStatus((status) => status.photoCardVersion);

  useEffect(
    () => startPhotoBackup({ store, files, imageProcessor }, session),
    [store, files, imageProcessor, session],
  );
  useEffect(() => {
    const timeout = setTimeout(processBackupQueues, BACKUP_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [photoCardVersion]);
  // Retry timers do not advance while the app is suspended.
  useOnForeground(processBackupQueues);

  useEffect(
    () =>
      useTransferProgress.subscribe((current, previous) => {
        if (current.upload !== previous.upload) void invalidatePendingUploadCounts(queryClient);
      }),
    [queryClient],
  );

  useEffect(() => {
    const timeout = setTimeout(() => {
      // A failed cleanup loses nothing, and the next launch repeats it.
      deleteUnreferencedPhotos(store, files).catch(() => undefined);
    }, CLEANUP_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [store, files]);
}
