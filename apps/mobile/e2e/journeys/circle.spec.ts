import { expect, test, type Page } from '@playwright/test';

import { listDates } from '../../src/shared/dates/local-date';
import { createUser, openSecondDevice, signIn, submitSignIn } from '../support/account';
import {
  downloadSharedFile,
  getButton,
  getRadio,
  launchApp,
  openTab,
  relaunchApp,
  seedCards,
} from '../support/app';
import { buildNote, getHeading, getNote } from '../support/board';
import {
  createFriend,
  openCircleSegment,
  sendComment,
  shareDays,
  toggleSharing,
} from '../support/circle';
import { API_PORT } from '../support/environment';

const NOTE_TEXT = 'Coffee on the balcony';

/** Sends a new invite through the share sheet, and returns the route of its link. */
async function sendInviteLink(page: Page): Promise<string> {
  await openCircleSegment(page, 'Friends');
  await getButton(page, 'Invite a friend').click();
  const message = (await downloadSharedFile(page, 'Send')).toString();
  return `/${/dayleaf:\/\/(\S+)/.exec(message)?.[1]}`;
}

function getMarkedTab(page: Page) {
  return page.getByRole('tab', { name: 'Circle, new activity' });
}

test('two users become friends, share a day, respond to it and end the friendship', async ({
  page,
}) => {
  await launchApp(page);
  await seedCards(page, [buildNote(NOTE_TEXT)]);
  await signIn(page);
  const friendPage = await openSecondDevice(page);

  await test.step('an invite link survives signing in, and asks before accepting', async () => {
    await relaunchApp(friendPage, await sendInviteLink(page));
    await getButton(friendPage, 'Sign in').click();
    await submitSignIn(friendPage, await createUser('Mara'));
    await expect(getHeading(friendPage, 'Join Alex’s circle?')).toBeVisible();
    await expect(page.getByText('0 of 15 friends')).toBeVisible();
    await getButton(friendPage, 'Accept').click();
    await expect(getButton(friendPage, 'Options for Alex')).toBeVisible();
    await expect(page.getByText('1 of 15 friends')).toBeVisible();
  });

  await test.step('a shared day marks the tab until the feed has shown it', async () => {
    await openTab(page, 'Today');
    await toggleSharing(page);
    await expect(getButton(page, 'Shared with 1, Mara')).toBeVisible();
    await expect(getMarkedTab(friendPage)).toBeVisible();
    await getRadio(friendPage, 'Days').click();
    await expect(getMarkedTab(friendPage)).toBeHidden();
  });

  await test.step('responses that arrive while the app is closed mark the tab', async () => {
    await page.goto('about:blank');
    await getButton(friendPage, /^Alex, Today/).click();
    await getRadio(friendPage, 'Love').click();
    await sendComment(friendPage, 'Save me a cup');
    await expect(getHeading(friendPage, '1 comment')).toBeVisible();
    await relaunchApp(page);
    await expect(getMarkedTab(page)).toBeVisible();
  });

  await test.step('the owner reads them on the board and replies', async () => {
    await getButton(page, /❤️.*Save me a cup/).click();
    await sendComment(page, 'Always');
    await expect(friendPage.getByText('Always')).toBeVisible();
    await expect(page.getByLabel('Write a comment')).toHaveValue('');
    await getButton(page, 'Back').click();
    await expect(page.getByRole('tab', { name: 'Circle', exact: true })).toBeVisible();
  });

  await test.step('removing the friend closes the day that they have open', async () => {
    await openCircleSegment(page, 'Friends');
    await getButton(page, 'Options for Mara').click();
    await getButton(page, 'Remove from circle').click();
    await getButton(page, 'Remove').click();
    await expect(getHeading(friendPage, 'This day is no longer shared')).toBeVisible();
    await expect(getNote(friendPage, NOTE_TEXT)).toBeHidden();
    await getButton(friendPage, 'Go back').click();
    await expect(getHeading(friendPage, 'No shared days yet')).toBeVisible();
  });
});

test('a day is shared after a launch without a connection, and arrives later', async ({ page }) => {
  const owner = await createUser();
  const friend = await createFriend(owner, 'Mara');
  await launchApp(page);
  await signIn(page, owner);
  await openTab(page, 'Circle');
  await expect(page.getByText('1 of 15 friends')).toBeVisible();

  await page.route(
    ({ port }) => port === String(API_PORT),
    (route) => route.abort(),
  );
  await relaunchApp(page);
  await toggleSharing(page);
  await expect(getButton(page, /^Shared with 1, This change is still waiting/)).toBeVisible();

  await page.unrouteAll();
  await relaunchApp(page);

  await expect(getButton(page, 'Shared with 1, Mara')).toBeVisible();
  const feed = await friend.api.request((http) => http.GET('/circle/feed'));
  expect(feed.days).toMatchObject([{ owner: { id: owner.id } }]);
});

test('the feed loads older pages as it scrolls', async ({ page }) => {
  const user = await createUser();
  const dates = listDates({ startDate: '2026-12-01', endDate: '2026-12-25' });
  await shareDays(await createFriend(user, 'Mara'), user, { dates });
  await launchApp(page);
  await signIn(page, user);
  await openTab(page, 'Circle');
  await getButton(page, /^Mara, 25 Dec 2026/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getButton(page, /^Mara, 1 Dec 2026/)).toBeInViewport({ timeout: 300 });
  }).toPass();

  await expect(getMarkedTab(page)).toBeHidden();
});
