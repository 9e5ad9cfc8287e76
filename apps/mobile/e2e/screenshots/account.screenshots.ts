import type { Card } from '@dayleaf/types';
import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { buildCard } from '../../test/factories';
import {
  createUser,
  expectSyncStates,
  pullToRefresh,
  pushChanges,
  revokeDeviceSession,
  signIn,
  submitSignIn,
} from '../support/account';
import { getButton, launchApp, openRoute, saveEditor, seedCards } from '../support/app';
import { buildNote } from '../support/board';
import { API_URL } from '../support/environment';
import { loadSampleJournal, seedPhotoCard } from '../support/sample-journal';
import { captureScreen, test } from '../support/screenshots';

async function storeCardRows(page: Page, cards: Card[]): Promise<void> {
  const changes = cards.map((after) => ({ entityType: 'card' as const, before: null, after }));
  await page.evaluate((argument) => devCommands.applyChanges(argument), changes);
}

/** Lets the first request for `path` through and leaves every later one unanswered. */
async function stallAfterFirstRequest(page: Page, path: string): Promise<void> {
  await page.route(`**${path}*`, () => undefined);
  await page.route(`**${path}*`, (route) => route.continue(), { times: 1 });
}

test('sign-in', async ({ page }) => {
  await launchApp(page);
  await openRoute(page, '/settings/account');
  await captureScreen(page, 'account-signed-out');

  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'sign-in');

  await page.route('**/auth/google', (route) => route.abort());
  await submitSignIn(page, await createUser());
  await captureScreen(page, 'sign-in-error');
});

test('account and its dialogs', async ({ page }) => {
  await launchApp(page);
  await signIn(page);
  await openRoute(page, '/settings');
  await expect(page.getByText('Backed up', { exact: true })).toBeVisible();
  await captureScreen(page, 'settings-signed-in');

  await getButton(page, /^Account/).click();
  await captureScreen(page, 'account');

  await getButton(page, /^Name/).click();
  await captureScreen(page, 'account-display-name');
  await page.getByLabel('Display name').fill('Alexandra Etxeberria-Goikoetxea de Souza');
  await saveEditor(page);

  await getButton(page, 'Delete account and data').click();
  await captureScreen(page, 'account-delete-dialog');
  await getButton(page, 'Cancel').click();

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await seedCards(page, [buildNote('First frost on the rail')]);
  await seedPhotoCard(page);
  await captureScreen(page, 'account-waiting');

  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'sign-out-dialog');
  await getButton(page, 'Keep journal on this phone').click();
  await expect(page.getByText('You’re signed out.')).toBeVisible();

  await page.unrouteAll();
  await openRoute(page, '/sign-in');
  await submitSignIn(page, await createUser('Mara'));
  await captureScreen(page, 'account-switch-dialog');

  await getButton(page, 'Start without it').click();
  await captureScreen(page, 'account-clear-dialog');
});

test('conflicts', async ({ page }) => {
  await launchApp(page);
  const items = ['Stretch', 'Buy oat milk', 'Call Grandma'].map((text) => ({
    id: randomUUID(),
    text,
    done: false,
    routineId: null,
  }));
  const checklist = {
    payload: { items, appliedRoutineIds: [] },
    conflictTexts: ['Buy milk and eggs'],
  };
  const conflictTexts = [
    'Coffee on the balcony before anyone else was up. First frost on the rail.',
  ];
  await storeCardRows(page, [
    buildCard('note', { w: 2, conflictTexts }),
    buildCard('checklist', { x: 2, w: 2, h: 2, ...checklist }),
    buildCard('note', { y: 1, conflictTexts }),
    buildCard('checklist', { x: 1, y: 1, ...checklist }),
    buildCard('note', { y: 2, w: 2, h: 2, conflictTexts }),
    buildCard('checklist', { x: 2, y: 2, w: 2, ...checklist }),
  ]);
  await captureScreen(page, 'board-conflicts');

  await getButton(page, /^Note: /).click();
  await captureScreen(page, 'conflict-note');
  await getButton(page, 'Close').click();

  await getButton(page, /^Checklist: /).click();
  await captureScreen(page, 'conflict-checklist');

  await getButton(page, /^Use this instead/).click();
  await captureScreen(page, 'conflict-checklist-item');
});

test('backup notices and rejected rows', async ({ page, context }) => {
  await launchApp(page);
  await seedCards(page, [buildNote('First frost on the rail')]);
  const user = await signIn(page);
  await expectSyncStates(page, ['synced']);
  await context.setOffline(true);
  const boxFields = { boxId: randomUUID(), authorId: user.id };
  await storeCardRows(page, [buildCard('mood', boxFields), buildCard('note', boxFields)]);
  await pullToRefresh(page);
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(page, 'board-offline');

  await context.setOffline(false);
  await expect(getButton(page, 'Review')).toBeVisible();
  await revokeDeviceSession(page);
  await pullToRefresh(page);
  await captureScreen(page, 'board-backup-alerts');

  await getButton(page, 'Review').click();
  await captureScreen(page, 'unsent-changes');

  await getButton(page, 'Add to my journal').click();
  await expect(page.getByRole('button', { name: 'Discard' })).toHaveCount(1);
  await getButton(page, 'Add to my journal').click();
  await expect(page.getByText('Nothing left to review')).toBeVisible();
  await captureScreen(page, 'unsent-changes-empty');
});

test('first upload', async ({ page }) => {
  await launchApp(page);
  await loadSampleJournal(page);
  await stallAfterFirstRequest(page, '/sync/push');
  await signIn(page);
  await expect(page.getByRole('progressbar')).toContainText(/[1-9]\d*%/);
  await captureScreen(page, 'board-first-upload');
});

test('restore', async ({ page }) => {
  const user = await createUser();
  for (let batchIndex = 0; batchIndex < 3; batchIndex += 1) {
    const changes = Array.from({ length: 500 }, () =>
      buildCard('note', { date: '2026-03-01' }),
    ).map((after) => ({ entityType: 'card' as const, before: null, after }));
    await pushChanges(user, user.id, changes);
  }
  await launchApp(page);
  await stallAfterFirstRequest(page, '/sync/pull');
  await signIn(page, user);
  await expect(page.getByRole('progressbar')).toContainText('1,000 cards');
  await captureScreen(page, 'board-restore');
});
