import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { FakeStoreResponse } from '../test/fakes/fake-billing';

export type DevPermission = 'camera' | 'photos' | 'location' | 'notifications';

/** Controls the fakes of the dev entry. */
export interface DevSettings {
  apiPort: number;
  deniedPermissions: DevPermission[];
  storeResponse: FakeStoreResponse;
}

const DEFAULT_DEV_SETTINGS: DevSettings = {
  apiPort: 8000,
  deniedPermissions: [],
  storeResponse: 'success',
};

export const useDevSettings = create<DevSettings>()(
  persist(() => DEFAULT_DEV_SETTINGS, {
    name: 'dev-settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function isPermissionGranted(permission: DevPermission): boolean {
  return !useDevSettings.getState().deniedPermissions.includes(permission);
}
