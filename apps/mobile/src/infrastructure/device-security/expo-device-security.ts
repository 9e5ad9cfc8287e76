import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { withSystemUi } from '../system-ui/system-ui-tracker';
import type { DeviceSecurity } from './device-security';

const MAX_BLUR_INTENSITY = 1;

/** The library hides the preview on Android only through FLAG_SECURE, which blocks screenshots. */
async function setSecureFlag(isEnabled: boolean): Promise<void> {
  // A recreated activity lacks the flag, but the library ignores a second request until this call.
  await ScreenCapture.allowScreenCaptureAsync();
  if (isEnabled) await ScreenCapture.preventScreenCaptureAsync();
}

export const expoDeviceSecurity: DeviceSecurity = {
  authenticateOwner: withSystemUi(async (promptMessage) => {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
    return success ? 'authenticated' : 'rejected';
  }),
  setScreenPrivacy(isEnabled) {
    if (Platform.OS === 'android') return setSecureFlag(isEnabled);
    return isEnabled
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  },
};
