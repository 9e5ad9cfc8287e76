import { useMutation } from '@tanstack/react-query';

import type { DeviceSecurity } from '../../infrastructure/device-security/device-security';
import {
  updatePreferences,
  usePreferences,
} from '../../infrastructure/preferences/preferences-store';
import { useServices } from '../../infrastructure/services';
import { ListRow } from '../../shared/components/list-row';
import { Toggle } from '../../shared/components/toggle';
import { showDialog, showToast } from '../../shared/feedback/feedback';

async function setAppLockEnabled(
  deviceSecurity: DeviceSecurity,
  isAppLockEnabled: boolean,
): Promise<void> {
  const result = await deviceSecurity.authenticateOwner(
    isAppLockEnabled ? 'Turn on app lock' : 'Turn off app lock',
  );
  if (result === 'authenticated') updatePreferences({ isAppLockEnabled });
  if (result === 'unavailable') {
    void showDialog({
      title: 'Set a passcode first',
      message:
        'App lock uses your phone’s face, fingerprint or passcode. Set one in your phone’s settings, then try again.',
      icon: 'lock',
      dismissLabel: 'Got it',
    });
  }
}

export function AppLockRow() {
  const { deviceSecurity } = useServices();
  const isEnabled = usePreferences((preferences) => preferences.isAppLockEnabled);
  const { mutate: setEnabled, isPending } = useMutation({
    mutationFn: (shouldEnable: boolean) => setAppLockEnabled(deviceSecurity, shouldEnable),
    onError: () =>
      showToast({ severity: 'danger', message: 'Couldn’t check that it’s you. Try again.' }),
  });
  return (
    <ListRow
      icon="lock"
      title="App lock"
      trailing={
        <Toggle label="App lock" value={isEnabled} disabled={isPending} onChange={setEnabled} />
      }
    />
  );
}
