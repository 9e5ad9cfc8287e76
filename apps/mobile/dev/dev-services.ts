import { Platform } from 'react-native';

import { deviceServices } from '../src/infrastructure/device-services';
import type { Services } from '../src/infrastructure/services';
import { createFakeBilling } from '../test/fakes/fake-billing';
import { createBrowserServices } from './browser/browser-services';
import { getDevApiUrl } from './dev-api-url';
import { useDevSettings } from './dev-settings';
import { createFakePushGateway } from './fake-push-gateway';
import { requestTestIdToken } from './test-logins';

export async function createDevServices(): Promise<Services> {
  await useDevSettings.persist.rehydrate();
  return {
    ...deviceServices,
    apiUrl: getDevApiUrl(),
    requestIdToken: requestTestIdToken,
    billing: createFakeBilling({ getStoreResponse: () => useDevSettings.getState().storeResponse }),
    pushGateway: createFakePushGateway(deviceServices.pushGateway),
    ...(Platform.OS === 'web' && (await createBrowserServices())),
  };
}
