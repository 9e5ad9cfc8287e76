import { expect, test } from '@playwright/test';

import { openSecondDevice, signIn } from '../support/account';
import { getButton, launchApp, openTab, saveEditor } from '../support/app';
import { openBoxOnTwoDevices } from '../support/boxes';
import { createFriend, toggleSharing } from '../support/circle';
import {
  addExifPhoto,
  EXIF_PHOTO_PATH,
  inspectImage,
  pickPhotos,
  UPRIGHT_EXIF_PHOTO,
} from '../support/photos';
import { createProUser, getRealTimeOptions } from '../support/pro';

const PRO_PHOTO_LIMIT = 30;

test('a friend sees a Pro user’s photo upright and without its GPS tags', async ({ page }) => {
  const owner = await createProUser();
  const friend = await createFriend(owner, 'Mara');
  await launchApp(page, getRealTimeOptions());
  await signIn(page, owner);
  const upload = page.waitForResponse('**/media', { timeout: 60_000 });
  await addExifPhoto(page, PRO_PHOTO_LIMIT);
  await upload;
  await toggleSharing(page);
  const friendPage = await openSecondDevice(page, getRealTimeOptions());
  await signIn(friendPage, friend);

  const download = friendPage.waitForResponse(/variant=full/, { timeout: 60_000 });
  await openTab(friendPage, 'Circle');
  await getButton(friendPage, /^Alex, /).click();
  await getButton(friendPage, /^Photo: /).click();

  await expect.poll(() => inspectImage(friendPage.getByRole('dialog'))).toEqual(UPRIGHT_EXIF_PHOTO);
  expect((await (await download).body()).includes('Exif')).toBe(false);
});

test('a box member sees a photo whose card arrives before its upload', async ({ page }) => {
  const { maraDevice } = await openBoxOnTwoDevices(page);
  const earlyDownload = maraDevice.waitForResponse(/\/media\//, { timeout: 60_000 });
  await page.route('**/media', (route) => earlyDownload.then(() => route.continue()));

  await getButton(page, 'Add shared card').click();
  await getButton(page, 'Photo').click();
  await pickPhotos(page, EXIF_PHOTO_PATH, '1 of 10');
  await saveEditor(page);

  expect((await earlyDownload).status()).toBe(404);
  const card = getButton(maraDevice, /^Alex, Photo: /).locator('..');
  await expect.poll(() => inspectImage(card)).toMatchObject({ topColor: 'red' });
});
