import { randomUUID } from 'expo-crypto';

import { openExpoSqlDriver } from './database/expo-sql-driver';
import { expoFileStorage } from './files/expo-file-storage';
import { expoCamera } from './photos/expo-camera';
import { expoImageProcessor } from './photos/expo-image-processor';
import { expoPhotoPicker } from './photos/expo-photo-picker';
import type { Services } from './services';
import { expoSharing } from './sharing/expo-sharing';

export const deviceServices: Services = {
  openSqlDriver: openExpoSqlDriver,
  createUuid: randomUUID,
  files: expoFileStorage,
  imageProcessor: expoImageProcessor,
  photoPicker: expoPhotoPicker,
  camera: expoCamera,
  sharing: expoSharing,
};
