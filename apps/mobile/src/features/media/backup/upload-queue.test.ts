import { createBlobFileStorage } from '../../../../test/fakes/blob-file-storage';
import {
  addLocalPhoto,
  createMediaDependencies,
  createTestBackup,
} from '../../../../test/test-media';
import { addTestCard } from '../../../../test/test-store';
import { deleteCard, restoreCard } from '../../cards/storage/card-repository';
import { countPhotosAwaitingBackup, resetUploadState, updateMedia } from '../media-repository';
import { storePhoto } from '../photo-storage';

const MINUTE_MS = 60_000;
const PRO_PLAN = { hasFullResolutionBackup: () => true };

async function createDevice(photoCount = 1, files = createBlobFileStorage()) {
  const device = await createMediaDependencies(files);
  for (let index = 0; index < photoCount; index++) await addLocalPhoto(device);
  return device;
}

function createFailingBackup(device, overrides = {}) {
  const backup = createTestBackup(device, overrides);
  backup.api.uploadPhoto.mockRejectedValue(new Error('unreachable'));
  return backup;
}

function readUploads({ api }) {
  return Promise.all(api.uploadPhoto.mock.calls.map(([, file]) => file.text()));
}

function countPendingPhotos({ store }) {
  return store.read((connection) => countPhotosAwaitingBackup(connection, 100));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('uploads', () => {
  it('uploads each photo once, also when runs are requested concurrently', async () => {
    const device = await createDevice(12);
    const backup = createTestBackup(device);

    await Promise.all([backup.processQueues(), backup.processQueues()]);

    expect(backup.api.uploadPhoto).toHaveBeenCalledTimes(12);
    expect(await countPendingPhotos(device)).toBe(0);
  });

  it('does not upload a photo that is on no card', async () => {
    const device = await createDevice(0);
    await storePhoto(device, 'draft.jpg');
    const backup = createTestBackup(device);

    await backup.processQueues();

    expect(backup.api.uploadPhoto).not.toHaveBeenCalled();
  });

  it('makes no attempt while offline', async () => {
    const backup = createTestBackup(await createDevice(), { isOnline: () => false });

    await backup.processQueues();

    expect(backup.api.uploadPhoto).not.toHaveBeenCalled();
  });

  it('reports progress and then its end', async () => {
    const onProgress = jest.fn();

    await createTestBackup(await createDevice(2), { onProgress }).processQueues();

    expect(onProgress.mock.calls.filter(([direction]) => direction === 'upload')).toEqual([
      ['upload', { completedCount: 0, totalCount: 2 }],
      ['upload', { completedCount: 1, totalCount: 2 }],
      ['upload', null],
    ]);
  });

  it('uploads from the new location after the document directory has moved', async () => {
    let directory = 'old-container';
    const files = createBlobFileStorage({ createUri: (path) => `file:///${directory}/${path}` });
    const backup = createTestBackup(await createDevice(1, files));
    directory = 'new-container';

    await backup.processQueues();

    expect(await readUploads(backup)).toEqual([expect.stringContaining('new-container')]);
  });

  it('uploads again after the app was killed during the request', async () => {
    const device = await createDevice();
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
    const device = await createDevice(2);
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
    const device = await createDevice(0);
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
    const device = await createDevice(2);
    await createTestBackup(device).processQueues();
    await device.store.write(({ connection }) => resetUploadState(connection));
    const backup = createTestBackup(device, { userId: 'other-user' });

    await backup.processQueues();

    expect(backup.api.uploadPhoto).toHaveBeenCalledTimes(2);
  });
});

describe('retries', () => {
  it('retries after 1, 5 and 30 minutes, then every 30 minutes', async () => {
    const backup = createTestBackup(await createDevice());
    const startMs = Date.now();
    const attemptMinutes = [];
    backup.api.uploadPhoto.mockImplementation(async () => {
      attemptMinutes.push((Date.now() - startMs) / MINUTE_MS);
      throw new Error('unreachable');
    });

    await backup.processQueues();
    await jest.advanceTimersByTimeAsync(100 * MINUTE_MS);

    expect(attemptMinutes).toEqual([0, 1, 6, 36, 66, 96]);
  });

  it('keeps the schedule across a restart', async () => {
    const device = await createDevice();
    const firstBackup = createFailingBackup(device);
    await firstBackup.processQueues();
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
    firstBackup.stop();

    await createTestBackup(device).processQueues();

    await jest.advanceTimersByTimeAsync(4 * MINUTE_MS - 1);
    expect(await countPendingPhotos(device)).toBe(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(await countPendingPhotos(device)).toBe(0);
  });

  it('retries immediately on reconnect', async () => {
    const backup = createFailingBackup(await createDevice());
    await backup.processQueues();

    await backup.retryTransfers();

    expect(backup.api.uploadPhoto).toHaveBeenCalledTimes(2);
  });

  it('retries immediately after the clock was set back', async () => {
    const backup = createFailingBackup(await createDevice());
    await backup.processQueues();
    jest.setSystemTime(Date.now() - 600 * MINUTE_MS);

    await backup.processQueues();

    expect(backup.api.uploadPhoto).toHaveBeenCalledTimes(2);
  });

  it('uploads the other photos when one fails', async () => {
    const device = await createDevice(3);
    const backup = createTestBackup(device);
    backup.api.uploadPhoto.mockRejectedValueOnce(new Error('refused'));

    await backup.processQueues();

    expect(await countPendingPhotos(device)).toBe(1);
  });

  it('pauses after three consecutive failures', async () => {
    const backup = createFailingBackup(await createDevice(20));

    await backup.processQueues();

    expect(backup.api.uploadPhoto).toHaveBeenCalledTimes(3);
  });

  it('retries an upload whose reduced copy did not fit on the disk', async () => {
    const device = await createDevice();
    jest.spyOn(device.files, 'copyFromUri').mockRejectedValueOnce(new Error('ENOSPC'));
    await createTestBackup(device).processQueues();
    expect(await countPendingPhotos(device)).toBe(1);

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await countPendingPhotos(device)).toBe(0);
  });
});

describe('resolution', () => {
  it('uploads 2048 pixels on the free plan', async () => {
    const backup = createTestBackup(await createDevice());

    await backup.processQueues();

    expect(await readUploads(backup)).toEqual([expect.stringMatching(/^jpeg:2048:/)]);
  });

  it('uploads earlier and new photos at full resolution after an upgrade', async () => {
    const device = await createDevice();
    await createTestBackup(device).processQueues();
    await addLocalPhoto(device);
    const backup = createTestBackup(device, PRO_PLAN);

    await backup.processQueues();

    expect(await readUploads(backup)).toEqual(Array(2).fill(expect.stringMatching(/^jpeg:4000:/)));
  });

  it('uploads nothing again after a lapse', async () => {
    const device = await createDevice();
    await createTestBackup(device, PRO_PLAN).processQueues();
    const backup = createTestBackup(device);

    await backup.processQueues();

    expect(backup.api.uploadPhoto).not.toHaveBeenCalled();
  });

  it('counts a photo as backed up while its full-resolution upload fails', async () => {
    const device = await createDevice();
    await createTestBackup(device).processQueues();

    await createFailingBackup(device, PRO_PLAN).processQueues();

    expect(await countPendingPhotos(device)).toBe(0);
  });

  it('retries a Pro upload that the server reduced', async () => {
    const backup = createTestBackup(await createDevice(), PRO_PLAN);
    backup.api.uploadPhoto.mockResolvedValueOnce('reduced');

    await backup.processQueues();
    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

    expect(backup.api.uploadPhoto).toHaveBeenCalledTimes(2);
  });

  it('does not repeat a Pro upload of a photo that was downloaded in reduced form', async () => {
    const device = await createDevice(0);
    const mediaId = await addLocalPhoto(device);
    await device.store.write(({ connection }) =>
      updateMedia(connection, mediaId, { width: null, height: null }),
    );
    const backup = createTestBackup(device, PRO_PLAN);
    backup.api.uploadPhoto.mockResolvedValue('reduced');

    await backup.processQueues();
    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

    expect(backup.api.uploadPhoto).toHaveBeenCalledTimes(1);
  });

  it('uploads a new photo ahead of the photos that only gain resolution', async () => {
    const device = await createDevice(3);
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
    const backup = createTestBackup(await createDevice(), PRO_PLAN);
    backup.api.uploadPhoto.mockResolvedValueOnce('tooLarge');

    await backup.processQueues();

    expect((await readUploads(backup)).at(-1)).toMatch(/^jpeg:2048:/);
  });
});
