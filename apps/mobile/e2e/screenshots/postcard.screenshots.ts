import type { Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

import { getButton, launchApp, openRoute, seedCards, type SeedCard } from '../support/app';
import { buildChecklist, buildWeather } from '../support/cards';
import { exportPostcard, SHARE_BUTTON_NAME } from '../support/postcard';
import { seedPhotoCard, storeSamplePhotos } from '../support/sample-journal';
import { captureScreen, getScreenshotPath, test } from '../support/screenshots';

const NOTE: SeedCard = {
  size: 'square',
  content: {
    type: 'note',
    payload: { text: 'Coffee on the balcony before anyone else was up. First frost on the rail.' },
  },
};
const MOOD: SeedCard = {
  size: 'small',
  content: { type: 'mood', payload: { level: 4, tag: null } },
};
const EXPENSE: SeedCard = {
  content: {
    type: 'expense',
    payload: { amount: '12.50', currency: 'EUR', category: 'food', note: 'Lunch' },
  },
};
const WEATHER: SeedCard = { size: 'small', content: buildWeather({ tempC: 14, code: 2 }) };
const CHECKLIST: SeedCard = {
  size: 'square',
  content: buildChecklist(['Stretch', 'Water the plants', 'Read 10 pages', 'Call Grandma'], 2),
};

async function buildEightCards(page: Page): Promise<SeedCard[]> {
  const mediaIds = await storeSamplePhotos(page, ['lake', 'coffee']);
  return [
    { size: 'square', content: { type: 'photo', payload: { mediaIds } } },
    MOOD,
    WEATHER,
    EXPENSE,
    CHECKLIST,
    NOTE,
    {
      content: {
        type: 'link',
        payload: {
          url: 'https://example.com/walks',
          title: 'Ten short walks along the river',
          imageUrl: null,
        },
      },
    },
    { size: 'small', content: { type: 'photo', payload: { mediaIds: mediaIds.slice(1) } } },
  ];
}

async function capturePostcard(page: Page, name: string): Promise<void> {
  await getButton(page, SHARE_BUTTON_NAME).waitFor();
  await captureScreen(page, name);
  await writeFile(getScreenshotPath(page, `${name}-exported`), await exportPostcard(page));
}

test('decorate, and a postcard of 8 cards', async ({ page }) => {
  await launchApp(page, { deniedPermissions: ['photos'] });
  await seedCards(page, [...(await buildEightCards(page)), { ...MOOD, date: '2027-01-07' }]);
  await openRoute(page, '/decorate');
  for (const [background, cardStyle] of [
    ['Notebook', 'Outline'],
    ['Picnic', 'Print'],
    ['Tide', 'Rounded'],
    ['Midnight', 'Leaf'],
  ] as const) {
    await page.getByRole('radio', { name: background }).click();
    await page.getByRole('radio', { name: cardStyle }).click();
    await captureScreen(page, `decorate-${background.toLowerCase()}`);
  }

  await getButton(page, 'Apply').click();
  await captureScreen(page, 'decorate-upgrade-prompt');

  await getButton(page, 'Not now').click();
  await page.getByRole('radio', { name: 'Sage dots' }).click();
  await getButton(page, 'Hide options').click();
  await captureScreen(page, 'decorate-collapsed');

  await getButton(page, 'Apply').click();
  await getButton(page, 'Apply').waitFor({ state: 'hidden' });
  await openRoute(page, '/postcard');
  await page.getByText('Day 2 in a row').waitFor();
  await capturePostcard(page, 'postcard-8-cards');

  await page.getByRole('switch', { name: 'Include expenses' }).click();
  await getButton(page, 'Save to Photos').click();
  await getButton(page, 'Open Settings').waitFor();
  await captureScreen(page, 'postcard-permission-denied');
});

test('postcards of no card and of 1 card', async ({ page }) => {
  await launchApp(page);
  await openRoute(page, '/decorate');
  await page.getByRole('radio', { name: 'Lilac' }).click();
  await captureScreen(page, 'decorate-empty-day');

  await getButton(page, 'Cancel').click();
  await openRoute(page, '/postcard');
  await captureScreen(page, 'postcard-empty-day');

  await seedCards(page, [EXPENSE]);
  await captureScreen(page, 'postcard-only-expenses');

  await seedCards(page, [NOTE]);
  await capturePostcard(page, 'postcard-1-note');

  await seedCards(page, [{ ...MOOD, date: '2027-01-07' }]);
  await openRoute(page, '/postcard?date=2027-01-07');
  await capturePostcard(page, 'postcard-1-mood');

  await seedPhotoCard(page, { date: '2027-01-06' });
  await openRoute(page, '/postcard?date=2027-01-06');
  await capturePostcard(page, 'postcard-1-photo');

  const text = 'We walked the long way home, along the old canal. '.repeat(10);
  await seedCards(page, [{ date: '2027-01-05', content: { type: 'note', payload: { text } } }]);
  await openRoute(page, '/postcard?date=2027-01-05');
  await capturePostcard(page, 'postcard-1-long-note');
});

test('postcard of 40 cards', async ({ page }) => {
  await launchApp(page);
  const cards = await buildEightCards(page);
  await seedCards(page, Array.from({ length: 5 }, () => cards).flat());
  await openRoute(page, '/postcard');
  await capturePostcard(page, 'postcard-40-cards');

  await getButton(page, 'Next page').click();
  await capturePostcard(page, 'postcard-40-cards-page-2');

  await getButton(page, 'Save to Photos').click();
  await captureScreen(page, 'postcard-save-menu');
});
