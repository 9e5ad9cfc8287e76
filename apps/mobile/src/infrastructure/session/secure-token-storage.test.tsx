import { setItemAsync } from 'expo-secure-store';

import { secureTokenStorage } from './secure-token-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));

describe('secureTokenStorage', () => {
  it('excludes the token from a restore on another device', async () => {
    await secureTokenStorage.writeToken('token');

    expect(setItemAsync).toHaveBeenCalledWith('session-token', 'token', {
      keychainAccessible: 'thisDeviceOnly',
    });
  });
});
