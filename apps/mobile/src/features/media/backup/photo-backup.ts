import { clearRetryDelays } from '../media-repository';
import { processDownloadQueue } from './download-queue';
import { createPhotoDownloader, type DownloadPhoto } from './photo-downloader';
import { createQueueRunner } from './queue-runner';
import { getRetryDelayMs } from './retry-schedule';
import type { TransferContext } from './transfer-context';
import { processUploadQueue } from './upload-queue';

export interface PhotoBackup {
  /** Transfers what is due and schedules the retries. Never rejects. */
  processQueues: () => Promise<void>;
  /** Like `processQueues`, without the downloads, whose list is read from all photo cards. */
  processUploads: () => Promise<void>;
  /** Like `processQueues`, but failed uploads do not wait for their retry time. */
  retryTransfers: () => Promise<void>;
  /** Downloads one photo ahead of the queue, for display. */
  downloadPhoto: DownloadPhoto;
}

/** The photo transfers of one signed-in user, which run until `context.signal` is aborted. */
export function createPhotoBackup(context: TransferContext): PhotoBackup {
  const { store, signal, onProgress } = context;
  const downloadPhoto = createPhotoDownloader(context);
  let isRetryRequested = false;
  let incompleteRunCount = 0;

  const processUploads = createQueueRunner(async (isRerunRequested) => {
    if (isRetryRequested) {
      isRetryRequested = false;
      await store.write(({ connection }) => clearRetryDelays(connection));
    }
    return processUploadQueue(context, isRerunRequested).finally(() => onProgress('upload', null));
  }, signal);

  const processDownloads = createQueueRunner(async () => {
    const isComplete = await processDownloadQueue(context, downloadPhoto).finally(() =>
      onProgress('download', null),
    );
    incompleteRunCount = isComplete ? 0 : incompleteRunCount + 1;
    return isComplete ? null : getRetryDelayMs(incompleteRunCount);
  }, signal);

  async function processQueues(): Promise<void> {
    incompleteRunCount = 0;
    await Promise.all([processUploads(), processDownloads()]);
  }

  function retryTransfers(): Promise<void> {
    isRetryRequested = true;
    return processQueues();
  }

  return { processQueues, processUploads, retryTransfers, downloadPhoto };
}
