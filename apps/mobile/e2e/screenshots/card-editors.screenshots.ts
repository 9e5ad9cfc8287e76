import { signIn } from '../support/account';
import {
  getButton,
  launchApp,
  openNewCardEditor,
  openRoute,
  relaunchApp,
  saveEditor,
} from '../support/app';
import { getCheckbox, getItemInput, typeAmount } from '../support/cards';
import { captureScreen, test } from '../support/screenshots';

test('checklist editor and routines', async ({ page }) => {
  await launchApp(page);
  await openRoute(page, '/settings/routines');
  await getButton(page, 'Add a routine').waitFor();
  await captureScreen(page, 'routines-empty');
  await getButton(page, 'Back').click();

  await openNewCardEditor(page, 'Checklist');
  await getItemInput(page, 1).fill(
    'Stretch\nWater the plants\nRead 10 pages\nCall Grandma about Sunday’s lunch',
  );
  await getCheckbox(page, 'Stretch').click();
  await page.getByRole('switch', { name: 'Repeat Stretch' }).click();
  await page.getByRole('switch', { name: 'Repeat Read' }).click();
  await captureScreen(page, 'checklist-editor');

  await saveEditor(page);
  await getButton(page, /^Checklist: /).click({ position: { x: 20, y: 20 } });
  await getButton(page, 'Remove Stretch').click();
  await captureScreen(page, 'routine-removal-dialog');

  await relaunchApp(page, '/settings/routines');
  await page.getByRole('switch', { name: 'Repeat Read' }).click();
  await captureScreen(page, 'routines');

  await getButton(page, /^Stretch/).click();
  await captureScreen(page, 'routine-editor');

  await page.getByRole('textbox').fill('Stretch for ten minutes by the window. '.repeat(5));
  await saveEditor(page);
  await getButton(page, /^Stretch for ten/).waitFor();
  await captureScreen(page, 'routines-longest');
});

test('expense editor and currencies', async ({ page }) => {
  await launchApp(page);
  await openRoute(page, '/settings/currency');
  await page.getByText('Pound Sterling').waitFor();
  await captureScreen(page, 'default-currency');
  await page.getByRole('radio', { name: 'Euro, EUR' }).click();

  await openNewCardEditor(page, 'Expense');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'expense-editor-empty');

  await typeAmount(page, '12.50');
  await page.getByLabel('Expense note').fill('Lunch at the market');
  await captureScreen(page, 'expense-editor');

  await getButton(page, 'Currency: EUR').click();
  await page.getByLabel('Search currencies').fill('franc');
  await captureScreen(page, 'currency-picker');
});

test('expense editor with the largest amount', async ({ page }) => {
  await launchApp(page);
  await openNewCardEditor(page, 'Expense');
  await typeAmount(page, '999999.99');
  await page.getByLabel('Expense note').fill('Deposit for the flat by the river. '.repeat(9));
  await getButton(page, 'Save').click();
  await captureScreen(page, 'expense-editor-longest');
});

test('link editor', async ({ page }) => {
  await launchApp(page);
  await signIn(page);
  await openNewCardEditor(page, 'Link');
  await page.getByLabel('Web address').fill('ftp://example.com');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'link-editor-invalid');

  await page.getByLabel('Web address').fill('example.com/ten-short-walks');
  await page.getByText('Ten short walks').waitFor();
  await captureScreen(page, 'link-editor');
});

test('weather editor', async ({ page, context }) => {
  await launchApp(page, { deniedPermissions: ['location'] });
  await signIn(page);
  await openNewCardEditor(page, 'Weather');
  await captureScreen(page, 'weather-editor-denied');

  await page.evaluate(() => devCommands.updateSettings({ deniedPermissions: [] }));
  await context.setOffline(true);
  await getButton(page, 'Use my location').click();
  await captureScreen(page, 'weather-editor-offline');

  await context.setOffline(false);
  await getButton(page, 'Retry').click();
  await page.getByText('Simulated weather data').waitFor();
  await captureScreen(page, 'weather-editor');
});
