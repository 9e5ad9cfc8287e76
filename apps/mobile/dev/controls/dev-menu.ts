import { openSettings } from 'expo-linking';
import { DevSettings as NativeDevSettings } from 'react-native';

import { showToast } from '../../src/shared/feedback/feedback';
import { PRO_STATUS_OPTIONS, STORE_RESPONSE_OPTIONS } from './control-options';

function addMenuItem(title: string, runCommand: () => Promise<void> | void): void {
  NativeDevSettings.addMenuItem(title, async () => {
    try {
      await runCommand();
      showToast({ message: `Done: ${title}` });
    } catch (error) {
      showToast({ severity: 'danger', message: String(error) });
    }
  });
}

/** The dev controls on a phone, whose permissions are real and therefore set in its settings. */
export function registerDevMenuItems(): void {
  addMenuItem('Load sample journal', () => devCommands.loadSampleAccount());
  addMenuItem('Permissions', openSettings);
  for (const { value, label } of PRO_STATUS_OPTIONS) {
    addMenuItem(`Pro: ${label}`, () => devCommands.setProStatus(value));
  }
  for (const { value, label } of STORE_RESPONSE_OPTIONS) {
    addMenuItem(`Store: ${label}`, () => devCommands.updateSettings({ storeResponse: value }));
  }
}
