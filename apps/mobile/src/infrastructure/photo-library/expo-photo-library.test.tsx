import { requestPermissionsAsync } from 'expo-media-library';

import { expoPhotoLibrary } from './expo-photo-library';

jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn() }));

describe('expoPhotoLibrary', () => {
  it('needs only write access', async () => {
    requestPermissionsAsync.mockImplementation(async (writeOnly) => ({ granted: writeOnly }));

    expect(await expoPhotoLibrary.requestPermission()).toBe(true);
  });
});
