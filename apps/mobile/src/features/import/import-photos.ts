import type { Bytes } from '../../infrastructure/documents/documents';
import { UnreadableImageError } from '../../infrastructure/photos/image-processor';
import type { ExportedPhoto } from '../archive/export-format';
import type { ArchiveDependencies } from '../archive/export-journal';
import type { ReportProgress } from '../archive/progress';
import { getPhotoPath } from '../media/media-paths';
import { findMedia, upsertMedia } from '../media/media-repository';
import { storePhoto, writeJpeg } from '../media/photo-storage';
import type { ImportPhoto } from './import-content';

const THUMBNAIL_ENCODING = { maxEdgePixels: 640, quality: 0.8 };

/** Stores `bytes` unchanged, so that a photo loses no quality however often it is restored. */
async function storeEncodedPhoto(
  dependencies: ArchiveDependencies,
  bytes: Bytes,
  photo: ExportedPhoto,
): Promise<void> {
  const { store, files } = dependencies;
  // The row precedes the files, so that cleanup finds the files of an interrupted call.
  await store.write(({ connection, timestamp }) =>
    upsertMedia(connection, { ...photo, createdAt: timestamp, storedVariant: null }),
  );
  const fullPath = getPhotoPath(photo.id, 'full');
  await files.writeFile(fullPath, bytes);
  const thumbnailPath = getPhotoPath(photo.id, 'thumbnail');
  await writeJpeg(dependencies, files.getUri(fullPath), thumbnailPath, THUMBNAIL_ENCODING);
  await store.write(({ connection, timestamp }) =>
    upsertMedia(connection, { id: photo.id, createdAt: timestamp, storedVariant: 'full' }),
  );
}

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
  const { store, files } = dependencies;
  const row = await store.read((connection) => findMedia(connection, mediaId));
  if (row?.storedVariant === 'full' && files.hasFile(getPhotoPath(mediaId, 'full'))) return true;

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
