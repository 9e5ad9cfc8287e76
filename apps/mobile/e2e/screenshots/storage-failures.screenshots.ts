import { getButton, launchApp, openNewCardEditor, openTab } from '../support/app';
import { captureScreen, test } from '../support/screenshots';

test('failed write', async ({ page }) => {
  await launchApp(page);
  await openNewCardEditor(page, 'Note');
  await page.getByLabel('Note text').fill('Coffee on the balcony');
  await page.evaluate(() => devCommands.runStatement('PRAGMA query_only = ON'));

  await getButton(page, 'Save').click();

  await page.getByText(/couldn’t be saved/).waitFor();
  await captureScreen(page, 'editor-write-failed');
});

test('error boundary', async ({ page }) => {
  await launchApp(page);
  await getButton(page, '0 day streak').waitFor();
  await page.evaluate(() => devCommands.runStatement('DROP TABLE boards'));

  await openTab(page, 'History');

  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'error-boundary');
});
