import { expect } from '@playwright/test';

import { signIn } from '../support/account';
import { getButton, launchApp, openTab } from '../support/app';
import { captureScreen, test } from '../support/screenshots';

test('the feed of the sample account', async ({ page }) => {
  await launchApp(page);
  await signIn(page);
  await page.evaluate(() => devCommands.loadSampleAccount(2));
  await openTab(page, 'Circle');
  await expect(getButton(page, 'Clear')).toBeVisible();
  await expect(page.getByTestId('photo').first()).toBeVisible();
  await captureScreen(page, 'feed-sample-activity');

  await getButton(page, 'Clear').click();
  await expect(getButton(page, 'Clear')).toBeHidden();
  await captureScreen(page, 'feed-sample');
});
