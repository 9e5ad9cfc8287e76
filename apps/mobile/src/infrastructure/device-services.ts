import { randomUUID } from 'expo-crypto';
import { RefreshControl } from 'react-native';

import { openExpoSqlDriver } from './database/expo-sql-driver';
import { expoFileStorage } from './files/expo-file-storage';
import { netInfoMonitor } from './network/netinfo-monitor';
import { expoCamera } from './photos/expo-camera';
import { expoImageProcessor } from './photos/expo-image-processor';
import { expoPhotoPicker } from './photos/expo-photo-picker';
import { openSocketIoSocket } from './realtime/socket-io-socket';
import type { Services } from './services';
import { requestGoogleIdToken } from './session/google-sign-in';
import { secureTokenStorage } from './session/secure-token-storage';
import { expoSharing } from './sharing/expo-sharing';

export const deviceServices: Omit<Services, 'apiUrl'> = {
  openSqlDriver: openExpoSqlDriver,
  createUuid: randomUUID,
  files: expoFileStorage,
  imageProcessor: expoImageProcessor,
  photoPicker: expoPhotoPicker,
  camera: expoCamera,
  sharing: expoSharing,
  fetch: (request) => fetch(request),
  openSocket: openSocketIoSocket,
  network: netInfoMonitor,
  tokenStorage: secureTokenStorage,
  requestIdToken: requestGoogleIdToken,
  RefreshControl,
};
