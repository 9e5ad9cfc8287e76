import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useJournalStore } from '../../../infrastructure/journal/journal-hooks';
import type { RowChange } from '../../../infrastructure/journal/row-change';
import { useIsOnline } from '../../../infrastructure/network/use-is-online';
import { useAccount, useApiClient } from '../../../infrastructure/session/session-hooks';
import { useOnForeground } from '../../../shared/react/use-on-foreground';
import { runLinkPreviewJob } from './link-preview-job';

function needsPreview({ entityType, after }: RowChange): boolean {
  if (entityType !== 'card' || after.type !== 'link') return false;
  return after.payload.title === null && after.payload.imageUrl === null;
}

/** Fetches missing previews at launch, sign-in, reconnect and foreground, and after a link is saved. */
export function useLinkPreviewJob(): void {
  const store = useJournalStore();
  const api = useApiClient();
  const userId = useAccount()?.id;
  const isOnline = useIsOnline();
  // A failed run shows nothing: the card keeps its bare URL until the next trigger.
  const { mutate: runJob } = useMutation({
    mutationFn: async () => {
      if (api && userId && isOnline) {
        await runLinkPreviewJob({ store, api, userId, timestamp: new Date().toISOString() });
      }
    },
    // Mutations of one scope run in sequence, so no link is requested twice at once.
    scope: { id: 'link-previews' },
  });

  useOnForeground(runJob);
  useEffect(() => {
    if (!api || !isOnline) return;
    runJob();
    return store.subscribe((changes) => {
      if (changes.some(needsPreview)) runJob();
    });
  }, [api, isOnline, runJob, store]);
}
