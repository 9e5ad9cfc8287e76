import { splitIntoChunks } from '../../../shared/collections/chunk';
import type { MediaVariant } from '../media-paths';
import { listMissingMediaIds } from '../media-repository';
import type { DownloadPhoto } from './photo-downloader';
import { canTransfer, MAX_CONSECUTIVE_FAILURES, type TransferContext } from './transfer-context';

const CONCURRENT_DOWNLOAD_COUNT = 4;

/**
 * Downloads the user's photos that this device lacks: all thumbnails, then all full photos.
 * Resolves with whether none is missing any more.
 */
export async function processDownloadQueue(
  context: TransferContext,
  downloadPhoto: DownloadPhoto,
): Promise<boolean> {
  const { store, userId: ownerId, onProgress } = context;
  const missingIds = await store.read((connection) => listMissingMediaIds(connection, ownerId));

  /** Resolves with those of `mediaIds` whose `variant` is now stored. */
  async function downloadVariant(mediaIds: string[], variant: MediaVariant): Promise<string[]> {
    const storedIds: string[] = [];
    let consecutiveFailureCount = 0;
    for (const chunk of splitIntoChunks(mediaIds, CONCURRENT_DOWNLOAD_COUNT)) {
      if (!canTransfer(context) || consecutiveFailureCount === MAX_CONSECUTIVE_FAILURES) break;
      const completedCount = variant === 'full' ? storedIds.length : 0;
      onProgress('download', { completedCount, totalCount: missingIds.length });
      const results = await Promise.allSettled(
        chunk.map(async (mediaId) => {
          if (await downloadPhoto({ ownerId, mediaId, variant })) storedIds.push(mediaId);
        }),
      );
      const hasChunkFailed = results.every(({ status }) => status === 'rejected');
      consecutiveFailureCount = hasChunkFailed ? consecutiveFailureCount + 1 : 0;
    }
    return storedIds;
  }

  const thumbnailIds = await downloadVariant(missingIds, 'thumbnail');
  const completeIds = await downloadVariant(thumbnailIds, 'full');
  return completeIds.length === missingIds.length;
}
