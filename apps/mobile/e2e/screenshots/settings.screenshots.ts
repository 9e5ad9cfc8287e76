import { expect } from '@playwright/test';

import { getButton, launchApp, openRoute, relaunchApp } from '../support/app';
import { captureScreen, test } from '../support/screenshots';

test('settings', async ({ page }) => {
  await launchApp(page);
  await openRoute(page, '/settings');
  await expect(getButton(page, 'Daily reminder, Off')).toBeVisible();
  await captureScreen(page, 'settings');

  await getButton(page, /^Appearance/).click();
  await captureScreen(page, 'settings-appearance');
  await getButton(page, 'Close').click();

  for (const title of ['Privacy', 'Terms', 'About']) {
    await getButton(page, title).click();
    await captureScreen(page, `settings-${title.toLowerCase()}`);
    await getButton(page, title === 'About' ? 'Back' : 'Close').click();
  }

  await getButton(page, 'Erase journal').click();
  await captureScreen(page, 'settings-erase-dialog');
});

test('reminder', async ({ page }) => {
  await launchApp(page);
  await openRoute(page, '/settings/reminder');
  await expect(page.getByRole('switch')).toBeVisible();
  await captureScreen(page, 'reminder-off');

  await page.getByRole('switch').click();
  await expect(page.getByRole('switch', { checked: true })).toBeVisible();
  await captureScreen(page, 'reminder-on');

  await page.evaluate(() => devCommands.updateSettings({ deniedPermissions: ['notifications'] }));
  await relaunchApp(page, '/settings');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen(page, 'settings-notifications-denied');

  await getButton(page, /^Daily reminder/).click();
  await captureScreen(page, 'reminder-permission-denied');
});

test('app lock', async ({ page }) => {
  await launchApp(page);
  await openRoute(page, '/settings');
  page.once('dialog', (prompt) => void prompt.accept());
  await page.getByRole('switch', { name: 'App lock' }).click();
  await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();

  await relaunchApp(page);
  await page.getByText('Dayleaf is locked').last().click();
  await captureScreen(page, 'app-lock');
});
