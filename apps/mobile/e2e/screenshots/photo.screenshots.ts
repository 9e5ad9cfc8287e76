import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { signIn } from '../support/account';
import {
  getButton,
  launchApp,
  openNewCardEditor,
  seedCards,
  waitUntilSheetOpens,
} from '../support/app';
import { getPicturePaths, pickPhotos, UNREADABLE_FILE } from '../support/photos';
import { seedPhotoCard } from '../support/sample-journal';
import { captureScreen, test } from '../support/screenshots';

test('photo cards', async ({ page }) => {
  await launchApp(page);
  await seedPhotoCard(page, { size: 'square', pictures: ['lake', 'forest', 'meadow'] });
  await seedPhotoCard(page, { size: 'wide', pictures: ['coast', 'city'] });
  await seedPhotoCard(page, { size: 'small', pictures: ['coffee'] });
  await seedCards(page, [
    { size: 'small', content: { type: 'photo', payload: { mediaIds: [randomUUID()] } } },
  ]);
  await seedPhotoCard(page, { size: 'full', pictures: ['sunrise', 'plant'] });
  await captureScreen(page, 'photo-sizes');

  await page.route('**/media', (route) => route.abort());
  await signIn(page);
  await expect(page.getByText('3 waiting')).toBeVisible();
  await captureScreen(page, 'photo-sizes-waiting');

  await page.evaluate(
    (path) => devCommands.openRoute(path),
    `/photo-viewer?mediaIds=${randomUUID()}&initialIndex=0`,
  );
  await expect(page.getByText('Not here yet')).toBeVisible();
  await captureScreen(page, 'photo-viewer-unavailable');
});

test('photo editor, crop and viewer', async ({ page }) => {
  await launchApp(page);
  await openNewCardEditor(page, 'Photo');
  await captureScreen(page, 'photo-editor-empty');

  await getButton(page, 'Camera').click();
  await captureScreen(page, 'photo-camera');
  await getButton(page, 'Close').click();

  await pickPhotos(page, getPicturePaths('forest', 'coast', 'lake'), '3 of 10');
  await captureScreen(page, 'photo-editor');

  await getButton(page, 'Crop').click();
  await page.getByRole('radio', { name: '16:9' }).click();
  await captureScreen(page, 'photo-crop');
  await getButton(page, 'Close').click();

  await pickPhotos(page, UNREADABLE_FILE, '3 of 10');
  await captureScreen(page, 'photo-editor-unreadable');

  await getButton(page, 'View full screen').click();
  await captureScreen(page, 'photo-viewer');
});

test('photo permissions', async ({ page }) => {
  await launchApp(page, { deniedPermissions: ['photos', 'camera'] });
  await openNewCardEditor(page, 'Photo');
  await getButton(page, 'Library').click();
  await captureScreen(page, 'photo-library-denied');

  await getButton(page, 'Camera').click();
  await captureScreen(page, 'photo-camera-denied');
});

test('photo card above the free limit', async ({ page }) => {
  const pictures = ['sunrise', 'city', 'meadow', 'coffee'] as const;
  await launchApp(page);
  await seedPhotoCard(page, { pictures: [...pictures, ...pictures, ...pictures] });
  await getButton(page, 'Photo: 12 photos').click();
  await waitUntilSheetOpens(page);
  await captureScreen(page, 'photo-editor-over-limit');

  await getButton(page, 'Library').click();
  await captureScreen(page, 'photo-upgrade-prompt');
});
