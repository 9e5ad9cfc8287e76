import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { Platform } from 'react-native';

import { GOOGLE_REDIRECT_URI } from './google-redirect';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

function getClientId(): string {
  const clientId =
    Platform.OS === 'ios'
      ? process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
      : process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID;
  if (!clientId) {
    throw new Error(`EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID is not set`);
  }
  return clientId;
}

/** Runs the authorization code flow with PKCE. Resolves with null if the user cancels. */
export async function requestGoogleIdToken(): Promise<string | null> {
  const client = { clientId: getClientId(), redirectUri: GOOGLE_REDIRECT_URI };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'profile', 'email'],
    prompt: Prompt.SelectAccount,
  });
  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type !== 'success' && result.type !== 'error') return null;

  const { code, error } = result.params;
  if (error === 'access_denied') return null;
  if (result.type === 'error' || !code || !request.codeVerifier) {
    throw new Error(`authorization failed, error=${error}`, { cause: result.error });
  }

  const { idToken } = await exchangeCodeAsync(
    { ...client, code, extraParams: { code_verifier: request.codeVerifier } },
    GOOGLE_ENDPOINTS,
  );
  if (!idToken) throw new Error('the token response has no id_token');
  return idToken;
}
