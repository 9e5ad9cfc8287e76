import { expect, test } from '@playwright/test';

import { listDates } from '../../src/shared/dates/local-date';
import { addNote, getButton, launchApp, openTab, seedCards } from '../support/app';
import { buildNote, getNote } from '../support/board';
import { getCenter, swipeFrom } from '../support/touch';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
});

test('a day edited from History is in its month after going back', async ({ page }) => {
  await openTab(page, 'History');
  await expect(getButton(page, / 9 January 2027$/)).toBeDisabled();

  await swipeFrom(page, await getCenter(getButton(page, / 4 January 2027$/)), { x: 280 });
  await getButton(page, / 15 December 2026$/).click();
  await addNote(page, 'First snow');
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'December 2026, choose a month')).toBeVisible();
  await expect(page.getByText('2026 · 1 day kept')).toBeVisible();
});

test('a search result beyond the first page opens its day', async ({ page }) => {
  const dates = listDates({ startDate: '2026-11-01', endDate: '2026-12-20' });
  await seedCards(
    page,
    dates.map((date) => buildNote('Café by the river', { date })),
  );
  await openTab(page, 'History');
  await getButton(page, 'Search').click();

  await page.getByLabel('Search your journal').pressSequentially('CAFE');
  await getButton(page, /^Note, 20 December 2026/).hover();
  const oldestResult = getButton(page, /^Note, 1 November 2026/);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(oldestResult).toBeInViewport({ timeout: 500 });
  }).toPass();
  await oldestResult.click();

  await expect(getNote(page, 'Café by the river')).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(page.getByLabel('Search your journal')).toHaveValue('CAFE');
});

test('dragging across a Journey chart shows the value of a day', async ({ page }) => {
  await seedCards(page, [{ content: { type: 'mood', payload: { level: 5, tag: null } } }]);
  await openTab(page, 'Journey');

  await swipeFrom(page, await getCenter(page.getByRole('img', { name: /^Mood chart/ })), {
    x: 180,
  });

  await expect(page.getByText('Mood · 8 Jan 2027')).toBeVisible();
  await expect(page.getByText('Great · 5.0')).toBeVisible();

  await getButton(page, 'Previous day').click();

  await expect(page.getByText('No entry')).toBeVisible();
});
