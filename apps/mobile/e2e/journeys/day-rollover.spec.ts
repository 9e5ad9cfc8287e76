import { expect, test, type Page } from '@playwright/test';

import { addNote, getButton, launchApp, openNewCardEditor, saveEditor } from '../support/app';
import { findStoredNote } from '../support/board';

async function setVisibility(page: Page, visibility: 'hidden' | 'visible'): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibility);
}

test.use({ timezoneId: 'America/Chicago' });

test('an evening note belongs to the local date, not the UTC date', async ({ page }) => {
  await launchApp(page, { time: '2027-01-06T20:30:00-06:00' });

  await addNote(page, 'Evening walk');

  await expect(page.getByText('Wednesday · 6 January')).toBeVisible();
  expect(await findStoredNote(page, 'Evening walk')).toMatchObject({ date: '2027-01-06' });
});

test('resuming the next morning shows the new day with each routine once', async ({ page }) => {
  await launchApp(page, { time: '2027-01-06T22:00:00-06:00' });
  await openNewCardEditor(page, 'Checklist');
  await page.getByRole('textbox').fill('Stretch');
  await page.getByLabel('Repeat Stretch daily').click();
  await saveEditor(page);
  await getButton(page, 'Go to Monday 4 January').click();

  await setVisibility(page, 'hidden');
  await page.clock.setSystemTime('2027-01-07T07:00:00-06:00');
  await setVisibility(page, 'visible');

  await expect(page.getByText('Thursday · 7 January')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Stretch' })).toHaveCount(1);
});

test('an editor opened before midnight saves to the earlier day', async ({ page }) => {
  await launchApp(page, { time: '2027-01-06T23:59:00-06:00' });
  await openNewCardEditor(page, 'Note');
  await page.getByLabel('Note text').fill('Last thought');

  await page.clock.fastForward('02:00');
  await saveEditor(page);

  await expect(page.getByText('Thursday · 7 January')).toBeVisible();
  expect(await findStoredNote(page, 'Last thought')).toMatchObject({ date: '2027-01-06' });
});
