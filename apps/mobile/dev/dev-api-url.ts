import { useDevSettings } from './dev-settings';

/**
 * The dev server runs on the computer that serves the bundle. On a phone, `@expo/metro-runtime`
 * sets `location` to that computer's address.
 */
export function getDevApiUrl(): string {
  return `http://${location.hostname}:${useDevSettings.getState().apiPort}`;
}
