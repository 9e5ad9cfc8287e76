import { millisecondsInMinute } from 'date-fns/constants';

import {
  addLocalPhoto,
  countPendingPhotos,
  createFailingBackup,
  createPhotoDevice,
  createTestBackup,
  readUploads,
} from '../../../../test/test-media';
import { updateMedia } from '../media-repository';

const PRO_PLAN = { hasFullResolutionBackup: () => true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('upload resolution', () => {
  it('uploads 2048 pixels on the free plan', async () => {
    const backup = createTestBackup(await createPhotoDevice());

    await backup.processQueues();

    expect(await readUploads(backup)).toEqual([expect.stringMatching(/^jpeg:2048:/)]);
  });

  it('uploads earlier and new photos at full resolution after an upgrade', async () => {
    const device = await createPhotoDevice();
    await createTestBackup(device).processQueues();
    await addLocalPhoto(device);
    const backup = createTestBackup(device, PRO_PLAN);

    await backup.processQueues();

    expect(await readUploads(backup)).toEqual(Array(2).fill(expect.stringMatching(/^jpeg:4000:/)));
  });

  it('uploads nothing again after a lapse', async () => {
    const device = await createPhotoDevice();
    await createTestBackup(device, PRO_PLAN).processQueues();
    const backup = createTestBackup(device);

    await backup.processQueues();

    expect(backup.api.uploadPhoto).not.toHaveBeenCalled();
  });

  it('counts a photo as backed up while its full-resolution upload fails', async () => {
    const device = await createPhotoDevice();
    await createTestBackup(device).processQueues();

    await createFailingBackup(device, PRO_PLAN).processQueues();

    expect(await countPendingPhotos(device)).toBe(0);
  });

  it('retries a Pro upload that the server reduced', async () => {
    const backup = createTestBackup(await createPhotoDevice(), PRO_PLAN);
    backup.api.uploadPhoto.mockResolvedValueOnce('reduced');

    await backup.processQueues();
    await jest.advanceTimersByTimeAsync(60 * millisecondsInMinute);

    expect(backup.api.uploadPhoto).toHaveBeenCalledTimes(2);
  });

  it('does not repeat a Pro upload of a photo that was downloaded in reduced form', async () => {
    const device = await createPhotoDevice(0);
    const mediaId = await addLocalPhoto(device);
    await device.store.write(({ connection }) =>
      updateMedia(connection, mediaId, { width: null, height: null }),
    );
    const backup = createTestBackup(device, PRO_PLAN);
    backup.api.uploadPhoto.mockResolvedValue('reduced');

    await backup.processQueues();
    await jest.advanceTimersByTimeAsync(60 * millisecondsInMinute);

    expect(backup.api.uploadPhoto).toHaveBeenCalledTimes(1);
  });

  it('uploads a new photo ahead of the photos that only gain resolution', async () => {
    const device = await createPhotoDevice(3);
    await createTestBackup(device).processQueues();
    const backup = createTestBackup(device, PRO_PLAN);
    let newMediaId;
    backup.api.uploadPhoto.mockImplementationOnce(async () => {
      newMediaId = await addLocalPhoto(device);
      void backup.processUploads();
      return 'full';
    });

    await backup.processQueues();

    expect(backup.api.uploadPhoto.mock.calls[1][0]).toBe(newMediaId);
  });

  it('uploads a reduced copy of a photo that is too large for the server', async () => {
    const backup = createTestBackup(await createPhotoDevice(), PRO_PLAN);
    backup.api.uploadPhoto.mockResolvedValueOnce('tooLarge');

    await backup.processQueues();

    expect((await readUploads(backup)).at(-1)).toMatch(/^jpeg:2048:/);
  });
});
