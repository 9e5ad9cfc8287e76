import type { Card, CardContent } from '@dayleaf/types';

import { CARD_SPANS } from '../../src/features/cards/grid/card-size';
import { derivePersonalCardId } from '../../src/infrastructure/journal/derived-ids';
import type { LocalDate } from '../../src/shared/dates/local-date';
import { pushChanges, type SampleAccount } from './sample-accounts';
import { SAMPLE_BOX_NAME, type SampleFriend } from './sample-friends';

function buildBoxCard(
  content: CardContent,
  target: { boxId: string; authorId: string; date: LocalDate },
): Card {
  const timestamp = new Date().toISOString();
  return {
    ...content,
    ...target,
    ...CARD_SPANS[content.type === 'note' ? 'wide' : 'small'],
    id: derivePersonalCardId({ ...target, type: content.type }),
    boardId: null,
    x: 0,
    y: 0,
    conflictTexts: [],
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt: null,
  };
}

function listBoxes({ api }: SampleAccount) {
  return api.request((http) => http.GET('/boxes'));
}

async function joinBox({ api }: SampleAccount, code: string): Promise<void> {
  await api.request((http) => http.POST('/boxes/join', { body: { code } }));
}

export async function seedSampleBox(
  user: SampleAccount,
  friends: (SampleFriend & SampleAccount)[],
  date: LocalDate,
): Promise<void> {
  const members = friends.filter(({ boxCards }) => boxCards.length > 0);
  const [owner] = members;
  if (!owner) return;
  const box =
    (await listBoxes(owner))[0] ??
    (await owner.api.request((http) => http.POST('/boxes', { body: { name: SAMPLE_BOX_NAME } })));

  // The free plan allows one box.
  if ((await listBoxes(user)).length === 0) await joinBox(user, box.joinCode);
  for (const member of members) {
    await joinBox(member, box.joinCode);
    const changes = member.boxCards.map((content) => ({
      entityType: 'card' as const,
      before: null,
      after: buildBoxCard(content, { boxId: box.id, authorId: member.userId, date }),
    }));
    await pushChanges(member, box.id, changes);
  }
}
