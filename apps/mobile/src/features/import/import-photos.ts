import type { Bytes } from '../../infrastructure/documents/documents';
import { UnreadableImageError } from '../../infrastructure/photos/image-processor';
import type { ArchiveDependencies } from '../archive/export-journal';
import type { ReportProgress } from '../archive/progress';
import { isPhotoStored, storeEncodedPhoto, storePhoto } from '../media/photo-storage';
import type { ImportPhoto } from './import-content';

async function encodeAndStorePhoto(
  dependencies: ArchiveDependencies,
  mediaId: string,
  bytes: Bytes,
): Promise<void> {
  // Image loaders cache by URI, so each photo needs a file name of its own.
  const file = dependencies.documents.createTemporaryFile(`${mediaId}.jpg`);
  try {
    await file.appendBytes(bytes);
    await storePhoto(dependencies, file.getUri(), { mediaId });
  } finally {
    file.deleteFile();
  }
}

/** Resolves with false if the photo is damaged, or in a format that the device cannot decode. */
export async function importPhoto(
  dependencies: ArchiveDependencies,
  mediaId: string,
  { readBytes, exportedPhoto }: ImportPhoto,
  reportProgress: ReportProgress,
): Promise<boolean> {
  // An earlier, interrupted run of the same plan can have stored it.
  if (await isPhotoStored(dependencies, mediaId)) return true;

  const bytes = await readBytes(reportProgress);
  if (!bytes) return false;
  try {
    if (exportedPhoto) await storeEncodedPhoto(dependencies, bytes, exportedPhoto);
    else await encodeAndStorePhoto(dependencies, mediaId, bytes);
    return true;
  } catch (error) {
    if (error instanceof UnreadableImageError) return false;
    throw error;
  }
}
