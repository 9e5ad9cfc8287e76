import type { CardPayload } from '@dayleaf/types';

import type { ApiClient } from '../../../infrastructure/api/api-client';

export function fetchLinkPreview(
  api: ApiClient,
  url: string,
  signal?: AbortSignal,
): Promise<CardPayload<'link'>> {
  return api.request((http) => http.GET('/link-preview', { params: { query: { url } } }), {
    signal,
  });
}
