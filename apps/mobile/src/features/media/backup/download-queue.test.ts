import { millisecondsInMinute } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';

import { buildCard } from '../../../../test/factories';
import {
  addLocalPhoto,
  addRemotePhotos,
  createMediaDependencies,
  createTestBackup,
  TEST_USER_ID,
} from '../../../../test/test-media';
import { saveTestCards } from '../../../../test/test-store';
import { getPhotoPath, getPhotoPathForUser } from '../media-paths';
import { deleteSharedPhotos, storePhoto } from '../photo-storage';

const BYTES = new Uint8Array([1]);

async function createDevice(overrides = {}) {
  const device = await createMediaDependencies();
  return { ...device, ...createTestBackup(device, overrides) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('restoring the user’s photos', () => {
  it('downloads all thumbnails before any full photo', async () => {
    const device = await createDevice();
    await addRemotePhotos(device, 6);

    await device.processQueues();

    const variants = device.api.downloadPhoto.mock.calls.map(([{ variant }]) => variant);
    expect(variants).toEqual([...Array(6).fill('thumbnail'), ...Array(6).fill('full')]);
  });

  it('restores all of 300 photos when the third download fails', async () => {
    const device = await createDevice();
    for (let index = 0; index < 10; index++) await addRemotePhotos(device, 30);
    device.api.downloadPhoto
      .mockResolvedValueOnce(BYTES)
      .mockResolvedValueOnce(BYTES)
      .mockRejectedValueOnce(new Error('connection reset'));

    await device.processQueues();
    expect(device.files.listFiles('photos')).toHaveLength(2 * 299);

    await jest.advanceTimersByTimeAsync(millisecondsInMinute);
    expect(device.files.listFiles('photos')).toHaveLength(2 * 300);
    expect(device.api.downloadPhoto).toHaveBeenCalledTimes(2 * 300 + 1);
  });

  it('requests a photo again that was not uploaded yet', async () => {
    const device = await createDevice();
    await addRemotePhotos(device, 1);
    device.api.downloadPhoto.mockResolvedValueOnce(null);

    await device.processQueues();
    expect(device.files.listFiles('photos')).toHaveLength(0);

    await jest.advanceTimersByTimeAsync(millisecondsInMinute);
    expect(device.files.listFiles('photos')).toHaveLength(2);
  });

  it('pauses on a full disk and resumes once there is space', async () => {
    const device = await createDevice();
    await addRemotePhotos(device, 30);
    const writeFile = jest.spyOn(device.files, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    await device.processQueues();
    expect(device.api.downloadPhoto.mock.calls.length).toBeLessThan(30);

    writeFile.mockRestore();
    await jest.advanceTimersByTimeAsync(millisecondsInMinute);
    expect(device.files.listFiles('photos')).toHaveLength(60);
  });

  it('does not upload a downloaded photo, even on Pro', async () => {
    const device = await createDevice({ hasFullResolutionBackup: () => true });
    await addRemotePhotos(device, 1);

    await device.processQueues();
    await device.processQueues();

    expect(device.api.uploadPhoto).not.toHaveBeenCalled();
  });

  it('keeps a full-size copy that was stored during the download', async () => {
    const device = await createDevice();
    const [mediaId] = await addRemotePhotos(device, 1);
    device.api.downloadPhoto.mockResolvedValueOnce(BYTES).mockImplementationOnce(async () => {
      await storePhoto(device, 'archived.jpg', { mediaId });
      return BYTES;
    });

    await device.processQueues();

    expect(await device.files.getBlob(getPhotoPath(mediaId, 'full')).text()).toBe(
      'jpeg:4000:archived.jpg',
    );
  });

  it('stores nothing that arrives after sign-out', async () => {
    const device = await createDevice();
    await addRemotePhotos(device, 1);
    device.api.downloadPhoto.mockImplementation(async () => {
      device.stop();
      return BYTES;
    });

    await device.processQueues();

    expect(device.files.listFiles('photos')).toEqual([]);
  });
});

describe('other people’s photos', () => {
  const friendPhoto = { ownerId: randomUUID(), mediaId: randomUUID(), variant: 'thumbnail' };

  it('does not download a box member’s photos in the background', async () => {
    const device = await createDevice();
    const card = buildCard('photo', {
      boxId: randomUUID(),
      authorId: friendPhoto.ownerId,
      payload: { mediaIds: [friendPhoto.mediaId] },
    });
    await saveTestCards(device.store, [card]);

    await device.processQueues();

    expect(device.api.downloadPhoto).not.toHaveBeenCalled();
  });

  it('shares one request between concurrent downloads of a photo', async () => {
    const device = await createDevice();

    await Promise.all([device.downloadPhoto(friendPhoto), device.downloadPhoto(friendPhoto)]);

    expect(device.api.downloadPhoto).toHaveBeenCalledTimes(1);
  });

  it('deletes them without deleting the user’s own', async () => {
    const device = await createDevice();
    const friendPath = getPhotoPathForUser(friendPhoto, TEST_USER_ID);
    await addLocalPhoto(device);
    await device.downloadPhoto(friendPhoto);
    expect(device.files.hasFile(friendPath)).toBe(true);

    await deleteSharedPhotos(device.files);

    expect(device.files.hasFile(friendPath)).toBe(false);
    expect(device.files.listFiles('photos')).toHaveLength(2);
  });
});
