import { cardSchema, type Card, type CardContent } from '@dayleaf/types';
import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { BoxResponse } from '../../src/features/boxes/box-repository';
import { isPersonalCardType } from '../../src/features/cards/card-types';
import { derivePersonalCardId } from '../../src/infrastructure/journal/derived-ids';
import { buildCard } from '../../test/factories';
import { createUser, openSecondDevice, pushChanges, signIn, type TestUser } from './account';
import { getButton, launchApp, openRoute, TODAY } from './app';

export const BOX_NAME = 'Flat 4B';
export const BOX_LIST_PATH = '/circle?segment=boxes';

async function joinBox(user: TestUser, box: BoxResponse): Promise<void> {
  await user.api.request((http) => http.POST('/boxes/join', { body: { code: box.joinCode } }));
}

export async function createBox(
  owner: TestUser,
  members: TestUser[] = [],
  name = BOX_NAME,
): Promise<BoxResponse> {
  const box = await owner.api.request((http) => http.POST('/boxes', { body: { name } }));
  for (const member of members) await joinBox(member, box);
  return box;
}

export async function removeBoxMember(
  owner: TestUser,
  box: BoxResponse,
  member: TestUser,
): Promise<void> {
  const path = { box_id: box.id, member_id: member.id };
  await owner.api.request((http) =>
    http.DELETE('/boxes/{box_id}/members/{member_id}', { params: { path } }),
  );
}

export function buildBoxCard(
  box: BoxResponse,
  author: TestUser,
  { type, payload }: CardContent,
): Card {
  const identity = { boxId: box.id, authorId: author.id, date: TODAY };
  const id = isPersonalCardType(type) ? derivePersonalCardId({ ...identity, type }) : randomUUID();
  return cardSchema.parse({ ...buildCard(type, identity), id, w: 2, payload });
}

export function pushBoxCard(
  user: TestUser,
  box: BoxResponse,
  after: Card,
  before: Card | null = null,
): Promise<void> {
  return pushChanges(user, box.id, [{ entityType: 'card', before, after }]);
}

export async function seedBoxCards(
  box: BoxResponse,
  author: TestUser,
  contents: CardContent[],
): Promise<void> {
  for (const content of contents) {
    await pushBoxCard(author, box, buildBoxCard(box, author, content));
  }
}

export async function pullCards(user: TestUser): Promise<Card[]> {
  const { records } = await user.api.request((http) => http.GET('/sync/pull'));
  return records.flatMap((record) => (record.entityType === 'card' ? record.row : []));
}

export async function openBox(page: Page, box: BoxResponse): Promise<void> {
  await openRoute(page, `/box/${box.id}`);
  await expect(getButton(page, 'Add shared card')).toBeVisible();
}

/** Alex, the owner, uses `alexDevice`. Mara gets a device of her own. Both have the box open. */
export async function openBoxOnTwoDevices(alexDevice: Page) {
  const [alex, mara] = await Promise.all([createUser('Alex'), createUser('Mara')]);
  const box = await createBox(alex, [mara]);
  const [maraDevice] = await Promise.all([openSecondDevice(alexDevice), launchApp(alexDevice)]);
  await Promise.all([signIn(alexDevice, alex), signIn(maraDevice, mara)]);
  await Promise.all([openBox(alexDevice, box), openBox(maraDevice, box)]);
  return { box, alex, mara, maraDevice };
}

export async function selectBoxAction(page: Page, label: string): Promise<void> {
  await getButton(page, 'More').click();
  await getButton(page, label).click();
}
