import { expect, test } from '@playwright/test';

import { getButton, launchApp, relaunchApp, seedCards } from '../support/app';
import { buildNote } from '../support/board';

test('a hidden memory stays hidden after the row is turned off and on', async ({ page }) => {
  await launchApp(page);
  await seedCards(page, [
    buildNote('A hard day', { date: '2026-01-08' }),
    buildNote('First snow', { date: '2024-01-08' }),
  ]);

  await getButton(page, 'Options for 8 January 2026').click();
  await page.getByText('Hide this day').click();
  await getButton(page, 'Options for 8 January 2024').click();
  await page.getByText('Turn off “On this day”').click();

  await expect(page.getByText('First snow')).toBeHidden();

  await relaunchApp(page, '/settings');
  await page.getByRole('switch', { name: 'On this day' }).click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, '3 years ago: First snow')).toBeVisible();
  await expect(page.getByText('A hard day')).toBeHidden();
});
