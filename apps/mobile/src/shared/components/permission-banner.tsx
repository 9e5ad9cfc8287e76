import { openSettings } from 'expo-linking';

import { showToast } from '../feedback/feedback';
import { Banner } from './banner';
import type { IconName } from './icon-symbols';

function openSystemSettings(): void {
  openSettings().catch(() =>
    showToast({ message: 'Open your phone’s settings and choose Dayleaf.' }),
  );
}

/** Explains a denied permission and offers the system settings. */
export function PermissionBanner({ icon, message }: { icon: IconName; message: string }) {
  return (
    <Banner
      severity="warning"
      icon={icon}
      message={message}
      action={{ label: 'Open Settings', onPress: openSystemSettings }}
    />
  );
}
