import { expect, type Page } from '@playwright/test';

import { signIn } from '../support/account';
import { getButton, launchApp, openRoute, relaunchApp } from '../support/app';
import { API_URL } from '../support/environment';
import {
  getRealTimeOptions,
  setProStatus,
  setStoreResponse,
  SUBSCRIBE_LABEL,
} from '../support/pro';
import { captureScreen, test } from '../support/screenshots';

async function captureState(page: Page, name: string, expectedText: string): Promise<void> {
  await expect(page.getByText(expectedText)).toBeVisible();
  await captureScreen(page, `pro-${name}`);
}

test('the offer and each store response', async ({ page }) => {
  await launchApp(page);
  await openRoute(page, '/pro');
  await captureState(page, 'signed-out', 'Sign in to get Pro');
  await signIn(page);
  await captureState(page, 'offer', SUBSCRIBE_LABEL);

  await getButton(page, 'Restore').click();
  await captureState(page, 'restore-not-found', 'no active subscription');

  const responses = [
    ['canceled', 'haven’t been charged'],
    ['failure', 'couldn’t finish'],
    ['pending', 'waiting for approval'],
  ] as const;
  for (const [response, expectedText] of responses) {
    await setStoreResponse(page, response);
    await getButton(page, SUBSCRIBE_LABEL).click();
    await captureState(page, `purchase-${response}`, expectedText);
  }

  const priceStates = [
    ['unresponsive', 'price-loading', 'More room for your days'],
    ['unreachable', 'price-failure', 'price couldn’t be loaded'],
    ['unavailable', 'unavailable', 'store isn’t available'],
  ] as const;
  for (const [response, name, expectedText] of priceStates) {
    await setStoreResponse(page, response);
    await relaunchApp(page, '/pro');
    await captureState(page, name, expectedText);
  }
});

test('a purchase and each subscription status', async ({ page }) => {
  await launchApp(page, getRealTimeOptions());
  await signIn(page);
  await openRoute(page, '/settings');
  await getButton(page, 'Get Pro').click();

  const capture = Promise.withResolvers<void>();
  await page.route(`${API_URL}/billing/receipts`, (route) =>
    capture.promise.then(() => route.abort()),
  );
  await getButton(page, SUBSCRIBE_LABEL).click();
  await captureState(page, 'purchasing', 'Subscribing…');
  capture.resolve();
  await captureState(page, 'purchase-unconfirmed', 'then tap Restore');

  await page.unrouteAll();
  await getButton(page, SUBSCRIBE_LABEL).click();
  await captureState(page, 'settings', 'Welcome to Pro');
  await expect(page.getByText('Welcome to Pro')).toBeHidden();
  await getButton(page, 'Manage Pro').click();
  await captureState(page, 'active', 'Renews on');

  const states = [
    ['lapsed', 'lapsed', 'Your Pro has ended'],
    ['past_due', 'past-due', 'Update it by'],
    ['on_hold', 'on-hold', 'Pro is paused'],
    ['canceled', 'not-renewing', 'won’t renew'],
  ] as const;
  for (const [state, name, expectedText] of states) {
    await setProStatus(page, state);
    await captureState(page, name, expectedText);
  }

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await relaunchApp(page, '/pro');
  await captureState(page, 'offline', 'Active until');
});
