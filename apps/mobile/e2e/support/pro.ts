import type { Page } from '@playwright/test';

import type { FakeReceiptState, FakeStoreResponse } from '../../test/fakes/fake-billing';

export const SUBSCRIBE_LABEL = 'Subscribe · €2.99 a month';

/** The server dates `proUntil` from the real time, so the device's clock must agree with it. */
export function getRealTimeOptions(): { time: string } {
  return { time: new Date().toISOString() };
}

export async function setProStatus(page: Page, state: FakeReceiptState): Promise<void> {
  await page.evaluate((argument) => devCommands.setProStatus(argument), state);
}

export async function setStoreResponse(page: Page, response: FakeStoreResponse): Promise<void> {
  await page.evaluate((storeResponse) => devCommands.updateSettings({ storeResponse }), response);
}
