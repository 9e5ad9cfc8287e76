import { getPhotoPathForUser, type RemotePhoto } from '../media-paths';
import { findMedia, upsertMedia } from '../media-repository';
import { canTransfer, type TransferContext } from './transfer-context';

/** Resolves with whether the photo is now stored, and rejects if the request or the write fails. */
export type DownloadPhoto = (photo: RemotePhoto) => Promise<boolean>;

function recordStoredVariant(
  { store }: TransferContext,
  { mediaId, variant }: RemotePhoto,
  isDownloaded: boolean,
): Promise<void> {
  return store.write(async ({ connection, timestamp }) => {
    if ((await findMedia(connection, mediaId))?.storedVariant === 'full') return;
    await upsertMedia(connection, {
      id: mediaId,
      storedVariant: variant,
      uploadState: isDownloaded ? 'uploaded' : 'pending',
      createdAt: timestamp,
    });
  });
}

/** Concurrent calls for the same file share one request. */
export function createPhotoDownloader(context: TransferContext): DownloadPhoto {
  const { api, files, signal, userId } = context;
  const downloadsByPath = new Map<string, Promise<boolean>>();

  /** Never overwrites: the device's own file can have a higher resolution than the server's. */
  async function downloadFile(photo: RemotePhoto, path: string): Promise<boolean> {
    if (files.hasFile(path) || !canTransfer(context)) return false;
    const bytes = await api.downloadPhoto(photo, signal);
    if (bytes === null || signal.aborted || files.hasFile(path)) return false;
    await files.writeFile(path, bytes);
    return true;
  }

  async function storeVariant(photo: RemotePhoto, path: string): Promise<boolean> {
    if (photo.variant === 'full' && !(await downloadPhoto({ ...photo, variant: 'thumbnail' }))) {
      return false;
    }
    const isDownloaded = await downloadFile(photo, path);
    if (signal.aborted || !files.hasFile(path)) return false;
    if (photo.ownerId === userId) await recordStoredVariant(context, photo, isDownloaded);
    return true;
  }

  function downloadPhoto(photo: RemotePhoto): Promise<boolean> {
    const path = getPhotoPathForUser(photo, userId);
    const download =
      downloadsByPath.get(path) ??
      storeVariant(photo, path).finally(() => downloadsByPath.delete(path));
    downloadsByPath.set(path, download);
    return download;
  }

  return downloadPhoto;
}
