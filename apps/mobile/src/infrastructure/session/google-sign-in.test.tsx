import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { Platform } from 'react-native';

import { expo } from '../../../app.json';
import { GOOGLE_REDIRECT_URI, ignoreGoogleRedirect } from './google-redirect';
import { requestGoogleIdToken } from './google-sign-in';

jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'id-token' })),
}));

function mockPromptResult(result) {
  jest.spyOn(AuthRequest.prototype, 'promptAsync').mockImplementation(async function () {
    this.codeVerifier = 'verifier';
    return result;
  });
}

beforeAll(() => {
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
  process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = 'android-client';
});

describe('Google sign-in', () => {
  it('exchanges the code with the PKCE verifier and the client id of the platform', async () => {
    mockPromptResult({ type: 'success', params: { code: 'code' } });

    expect(await requestGoogleIdToken()).toBe('id-token');
    expect(exchangeCodeAsync.mock.lastCall[0]).toEqual({
      clientId: `${Platform.OS}-client`,
      redirectUri: GOOGLE_REDIRECT_URI,
      code: 'code',
      extraParams: { code_verifier: 'verifier' },
    });
  });

  it.each([
    { type: 'cancel' },
    { type: 'dismiss' },
    { type: 'error', params: { error: 'access_denied' } },
  ])('resolves with null for %j', async (result) => {
    mockPromptResult(result);

    expect(await requestGoogleIdToken()).toBeNull();
  });

  it('rejects any other authorization error', async () => {
    mockPromptResult({ type: 'error', params: { error: 'invalid_request' } });

    await expect(requestGoogleIdToken()).rejects.toThrow('invalid_request');
  });

  it('redirects to the application id', () => {
    const applicationId = Platform.select({
      ios: expo.ios.bundleIdentifier,
      android: expo.android.package,
    });

    expect(GOOGLE_REDIRECT_URI).toBe(`${applicationId}:/oauthredirect`);
  });

  it('hides only the redirect from the router', () => {
    expect(ignoreGoogleRedirect({ path: `${GOOGLE_REDIRECT_URI}?code=1` })).toBeNull();
    expect(ignoreGoogleRedirect({ path: 'dayleaf://history' })).toBe('dayleaf://history');
  });
});
