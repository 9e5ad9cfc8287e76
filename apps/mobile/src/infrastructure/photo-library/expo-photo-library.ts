import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { withSystemUi } from '../system-ui/system-ui-tracker';
import type { PhotoLibrary } from './photo-library';

const IS_WRITE_ONLY = true;

export const expoPhotoLibrary: PhotoLibrary = {
  requestPermission: withSystemUi(
    async () => (await requestPermissionsAsync(IS_WRITE_ONLY)).granted,
  ),
  async saveImage(uri) {
    await Asset.create(uri);
  },
};
