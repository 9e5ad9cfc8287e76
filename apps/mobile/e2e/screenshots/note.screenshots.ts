import { getButton, launchApp, saveEditor } from '../support/app';
import { captureScreen, test } from '../support/screenshots';

test('card picker and note editor', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Add card').click();
  await captureScreen(page, 'card-picker');

  await getButton(page.getByRole('dialog'), 'Note').click();
  await page.getByLabel('Note text').fill('A very long thought. '.repeat(25));
  await getButton(page, 'Save').click();
  await captureScreen(page, 'note-editor-too-long');

  await page
    .getByLabel('Note text')
    .fill('Coffee on the balcony before anyone else was up. First frost on the rail.');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'editor-unsaved-dialog');

  await getButton(page, 'Keep editing').click();
  await saveEditor(page);
  await getButton(page, /^Note: /).click();
  await captureScreen(page, 'note-editor');

  await getButton(page, 'Delete').click();
  await captureScreen(page, 'editor-delete-dialog');

  await getButton(page.getByRole('alertdialog'), 'Delete').click();
  await getButton(page, /^Note: /).waitFor({ state: 'detached' });
  await captureScreen(page, 'card-deleted-toast');
});
