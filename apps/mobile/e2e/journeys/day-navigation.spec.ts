import { expect, test } from '@playwright/test';

import { addNote, getButton, launchApp, seedCards } from '../support/app';
import {
  buildNote,
  findStoredNote,
  getHeading,
  getNote,
  swipeToNextDay,
  swipeToPreviousDay,
} from '../support/board';
import { getCenter, swipeFrom } from '../support/touch';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await expect(getHeading(page, 'Add your first card')).toBeVisible();
});

test('a mood takes one tap', async ({ page }) => {
  await getButton(page, 'Good').tap();

  await expect(getButton(page, 'Mood: Good')).toBeVisible();
  await expect(getButton(page, 'Good')).toBeHidden();
});

test('swiping stops at today, and "+" adds to the visible day', async ({ page }) => {
  await swipeToNextDay(page);
  await swipeToPreviousDay(page);
  await expect(getHeading(page, 'Yesterday')).toBeVisible();

  await addNote(page, 'Late entry');
  await getButton(page, 'Back to today').click();

  await expect(getHeading(page, 'Today')).toBeVisible();
  await expect(getNote(page, 'Late entry')).toHaveCount(0);
  expect(await findStoredNote(page, 'Late entry')).toMatchObject({ date: '2027-01-07' });
});

test('a swipe on the week strip leads to an earlier week', async ({ page }) => {
  await seedCards(page, [buildNote('Last year', { date: '2026-12-30' })]);

  await swipeFrom(page, await getCenter(getButton(page, 'Go to Tuesday 5 January')), { x: 260 });
  await getButton(page, 'Go to Wednesday 30 December').click();

  await expect(getNote(page, 'Last year')).toBeVisible();
});

test('an existing board with a future date is reachable', async ({ page }) => {
  await seedCards(page, [buildNote('Tokyo', { date: '2027-01-09' })]);
  await expect(getButton(page, 'Go to Saturday 9 January')).toBeEnabled();

  await swipeToNextDay(page);

  await expect(getNote(page, 'Tokyo')).toBeVisible();
  await expect(getButton(page, 'Go to Sunday 10 January')).toBeDisabled();
});
