import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { isSystemUiOpen } from '../system-ui/system-ui-tracker';
import { expoDeviceSecurity } from './expo-device-security';

jest.mock('expo-screen-capture');
jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

describe('expoDeviceSecurity', () => {
  it.each([
    ['authenticated', SecurityLevel.SECRET, { success: true }],
    ['rejected', SecurityLevel.BIOMETRIC_STRONG, { success: false, error: 'lockout' }],
    ['rejected', SecurityLevel.SECRET, { success: false, error: 'not_available' }],
    ['unavailable', SecurityLevel.NONE, { success: false, error: 'passcode_not_set' }],
  ] as const)('resolves with %s for level %d and result %j', async (expected, level, result) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);
    jest.mocked(authenticateAsync).mockResolvedValue(result);

    expect(await expoDeviceSecurity.authenticateOwner('Unlock')).toBe(expected);
  });

  it('reports system UI as open only until the prompt fails', async () => {
    jest.mocked(getEnrolledLevelAsync).mockRejectedValue(new Error('no activity'));

    const authentication = expoDeviceSecurity.authenticateOwner('Unlock');
    expect(isSystemUiOpen()).toBe(true);

    await expect(authentication).rejects.toThrow('no activity');
    expect(isSystemUiOpen()).toBe(false);
  });

  it('hides the preview with a blur on iOS and with FLAG_SECURE on Android', async () => {
    await expoDeviceSecurity.setScreenPrivacy(true);

    expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
    expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  });

  it('withdraws the request of a previous Android activity when it enables privacy', async () => {
    jest.mocked(allowScreenCaptureAsync).mockClear();

    await expoDeviceSecurity.setScreenPrivacy(true);

    expect(allowScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  });
});
