import { randomUUID } from 'node:crypto';
import { RefreshControl } from 'react-native';

import { attachPushGateway } from '../src/infrastructure/push/socket-push-gateway';
import type { Services } from '../src/infrastructure/services';
import { createBlobDocuments } from './fakes/blob-documents';
import { createBlobFileStorage } from './fakes/blob-file-storage';
import { createFakeApiServer, FAKE_API_URL } from './fakes/fake-api-server';
import { createFakeBilling } from './fakes/fake-billing';
import { createFakeLocation } from './fakes/fake-location';
import { createFakeNetworkMonitor } from './fakes/fake-network-monitor';
import { createFakeNotifications } from './fakes/fake-notifications';
import { fakeCamera, fakeImageProcessor } from './fakes/fake-photo-services';
import { createFakeSocket } from './fakes/fake-socket';
import { FakeTimePicker } from './fakes/fake-time-picker';
import { createFakeTokenStorage } from './fakes/fake-token-storage';
import { createNodeSqlDriver } from './node-sql-driver';

/** One device. Rendering the app again with the same object is a relaunch. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  const driver = createNodeSqlDriver();
  return {
    openSqlDriver: async () => driver,
    createUuid: randomUUID,
    files: createBlobFileStorage(),
    documents: createBlobDocuments(),
    imageProcessor: fakeImageProcessor,
    photoPicker: { pickPhotos: async () => [] },
    camera: fakeCamera,
    location: createFakeLocation(),
    sharing: {
      shareFile: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
    },
    apiUrl: FAKE_API_URL,
    fetch: createFakeApiServer().fetch,
    ...attachPushGateway(createFakeSocket().openSocket),
    network: createFakeNetworkMonitor(),
    tokenStorage: createFakeTokenStorage(),
    requestIdToken: async () => 'Alex',
    billing: createFakeBilling(),
    RefreshControl,
    viewCapture: {
      getRasterDensity: () => 3,
      capturePng: jest.fn(async () => 'file:///cache/capture.png'),
    },
    photoLibrary: {
      requestPermission: async () => true,
      saveImage: jest.fn(async () => undefined),
    },
    notifications: createFakeNotifications(),
    deviceSecurity: {
      authenticateOwner: jest.fn(async () => 'authenticated' as const),
      setScreenPrivacy: jest.fn(async () => undefined),
    },
    setNativeAppearance: jest.fn(),
    TimePicker: FakeTimePicker,
    ...overrides,
  };
}
