import type { Card } from '@dayleaf/types';

import type { ApiClient } from '../../../infrastructure/api/api-client';
import { ApiError } from '../../../infrastructure/api/api-error';
import type { JournalStore } from '../../../infrastructure/journal/journal-store';
import { fetchLinkPreview } from './link-preview-api';
import { listPendingLinks, recordPreviewFailure, saveLinkPreview } from './link-preview-repository';

/** A larger backlog continues on the next run, which keeps it within the server's rate limit. */
export const MAX_LINKS_PER_RUN = 30;

interface LinkPreviewJob {
  store: JournalStore;
  api: ApiClient;
  userId: string;
  /** The ISO 8601 time at which the run starts. */
  timestamp: string;
}

async function updateLinkPreview(
  { store, api }: LinkPreviewJob,
  card: Card<'link'>,
): Promise<void> {
  try {
    const preview = await fetchLinkPreview(api, card.payload.url);
    await store.write(async (writer) => {
      await saveLinkPreview(writer, card.id, preview);
      if (preview.title === null) await recordPreviewFailure(writer, card, { isRetryable: false });
    });
  } catch (error) {
    if (!(error instanceof ApiError && error.kind === 'refused')) throw error;
    const isRetryable = error.code === 'link_unavailable';
    if (!isRetryable && error.status !== 422) throw error;
    await store.write((writer) => recordPreviewFailure(writer, card, { isRetryable }));
  }
}

/**
 * Requests previews for links that have none. A failure that is not caused by the link, such as a
 * lost connection, rejects and uses none of the link's attempts.
 */
export async function runLinkPreviewJob(job: LinkPreviewJob): Promise<void> {
  const { store, userId, timestamp } = job;
  const cards = await store.read((connection) =>
    listPendingLinks(connection, { userId, timestamp, limit: MAX_LINKS_PER_RUN }),
  );
  for (const card of cards) await updateLinkPreview(job, card);
}
