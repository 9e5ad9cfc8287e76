import { getButton, getRadio, launchApp, openTab, seedCards } from '../support/app';
import { loadSampleJournal } from '../support/sample-journal';
import { captureScreen, test } from '../support/screenshots';

test('journey', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Journey');
  await getButton(page, 'Add a card').waitFor();
  await captureScreen(page, 'journey-empty');

  await seedCards(page, [{ content: { type: 'mood', payload: { level: 4, tag: null } } }]);
  await page.getByText('Good on average').waitFor();
  await captureScreen(page, 'journey-first-day');

  await loadSampleJournal(page);
  await page.getByText(/^12 day streak · Best/).waitFor();
  await captureScreen(page, 'journey');

  await getRadio(page, '90 days').click();
  await page.getByRole('img', { name: /^Mood chart/ }).tap();
  await captureScreen(page, 'journey-day-selected');

  await getButton(page, 'Show all days').click();
  await getRadio(page, '365 days').click();
  await captureScreen(page, 'journey-year');

  await page.getByText(/Touch a chart/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'journey-currencies');

  await page.getByText(/^Your average mood/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'journey-year-in-moods');
});

test('journey with the largest amounts', async ({ page }) => {
  await launchApp(page);
  await seedCards(
    page,
    ['MWK', 'MWK', 'MWK', 'EUR'].map((currency) => ({
      content: {
        type: 'expense',
        payload: { amount: '999999.99', currency, category: 'home', note: '' },
      },
    })),
  );
  await openTab(page, 'Journey');
  await getRadio(page, /^MWK/).click();
  await page.getByText(/Touch a chart/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'journey-longest');
});
