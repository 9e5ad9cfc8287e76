import { MOOD_LEVELS, type CardContent, type MoodLevel } from '@dayleaf/types';
import { expect, type Page } from '@playwright/test';

import { createUser, signIn } from '../support/account';
import { getButton, launchApp, openRoute, waitUntilSheetOpens } from '../support/app';
import {
  BOX_LIST_PATH,
  BOX_NAME,
  buildBoxCard,
  createBox,
  openBox,
  pushBoxCard,
  removeBoxMember,
  seedBoxCards,
  selectBoxAction,
} from '../support/boxes';
import { buildChecklist, buildWeather } from '../support/cards';
import { API_URL } from '../support/environment';
import { createProUser, getRealTimeOptions } from '../support/pro';
import { storeSamplePhotos } from '../support/sample-journal';
import { captureScreen, test } from '../support/screenshots';

const OTHER_BOX_NAMES = ['Home', 'Sisters', 'Book club', 'Running'];
const MEMBER_NAMES = [
  'Alexandra Etxeberria-Goikoetxea de Souza',
  'Mara',
  'Jon',
  'Ines',
  'Tomás',
  'Yuki',
  'Noor',
];

function buildDay(level: MoodLevel, place: string, wakeupTime: string): CardContent[] {
  return [
    { type: 'mood', payload: { level, tag: '🌿' } },
    buildWeather({ place, tempC: 6 + 2 * level, code: 2 }),
    { type: 'wakeup', payload: { time: wakeupTime } },
  ];
}

function buildSpending(amount: string): CardContent {
  return { type: 'spending', payload: { amount, currency: 'EUR' } };
}

async function captureSheet(page: Page, buttonName: string | RegExp, name: string): Promise<void> {
  await getButton(page, buttonName).click();
  await captureScreen(page, name);
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('list states and a new box', async ({ page, context }) => {
  await launchApp(page);
  await openRoute(page, '/box/unknown');
  await expect(page.getByText('Sign in to use this')).toBeVisible();
  await captureScreen(page, 'box-signed-out');

  const { promise: failure, resolve: failRequests } = Promise.withResolvers<void>();
  await page.route(`${API_URL}/boxes`, (route) => failure.then(() => route.abort()));
  await signIn(page);
  await openRoute(page, BOX_LIST_PATH);
  await captureScreen(page, 'boxes-loading');
  failRequests();
  await captureScreen(page, 'boxes-error');
  await context.setOffline(true);
  await captureScreen(page, 'boxes-offline');
  await page.unrouteAll();
  await context.setOffline(false);
  await expect(getButton(page, 'Start a box')).toBeVisible();
  await captureScreen(page, 'boxes-empty');

  await getButton(page, 'Start a box').click();
  await page.getByLabel('Box name').fill('The long weekend at the house by the lake, 2027');
  await getButton(page, 'Create box').click();
  await captureScreen(page, 'box-new-error');
  await page.getByLabel('Box name').fill('Home');
  await captureScreen(page, 'box-new');
  await getButton(page, 'Create box').click();
  await expect(getButton(page, 'Invite')).toBeVisible();
  await captureScreen(page, 'box-one-member');

  await getButton(page, 'Back').click();
  await getButton(page, 'Start a box').click();
  await captureScreen(page, 'boxes-free-limit');
  await getButton(page, 'Not now').click();
  await openRoute(page, '/box/unknown');
  await expect(getButton(page, 'Back to boxes')).toBeVisible();
  await captureScreen(page, 'box-not-found');
});

test.describe('with a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('two members and the editors', async ({ page, context }) => {
    const [alex, mara] = await Promise.all([createUser('Alex'), createUser('Mara')]);
    const box = await createBox(mara, [alex]);
    await seedBoxCards(box, alex, [...buildDay(4, 'Bilbao', '06:50'), buildSpending('18.40')]);
    await seedBoxCards(box, mara, [
      ...buildDay(2, 'Porto', '08:15'),
      { type: 'bedtime', payload: { time: '23:20' } },
      { type: 'note', payload: { text: 'Soup is in the fridge. Bins tonight!' } },
    ]);
    await launchApp(page);
    await signIn(page, alex);
    const mediaIds = await storeSamplePhotos(page, ['coffee']);
    const upload = page.waitForResponse((response) => response.url().includes('/media'));
    await pushBoxCard(alex, box, buildBoxCard(box, alex, { type: 'photo', payload: { mediaIds } }));
    await openBox(page, box);
    await expect(getButton(page, /^You, Photo/)).toBeVisible();
    await upload;
    await expect(page.getByText('1 waiting')).toBeHidden();
    await captureScreen(page, 'box-two-members');

    await captureSheet(page, /^You, Spending/, 'box-spending-editor');
    await captureSheet(page, /^You, Wake-up/, 'box-wakeup-editor');
    await captureSheet(page, 'Add bedtime', 'box-bedtime-editor');
    await captureSheet(page, /^Mara, Bedtime/, 'box-read-only-card');
    await captureSheet(page, 'Add shared card', 'box-card-picker');

    for (const author of [alex, mara]) {
      const card = buildBoxCard(
        box,
        author,
        buildChecklist(['Oat milk', 'Lemons', 'Bread', 'Rice', 'Soap'], 1),
      );
      await pushBoxCard(author, box, { ...card, h: 2 });
    }
    await getButton(page, /^Mara, Checklist/).waitFor();
    await page.getByText('Shared cards').evaluate((element) => element.scrollIntoView());
    await captureScreen(page, 'box-shared-cards');

    await context.setOffline(true);
    await getButton(page, 'Go to Thursday January 7').click();
    await getButton(page, 'Back to today').evaluate((element) => element.scrollIntoView(false));
    await captureScreen(page, 'box-earlier-day-offline');

    await removeBoxMember(mara, box, alex);
    await context.setOffline(false);
    await expect(getButton(page, 'Back to boxes')).toBeVisible();
    await captureScreen(page, 'box-removed');
    await openRoute(page, BOX_LIST_PATH);
    await captureScreen(page, 'boxes-removed');
  });
});

test('eight members and five boxes', async ({ page }) => {
  const alex = await createProUser();
  const members = await Promise.all(MEMBER_NAMES.map((name) => createUser(name)));
  const box = await createBox(alex, members, 'The long weekend at the house by the sea');
  for (const name of OTHER_BOX_NAMES) await createBox(alex, [], name);
  for (const [index, member] of [alex, ...members.slice(0, -1)].entries()) {
    const level = MOOD_LEVELS.at(-1 - (index % 4)) ?? 3;
    await seedBoxCards(box, member, [
      ...buildDay(level, 'Lekeitio', `07:${10 + 5 * index}`),
      buildSpending(index === 1 ? '999999.99' : '24.00'),
    ]);
  }
  await launchApp(page);
  await signIn(page, alex);
  await openRoute(page, BOX_LIST_PATH);
  await expect(page.getByText('28 cards today')).toBeVisible();
  await captureScreen(page, 'boxes');

  await openBox(page, box);
  await captureScreen(page, 'box-eight-members');
  await getButton(page, 'Show Noor’s cards').click();
  await expect(page.getByRole('heading', { name: 'Noor' })).toBeInViewport();
  await captureScreen(page, 'box-eight-members-end');

  await captureSheet(page, 'More', 'box-menu');
  await getButton(page, 'More').click();
  await captureSheet(page, 'Rename box', 'box-rename');
  for (const action of ['Leave', 'Delete']) {
    await selectBoxAction(page, `${action} box`);
    await getButton(page, action).waitFor();
    await captureScreen(page, `box-${action.toLowerCase()}-dialog`);
    await getButton(page, 'Cancel').click();
  }

  await selectBoxAction(page, 'Members and invite');
  await captureScreen(page, 'box-members');
  await getButton(page, 'Remove Mara').click();
  await captureScreen(page, 'box-remove-dialog');
  await getButton(page, 'Remove').click();
  await expect(page.getByText('7 of 8 members')).toBeVisible();
  await getButton(page, 'Code options').click();
  await getButton(page, 'Get a new code').click();
  await getButton(page, 'New code').waitFor();
  await captureScreen(page, 'box-renew-dialog');
});

test('the box limit of Pro', async ({ page }) => {
  const user = await createProUser();
  for (const name of [BOX_NAME, ...OTHER_BOX_NAMES]) await createBox(user, [], name);
  await launchApp(page, getRealTimeOptions());
  await signIn(page, user);
  await openRoute(page, BOX_LIST_PATH);

  await getButton(page, 'Start a box').click();
  await expect(page.getByText('No room for another box')).toBeVisible();
  await captureScreen(page, 'boxes-pro-limit');
});

test('joining', async ({ page }) => {
  const box = await createBox(await createUser('Mara'));
  const members = await Promise.all(MEMBER_NAMES.map((name) => createUser(name)));
  const fullBox = await createBox(await createUser('Jon'), members, 'Choir');
  await launchApp(page);
  await openRoute(page, '/join-box?code=ABCD-2345');
  await waitUntilSheetOpens(page);
  await captureScreen(page, 'box-join-signed-out');

  await signIn(page);
  await expect(page.getByText('We can’t find that code.')).toBeVisible();
  await captureScreen(page, 'box-join-error');
  await page.getByLabel('Invite code').fill(box.joinCode);
  await captureScreen(page, 'box-join');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'box-join-confirmation');

  await getButton(page, 'Not now').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await openRoute(page, `/join-box?code=${fullBox.joinCode}`);
  await captureScreen(page, 'box-join-full');
});
