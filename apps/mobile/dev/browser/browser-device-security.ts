import type { DeviceSecurity } from '../../src/infrastructure/device-security/device-security';

/** The browser's confirmation dialog replaces the biometric prompt. It has no app switcher. */
export const browserDeviceSecurity: DeviceSecurity = {
  authenticateOwner: async (promptMessage) =>
    window.confirm(promptMessage) ? 'authenticated' : 'rejected',
  setScreenPrivacy: async () => undefined,
};
