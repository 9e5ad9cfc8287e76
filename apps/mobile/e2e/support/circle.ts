import type { ApiSchemas } from '@dayleaf/types';
import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { buildDefaultBoard } from '../../src/features/cards/storage/board-repository';
import type { RowChange } from '../../src/infrastructure/journal/row-change';
import { createUser, pushChanges, type TestUser } from './account';
import { getButton, getRadio, openTab, TODAY } from './app';

export async function createInviteCode({ api }: TestUser): Promise<string> {
  return (await api.request((http) => http.POST('/circle/invites'))).code;
}

/** Creates an account that is a friend of `user`. */
export async function createFriend(user: TestUser, displayName: string): Promise<TestUser> {
  const friend = await createUser(displayName);
  const code = await createInviteCode(friend);
  await user.api.request((http) => http.POST('/circle/invites/accept', { body: { code } }));
  return friend;
}

/** Shares `dates` through the API, as another device of `owner` would. */
export async function shareDays(
  owner: TestUser,
  recipient: TestUser,
  { dates, background = 'paper' }: { dates: string[]; background?: string },
): Promise<void> {
  const changes = dates.map(buildDefaultBoard).map((before): RowChange => ({
    entityType: 'board',
    before,
    after: {
      ...before,
      background,
      sharedWithCircle: true,
      sharedWith: [recipient.id],
      sharingChangeId: randomUUID(),
      updatedAt: new Date().toISOString(),
    },
  }));
  await pushChanges(owner, owner.id, changes);
}

/** Reacts to today's board of `owner` and comments on it. */
export async function respondToDay(
  { api }: TestUser,
  owner: TestUser,
  { emoji, text }: ApiSchemas['ReactionRequest'] & { text: string },
): Promise<void> {
  const params = { path: { owner_id: owner.id, date: TODAY } };
  await api.request((http) =>
    http.PUT('/circle/days/{owner_id}/{date}/reaction', { params, body: { emoji } }),
  );
  await api.request((http) =>
    http.POST('/circle/days/{owner_id}/{date}/comments', {
      params,
      body: { id: randomUUID(), text },
    }),
  );
}

export async function openCircleSegment(page: Page, name: string): Promise<void> {
  await openTab(page, 'Circle');
  await getRadio(page, name).click();
}

/** Shares the visible day with all friends, or makes it private if it is shared. */
export async function toggleSharing(page: Page): Promise<void> {
  await getButton(page, 'Share day').click();
  await page.getByRole('switch', { name: 'Share with circle' }).click();
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function sendComment(page: Page, text: string): Promise<void> {
  await page.getByLabel('Write a comment').fill(text);
  await getButton(page, 'Send comment').click();
}
