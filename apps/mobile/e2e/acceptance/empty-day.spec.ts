import { expect, test } from '@playwright/test';

import { getButton, launchApp } from '../support/app';

test('a fresh install shows the empty board and a streak of 0', async ({ page }) => {
  await launchApp(page);

  await expect(page.getByRole('heading', { name: 'Add your first card' })).toBeVisible();
  await expect(getButton(page, '0 day streak')).toBeVisible();
});
