import { randomUUID } from 'expo-crypto';
import { RefreshControl } from 'react-native';

import { serverBilling } from './billing/server-billing';
import { openExpoSqlDriver } from './database/expo-sql-driver';
import { expoDeviceSecurity } from './device-security/expo-device-security';
import { expoDocuments } from './documents/expo-documents';
import { expoFileStorage } from './files/expo-file-storage';
import { expoLocation } from './location/expo-location';
import { netInfoMonitor } from './network/netinfo-monitor';
import { expoNotifications } from './notifications/expo-notifications';
import { expoPhotoLibrary } from './photo-library/expo-photo-library';
import { expoCamera } from './photos/expo-camera';
import { expoImageProcessor } from './photos/expo-image-processor';
import { expoPhotoPicker } from './photos/expo-photo-picker';
import { attachPushGateway } from './push/socket-push-gateway';
import { openSocketIoSocket } from './realtime/socket-io-socket';
import type { Services } from './services';
import { requestGoogleIdToken } from './session/google-sign-in';
import { secureTokenStorage } from './session/secure-token-storage';
import { expoSharing } from './sharing/expo-sharing';
import { setNativeAppearance } from './system-ui/native-appearance';
import { withSystemUi } from './system-ui/system-ui-tracker';
import { NativeTimePicker } from './time-picker/native-time-picker';
import { nativeViewCapture } from './view-capture/native-view-capture';

export const deviceServices: Omit<Services, 'apiUrl'> = {
  openSqlDriver: openExpoSqlDriver,
  createUuid: randomUUID,
  files: expoFileStorage,
  documents: expoDocuments,
  imageProcessor: expoImageProcessor,
  photoPicker: { pickPhotos: withSystemUi((limit) => expoPhotoPicker.pickPhotos(limit)) },
  camera: { ...expoCamera, requestPermission: withSystemUi(() => expoCamera.requestPermission()) },
  location: expoLocation,
  sharing: expoSharing,
  viewCapture: nativeViewCapture,
  photoLibrary: expoPhotoLibrary,
  notifications: expoNotifications,
  deviceSecurity: expoDeviceSecurity,
  setNativeAppearance,
  TimePicker: NativeTimePicker,
  fetch: (request) => fetch(request),
  ...attachPushGateway(openSocketIoSocket),
  network: netInfoMonitor,
  tokenStorage: secureTokenStorage,
  requestIdToken: withSystemUi(requestGoogleIdToken),
  billing: serverBilling,
  RefreshControl,
};
