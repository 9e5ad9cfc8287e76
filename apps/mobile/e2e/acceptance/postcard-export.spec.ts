import { colorsByScheme } from '@dayleaf/tokens';
import { expect, test } from '@playwright/test';
import { PNG } from 'pngjs';

import { getButton, launchApp, seedCards } from '../support/app';
import {
  calculatePixelShare,
  createColorMatcher,
  exportPostcard,
  isBlue,
} from '../support/postcard';
import { seedPhotoCard } from '../support/sample-journal';

const isExpenseColor = createColorMatcher(colorsByScheme.light.cardExpense);

test('a postcard is a 1080×1350 PNG that includes an expense only on request', async ({ page }) => {
  await launchApp(page);
  await seedPhotoCard(page, { pictures: ['coast'] });
  await seedCards(page, [
    {
      content: {
        type: 'expense',
        payload: { amount: '12.50', currency: 'EUR', category: 'food', note: 'Lunch' },
      },
    },
  ]);
  const expenseSwitch = page.getByRole('switch', { name: 'Include expenses' });
  async function openPostcard(): Promise<void> {
    await getButton(page, 'More').click();
    await getButton(page, 'Export postcard').click();
  }

  await openPostcard();
  const defaultImage = PNG.sync.read(await exportPostcard(page));

  expect([defaultImage.width, defaultImage.height]).toEqual([1080, 1350]);
  expect(calculatePixelShare(defaultImage, isBlue)).toBeGreaterThan(0.1);
  expect(calculatePixelShare(defaultImage, isExpenseColor)).toBeLessThan(0.001);

  await expenseSwitch.click();
  const imageWithExpense = PNG.sync.read(await exportPostcard(page, 'Save to Photos'));

  expect(calculatePixelShare(imageWithExpense, isBlue)).toBeGreaterThan(0.05);
  expect(calculatePixelShare(imageWithExpense, isExpenseColor)).toBeGreaterThan(0.1);

  await getButton(page, 'Close').click();
  await openPostcard();

  await expect(expenseSwitch).not.toBeChecked();
});
