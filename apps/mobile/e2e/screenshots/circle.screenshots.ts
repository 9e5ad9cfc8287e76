import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createUser, expectSyncStates, openSecondDevice, signIn } from '../support/account';
import {
  getButton,
  getRadio,
  launchApp,
  openRoute,
  openTab,
  seedCards,
  TODAY,
} from '../support/app';
import { buildNote, getHeading } from '../support/board';
import { buildChecklist, buildWeather, getCheckbox } from '../support/cards';
import {
  createFriend,
  createInviteCode,
  openCircleSegment,
  respondToDay,
  sendComment,
  shareDays,
  toggleSharing,
} from '../support/circle';
import { API_URL } from '../support/environment';
import { seedPhotoCard } from '../support/sample-journal';
import { captureScreen, test } from '../support/screenshots';

const YESTERDAY = '2027-01-07';
const LONGEST_NAME = 'Wilhelmina Montgomery-Wolfeschlegelstein';
const LONG_TEXT = 'We walked the long way round and talked about nothing in particular. '.repeat(4);
const LINK = {
  url: 'https://example.com/walks',
  title: 'Ten short walks along the river',
  imageUrl: null,
};

async function seedDay(page: Page): Promise<void> {
  await seedPhotoCard(page, { pictures: ['lake', 'forest', 'coast'] });
  await seedCards(page, [
    { content: { type: 'mood', payload: { level: 5, tag: '🌿' } } },
    buildNote('The ducks have new supervisors.'),
    { content: buildWeather({ place: 'Porto', tempC: 9, code: 2 }) },
    { content: { type: 'link', payload: LINK } },
  ]);
}

async function captureAfterPress(
  page: Page,
  buttonName: string | RegExp,
  name: string,
): Promise<void> {
  await getButton(page, buttonName).click();
  await captureScreen(page, name);
}

async function closeSheet(page: Page): Promise<void> {
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('signed out, loading, failed, offline and empty', async ({ page, context }) => {
  await launchApp(page);
  await captureAfterPress(page, 'Share day', 'share-day-signed-out');
  await getButton(page, 'Postcard').click();
  await expect(page).toHaveURL(/postcard/);
  await getButton(page, /^(Back|Close)$/).click();
  await openTab(page, 'Circle');
  await captureScreen(page, 'circle-signed-out');
  await openRoute(page, '/invite?code=K7PM4XQD');
  await captureScreen(page, 'invite-signed-out');
  await closeSheet(page);

  const failure = Promise.withResolvers<void>();
  await page.route('**/circle/feed*', (route) => failure.promise.then(() => route.abort()));
  await signIn(page);
  await captureScreen(page, 'feed-loading');
  failure.resolve();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'feed-error');
  await context.setOffline(true);
  await captureScreen(page, 'feed-offline');
  await page.unrouteAll();
  await context.setOffline(false);
  await expect(getHeading(page, 'No shared days yet')).toBeVisible();
  await captureScreen(page, 'feed-empty');

  await openTab(page, 'Today');
  await captureAfterPress(page, 'Share day', 'share-day-no-friends');
  await getButton(page, 'Add friends').click();
  await expect(getButton(page, 'Invite a friend')).toBeVisible();
  await captureScreen(page, 'friends-empty');
});

test('skeletons', async ({ page }) => {
  await launchApp(page);
  await page.route(new RegExp(`^${API_URL}/(circle|boxes)`), () => undefined);
  const user = await signIn(page);
  const pathsByName = {
    friends: '/circle?segment=friends',
    'own-day': `/shared-day?ownerId=${user.id}&date=${TODAY}`,
    box: `/box/${randomUUID()}`,
    'shared-day': `/shared-day?ownerId=${randomUUID()}&date=${TODAY}`,
    'share-day': '/share-day',
  };
  for (const [name, path] of Object.entries(pathsByName)) {
    await openRoute(page, path);
    await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
    await captureScreen(page, `${name}-loading`);
  }
});

test('friends and invites', async ({ page, context }) => {
  const user = await createUser();
  for (const name of ['Mara', 'Jon', LONGEST_NAME]) await createFriend(user, name);
  await launchApp(page);
  await signIn(page, user);
  await openCircleSegment(page, 'Friends');
  await getButton(page, 'New invite').click();
  await expect(page.getByTestId('invite-code')).toBeVisible();
  await captureScreen(page, 'friends');
  await captureAfterPress(page, 'Code options', 'invite-menu');
  await getButton(page, 'Revoke invite').click();
  await getButton(page, 'Revoke').click();
  await expect(page.getByTestId('invite-code')).toBeHidden();

  await captureAfterPress(page, `Options for ${LONGEST_NAME}`, 'friend-menu');
  await captureAfterPress(page, 'Block', 'friend-block-dialog');
  await getButton(page, 'Block').click();
  await expect(getHeading(page, 'Blocked')).toBeVisible();
  await captureScreen(page, 'friends-blocked');
  await getButton(page, `Unblock ${LONGEST_NAME}`).click();
  await expect(getHeading(page, 'Blocked')).toBeHidden();

  await getButton(page, 'Enter a friend’s code').click();
  await page.getByLabel('Invite code').fill('K7PM-4XQD');
  await captureAfterPress(page, 'Continue', 'invite-error');
  await page.getByLabel('Invite code').fill(await createInviteCode(await createUser(LONGEST_NAME)));
  await captureAfterPress(page, 'Continue', 'invite-confirmation');
  for (let index = 0; index < 12; index++) await createFriend(user, `Friend ${index + 1}`);
  await getButton(page, 'Accept').click();
  await page.getByText(/^Your circle is full/).scrollIntoViewIfNeeded();
  await expect(page.getByText(/are now friends/)).toBeHidden();
  await captureScreen(page, 'friends-full');

  await context.setOffline(true);
  await page.getByText(/^You’re offline/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'friends-offline');
});

test('sharing a day', async ({ page, context }) => {
  const user = await createUser();
  const mara = await createFriend(user, 'Mara');
  const wilhelmina = await createFriend(user, LONGEST_NAME);
  await createFriend(user, 'Ines');
  await launchApp(page);
  await seedDay(page);
  await signIn(page, user);
  await getButton(page, 'Share day').click();
  await expect(page.getByRole('switch')).toBeVisible();
  await captureScreen(page, 'share-day-private');
  await page.getByRole('switch').click();
  await getCheckbox(page, 'Ines').click();
  await captureScreen(page, 'share-day');

  await context.setOffline(true);
  await getButton(page, 'Done').click();
  await expect(getButton(page, /^Shared with 2/)).toBeVisible();
  await captureScreen(page, 'board-sharing-waiting');
  await captureAfterPress(page, 'Share day', 'share-day-waiting');
  await closeSheet(page);
  await context.setOffline(false);
  await expect(getButton(page, /^Shared with 2, Mara/)).toBeVisible();

  await respondToDay(mara, user, { emoji: '❤️', text: 'That lake!' });
  await respondToDay(wilhelmina, user, { emoji: '👏', text: LONG_TEXT });
  await getButton(page, /2 comments/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'board-shared');
  await openTab(page, 'Circle');
  await captureScreen(page, 'feed-activity');
  await captureAfterPress(page, /commented on your Friday/, 'own-day-thread');
  await captureAfterPress(page, 'Mara’s comment, options', 'comment-menu');
  await getButton(page, 'Delete comment').click();
  await getButton(page, 'Delete').click();
  await expect(getHeading(page, '1 comment')).toBeVisible();
});

test('the feed and a friend’s day', async ({ page }) => {
  const mara = await createUser('Mara');
  const user = await createFriend(mara, 'Alex');
  const jon = await createFriend(mara, 'Jon');
  const friendPage = await openSecondDevice(page);
  await seedDay(friendPage);
  await signIn(friendPage, mara);
  await shareDays(mara, user, { dates: [YESTERDAY] });
  await toggleSharing(friendPage);
  await launchApp(page);
  await signIn(page, user);
  await expect(getButton(friendPage, 'Shared with 2, Alex and Jon')).toBeVisible();
  await respondToDay(jon, mara, { emoji: '❤️', text: 'The front one is clearly in charge.' });
  await openTab(page, 'Circle');
  await expect(page.getByTestId('photo').first()).toBeVisible();
  await captureScreen(page, 'feed');
  const moodLabel = page.getByText('Great 🌿');
  expect(await moodLabel.evaluate((label) => label.scrollWidth - label.clientWidth)).toBe(0);
  await captureAfterPress(page, /^Mara, Yesterday/, 'shared-day-empty');
  await getButton(page, 'Back').click();

  await getButton(page, /^Mara, Today/).click();
  await getRadio(page, 'Laugh').click();
  await sendComment(page, 'She signs for all the parcels.');
  await captureScreen(page, 'shared-day');
  await captureAfterPress(page, /^Link: /, 'card-detail-link');
  await closeSheet(page);
  await captureAfterPress(page, /^Weather: /, 'card-detail-weather');
  await closeSheet(page);
  await captureAfterPress(page, /^Photo: /, 'card-detail-photo');
  await closeSheet(page);

  await getButton(page, 'More').click();
  await captureAfterPress(page, 'Report this day', 'report-dialog');
  await getButton(page, 'Spam').click();
  await expect(page.getByText(/^Reported/)).toBeVisible();

  await toggleSharing(friendPage);
  await expect(getButton(friendPage, 'Not shared')).toBeVisible();
  await expect(getHeading(page, 'This day is no longer shared')).toBeVisible();
  await captureScreen(page, 'shared-day-unshared');
});

test('a decorated day with the longest name and content', async ({ page, context }) => {
  const user = await createUser();
  const friendPage = await openSecondDevice(page);
  const friend = await createFriend(user, LONGEST_NAME);
  await signIn(friendPage, friend);
  await seedCards(friendPage, [
    buildNote(LONG_TEXT, { size: 'square' }),
    {
      content: buildChecklist(['Stretch', 'Water the plants', LONG_TEXT.slice(0, 200)], 1),
      size: 'square',
    },
  ]);
  await expectSyncStates(friendPage, ['synced', 'synced']);
  await shareDays(friend, user, { dates: [TODAY], background: 'midnight' });
  await respondToDay(user, friend, { emoji: '❤️', text: 'Take me along next time.' });
  await launchApp(page);
  await signIn(page, user);
  await openTab(page, 'Circle');
  await captureScreen(page, 'feed-long');
  await captureAfterPress(page, /, Today, 2 cards/, 'shared-day-long');
  await captureAfterPress(page, /^Note: /, 'card-detail-note');
  await closeSheet(page);
  await captureAfterPress(page, /^Checklist: /, 'card-detail-checklist');
  await closeSheet(page);

  await context.setOffline(true);
  await sendComment(page, LONG_TEXT);
  await captureScreen(page, 'comment-failed');
  await captureAfterPress(page, 'Back', 'comment-discard-dialog');
  await getButton(page, 'Discard').click();
  await expect(page.getByLabel('Write a comment')).toBeHidden();
});
