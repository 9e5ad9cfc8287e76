import { expect, test } from '@playwright/test';

import { getButton, launchApp, openNewCardEditor, saveEditor } from '../support/app';
import { EXIF_PHOTO_PATH, pickPhotos } from '../support/photos';

test('a free user who adds an 11th photo sees the upgrade prompt, and the card keeps 10', async ({
  page,
}) => {
  await launchApp(page);
  await openNewCardEditor(page, 'Photo');
  await pickPhotos(page, Array<string>(10).fill(EXIF_PHOTO_PATH), '10 of 10');

  await getButton(page, 'Library').click();

  await expect(page.getByRole('alertdialog')).toContainText('More photos with Pro');
  await getButton(page, 'Not now').click();
  await saveEditor(page);
  await expect(getButton(page, 'Photo: 10 photos')).toBeVisible();
});
