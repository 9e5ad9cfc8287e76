import type { ComponentType } from 'react';
import type { RefreshControlProps } from 'react-native';

import { createRequiredContext } from '../shared/react/required-context';
import type { Fetch } from './api/api-client';
import type { Billing } from './billing/billing';
import type { SqlDriver } from './database/sql-driver';
import type { DeviceSecurity } from './device-security/device-security';
import type { Documents } from './documents/documents';
import type { FileStorage } from './files/file-storage';
import type { LocationService } from './location/location';
import type { NetworkMonitor } from './network/network-monitor';
import type { Notifications } from './notifications/notifications';
import type { PhotoLibrary } from './photo-library/photo-library';
import type { Camera } from './photos/camera';
import type { ImageProcessor } from './photos/image-processor';
import type { PhotoPicker } from './photos/photo-picker';
import type { Preferences } from './preferences/preferences-store';
import type { PushGateway } from './push/push-gateway';
import type { OpenSocket } from './realtime/realtime-socket';
import type { TokenStorage } from './session/token-storage';
import type { Sharing } from './sharing/sharing';
import type { TimePickerProps } from './time-picker/time-picker';
import type { ViewCapture } from './view-capture/view-capture';

/** Every boundary to the device and the network. An entry point supplies the implementations. */
export interface Services {
  openSqlDriver: () => Promise<SqlDriver>;
  createUuid: () => string;
  files: FileStorage;
  documents: Documents;
  imageProcessor: ImageProcessor;
  photoPicker: PhotoPicker;
  camera: Camera;
  location: LocationService;
  sharing: Sharing;
  viewCapture: ViewCapture;
  photoLibrary: PhotoLibrary;
  notifications: Notifications;
  deviceSecurity: DeviceSecurity;
  setNativeAppearance: (appearance: Preferences['appearance']) => void;
  TimePicker: ComponentType<TimePickerProps>;
  apiUrl: string;
  fetch: Fetch;
  openSocket: OpenSocket;
  pushGateway: PushGateway;
  network: NetworkMonitor;
  tokenStorage: TokenStorage;
  /** Asks the user to choose a Google account. Resolves with null if they cancel. */
  requestIdToken: () => Promise<string | null>;
  billing: Billing;
  RefreshControl: ComponentType<RefreshControlProps>;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
