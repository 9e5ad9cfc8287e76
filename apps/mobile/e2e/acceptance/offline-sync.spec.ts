import { expect, test } from '@playwright/test';

import { expectSyncStates, openSecondDevice, pullToRefresh, signIn } from '../support/account';
import { getButton, launchApp, openNewCardEditor, saveEditor } from '../support/app';

test('a mood added offline is synced after reconnecting and appears on a second device', async ({
  page,
  context,
}) => {
  await launchApp(page);
  const user = await signIn(page);
  const secondDevice = await openSecondDevice(page);
  await signIn(secondDevice, user);

  await context.setOffline(true);
  await openNewCardEditor(page, 'Mood');
  await getButton(page, 'Great').click();
  await saveEditor(page);
  await expectSyncStates(page, ['pending']);
  await expect(page.getByText('Offline · 1 change waiting').last()).toBeVisible();

  await context.setOffline(false);
  await pullToRefresh(page);

  await expectSyncStates(page, ['synced']);
  await expect(getButton(secondDevice, 'Mood: Great')).toBeVisible();
});
