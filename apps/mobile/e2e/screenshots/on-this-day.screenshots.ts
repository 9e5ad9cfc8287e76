import { getButton, launchApp, relaunchApp, seedCards } from '../support/app';
import { buildNote } from '../support/board';
import { seedPhotoCard } from '../support/sample-journal';
import { captureScreen, test } from '../support/screenshots';

test('on this day', async ({ page }) => {
  await launchApp(page);
  await seedPhotoCard(page, { date: '2026-01-08', pictures: ['sunrise'] });
  await seedCards(page, [
    buildNote('Herons on the river again'),
    buildNote('Made it to the top for sunrise', { date: '2026-01-08' }),
    buildNote('First night in the new flat, with boxes for chairs', { date: '2022-01-08' }),
  ]);
  await getButton(page, 'Show 1 more memory').waitFor();
  await captureScreen(page, 'on-this-day');

  await getButton(page, 'Show 1 more memory').click();
  await getButton(page, 'Options for 8 January 2022').click();
  await captureScreen(page, 'on-this-day-menu');

  await page.getByText('Hide this day').click();
  await captureScreen(page, 'on-this-day-hidden');

  await relaunchApp(page, '/settings');
  await getButton(page, 'Unhide 1 day').scrollIntoViewIfNeeded();
  await captureScreen(page, 'on-this-day-settings');
});
