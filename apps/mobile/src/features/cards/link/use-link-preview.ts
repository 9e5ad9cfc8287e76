import type { CardPayload } from '@dayleaf/types';
import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from '../../../infrastructure/network/use-is-online';
import { useApiClient } from '../../../infrastructure/session/session-hooks';
import { fetchLinkPreview } from './link-preview-api';

const DEBOUNCE_MS = 700;

/** While signed in and online, fetches the preview of `url` once it has stopped changing. */
export function useLinkPreview(
  url: string | undefined,
  onPreview: (preview: CardPayload<'link'>) => void,
): void {
  const api = useApiClient();
  const isOnline = useIsOnline();
  const handlePreview = useEffectEvent(onPreview);

  useEffect(() => {
    if (!api || !isOnline || url === undefined) return;
    const controller = new AbortController();
    const timeout = setTimeout(() => {
      // After a failure the link is saved bare, and the background job tries again.
      fetchLinkPreview(api, url, controller.signal).then(
        (preview) => handlePreview(preview),
        () => undefined,
      );
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  }, [api, isOnline, url]);
}
