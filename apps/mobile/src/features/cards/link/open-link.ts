import { openURL } from 'expo-linking';

import { showToast } from '../../../shared/feedback/feedback';

export function openLink(url: string): void {
  openURL(url).catch(() =>
    showToast({ severity: 'danger', message: 'No app on this phone can open that link.' }),
  );
}
