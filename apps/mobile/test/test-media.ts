import { randomUUID } from 'node:crypto';

import { createPhotoBackup, type PhotoBackup } from '../src/features/media/backup/photo-backup';
import type { MediaApi, TransferContext } from '../src/features/media/backup/transfer-context';
import { countPhotosAwaitingBackup } from '../src/features/media/media-repository';
import { storePhoto, type MediaDependencies } from '../src/features/media/photo-storage';
import { createBlobFileStorage } from './fakes/blob-file-storage';
import { fakeImageProcessor } from './fakes/fake-photo-services';
import { addTestCard, createTestStore } from './test-store';

export const TEST_USER_ID = 'b7e1c0de-0000-4000-8000-000000000001';

export async function createMediaDependencies(
  files = createBlobFileStorage(),
): Promise<MediaDependencies> {
  return { store: await createTestStore(), files, imageProcessor: fakeImageProcessor };
}

/** Stores a photo on a card of its own, and resolves with its media id. */
export async function addLocalPhoto(dependencies: MediaDependencies): Promise<string> {
  const mediaId = await storePhoto(dependencies, 'file:///cache/picked.heic');
  await addTestCard(dependencies.store, 'photo', { payload: { mediaIds: [mediaId] } });
  return mediaId;
}

export async function createPhotoDevice(
  photoCount = 1,
  files = createBlobFileStorage(),
): Promise<MediaDependencies> {
  const device = await createMediaDependencies(files);
  for (let index = 0; index < photoCount; index++) await addLocalPhoto(device);
  return device;
}

export function countPendingPhotos({ store }: MediaDependencies): Promise<number> {
  return store.read((connection) => countPhotosAwaitingBackup(connection, 100));
}

/** Adds a card whose photos this device lacks, and resolves with their media ids. */
export async function addRemotePhotos(
  { store }: MediaDependencies,
  count: number,
): Promise<string[]> {
  const mediaIds = Array.from({ length: count }, () => randomUUID());
  await addTestCard(store, 'photo', { payload: { mediaIds } });
  return mediaIds;
}

interface TestBackup extends PhotoBackup {
  /** Succeeds by default. A download's content is the name of its variant. */
  api: jest.Mocked<MediaApi>;
  stop: () => void;
}

/** Creating another one with the same `dependencies` is a restart of the app. */
export function createTestBackup(
  dependencies: MediaDependencies,
  overrides: Partial<TransferContext> = {},
): TestBackup {
  const controller = new AbortController();
  const defaultApi: MediaApi = {
    uploadPhoto: async () => 'full',
    downloadPhoto: async ({ variant }) => new TextEncoder().encode(variant),
  };
  const api = {
    uploadPhoto: jest.fn(defaultApi.uploadPhoto),
    downloadPhoto: jest.fn(defaultApi.downloadPhoto),
  };
  const backup = createPhotoBackup({
    ...dependencies,
    api,
    userId: TEST_USER_ID,
    signal: controller.signal,
    isOnline: () => true,
    hasFullResolutionBackup: () => false,
    onProgress: () => undefined,
    ...overrides,
  });
  return { ...backup, api, stop: () => controller.abort() };
}

export function createFailingBackup(
  dependencies: MediaDependencies,
  overrides?: Partial<TransferContext>,
): TestBackup {
  const backup = createTestBackup(dependencies, overrides);
  backup.api.uploadPhoto.mockRejectedValue(new Error('unreachable'));
  return backup;
}

/** Resolves with the content of each file that `api` received. */
export function readUploads({ api }: TestBackup): Promise<string[]> {
  return Promise.all(api.uploadPhoto.mock.calls.map(([, file]) => file.text()));
}
