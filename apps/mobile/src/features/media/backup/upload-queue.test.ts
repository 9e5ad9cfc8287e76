import { createBlobFileStorage } from '../../../../test/fakes/blob-file-storage';
import {
  countPendingPhotos,
  createPhotoDevice,
  createTestBackup,
  readUploads,
} from '../../../../test/test-media';
import { addTestCard } from '../../../../test/test-store';
import { deleteCard, restoreCard } from '../../cards/storage/card-repository';
import { resetUploadState } from '../media-repository';
import { storePhoto } from '../photo-storage';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('uploads', () => {
  it('uploads each photo once, also when runs are requested concurrently', async () => {
    const device = await createPhotoDevice(12);
    const backup = createTestBackup(device);

    await Promise.all([backup.processQueues(), backup.processQueues()]);

    expect(backup.api.uploadPhoto).toHaveBeenCalledTimes(12);
    expect(await countPendingPhotos(device)).toBe(0);
  });

  it('does not upload a photo that is on no card', async () => {
    const device = await createPhotoDevice(0);
    await storePhoto(device, 'draft.jpg');
    const backup = createTestBackup(device);

    await backup.processQueues();

    expect(backup.api.uploadPhoto).not.toHaveBeenCalled();
  });

  it('makes no attempt while offline', async () => {
    const backup = createTestBackup(await createPhotoDevice(), { isOnline: () => false });

    await backup.processQueues();

    expect(backup.api.uploadPhoto).not.toHaveBeenCalled();
  });

  it('reports progress and then its end', async () => {
    const onProgress = jest.fn();

    await createTestBackup(await createPhotoDevice(2), { onProgress }).processQueues();

    expect(onProgress.mock.calls.filter(([direction]) => direction === 'upload')).toEqual([
      ['upload', { completedCount: 0, totalCount: 2 }],
      ['upload', { completedCount: 1, totalCount: 2 }],
      ['upload', null],
    ]);
  });

  it('uploads from the new location after the document directory has moved', async () => {
    let directory = 'old-container';
    const files = createBlobFileStorage({ createUri: (path) => `file:///${directory}/${path}` });
    const backup = createTestBackup(await createPhotoDevice(1, files));
    directory = 'new-container';

    await backup.processQueues();

    expect(await readUploads(backup)).toEqual([expect.stringContaining('new-container')]);
  });

  it('uploads again after the app was killed during the request', async () => {
    const device = await createPhotoDevice();
    const killedBackup = createTestBackup(device);
    killedBackup.api.uploadPhoto.mockReturnValue(new Promise(() => undefined));
    void killedBackup.processQueues();
    await jest.advanceTimersByTimeAsync(0);
    expect(killedBackup.api.uploadPhoto).toHaveBeenCalledTimes(1);
    expect(await countPendingPhotos(device)).toBe(1);

    await createTestBackup(device).processQueues();

    expect(await countPendingPhotos(device)).toBe(0);
    expect(device.files.listFiles('photos')).toHaveLength(2);
  });

  it('sends and records nothing more after a sign-out during a request', async () => {
    const device = await createPhotoDevice(2);
    const backup = createTestBackup(device);
    backup.api.uploadPhoto.mockImplementation(async () => {
      backup.stop();
      return 'full';
    });

    await backup.processQueues();

    expect(backup.api.uploadPhoto).toHaveBeenCalledTimes(1);
    expect(await countPendingPhotos(device)).toBe(2);
  });

  it('uploads the photo of a restored card again', async () => {
    const device = await createPhotoDevice(0);
    const payload = { mediaIds: [await storePhoto(device, 'picked.jpg')] };
    const card = await addTestCard(device.store, 'photo', { payload });
    await createTestBackup(device).processQueues();
    await device.store.write((writer) => deleteCard(writer, card));
    await device.store.write((writer) => restoreCard(writer, card.id));
    const backup = createTestBackup(device);

    await backup.processQueues();

    expect(backup.api.uploadPhoto).toHaveBeenCalledTimes(1);
  });

  it('uploads every photo again for a different account', async () => {
    const device = await createPhotoDevice(2);
    await createTestBackup(device).processQueues();
    await device.store.write(({ connection }) => resetUploadState(connection));
    const backup = createTestBackup(device, { userId: 'other-user' });

    await backup.processQueues();

    expect(backup.api.uploadPhoto).toHaveBeenCalledTimes(2);
  });
});
