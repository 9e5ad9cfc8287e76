import { expect, test, type Page } from '@playwright/test';

import { getButton, launchApp, openNewCardEditor, relaunchApp, saveEditor } from '../support/app';
import { getCheckbox, getItemInput } from '../support/cards';

async function relaunchOnDate(page: Page, date: string): Promise<void> {
  await page.clock.setSystemTime(`${date}T07:00:00+01:00`);
  await relaunchApp(page);
}

test.beforeEach(async ({ page }) => {
  await launchApp(page, { time: '2027-01-07T22:00:00+01:00' });
  await openNewCardEditor(page, 'Checklist');
  await getItemInput(page, 1).fill('Stretch');
  await page.getByRole('switch', { name: 'Repeat Stretch daily' }).click();
  await getCheckbox(page, 'Stretch').click();
  await saveEditor(page);
});

test('a routine from yesterday is on today’s checklist, unchecked and once', async ({ page }) => {
  await relaunchOnDate(page, '2027-01-08');
  await expect(getCheckbox(page, 'Stretch')).not.toBeChecked();

  await relaunchApp(page);

  await expect(getCheckbox(page, 'Stretch')).toHaveCount(1);
});

test('resuming the next morning adds the routine once', async ({ page }) => {
  await page.clock.setSystemTime('2027-01-08T07:00:00+01:00');

  for (let resumeCount = 0; resumeCount < 2; resumeCount++) {
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(getButton(page, 'Checklist: 0 of 1 done, Stretch')).toBeVisible();
  }
});

test('an item removed only for today returns tomorrow', async ({ page }) => {
  await relaunchOnDate(page, '2027-01-08');
  await getButton(page, /^Checklist: 0 of 1/).click();
  await getButton(page, 'Remove Stretch').click();
  await getButton(page, 'Only today').click();
  await saveEditor(page);

  await relaunchApp(page);
  await expect(getButton(page, '1 day streak')).toBeVisible();
  await expect(getCheckbox(page, 'Stretch')).toHaveCount(0);

  await relaunchOnDate(page, '2027-01-09');
  await expect(getCheckbox(page, 'Stretch')).not.toBeChecked();
});
