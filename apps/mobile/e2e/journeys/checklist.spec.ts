import { expect, test } from '@playwright/test';

import { getButton, launchApp, saveEditor, seedCards } from '../support/app';
import { buildChecklist, getItemInput } from '../support/cards';

const KEYBOARD_HEIGHT = 280;

test('dragging a handle reorders the items', async ({ page }) => {
  await launchApp(page);
  await seedCards(page, [{ content: buildChecklist(['Milk', 'Eggs', 'Rice']), size: 'square' }]);
  await getButton(page, /^Checklist: /).click();

  await page.getByLabel('Reorder Milk').dragTo(page.getByLabel('Reorder Rice'), { steps: 12 });
  await expect(getItemInput(page, 3)).toHaveValue('Milk');
  await saveEditor(page);

  await expect(getButton(page, 'Checklist: 0 of 3 done, Eggs, Rice, Milk')).toBeVisible();
});

test('the 12th item and Save stay visible above the keyboard', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await launchApp(page);
  const texts = Array.from({ length: 14 }, (_, index) => `Task ${index + 1}`);
  await seedCards(page, [{ content: buildChecklist(texts) }]);
  await getButton(page, /^Checklist: /).click();
  await getItemInput(page, 12).click();

  // A browser has no on-screen keyboard; a shorter window shrinks the sheet by the same height.
  await page.setViewportSize({ width: 360, height: 640 - KEYBOARD_HEIGHT });

  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
  await expect(getItemInput(page, 12)).toBeInViewport({ ratio: 0.9 });
});
