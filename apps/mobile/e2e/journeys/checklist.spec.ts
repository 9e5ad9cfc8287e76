import { expect, test } from '@playwright/test';

import { getButton, launchApp, saveEditor, seedCards, waitUntilSheetOpens } from '../support/app';
import { buildChecklist, getItemInput } from '../support/cards';
import { getCenter, startTouch } from '../support/touch';

const KEYBOARD_HEIGHT = 280;

function buildTexts(length: number): string[] {
  return Array.from({ length }, (_, index) => `Task ${index + 1}`);
}

test('a new item takes the focus without a page error', async ({ page }) => {
  await launchApp(page);
  await seedCards(page, [{ content: buildChecklist(['Milk']), size: 'square' }]);
  await getButton(page, /^Checklist: /).click();

  await getButton(page, 'Add an item').click();

  await expect(getItemInput(page, 2)).toBeFocused();
  expect(await page.pageErrors()).toEqual([]);
});

test('dragging a handle reorders the items', async ({ page }) => {
  await launchApp(page);
  await seedCards(page, [{ content: buildChecklist(['Milk', 'Eggs', 'Rice']), size: 'square' }]);
  await getButton(page, /^Checklist: /).click();
  await waitUntilSheetOpens(page);

  await page.getByLabel('Reorder Milk').dragTo(page.getByLabel('Reorder Rice'), { steps: 12 });
  await expect(getItemInput(page, 3)).toHaveValue('Milk');
  await saveEditor(page);

  await expect(getButton(page, 'Checklist: 0 of 3 done, Eggs, Rice, Milk')).toBeVisible();
});

test('an item held at the bottom edge scrolls to the end of a long list', async ({ page }) => {
  await launchApp(page);
  await seedCards(page, [{ content: buildChecklist(buildTexts(25)) }]);
  await getButton(page, /^Checklist: /).click();
  const handle = page.getByLabel('Reorder Task 1', { exact: true });
  await waitUntilSheetOpens(page);

  const touch = await startTouch(page, await getCenter(handle));
  // The distance up to the activation of the gesture does not count toward its translation.
  await touch.moveBy({ y: 30 });
  await touch.moveBy({ y: 680 });
  await expect(getItemInput(page, 25)).toBeInViewport({ ratio: 1 });
  await touch.release();

  await expect(getItemInput(page, 25)).toHaveValue('Task 1');
});

test('the 12th item and Save stay visible above the keyboard', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await launchApp(page);
  await seedCards(page, [{ content: buildChecklist(buildTexts(14)) }]);
  await getButton(page, /^Checklist: /).click();
  await getItemInput(page, 12).click();

  // A browser has no on-screen keyboard; a shorter window shrinks the sheet by the same height.
  await page.setViewportSize({ width: 360, height: 640 - KEYBOARD_HEIGHT });

  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
  await expect(getItemInput(page, 12)).toBeInViewport({ ratio: 0.9 });
});
