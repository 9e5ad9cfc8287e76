import { expect, test, type Page } from '@playwright/test';

import { addNote, getButton, getRadio, launchApp, openTab, seedCards } from '../support/app';
import { getBounds } from '../support/touch';

async function openJourneyWithExpenses(page: Page, currencies: string[]): Promise<void> {
  const expense = { amount: '999999.99', category: 'home', note: '' } as const;
  await seedCards(
    page,
    currencies.map((currency) => ({
      content: { type: 'expense', payload: { ...expense, currency } },
    })),
  );
  await openTab(page, 'Journey');
}

test.use({ viewport: { width: 320, height: 640 } });

test.beforeEach(({ page }) => launchApp(page));

test('an empty day shows its suggestions in one row', async ({ page }) => {
  const firstBounds = await getBounds(getButton(page, 'Add a note'));
  const lastBounds = await getBounds(getButton(page, 'Add a checklist'));

  expect(lastBounds.y).toBe(firstBounds.y);
});

test('a new note of two sentences is shown in full', async ({ page }) => {
  const text = 'Coffee on the balcony before anyone else was up. First frost on the rail.';

  await addNote(page, text);

  const hiddenHeight = await page
    .getByText(text)
    .evaluate((element) => element.scrollHeight - element.clientHeight);
  expect(hiddenHeight).toBe(0);
});

test('Journey shows a total of millions in full', async ({ page }) => {
  await openJourneyWithExpenses(page, ['MWK', 'MWK', 'MWK']);

  const hiddenWidth = await page
    .getByText('MWK 2,999,999.97')
    .evaluate((element) => element.scrollWidth - element.clientWidth);
  expect(hiddenWidth).toBe(0);
});

test('the currencies in Journey scroll clear of the add button', async ({ page }) => {
  await openJourneyWithExpenses(page, ['EUR', 'GBP']);

  await page.getByText(/Touch a chart/).evaluate((element) => element.scrollIntoView());

  const chipBounds = await getBounds(getRadio(page, /^GBP/));
  const buttonBounds = await getBounds(getButton(page, 'Add card'));
  expect(chipBounds.y + chipBounds.height).toBeLessThan(buttonBounds.y);
});
