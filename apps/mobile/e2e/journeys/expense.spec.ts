import { expect, test } from '@playwright/test';

import { getButton, launchApp, openNewCardEditor, relaunchApp } from '../support/app';
import { typeAmount } from '../support/cards';

test.use({ locale: 'de-DE' });

test('an expense in the default currency takes three taps', async ({ page }) => {
  await launchApp(page);
  await relaunchApp(page, '/settings/currency');
  await page.getByRole('radio', { name: 'Euro, EUR' }).click();

  await getButton(page, 'Add card').tap();
  await getButton(page, 'Expense').tap();
  await expect(getButton(page, 'Decimal point')).toHaveText(',');
  await typeAmount(page, '4.70');
  await getButton(page, 'Save').tap();

  await expect(getButton(page, /^Expense: 4,70\s€/)).toBeVisible();
  expect(await page.evaluate(() => devCommands.listCards())).toMatchObject([
    { payload: { amount: '4.70', currency: 'EUR' } },
  ]);
});

test('the keypad has no separator for a currency without decimals', async ({ page }) => {
  await launchApp(page);
  await openNewCardEditor(page, 'Expense');

  await getButton(page, /^Currency: /).click();
  await page.getByLabel('Search currencies').fill('japan');
  await page.getByRole('radio', { name: 'Yen, JPY' }).click();
  await typeAmount(page, '680');

  await expect(getButton(page, /^Amount: 680\s¥/)).toBeVisible();
  await expect(getButton(page, 'Decimal point')).toHaveCount(0);
});
