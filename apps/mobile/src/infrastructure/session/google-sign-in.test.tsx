import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { expo } from '../../../app.json';
import { GOOGLE_REDIRECT_URI, ignoreGoogleRedirect } from './google-redirect';
import { requestGoogleIdToken } from './google-sign-in';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes) => bytes,
  digestStringAsync: async (_algorithm, text) => `digest-of-${text}`,
}));

function getAuthorizationParams() {
  return Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
}

/** The browser redirects with the request's `state`, unless `params` has another. */
function mockRedirect(params: Record<string, string>) {
  openAuthSessionAsync.mockImplementation(async () => {
    const { redirect_uri: redirectUri, state } = getAuthorizationParams();
    return { type: 'success', url: `${redirectUri}?${new URLSearchParams({ state, ...params })}` };
  });
}

beforeAll(() => {
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
  process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = 'android-client';
  globalThis.fetch = jest.fn(async () => Response.json({ id_token: 'id-token' }));
});

describe('Google sign-in', () => {
  it('resolves with the ID token of the token response', async () => {
    mockRedirect({ code: '4/code' });

    expect(await requestGoogleIdToken()).toBe('id-token');
  });

  it('exchanges the code with the PKCE verifier and the client id of the platform', async () => {
    mockRedirect({ code: '4/code' });

    await requestGoogleIdToken();

    expect(Object.fromEntries(new URLSearchParams(fetch.mock.lastCall[1].body))).toEqual({
      grant_type: 'authorization_code',
      client_id: `${Platform.OS}-client`,
      redirect_uri: GOOGLE_REDIRECT_URI,
      code: '4/code',
      code_verifier: getAuthorizationParams().code_challenge.replace('digest-of-', ''),
    });
  });

  it.each(['cancel', 'dismiss'])('resolves with null for the browser result %s', async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });

    expect(await requestGoogleIdToken()).toBeNull();
  });

  it('resolves with null when the user denies access', async () => {
    mockRedirect({ error: 'access_denied' });

    expect(await requestGoogleIdToken()).toBeNull();
  });

  it('rejects any other authorization error', async () => {
    mockRedirect({ error: 'invalid_request' });

    await expect(requestGoogleIdToken()).rejects.toThrow('invalid_request');
  });

  it('rejects a code that belongs to another request', async () => {
    mockRedirect({ code: '4/code', state: 'other' });

    await expect(requestGoogleIdToken()).rejects.toThrow('authorization failed');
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
