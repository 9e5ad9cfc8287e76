import { millisecondsInMinute } from 'date-fns/constants';

import {
  countPendingPhotos,
  createFailingBackup,
  createPhotoDevice,
  createTestBackup,
} from '../../../../test/test-media';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('upload retries', () => {
  it('retries after 1, 5 and 30 minutes, then every 30 minutes', async () => {
    const backup = createTestBackup(await createPhotoDevice());
    const startMs = Date.now();
    const attemptMinutes = [];
    backup.api.uploadPhoto.mockImplementation(async () => {
      attemptMinutes.push((Date.now() - startMs) / millisecondsInMinute);
      throw new Error('unreachable');
    });

    await backup.processQueues();
    await jest.advanceTimersByTimeAsync(100 * millisecondsInMinute);

    expect(attemptMinutes).toEqual([0, 1, 6, 36, 66, 96]);
  });

  it('keeps the schedule across a restart', async () => {
    const device = await createPhotoDevice();
    const firstBackup = createFailingBackup(device);
    await firstBackup.processQueues();
    await jest.advanceTimersByTimeAsync(2 * millisecondsInMinute);
    firstBackup.stop();

    await createTestBackup(device).processQueues();

    await jest.advanceTimersByTimeAsync(4 * millisecondsInMinute - 1);
    expect(await countPendingPhotos(device)).toBe(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(await countPendingPhotos(device)).toBe(0);
  });

  it('retries immediately on reconnect', async () => {
    const backup = createFailingBackup(await createPhotoDevice());
    await backup.processQueues();

    await backup.retryTransfers();

    expect(backup.api.uploadPhoto).toHaveBeenCalledTimes(2);
  });

  it('retries immediately after the clock was set back', async () => {
    const backup = createFailingBackup(await createPhotoDevice());
    await backup.processQueues();
    jest.setSystemTime(Date.now() - 600 * millisecondsInMinute);

    await backup.processQueues();

    expect(backup.api.uploadPhoto).toHaveBeenCalledTimes(2);
  });

  it('uploads the other photos when one fails', async () => {
    const device = await createPhotoDevice(3);
    const backup = createTestBackup(device);
    backup.api.uploadPhoto.mockRejectedValueOnce(new Error('refused'));

    await backup.processQueues();

    expect(await countPendingPhotos(device)).toBe(1);
  });

  it('pauses after three consecutive failures', async () => {
    const backup = createFailingBackup(await createPhotoDevice(20));

    await backup.processQueues();

    expect(backup.api.uploadPhoto).toHaveBeenCalledTimes(3);
  });

  it('retries an upload whose reduced copy did not fit on the disk', async () => {
    const device = await createPhotoDevice();
    jest.spyOn(device.files, 'copyFromUri').mockRejectedValueOnce(new Error('ENOSPC'));
    await createTestBackup(device).processQueues();
    expect(await countPendingPhotos(device)).toBe(1);

    await jest.advanceTimersByTimeAsync(millisecondsInMinute);

    expect(await countPendingPhotos(device)).toBe(0);
  });
});
