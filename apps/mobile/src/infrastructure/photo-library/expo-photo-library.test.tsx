import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { expoPhotoLibrary } from './expo-photo-library';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

function mockPlatformVersion(version: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

describe('expoPhotoLibrary', () => {
  it('reports a refusal of write-only access', async () => {
    mockPlatformVersion(29);
    requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await expoPhotoLibrary.requestPermission()).toBe(false);
    expect(requestPermissionsAsync).toHaveBeenLastCalledWith(true);
  });

  it('needs no permission from Android 11 on', async () => {
    mockPlatformVersion(30);
    requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await expoPhotoLibrary.requestPermission()).toBe(Platform.OS === 'android');
  });

  it('creates an asset outside any album, which would need read access', async () => {
    await expoPhotoLibrary.saveImage('file:///cache/1.png');

    expect(Asset.create).toHaveBeenCalledWith('file:///cache/1.png');
  });
});
