import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { useDevSettings } from './dev-settings';

/** The dev server runs on the computer that serves the bundle. */
export function getDevApiUrl(): string {
  const bundleHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${bundleHost ?? 'localhost'}`);
  return `http://${hostname}:${useDevSettings.getState().apiPort}`;
}
