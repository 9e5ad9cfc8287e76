import { expect, test } from '@playwright/test';

import { addNote, getButton, launchApp, relaunchApp } from '../support/app';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await addNote(page, 'Coffee on the balcony');
});

test('the first note appears on the grid and starts the streak', async ({ page }) => {
  await expect(page.getByText('Coffee on the balcony')).toBeVisible();
  await expect(getButton(page, '1 day streak')).toBeVisible();
});

test('the note is still there after a relaunch', async ({ page }) => {
  await relaunchApp(page);

  await expect(page.getByText('Coffee on the balcony')).toBeVisible();
});
