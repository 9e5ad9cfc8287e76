import { expect, test } from '@playwright/test';

import { openSecondDevice, signIn } from '../support/account';
import {
  getButton,
  launchApp,
  relaunchApp,
  saveEditor,
  TODAY,
  waitUntilSheetOpens,
} from '../support/app';
import { API_URL } from '../support/environment';
import {
  addExifPhoto,
  getPhotoCard,
  inspectImage,
  listMediaIds,
  UPRIGHT_EXIF_PHOTO,
} from '../support/photos';
import { seedPhotoCard } from '../support/sample-journal';
import { getCenter, startTouch, swipeFrom } from '../support/touch';

const LONG_PRESS_MS = 500;

test('a signed-out user picks, rotates and crops a photo without any request', async ({ page }) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await launchApp(page);
  await addExifPhoto(page);
  await relaunchApp(page, `/postcard?date=${TODAY}`);
  await expect.poll(() => inspectImage(getPhotoCard(page))).toEqual(UPRIGHT_EXIF_PHOTO);
  await relaunchApp(page);
  await expect.poll(() => inspectImage(getPhotoCard(page))).toEqual(UPRIGHT_EXIF_PHOTO);

  await getButton(page, 'Photo: 1 photo').click();
  await getButton(page, 'Crop').click();
  await getButton(page, 'Rotate').click();
  await getButton(page, 'Rotate').click();
  await page.getByRole('radio', { name: 'Square' }).click();
  await getButton(page, 'Done').click();
  await saveEditor(page);

  await expect
    .poll(() => inspectImage(getPhotoCard(page)))
    .toEqual({ width: 300, height: 300, topColor: 'blue', bottomColor: 'red' });
  expect(requestUrls.filter((url) => url.startsWith(API_URL))).toEqual([]);
});

test('a user takes a photo, drags it to the front and swipes through the viewer', async ({
  page,
}) => {
  await launchApp(page);
  const [seededId] = await seedPhotoCard(page);
  await getButton(page, 'Photo: 1 photo').click();
  await getButton(page, 'Camera').click();
  await getButton(page, 'Take photo').click();

  await expect(page.getByText('2 of 10')).toBeVisible();
  const touch = await startTouch(
    page,
    await getCenter(page.getByRole('radio', { name: 'Photo 2' })),
  );
  await page.clock.runFor(LONG_PRESS_MS);
  await touch.moveBy({ x: -80 });
  await touch.release();
  await expect(page.getByRole('radio', { name: 'Photo 1' })).toBeChecked();

  await getButton(page, 'View full screen').click();
  await expect(
    page.getByRole('dialog', { name: 'Photo 1 of 2' }).locator('img').first(),
  ).toBeVisible();
  await swipeFrom(page, { x: 350, y: 400 }, { x: -300 });
  await getButton(page.getByRole('dialog', { name: 'Photo 2 of 2' }), 'Close').click();

  await saveEditor(page);
  expect(await listMediaIds(page)).toEqual([expect.any(String), seededId]);
});

test('a thumbnail held at the edge scrolls to the end of the strip', async ({ page }) => {
  await launchApp(page);
  await seedPhotoCard(page, {
    pictures: ['city', 'coast', 'coffee', 'forest', 'lake', 'meadow', 'plant', 'sunrise'],
  });
  await getButton(page, 'Photo: 8 photos').click();
  const firstThumbnail = page.getByRole('radio', { name: 'Photo 1' });
  const lastThumbnail = page.getByRole('radio', { name: 'Photo 8' });
  await waitUntilSheetOpens(page);

  const touch = await startTouch(page, await getCenter(firstThumbnail));
  await page.clock.runFor(LONG_PRESS_MS);
  await touch.moveBy({ x: 320 });
  await expect(lastThumbnail).toBeInViewport({ ratio: 0.9 });
  await touch.release();

  await expect(lastThumbnail).toBeChecked();
});

test('a second device shows a placeholder, then the photo once an interrupted upload resumes', async ({
  page,
}) => {
  await launchApp(page);
  const user = await signIn(page);
  // The first upload gets no response, so the relaunch interrupts it.
  await page.route('**/media', () => undefined);
  await page.context().setOffline(true);
  await addExifPhoto(page);
  await expect(page.getByText('1 waiting')).toBeVisible();
  const interruptedUpload = page.waitForRequest('**/media');
  await page.context().setOffline(false);
  await interruptedUpload;

  const secondPage = await openSecondDevice(page);
  await signIn(secondPage, user);
  await expect(secondPage.getByTestId('photo-placeholder')).toBeVisible();

  await page.route('**/media', (route) => route.continue());
  const upload = page.waitForResponse('**/media');
  await relaunchApp(page);
  await upload;
  await expect(getPhotoCard(page)).not.toContainText('waiting');

  await secondPage.clock.fastForward('01:00');
  await expect.poll(() => inspectImage(getPhotoCard(secondPage))).toEqual(UPRIGHT_EXIF_PHOTO);

  await secondPage.route(`${API_URL}/**`, (route) => route.abort());
  await relaunchApp(secondPage);
  await expect.poll(() => inspectImage(getPhotoCard(secondPage))).toEqual(UPRIGHT_EXIF_PHOTO);
});
