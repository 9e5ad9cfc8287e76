import type { FileStorage } from '../../infrastructure/files/file-storage';
import type { JournalStore } from '../../infrastructure/journal/journal-store';
import type {
  EncodingOptions,
  ImageEdits,
  ImageProcessor,
  ImageSize,
} from '../../infrastructure/photos/image-processor';
import { getPhotoPath, SHARED_PHOTO_DIRECTORY } from './media-paths';
import { findMedia, upsertMedia, type MediaRow } from './media-repository';

/** Keeps every pixel of a 50-megapixel photo. A larger bitmap can exhaust a phone's memory. */
const FULL_ENCODING = { maxEdgePixels: 8192, quality: 0.92 };
const THUMBNAIL_ENCODING = { maxEdgePixels: 640, quality: 0.8 };

type PhotoSize = Pick<MediaRow, 'width' | 'height'>;

export interface MediaDependencies {
  store: JournalStore;
  files: FileStorage;
  imageProcessor: ImageProcessor;
}

interface StorePhotoOptions extends ImageEdits {
  /** A new id by default. If this photo is already stored, it is left unchanged. */
  mediaId?: string;
}

export async function writeJpeg(
  { files, imageProcessor }: MediaDependencies,
  sourceUri: string,
  path: string,
  options: EncodingOptions,
): Promise<ImageSize> {
  const { uri, width, height } = await imageProcessor.encodeJpeg(sourceUri, options);
  try {
    await files.copyFromUri(uri, path);
    return { width, height };
  } finally {
    await imageProcessor.deleteTemporaryFile(uri);
  }
}

export async function isPhotoStored(
  { store, files }: MediaDependencies,
  mediaId: string,
): Promise<boolean> {
  const row = await store.read((connection) => findMedia(connection, mediaId));
  return row?.storedVariant === 'full' && files.hasFile(getPhotoPath(mediaId, 'full'));
}

/** Writes a photo's row and both files, unless it is already stored. Resolves with its media id. */
async function writePhoto(
  dependencies: MediaDependencies,
  mediaId: string | undefined,
  writeFullFile: (path: string) => Promise<PhotoSize>,
): Promise<string> {
  const { store, files } = dependencies;
  // The row precedes the files, so that cleanup finds the files of an interrupted call.
  const id = await store.write(async ({ connection, createUuid, timestamp }) => {
    const row = { id: mediaId ?? createUuid(), createdAt: timestamp };
    await upsertMedia(connection, row);
    return row.id;
  });
  if (await isPhotoStored(dependencies, id)) return id;

  const fullPath = getPhotoPath(id, 'full');
  const size = await writeFullFile(fullPath);
  const thumbnailPath = getPhotoPath(id, 'thumbnail');
  await writeJpeg(dependencies, files.getUri(fullPath), thumbnailPath, THUMBNAIL_ENCODING);
  await store.write(({ connection, timestamp }) =>
    upsertMedia(connection, { id, createdAt: timestamp, storedVariant: 'full', ...size }),
  );
  return id;
}

/**
 * Copies the image at `sourceUri` (a file or data URI) into the document directory, as an upright
 * JPEG without metadata and a thumbnail, and resolves with its media id. Rejects with
 * `UnreadableImageError` if it cannot be decoded. Must not be called inside a transaction.
 */
export function storePhoto(
  dependencies: MediaDependencies,
  sourceUri: string,
  { mediaId, ...edits }: StorePhotoOptions = {},
): Promise<string> {
  return writePhoto(dependencies, mediaId, (path) =>
    writeJpeg(dependencies, sourceUri, path, { ...FULL_ENCODING, ...edits }),
  );
}

/** Stores the JPEG `bytes` unchanged, so that a photo loses no quality however often it is restored. */
export function storeEncodedPhoto(
  dependencies: MediaDependencies,
  bytes: Uint8Array<ArrayBuffer>,
  { id, ...size }: PhotoSize & { id: string },
): Promise<string> {
  return writePhoto(dependencies, id, async (path) => {
    await dependencies.files.writeFile(path, bytes);
    return size;
  });
}

/** Stored photos never change, because other devices keep their copies by media id. */
export function storeEditedCopy(
  dependencies: MediaDependencies,
  mediaId: string,
  edits: ImageEdits,
): Promise<string> {
  return storePhoto(dependencies, dependencies.files.getUri(getPhotoPath(mediaId, 'full')), edits);
}

/** Deletes the photos of one friend or box member, or without `ownerId` those of all. */
export function deleteSharedPhotos(files: FileStorage, ownerId?: string): Promise<void> {
  return files.deleteDirectory(
    ownerId ? `${SHARED_PHOTO_DIRECTORY}/${ownerId}` : SHARED_PHOTO_DIRECTORY,
  );
}
