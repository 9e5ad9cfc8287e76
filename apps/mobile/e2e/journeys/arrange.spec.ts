import { expect, test } from '@playwright/test';

import { addNote, getButton, launchApp, relaunchApp, seedCards } from '../support/app';
import {
  buildNote,
  CELL_PITCH,
  findStoredNote,
  getHeading,
  getNote,
  longPressCard,
  waitUntilStationary,
} from '../support/board';
import { buildChecklist, getCheckbox } from '../support/cards';
import { getBounds, swipeFrom } from '../support/touch';

const TALL_BOARD = Array.from({ length: 8 }, (_, index) =>
  buildNote(`Card ${index}`, { size: 'full' }),
);

test.beforeEach(({ page }) => launchApp(page));

test('one gesture starts arrange mode and moves a card, which survives a relaunch', async ({
  page,
}) => {
  await seedCards(page, [buildNote('First'), buildNote('Second')]);
  const targetBounds = await getBounds(getNote(page, 'Second'));

  const touch = await longPressCard(page, getNote(page, 'First'));
  await touch.moveBy({ x: 2 * CELL_PITCH });
  await expect
    .poll(() => getBounds(getNote(page, 'Second')))
    .toEqual({ ...targetBounds, y: targetBounds.y + CELL_PITCH });
  await touch.release();
  await expect.poll(() => findStoredNote(page, 'First')).toMatchObject({ x: 2, y: 0 });
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await relaunchApp(page);

  await expect.poll(() => getBounds(getNote(page, 'First'))).toEqual(targetBounds);
});

test('the corner handle resizes the selected card', async ({ page }) => {
  await seedCards(page, [buildNote('First', { size: 'small' }), buildNote('Second')]);
  await (await longPressCard(page, getNote(page, 'First'))).release();
  await waitUntilStationary(getNote(page, 'First'));
  const { x, y, width, height } = await getBounds(getNote(page, 'First'));

  await swipeFrom(page, { x: x + width, y: y + height }, { x: CELL_PITCH, y: CELL_PITCH });

  await expect.poll(() => findStoredNote(page, 'First')).toMatchObject({ w: 2, h: 2 });
});

test('one tap checks a checklist item, and a long press on it does not', async ({ page }) => {
  await seedCards(page, [{ size: 'square', content: buildChecklist(['Stretch']) }]);
  const checkbox = getCheckbox(page, 'Stretch');

  await checkbox.tap();
  await expect(checkbox).toBeChecked();
  await (await longPressCard(page, checkbox)).release();
  await getButton(page, 'Done').click();

  await expect(checkbox).toBeChecked();
});

test('a vertical swipe over the cards scrolls the board', async ({ page }) => {
  await seedCards(page, TALL_BOARD);
  await expect(getNote(page, 'Card 0')).toBeInViewport();

  await swipeFrom(page, { x: 200, y: 650 }, { y: -400 });

  await expect(getNote(page, 'Card 0')).not.toBeInViewport();
  await expect(getHeading(page, 'Today')).toBeVisible();
});

test('a card held at the bottom edge scrolls the board to its end', async ({ page }) => {
  await seedCards(page, TALL_BOARD);

  const touch = await longPressCard(page, getNote(page, 'Card 0'));
  await touch.moveBy({ y: 510 });
  await expect(getNote(page, 'Card 7')).toBeInViewport({ ratio: 1 });
  await expect(getNote(page, 'Card 4')).not.toBeInViewport();
  await touch.release();

  await expect.poll(() => findStoredNote(page, 'Card 0')).toMatchObject({ y: 14 });
});

test('a new card scrolls into view', async ({ page }) => {
  await seedCards(page, TALL_BOARD);

  await addNote(page, 'Latest');

  await expect(getNote(page, 'Latest')).toBeInViewport({ ratio: 1 });
});
