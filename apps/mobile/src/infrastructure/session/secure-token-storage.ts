import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { TokenStorage } from './token-storage';

const TOKEN_KEY = 'session-token';
// A session belongs to one device, so the token must not move to another with a backup.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  readToken: () => getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => deleteItemAsync(TOKEN_KEY, OPTIONS),
};
