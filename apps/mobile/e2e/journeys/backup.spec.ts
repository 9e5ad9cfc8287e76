import { expect, test, type Page } from '@playwright/test';

import {
  expectSyncStates,
  openSecondDevice,
  pullToRefresh,
  revokeDeviceSession,
  signIn,
  submitSignIn,
} from '../support/account';
import { addNote, getButton, launchApp, openRoute, saveEditor, seedCards } from '../support/app';
import { buildNote, getNote } from '../support/board';

async function editNoteOffline(page: Page, oldText: string, newText: string): Promise<void> {
  await getNote(page, oldText).click();
  await page.context().setOffline(true);
  await page.getByLabel('Note text').fill(newText);
  await saveEditor(page);
}

test('a note edited on two offline devices keeps both versions', async ({ page }) => {
  await launchApp(page);
  await seedCards(page, [buildNote('Lunch')]);
  const user = await signIn(page);
  const secondDevice = await openSecondDevice(page);
  await signIn(secondDevice, user);
  await editNoteOffline(secondDevice, 'Lunch', 'Lunch by the river');
  await editNoteOffline(page, 'Lunch', 'Lunch with Mara');

  await page.context().setOffline(false);
  await secondDevice.context().setOffline(false);
  await getButton(page, /two versions$/).click();
  await getButton(page, 'Keep both').click();

  await expect(getNote(secondDevice, 'Lunch with Mara')).toBeVisible();
  await expect(getNote(secondDevice, 'Lunch by the river')).toBeVisible();
});

test('pull-to-refresh finds an expired session, and signing in again sends what waited', async ({
  page,
}) => {
  await launchApp(page);
  const user = await signIn(page);
  await revokeDeviceSession(page);

  await pullToRefresh(page);
  await expect(page.getByText('Backup is paused.')).toBeVisible();
  await addNote(page, 'Written meanwhile');
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, user);

  await expectSyncStates(page, ['synced']);
});

test('a journal that was cleared at sign-out returns at the next sign-in', async ({ page }) => {
  await launchApp(page);
  await seedCards(page, [buildNote('First frost')]);
  const user = await signIn(page);
  await expectSyncStates(page, ['synced']);

  await openRoute(page, '/settings');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Clear it from this phone').click();
  await getButton(page, 'Clear').click();
  await expect(page.getByRole('heading', { name: 'Add your first card' })).toBeVisible();
  await signIn(page, user);

  await expect(getNote(page, 'First frost')).toBeVisible();
});

test('deleting the account empties the device and ends its other sessions', async ({ page }) => {
  await launchApp(page);
  await seedCards(page, [buildNote('First frost')]);
  const user = await signIn(page);

  await openRoute(page, '/settings');
  await getButton(page, 'Delete account and data').click();
  await getButton(page, 'Delete everything').click();

  await expect(page.getByRole('heading', { name: 'Add your first card' })).toBeVisible();
  const profileRequest = user.api.request((http) => http.GET('/profile'));
  await expect(profileRequest).rejects.toMatchObject({ kind: 'unauthorized' });
});
