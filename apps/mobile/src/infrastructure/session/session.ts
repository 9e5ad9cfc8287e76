import type { Profile } from '@dayleaf/types';
import { eq } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient, type ApiClient, type Fetch } from '../api/api-client';
import { ApiError } from '../api/api-error';
import type { Database } from '../database/database';
import { accountLink } from '../database/schema/sync';
import { findAccountLink } from '../sync/account-link';
import type { TokenStorage } from './token-storage';

export type SessionState =
  | { status: 'signedOut'; profile: null; api: null }
  | { status: 'signedIn'; profile: Profile; api: ApiClient; token: string }
  /** The server refused the token. The journal and its outbox stay until the next sign-in. */
  | { status: 'expired'; profile: Profile; api: null };

export interface Session {
  state: StoreApi<SessionState>;
  /** The journal must already be linked to the account of `profile`. */
  start: (token: string, profile: Profile) => Promise<void>;
  /** Replaces the cached profile. Does nothing if `profile` is not the current account's. */
  updateProfile: (profile: Profile) => Promise<void>;
  /** Forgets the account on this device and cancels its requests. */
  end: () => Promise<void>;
}

interface SessionOptions {
  database: Database;
  tokenStorage: TokenStorage;
  apiUrl: string;
  fetch: Fetch;
}

const SIGNED_OUT: SessionState = { status: 'signedOut', profile: null, api: null };

/** Restores the stored session without a request, so that the app also starts offline. */
export async function loadSession({
  database,
  tokenStorage,
  apiUrl,
  fetch,
}: SessionOptions): Promise<Session> {
  const state = createStore<SessionState>(() => SIGNED_OUT);
  let requestController = new AbortController();

  function activateSession(token: string, profile: Profile): void {
    requestController.abort();
    requestController = new AbortController();
    const { signal } = requestController;
    const api = createApiClient({
      baseUrl: apiUrl,
      fetch,
      token,
      signal,
      onUnauthorized: expireSession,
    });
    state.setState({ status: 'signedIn', profile, api, token }, true);
  }

  function expireSession(): void {
    const { profile } = state.getState();
    if (profile) state.setState({ status: 'expired', profile, api: null }, true);
    requestController.abort();
  }

  async function cacheProfile(profile: Profile): Promise<void> {
    await database.write((connection) =>
      connection.update(accountLink).set({ profile }).where(eq(accountLink.userId, profile.id)),
    );
  }

  /** A keychain failure is harmless: a token without a cached profile is never used. */
  function discardToken(): Promise<void> {
    return tokenStorage.deleteToken().catch(() => undefined);
  }

  const link = await database.read(findAccountLink);
  if (link?.profile) {
    // An unreadable keychain must not keep the journal from opening.
    const token = await tokenStorage.readToken().catch(() => null);
    if (token) activateSession(token, link.profile);
    else state.setState({ status: 'expired', profile: link.profile, api: null }, true);
  } else {
    // The iOS keychain outlives an uninstall, so a fresh install can find an old token.
    await discardToken();
  }

  return {
    state,
    async start(token, profile) {
      await tokenStorage.writeToken(token);
      await cacheProfile(profile);
      activateSession(token, profile);
    },
    async updateProfile(profile) {
      const current = state.getState();
      if (current.status === 'signedOut' || current.profile.id !== profile.id) return;
      state.setState({ ...current, profile }, true);
      await cacheProfile(profile);
    },
    async end() {
      requestController.abort();
      state.setState(SIGNED_OUT, true);
      await discardToken();
      await database.write((connection) => connection.update(accountLink).set({ profile: null }));
    },
  };
}

/** For a mutation: fails like a 401 response while the user is not signed in. */
export function requireApiClient(session: Session): ApiClient {
  const { api, status } = session.state.getState();
  if (!api) throw new ApiError('unauthorized', `no API client while status=${status}`);
  return api;
}
