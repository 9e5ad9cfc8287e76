import { getButton, getRadio, launchApp, openTab } from '../support/app';
import { loadSampleJournal } from '../support/sample-journal';
import { captureScreen, test } from '../support/screenshots';

test('history and search', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'History');
  await page.getByText('Nothing here yet').first().waitFor();
  await captureScreen(page, 'history-empty');

  await loadSampleJournal(page);
  await page.getByText(/^2027 · \d+ days kept/).waitFor();
  await captureScreen(page, 'history-current-month');

  await getButton(page, 'Previous month').click();
  await captureScreen(page, 'history');

  await getButton(page, /choose a month/).click();
  await captureScreen(page, 'history-month-picker');

  await getButton(page, /choose a year/).click();
  await captureScreen(page, 'history-year-picker');

  await getButton(page, 'Close').click();
  await getButton(page, 'Search').click();
  await captureScreen(page, 'search-empty');

  await page.getByLabel('Search your journal').fill('river');
  await captureScreen(page, 'search');

  await getRadio(page, 'Checklists').click();
  await captureScreen(page, 'search-no-results');
});

test('the longest date', async ({ page }) => {
  await launchApp(page, { time: '2026-09-30T09:41:00+02:00' });
  await getButton(page, 'Add a note').waitFor();
  await captureScreen(page, 'today-longest');

  await openTab(page, 'History');
  await page.getByText('Nothing here yet').first().waitFor();
  await captureScreen(page, 'history-longest');
});
