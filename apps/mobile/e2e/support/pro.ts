import type { Page } from '@playwright/test';

import type { FakeReceiptState, FakeStoreResponse } from '../../test/fakes/fake-billing';
import { createUser, type TestUser } from './account';

export const SUBSCRIBE_LABEL = 'Subscribe · €2.99 a month';

/** The server dates `proUntil` from the real time, so the device's clock must agree with it. */
export function getRealTimeOptions(): { time: string } {
  return { time: new Date().toISOString() };
}

/** The app treats this user as Pro only if it is launched with `getRealTimeOptions`. */
export async function createProUser(): Promise<TestUser> {
  const user = await createUser();
  await user.api.request((http) =>
    http.POST('/billing/receipts', { body: { store: 'apple', receipt: `dev:active:${user.id}` } }),
  );
  return user;
}

export async function setProStatus(page: Page, state: FakeReceiptState): Promise<void> {
  await page.evaluate((argument) => devCommands.setProStatus(argument), state);
}

export async function setStoreResponse(page: Page, response: FakeStoreResponse): Promise<void> {
  await page.evaluate((storeResponse) => devCommands.updateSettings({ storeResponse }), response);
}
