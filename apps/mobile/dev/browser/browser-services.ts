import type { Services } from '../../src/infrastructure/services';
import { createFakeLocation } from '../../test/fakes/fake-location';
import { createFakeNotifications } from '../../test/fakes/fake-notifications';
import { isPermissionGranted } from '../dev-settings';
import { browserDeviceSecurity } from './browser-device-security';
import { browserDocuments } from './browser-documents';
import { openBrowserFileStorage } from './browser-file-storage';
import { browserNetworkMonitor } from './browser-network-monitor';
import { browserPhotoServices } from './browser-photos';
import { BrowserRefreshControl } from './browser-refresh-control';
import { browserSharing, downloadFile } from './browser-sharing';
import { BrowserTimePicker } from './browser-time-picker';
import { browserTokenStorage } from './browser-token-storage';
import { browserViewCapture } from './browser-view-capture';
import { installTouchArbitration } from './touch-arbitration';

/** Replacements for the services whose native modules do not run in a browser. */
export async function createBrowserServices(): Promise<Partial<Services>> {
  installTouchArbitration();
  return {
    files: await openBrowserFileStorage(),
    documents: browserDocuments,
    ...browserPhotoServices,
    location: createFakeLocation(() => isPermissionGranted('location')),
    sharing: browserSharing,
    viewCapture: browserViewCapture,
    photoLibrary: {
      requestPermission: async () => isPermissionGranted('photos'),
      saveImage: async (uri) => downloadFile(uri, 'dayleaf.png'),
    },
    notifications: createFakeNotifications(() =>
      isPermissionGranted('notifications') ? 'granted' : 'denied',
    ),
    deviceSecurity: browserDeviceSecurity,
    setNativeAppearance: () => undefined,
    TimePicker: BrowserTimePicker,
    network: browserNetworkMonitor,
    tokenStorage: browserTokenStorage,
    RefreshControl: BrowserRefreshControl,
  };
}
