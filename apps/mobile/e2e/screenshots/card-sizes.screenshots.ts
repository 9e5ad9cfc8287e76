import type { CardContent } from '@dayleaf/types';

import { addCalendarDays } from '../../src/shared/dates/local-date';
import { signIn } from '../support/account';
import { getButton, launchApp, seedCards, TODAY } from '../support/app';
import { buildChecklist, buildWeather } from '../support/cards';
import { captureScreen, test } from '../support/screenshots';

const SIZES = ['square', 'wide', 'small', 'full'] as const;
const LONG_TEXT = 'Return the library books before the weekend, and ask about the reading group';
const LINK_URL = 'https://www.example.com/walks/along-the-river';
const IMAGE_URL = 'https://images.test/river.svg';
const IMAGE = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 30">
  <path d="M0 0h40v30H0z" fill="#BFDCE8"/><circle cx="25" cy="9" r="3" fill="#F2B655"/>
  <path d="M0 17q9-9 20 0t20-2v15H0z" fill="#7FAF7A"/><path d="M0 22q18-6 40 1v7H0z" fill="#3F7D5C"/>
  <path d="M20 19q-7 4 0 6t-4 5h12q4-5-3-7t-3-4z" fill="#DAE8EF"/></svg>`;

const CONTENTS: Record<string, CardContent> = {
  'note-longest': { type: 'note', payload: { text: `${LONG_TEXT}. `.repeat(6).trim() } },
  checklist: buildChecklist(['Stretch', 'Water the plants', 'Read 10 pages', 'Call Grandma'], 2),
  'checklist-longest': buildChecklist(Array<string>(50).fill(LONG_TEXT), 48),
  expense: {
    type: 'expense',
    payload: { amount: '12.50', currency: 'EUR', category: 'food', note: 'Lunch at the market' },
  },
  'expense-longest': {
    type: 'expense',
    payload: { amount: '999999.99', currency: 'MWK', category: 'transport', note: LONG_TEXT },
  },
  link: {
    type: 'link',
    payload: { url: LINK_URL, title: 'Ten short walks along the river', imageUrl: IMAGE_URL },
  },
  'link-longest': { type: 'link', payload: { url: LINK_URL, title: LONG_TEXT, imageUrl: null } },
  'link-bare': {
    type: 'link',
    payload: { url: 'https://walks.invalid/along-the-river', title: null, imageUrl: null },
  },
  weather: buildWeather({ tempC: 14, code: 2 }),
  'weather-longest': buildWeather({ place: 'Saint-Rémy-de-Provence', tempC: -48, code: 99 }),
  'weather-chosen': buildWeather({ code: 2 }),
  'weather-unavailable': buildWeather({}),
  'weather-retry': buildWeather({ lat: 43.26, lon: -2.93 }),
};

for (const type of ['note', 'checklist', 'expense', 'link', 'weather']) {
  test(`${type} card at every size`, async ({ page }) => {
    await page.route(IMAGE_URL, (route) =>
      route.fulfill({ contentType: 'image/svg+xml', body: IMAGE }),
    );
    await launchApp(page);
    await signIn(page);
    const entries = Object.entries(CONTENTS).filter(([, content]) => content.type === type);
    for (const [index, [name, content]] of entries.entries()) {
      const date = addCalendarDays(TODAY, index);
      await seedCards(
        page,
        SIZES.map((size) => ({ content, size, date })),
      );
      await getButton(page, `${index + 1} day streak`).waitFor();
      await getButton(page, new RegExp(`^${type}: `, 'i')).waitFor();
      await page.getByText('Checking your backup').first().waitFor({ state: 'detached' });
      await captureScreen(page, `sizes-${name}`);
      await page.clock.fastForward('24:00:00');
    }
  });
}

test('every weather drawing', async ({ page }) => {
  await launchApp(page);
  const codes = [0, 1, 2, 3, 45, 51, 66, 63, 73, 80, 85, 95, 99, 42];
  await seedCards(
    page,
    codes.map((code) => ({ content: buildWeather({ code }), size: 'small' })),
  );
  await getButton(page, /^Weather: /).waitFor();
  await captureScreen(page, 'weather-drawings');
});
