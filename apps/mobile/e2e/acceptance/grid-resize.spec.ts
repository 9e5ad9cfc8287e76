import { expect, test } from '@playwright/test';

import { getButton, launchApp, seedCards } from '../support/app';
import {
  buildNote,
  CELL_PITCH,
  findStoredNote,
  getNote,
  longPressCard,
  waitUntilStationary,
} from '../support/board';
import { getBounds, getCenter, swipeFrom } from '../support/touch';

test('a card resized to 2×2 and dropped over another pushes it down', async ({ page }) => {
  await launchApp(page);
  await seedCards(
    page,
    ['Moved', 'Adjacent', 'Displaced'].map((text) => buildNote(text, { size: 'small' })),
  );
  const movedCard = getNote(page, 'Moved');
  const displacedCard = getNote(page, 'Displaced');

  await (await longPressCard(page, movedCard)).release();
  await page.getByRole('radio', { name: 'Square' }).click();
  await expect(page.getByRole('radio', { name: 'Square' })).toBeChecked();
  await swipeFrom(page, await getCenter(movedCard), { x: 2 * CELL_PITCH });
  await getButton(page, 'Done').click();

  await expect.poll(() => findStoredNote(page, 'Moved')).toMatchObject({ x: 2, y: 0, w: 2, h: 2 });
  expect(await findStoredNote(page, 'Displaced')).toMatchObject({ x: 2, y: 2 });
  await waitUntilStationary(displacedCard);
  const movedBounds = await getBounds(movedCard);
  expect((await getBounds(displacedCard)).y).toBeGreaterThan(movedBounds.y + movedBounds.height);
});
