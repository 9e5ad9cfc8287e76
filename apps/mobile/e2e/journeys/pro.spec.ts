import { expect, test } from '@playwright/test';

import { createUser, submitSignIn } from '../support/account';
import { getButton, launchApp, openNewCardEditor, relaunchApp, saveEditor } from '../support/app';
import { API_URL } from '../support/environment';
import { EXIF_PHOTO_PATH, pickPhotos } from '../support/photos';
import { getRealTimeOptions, SUBSCRIBE_LABEL } from '../support/pro';

test('a signed-out user buys Pro at the photo limit, continues the card and keeps Pro offline', async ({
  page,
}) => {
  const user = await createUser();
  await launchApp(page, getRealTimeOptions());
  await openNewCardEditor(page, 'Photo');
  await pickPhotos(page, Array<string>(10).fill(EXIF_PHOTO_PATH), '10 of 10');
  await getButton(page, 'Library').click();
  await getButton(page, 'See Pro').click();

  await getButton(page, 'Sign in to get Pro').click();
  await submitSignIn(page, user);
  await getButton(page, SUBSCRIBE_LABEL).click();

  await pickPhotos(page, EXIF_PHOTO_PATH, '11 of 30');
  await saveEditor(page);
  await expect(getButton(page, /^Photo: 11 photos/)).toBeVisible();
  expect(await user.api.request((http) => http.GET('/profile'))).toMatchObject({ isPro: true });

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await relaunchApp(page, '/settings');
  await expect(getButton(page, 'Manage Pro')).toBeVisible();
});
