import { expect, test, type Page } from '@playwright/test';

import { createUser, openSecondDevice, signIn } from '../support/account';
import { getButton, launchApp, openTab, seedCards } from '../support/app';
import { buildNote, getNote } from '../support/board';
import { createFriend, toggleSharing } from '../support/circle';
import { API_PORT } from '../support/environment';

const NOTE_TEXT = 'Coffee on the balcony';
const EXPENSE = {
  amount: '987.65',
  currency: 'EUR',
  category: 'shopping',
  note: 'Surprise present',
} as const;

/** Collects every response body and socket frame that the server sends to `page`. */
async function recordServerTraffic(page: Page) {
  const traffic = { responses: [] as string[], frames: [] as string[] };
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => traffic.frames.push(payload.toString())),
  );
  await page.route(
    ({ port }) => port === String(API_PORT),
    async (route) => {
      const response = await route.fetch();
      traffic.responses.push(await response.text());
      await route.fulfill({ response });
    },
  );
  return traffic;
}

test('a friend sees the note of a shared day, and receives nothing of its expense', async ({
  page,
}) => {
  await launchApp(page);
  await seedCards(page, [{ content: { type: 'expense', payload: EXPENSE } }, buildNote(NOTE_TEXT)]);
  const owner = await createUser('Alex');
  const friend = await createFriend(owner, 'Mara');
  const friendPage = await openSecondDevice(page);
  const traffic = await recordServerTraffic(friendPage);
  await signIn(friendPage, friend);
  await signIn(page, owner);

  await toggleSharing(page);
  await openTab(friendPage, 'Circle');
  await getButton(friendPage, 'Alex, Today, 1 card, 0 comments').click();

  await expect(getNote(friendPage, NOTE_TEXT)).toBeVisible();
  await expect(friendPage.getByLabel(/^Expense: /)).toHaveCount(0);
  // The note takes the expense's position, so no gap reveals it.
  const expenseBounds = await getButton(page, /^Expense: /).boundingBox();
  await expect
    .poll(() => getNote(friendPage, NOTE_TEXT).boundingBox())
    .toMatchObject({ x: expenseBounds?.x });

  await friendPage.unrouteAll({ behavior: 'wait' });
  const cards = await page.evaluate(() => devCommands.listCards());
  const expenseIds = cards.filter(({ type }) => type === 'expense').map(({ id }) => id);
  const receivedText = [...traffic.responses, ...traffic.frames].join('\n');
  expect(expenseIds).toHaveLength(1);
  expect(traffic.responses.join()).toContain(NOTE_TEXT);
  expect(traffic.frames.join()).toContain('dayShared');
  for (const privateValue of [...expenseIds, EXPENSE.amount, EXPENSE.note]) {
    expect(receivedText).not.toContain(privateValue);
  }
});
