import { Platform } from 'react-native';

import { deviceServices } from '../src/infrastructure/device-services';
import type { Services } from '../src/infrastructure/services';
import { createBrowserServices } from './browser/browser-services';
import { useDevSettings } from './dev-settings';

export async function createDevServices(): Promise<Services> {
  await useDevSettings.persist.rehydrate();
  return {
    ...deviceServices,
    ...(Platform.OS === 'web' && (await createBrowserServices())),
  };
}
