import type { ApiSchemas } from '@dayleaf/types';
import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createApiClient, type ApiClient } from '../../src/infrastructure/api/api-client';
import type { RowChange } from '../../src/infrastructure/journal/row-change';
import type { SyncState } from '../../src/infrastructure/sync/sync-state';
import { getButton, launchApp, openRoute } from './app';
import { API_URL } from './environment';

export interface TestUser {
  id: string;
  displayName: string;
  /** Unique, so that tests that share the server never share an account. */
  loginName: string;
  /** For direct requests to the server as this user. */
  api: ApiClient;
}

/** Signs in to the server without the app. */
export function requestSession(loginName: string): Promise<ApiSchemas['SignInResponse']> {
  return createApiClient({ baseUrl: API_URL, fetch }).request((http) =>
    http.POST('/auth/google', { body: { idToken: `dev:${loginName}` } }),
  );
}

/** Creates a new account on the server. */
export async function createUser(displayName = 'Alex'): Promise<TestUser> {
  const loginName = randomUUID();
  const { sessionToken, profile } = await requestSession(loginName);
  const api = createApiClient({ baseUrl: API_URL, fetch, token: sessionToken });
  await api.request((http) => http.PATCH('/profile', { body: { displayName } }));
  return { id: profile.id, displayName, loginName, api };
}

/** Sends `rowChanges` to the server as `user`, without the app. */
export async function pushChanges(
  user: TestUser,
  scopeId: string,
  rowChanges: RowChange[],
): Promise<void> {
  const changes = rowChanges.map((change) => ({
    ...change,
    changeId: randomUUID(),
    scopeId,
    entityId: change.after.id,
  }));
  await user.api.request((http) => http.POST('/sync/push', { body: { changes } }));
}

/** Chooses `user` on the open sign-in screen. */
export async function submitSignIn(page: Page, user: TestUser): Promise<void> {
  await getButton(page, 'Sign in with Google').click();
  await page.getByLabel('Another name').fill(user.loginName);
  await getButton(page, 'Continue').click();
}

/** Signs the running app in, to a new account by default, and returns to the current screen. */
export async function signIn(page: Page, existingUser?: TestUser): Promise<TestUser> {
  const user = existingUser ?? (await createUser());
  await openRoute(page, '/sign-in');
  await submitSignIn(page, user);
  await expect(getButton(page, 'Sign in with Google')).toBeHidden();
  return user;
}

/** Launches the app on a new device, with storage of its own. It closes together with `page`. */
export async function openSecondDevice(
  page: Page,
  options?: Parameters<typeof launchApp>[1],
): Promise<Page> {
  const browser = page.context().browser();
  if (!browser) throw new Error('page belongs to a persistent context');
  const secondPage = await browser.newPage();
  page.once('close', () => void secondPage.close());
  await launchApp(secondPage, options);
  return secondPage;
}

/** Drags down from the middle of the screen's left margin, where no control is. */
export async function pullToRefresh(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  // One timestamp for all events keeps a slow machine from turning the pull into a long press.
  const timestamp = Date.now() / 1000;
  const steps = [
    ['touchStart', 300],
    ['touchMove', 340],
    ['touchMove', 460],
    ['touchEnd', 460],
  ] as const;
  for (const [type, y] of steps) {
    await session.send('Input.dispatchTouchEvent', { type, timestamp, touchPoints: [{ x: 8, y }] });
  }
}

export async function expectSyncStates(page: Page, expectedStates: SyncState[]): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => devCommands.listSyncStates()))
    .toEqual(expectedStates);
}

/** Ends the device's session on the server, without the app knowing. */
export async function revokeDeviceSession(page: Page): Promise<void> {
  const token = await page.evaluate(() => localStorage.getItem('session-token') ?? undefined);
  const api = createApiClient({ baseUrl: API_URL, fetch, token });
  await api.request((http) => http.POST('/auth/signout'));
}
