import { getPhotoPath, OWN_PHOTO_DIRECTORY } from '../media-paths';
import { listQueuedUploads, updateMedia, type MediaRow } from '../media-repository';
import { writeJpeg } from '../photo-storage';
import { getRemainingDelayMs, getRetryDelayMs } from './retry-schedule';
import { canTransfer, MAX_CONSECUTIVE_FAILURES, type TransferContext } from './transfer-context';

const REDUCED_ENCODING = { maxEdgePixels: 2048, quality: 0.9 };
/** Uploads are sequential, so they share one file, and an interrupted one leaks nothing. */
const REDUCED_COPY_PATH = `${OWN_PHOTO_DIRECTORY}/upload.jpg`;

async function uploadReducedCopy(context: TransferContext, mediaId: string): Promise<void> {
  const { api, files, signal } = context;
  await writeJpeg(
    context,
    files.getUri(getPhotoPath(mediaId, 'full')),
    REDUCED_COPY_PATH,
    REDUCED_ENCODING,
  );
  try {
    const result = await api.uploadPhoto(mediaId, files.getBlob(REDUCED_COPY_PATH), signal);
    if (result === 'tooLarge') throw new Error(`reduced copy of mediaId=${mediaId} is too large`);
  } finally {
    await files.deleteFile(REDUCED_COPY_PATH);
  }
}

/** Resolves with whether a later upload at full resolution can improve the server's copy. */
async function uploadPhoto(
  context: TransferContext,
  { id, width, height }: MediaRow,
): Promise<boolean> {
  const { api, files, signal, hasFullResolutionBackup } = context;
  const edgePixels = Math.max(width ?? Infinity, height ?? Infinity);
  if (!hasFullResolutionBackup() && edgePixels > REDUCED_ENCODING.maxEdgePixels) {
    await uploadReducedCopy(context, id);
    return true;
  }
  const result = await api.uploadPhoto(id, files.getBlob(getPhotoPath(id, 'full')), signal);
  if (result === 'tooLarge') await uploadReducedCopy(context, id);
  // A photo without a size was downloaded, so it is no larger than the server's copy.
  return result === 'reduced' && width !== null && edgePixels > REDUCED_ENCODING.maxEdgePixels;
}

/** Uploads one photo and records the outcome. Resolves with whether it left the queue. */
async function processUpload(context: TransferContext, row: MediaRow): Promise<boolean> {
  const outcome = await uploadPhoto(context, row).then(
    (isBackupReduced): Partial<MediaRow> => ({ uploadState: 'uploaded', isBackupReduced }),
    (): Partial<MediaRow> => (row.uploadState === 'uploaded' ? {} : { uploadState: 'failed' }),
  );
  if (context.signal.aborted) return false;
  // The server reduces a Pro user's upload until it has verified the purchase.
  const isComplete =
    outcome.uploadState === 'uploaded' &&
    !(outcome.isBackupReduced && context.hasFullResolutionBackup());
  const retryState = isComplete
    ? { failureCount: 0, lastFailedAt: null }
    : { failureCount: row.failureCount + 1, lastFailedAt: new Date().toISOString() };
  await context.store.write(({ connection }) =>
    updateMedia(connection, row.id, { ...outcome, ...retryState }),
  );
  return isComplete;
}

/** Uploads every photo that is due. Resolves with the delay until the next retry, or null. */
export async function processUploadQueue(
  context: TransferContext,
  isRerunRequested: () => boolean,
): Promise<number | null> {
  const { store, hasFullResolutionBackup, onProgress } = context;
  let completedCount = 0;
  let consecutiveFailureCount = 0;
  while (canTransfer(context)) {
    const rows = await store.read((connection) =>
      listQueuedUploads(connection, hasFullResolutionBackup()),
    );
    if (rows.length === 0) return null;
    const delaysMs = rows.map((row) => getRemainingDelayMs(row, Date.now()));
    const dueRows = rows.filter((_row, index) => delaysMs[index] === 0);
    if (dueRows.length === 0) return Math.min(...delaysMs);

    const totalCount = completedCount + rows.length;
    for (const row of dueRows) {
      if (!canTransfer(context)) return null;
      if (consecutiveFailureCount === MAX_CONSECUTIVE_FAILURES) return getRetryDelayMs(1);
      onProgress('upload', { completedCount, totalCount });
      const isComplete = await processUpload(context, row);
      if (isComplete) completedCount++;
      consecutiveFailureCount = isComplete ? 0 : consecutiveFailureCount + 1;
      // The next run reads the queue again, so that a new photo overtakes a backlog.
      if (isRerunRequested()) return null;
    }
  }
  return null;
}
