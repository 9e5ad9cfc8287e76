import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { withSystemUi } from '../system-ui/system-ui-tracker';
import type { PhotoLibrary } from './photo-library';

const IS_WRITE_ONLY = true;
const ANDROID_11_API_LEVEL = 30;

export const expoPhotoLibrary: PhotoLibrary = {
  requestPermission: withSystemUi(async () => {
    // Saving needs no permission from Android 11 on, but the library prompts up to Android 12.
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return true;
    return (await requestPermissionsAsync(IS_WRITE_ONLY)).granted;
  }),
  async saveImage(uri) {
    await Asset.create(uri);
  },
};
