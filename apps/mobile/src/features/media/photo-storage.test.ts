import { randomUUID } from 'node:crypto';

import { createBlobFileStorage } from '../../../test/fakes/blob-file-storage';
import { createMediaDependencies } from '../../../test/test-media';
import { getPhotoPath } from './media-paths';
import { findMedia } from './media-repository';
import { storeEditedCopy, storePhoto } from './photo-storage';

describe('storePhoto', () => {
  it('stores a full-size JPEG and a thumbnail under relative paths', async () => {
    const device = await createMediaDependencies();

    const mediaId = await storePhoto(device, 'picked.heic');

    expect(await device.files.getBlob(`photos/${mediaId}-full.jpg`).text()).toBe(
      'jpeg:4000:picked.heic',
    );
    expect(await device.files.getBlob(`photos/${mediaId}-thumbnail.jpg`).text()).toMatch(
      'jpeg:640:',
    );
  });

  it('leaves a photo unchanged when its media id is stored again', async () => {
    const device = await createMediaDependencies();
    const mediaId = await storePhoto(device, 'first.jpg');

    await storePhoto(device, 'second.jpg', { mediaId });

    expect(await device.files.getBlob(getPhotoPath(mediaId, 'full')).text()).toMatch('first.jpg');
  });

  it('rejects on a full disk, and completes the same media id once there is space', async () => {
    const persistChange = jest
      .fn()
      .mockResolvedValueOnce(undefined)
      .mockRejectedValueOnce(new Error('ENOSPC'));
    const device = await createMediaDependencies(createBlobFileStorage({ persistChange }));
    const mediaId = randomUUID();

    await expect(storePhoto(device, 'picked.jpg', { mediaId })).rejects.toThrow('ENOSPC');
    expect(await device.store.read((connection) => findMedia(connection, mediaId))).toMatchObject({
      storedVariant: null,
    });

    await storePhoto(device, 'picked.jpg', { mediaId });
    expect(device.files.listFiles('photos')).toHaveLength(2);
  });
});

describe('storeEditedCopy', () => {
  it('stores the edit under a new media id and keeps the original', async () => {
    const device = await createMediaDependencies();
    const mediaId = await storePhoto(device, 'picked.jpg');

    const editedId = await storeEditedCopy(device, mediaId, { rotationDegrees: 90 });

    expect(editedId).not.toBe(mediaId);
    expect(device.files.listFiles('photos')).toHaveLength(4);
  });
});
