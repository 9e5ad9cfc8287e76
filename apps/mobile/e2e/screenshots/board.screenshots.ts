import type { MoodLevel } from '@dayleaf/types';
import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { MAX_CARDS_PER_BOARD } from '../../src/features/cards/storage/board-capacity';
import { addCalendarDays } from '../../src/shared/dates/local-date';
import { getButton, launchApp, openRoute, seedCards, type SeedCard } from '../support/app';
import { buildNote, getNote, longPressCard } from '../support/board';
import { seedPhotoCard } from '../support/sample-journal';
import { captureScreen, test } from '../support/screenshots';
import { startTouch } from '../support/touch';

const NOTE_TEXT = 'Coffee on the balcony before anyone else was up. First frost on the rail.';

function buildMood(
  level: MoodLevel,
  tag: string | null,
  options: Omit<SeedCard, 'content'>,
): SeedCard {
  return { content: { type: 'mood', payload: { level, tag } }, ...options };
}

async function seedWeek(page: Page): Promise<void> {
  const items = ['Stretch', 'Water the plants', 'Read 10 pages', 'Call Grandma'].map(
    (text, index) => ({ id: randomUUID(), text, done: index < 2, routineId: null }),
  );
  const weather = { place: 'Bilbao', lat: null, lon: null, tempC: 14, code: 2, fetchedAt: null };
  const expense = { amount: '12.50', currency: 'EUR', category: 'food', note: 'Lunch' } as const;
  const link = {
    url: 'https://example.com/',
    title: 'Ten short walks along the river',
    imageUrl: null,
  };
  await seedPhotoCard(page);
  await seedCards(page, [
    buildMood(4, null, { size: 'small' }),
    { size: 'small', content: { type: 'weather', payload: weather } },
    { content: { type: 'expense', payload: expense } },
    { size: 'square', content: { type: 'checklist', payload: { items, appliedRoutineIds: [] } } },
    buildNote(NOTE_TEXT, { size: 'square' }),
    { content: { type: 'link', payload: link } },
    buildMood(5, '🎉', { date: '2027-01-07', size: 'square' }),
    buildNote('Dinner with Mina. We closed the place down.', {
      date: '2027-01-07',
      size: 'square',
    }),
    buildNote('Rain all day.', { date: '2027-01-06' }),
    buildMood(2, null, { date: '2027-01-05' }),
    buildMood(3, null, { date: '2027-01-04' }),
    ...Array.from({ length: 7 }, (_, index) =>
      buildMood(4, null, { date: addCalendarDays('2026-12-28', index) }),
    ),
    buildNote('Made it to the top for sunrise', { date: '2026-01-08' }),
  ]);
  await seedPhotoCard(page, { pictures: ['coffee'], size: 'small' });
  await seedPhotoCard(page, { pictures: ['plant'], size: 'small' });
  await seedPhotoCard(page, { pictures: ['sunrise'], date: '2026-01-08' });
  await expect(getNote(page, NOTE_TEXT)).toBeVisible();
}

test('today, arrange mode and other days', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Add a note').waitFor();
  await captureScreen(page, 'today-empty');

  await seedWeek(page);
  await captureScreen(page, 'today');

  const drag = await longPressCard(page, getNote(page, NOTE_TEXT));
  await drag.moveBy({ x: -22, y: -72 });
  await captureScreen(page, 'arrange');
  await drag.release();
  await getButton(page, 'Done').click();

  const swipe = await startTouch(page, { x: 40, y: 300 });
  await swipe.moveBy({ x: 260 });
  await captureScreen(page, 'today-swiping');
  await swipe.release();

  await getButton(page, 'Go to Wednesday 6 January').click();
  await captureScreen(page, 'today-earlier-day');

  await openRoute(page, '/day/2027-01-06');
  await captureScreen(page, 'day');

  await getButton(page, 'More').click();
  await captureScreen(page, 'day-menu');
});

test('the streak, a full day and an unknown link', async ({ page }) => {
  await launchApp(page);
  const notes = Array.from({ length: MAX_CARDS_PER_BOARD }, () =>
    buildNote(NOTE_TEXT, { size: 'small' }),
  );
  await seedCards(page, notes);
  await getButton(page, 'Add card').click();
  await captureScreen(page, 'card-picker-board-full');
  await getButton(page, 'Close').click();

  await getButton(page, '1 day streak').click();
  await captureScreen(page, 'streak-dialog');
  await page.getByRole('alertdialog').getByRole('button').click();

  await openRoute(page, '/unknown');
  await captureScreen(page, 'not-found');
});

test('mood card and editor', async ({ page }) => {
  await launchApp(page);
  await seedCards(page, [
    buildMood(4, '🌿', { size: 'square' }),
    buildMood(1, '🤒', { size: 'wide' }),
    buildMood(5, '🎉', { size: 'small' }),
    buildMood(2, null, { size: 'small' }),
    buildMood(3, '🐙', { size: 'full' }),
  ]);
  await captureScreen(page, 'mood-sizes');

  await getButton(page, 'Mood: Good 🌿').click();
  await captureScreen(page, 'mood-editor');

  await page.getByRole('checkbox', { name: 'Another emoji' }).click();
  await page.getByLabel('Your emoji').fill('happy');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'mood-editor-invalid-tag');
});
