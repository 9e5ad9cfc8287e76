import type { Card, CardContent } from '@dayleaf/types';
import { randomUUID } from 'node:crypto';

import { storeBox, type BoxResponse } from '../src/features/boxes/box-repository';
import { saveBoxCard } from '../src/features/cards/storage/box-card-repository';
import { accountLink } from '../src/infrastructure/database/schema/sync';
import { TEST_DATE } from './factories';
import { createTestStore } from './test-store';

type TestMember = { id: string; displayName: string };

/** The first of `members` is the owner. */
export function buildBoxResponse(members: [TestMember, ...TestMember[]]): BoxResponse {
  const createdAt = `${TEST_DATE}T08:00:00.000Z`;
  return {
    id: randomUUID(),
    name: 'Flat 4B',
    ownerId: members[0].id,
    joinCode: 'K7PM4XQD',
    createdAt,
    members: members.map(({ id, displayName }, index) => ({
      userId: id,
      displayName,
      role: index === 0 ? 'owner' : 'member',
      joinedAt: createdAt,
    })),
  };
}

/** A journal that is linked to Alex, who shares a box with Mara. Each write is one second later. */
export async function createBoxFixture() {
  let timeMs = Date.now();
  const store = await createTestStore({ getCurrentTime: () => new Date((timeMs += 1000)) });
  const alex = { id: randomUUID(), displayName: 'Alex' };
  const mara = { id: randomUUID(), displayName: 'Mara' };
  const box = buildBoxResponse([mara, alex]);
  await store.write(async ({ connection }) => {
    await connection.insert(accountLink).values({ userId: alex.id });
    await storeBox(connection, alex.id, box);
  });

  function saveCard(
    content: CardContent,
    overrides: Partial<Parameters<typeof saveBoxCard>[1]> = {},
  ): Promise<Card> {
    const input = { id: randomUUID(), boxId: box.id, date: TEST_DATE, content, before: null };
    return store.write((writer) => saveBoxCard(writer, { ...input, size: 'wide', ...overrides }));
  }

  return { store, box, alex, mara, saveCard };
}
