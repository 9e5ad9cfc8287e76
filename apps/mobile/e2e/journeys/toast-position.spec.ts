import { expect, test, type Locator, type Page } from '@playwright/test';

import { getButton, launchApp, openNewCardEditor, openRoute } from '../support/app';
import { getCenter } from '../support/touch';

const TOAST_GAP = 8;
/** A tolerance of 5 points, because the toast follows its offset on a spring. */
const GAP_PRECISION = -1;

/** The distance from the toast's bottom edge to `y`. */
async function measureGap(page: Page, y = NaN): Promise<number> {
  const bounds = await page.getByRole('status').boundingBox();
  return bounds ? Math.round(y - bounds.y - bounds.height) : NaN;
}

async function expectToastAbove(page: Page, locator: Locator): Promise<void> {
  await expect
    .poll(async () => measureGap(page, (await locator.boundingBox())?.y))
    .toBeCloseTo(TOAST_GAP, GAP_PRECISION);
}

for (const path of ['/', '/day/2027-01-07']) {
  test(`a toast appears above the add button at ${path}`, async ({ page }) => {
    await launchApp(page);
    await openRoute(page, path);

    await getButton(page, 'More').click();
    await getButton(page, 'Arrange').click();

    await expectToastAbove(page, getButton(page, 'Add card'));
  });
}

test('a toast appears above an open sheet', async ({ page }) => {
  await launchApp(page);
  await openNewCardEditor(page, 'Link');

  await getButton(page, 'Paste').click();

  await expectToastAbove(page, page.getByRole('dialog'));
});

test('a toast stays in the window when a sheet fills it', async ({ page }) => {
  await launchApp(page);
  await openNewCardEditor(page, 'Link');
  await page.setViewportSize({ width: 390, height: 260 });

  await getButton(page, 'Paste').click();

  await expect(page.getByRole('status')).toBeInViewport({ ratio: 1 });
});

test('a toast appears at the bottom edge of a screen without fixed controls', async ({ page }) => {
  await launchApp(page);
  await openRoute(page, '/settings/reminder');
  await page.evaluate(() => devCommands.runStatement('PRAGMA query_only = ON'));

  await page.getByRole('switch').click();

  await expect
    .poll(() => measureGap(page, page.viewportSize()?.height))
    .toBeCloseTo(2 * TOAST_GAP, GAP_PRECISION);
});

test('a toast leaves the rest of the screen usable', async ({ page }) => {
  await launchApp(page);
  await openRoute(page, '/settings/reminder');
  await page.evaluate(() => devCommands.runStatement('PRAGMA query_only = ON'));
  await page.getByRole('switch').click();
  await page.getByRole('status').waitFor();

  // A locator's click would wait until a toast that intercepts it has expired.
  const { x, y } = await getCenter(getButton(page, 'Back'));
  await page.mouse.click(x, y);

  await expect(page.getByRole('switch')).toBeHidden();
});
