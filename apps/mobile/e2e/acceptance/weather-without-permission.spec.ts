import { expect, test } from '@playwright/test';

import { getButton, launchApp, openNewCardEditor, saveEditor } from '../support/app';

test('with location denied, a typed place saves without conditions', async ({ page }) => {
  await launchApp(page, { deniedPermissions: ['location'] });
  await openNewCardEditor(page, 'Weather');
  await expect(getButton(page, 'Open Settings')).toBeVisible();

  await page.getByRole('textbox', { name: 'Place' }).fill('Getxo');
  await saveEditor(page);

  await expect(page.getByText('Getxo')).toBeVisible();
  await expect(page.getByText('Conditions unavailable')).toBeVisible();
  await expect(getButton(page, 'Retry')).toHaveCount(0);
  expect(await page.pageErrors()).toEqual([]);
});
