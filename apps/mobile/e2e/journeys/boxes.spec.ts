import { expect, test, type Page } from '@playwright/test';

import {
  createUser,
  openSecondDevice,
  pullToRefresh,
  signIn,
  submitSignIn,
} from '../support/account';
import { getButton, launchApp, openRoute, relaunchApp, saveEditor } from '../support/app';
import {
  BOX_LIST_PATH,
  BOX_NAME,
  createBox,
  openBox,
  openBoxOnTwoDevices,
  removeBoxMember,
  seedBoxCards,
  selectBoxAction,
} from '../support/boxes';
import { API_URL } from '../support/environment';

async function addMood(page: Page, label: string): Promise<void> {
  await getButton(page, 'Add mood').click();
  await getButton(page, label).click();
  await saveEditor(page);
}

async function deleteCard(page: Page, name: string): Promise<void> {
  await getButton(page, name).click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('It will disappear for everyone in the box.')).toBeVisible();
  await getButton(page, 'Delete').click();
}

async function blockSocket(page: Page): Promise<void> {
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
}

/** Unlike `setOffline`, this lets the preview reload. Returns the function that unblocks the server. */
async function blockServer(page: Page): Promise<() => Promise<void>> {
  await blockSocket(page);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  return () => page.unroute(`${API_URL}/**`);
}

test('a box is created, joined by link, renamed, left and deleted', async ({ page }) => {
  await launchApp(page);
  await signIn(page);
  await openRoute(page, BOX_LIST_PATH);
  await getButton(page, 'Start a box').click();
  await page.getByLabel('Box name').fill(BOX_NAME);
  await getButton(page, 'Create box').click();
  await getButton(page, 'Invite').click();
  const code = page.getByTestId('invite-code');
  const firstCode = await code.innerText();
  await getButton(page, 'Code options').click();
  await getButton(page, 'Get a new code').click();
  await getButton(page, 'New code').click();
  await expect(code).not.toHaveText(firstCode);

  const maraDevice = await openSecondDevice(page);
  await relaunchApp(maraDevice, `/join-box?code=${await code.innerText()}`);
  await getButton(maraDevice, 'Sign in').click();
  await submitSignIn(maraDevice, await createUser('Mara'));
  await expect(maraDevice.getByText('You’ll see earlier days too')).toBeVisible();
  await expect(page.getByText('1 of 8 members')).toBeVisible();
  await getButton(maraDevice, 'Join box').click();
  await expect(getButton(page, 'Remove Mara')).toBeVisible();

  await getButton(page, 'Back').click();
  await selectBoxAction(page, 'Rename box');
  await page.getByLabel('Box name').fill('Home');
  await saveEditor(page);
  await expect(maraDevice.getByRole('heading', { name: 'Home' })).toBeVisible();

  await selectBoxAction(page, 'Leave box');
  await getButton(page, 'Leave').click();
  await expect(page.getByText('Your days, side by side')).toBeVisible();
  await expect(page.getByText('You’re no longer in Home')).toHaveCount(0);

  await expect(getButton(maraDevice, 'Invite')).toBeVisible();
  await selectBoxAction(maraDevice, 'Delete box');
  await getButton(maraDevice, 'Delete').click();
  await expect(maraDevice.getByText('Your days, side by side')).toBeVisible();
});

test('another member sees a personal card deleted, restored and created again', async ({
  page,
}) => {
  const { maraDevice } = await openBoxOnTwoDevices(page);
  const goodMood = getButton(maraDevice, 'Alex, Mood: Good');
  await addMood(page, 'Good');
  await expect(goodMood).toBeVisible();

  await deleteCard(page, 'You, Mood: Good');
  await expect(goodMood).toBeHidden();
  await getButton(page, 'Undo').click();
  await expect(goodMood).toBeVisible();

  await deleteCard(page, 'You, Mood: Good');
  await expect(goodMood).toBeHidden();
  await addMood(page, 'Low');
  await expect(getButton(maraDevice, 'Alex, Mood: Low')).toBeVisible();
});

test('a box card appears on its author’s second device without a refresh', async ({ page }) => {
  const user = await createUser();
  const box = await createBox(user);
  await launchApp(page);
  const secondDevice = await openSecondDevice(page);
  for (const device of [secondDevice, page]) {
    await signIn(device, user);
    await openBox(device, box);
  }

  await addMood(page, 'Great');

  await expect(getButton(secondDevice, 'You, Mood: Great')).toBeVisible();
});

test('a member who is removed while offline is told so and keeps the unsent note', async ({
  page,
}) => {
  const [alex, mara] = await Promise.all([createUser('Alex'), createUser('Mara')]);
  const box = await createBox(mara, [alex]);
  await seedBoxCards(box, mara, [{ type: 'bedtime', payload: { time: '23:20' } }]);
  await launchApp(page);
  await signIn(page, alex);
  await openBox(page, box);
  await expect(getButton(page, 'Mara, Bedtime: 23:20')).toBeVisible();

  const unblockServer = await blockServer(page);
  await relaunchApp(page, BOX_LIST_PATH);
  await getButton(page, /^Flat 4B/).click();
  await getButton(page, 'Add shared card').click();
  await getButton(page, 'Note').click();
  await page.getByLabel('Note text').fill('Bins tonight!');
  await saveEditor(page);
  await expect(getButton(page, 'You, Note: Bins tonight!')).toBeVisible();
  await expect(getButton(page, 'Mara, Bedtime: 23:20')).toBeVisible();

  await removeBoxMember(mara, box, alex);
  await unblockServer();
  await page.context().setOffline(true);
  await page.context().setOffline(false);

  await expect(page.getByRole('heading', { name: 'You’re no longer in Flat 4B' })).toBeVisible();
  await getButton(page, 'Review').click();
  await expect(page.getByText('Bins tonight!')).toBeVisible();
});

test('pull-to-refresh loads a card that no socket delivered', async ({ page }) => {
  const [alex, mara] = await Promise.all([createUser('Alex'), createUser('Mara')]);
  const box = await createBox(mara, [alex]);
  await seedBoxCards(box, mara, [{ type: 'mood', payload: { level: 4, tag: null } }]);
  await blockSocket(page);
  await launchApp(page);
  await signIn(page, alex);
  await openBox(page, box);
  await expect(getButton(page, 'Mara, Mood: Good')).toBeVisible();
  await seedBoxCards(box, mara, [{ type: 'bedtime', payload: { time: '23:20' } }]);

  await pullToRefresh(page);

  await expect(getButton(page, 'Mara, Bedtime: 23:20')).toBeVisible();
});
