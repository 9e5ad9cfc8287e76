import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Settings of this device. They are neither backed up nor exported. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  /** The provider's credit from the latest weather response, shown with fetched conditions. */
  weatherAttribution: string;
  isAppLockEnabled: boolean;
  isOnThisDayEnabled: boolean;
  /** The days that "On this day" omits. */
  hiddenMemoryDates: string[];
}

const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  weatherAttribution: '',
  isAppLockEnabled: false,
  isOnThisDayEnabled: true,
  hiddenMemoryDates: [],
};

export const usePreferences = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export async function loadPreferences(): Promise<void> {
  await usePreferences.persist.rehydrate();
}

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}
