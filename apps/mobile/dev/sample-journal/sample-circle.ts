import { randomUUID } from 'expo-crypto';

import { createMediaApi } from '../../src/features/media/backup/media-api';
import { deriveImportedId } from '../../src/infrastructure/journal/derived-ids';
import type { RowChange } from '../../src/infrastructure/journal/row-change';
import type { LocalDate } from '../../src/shared/dates/local-date';
import { generateSampleJournal } from './generate-sample-journal';
import { pullRecords, pushChanges, type SampleAccount } from './sample-accounts';
import type { SampleFriend } from './sample-friends';

export const SHARED_DAY_COUNT = 2;

async function listFriendIds({ api }: SampleAccount): Promise<string[]> {
  const { friends } = await api.request((http) => http.GET('/circle'));
  return friends.map(({ id }) => id);
}

/** Makes each of `accounts` a friend of all the others. */
export async function createFriendships([inviter, ...invitees]: SampleAccount[]): Promise<void> {
  if (!inviter) return;
  const excludedIds = [inviter.userId, ...(await listFriendIds(inviter))];
  for (const { api } of invitees.filter(({ userId }) => !excludedIds.includes(userId))) {
    const { code } = await inviter.api.request((http) => http.POST('/circle/invites'));
    await api.request((http) => http.POST('/circle/invites/accept', { body: { code } }));
  }
  await createFriendships(invitees);
}

async function uploadPhoto({ api }: SampleAccount, photo: Blob): Promise<string> {
  const mediaId = randomUUID();
  await createMediaApi(api).uploadPhoto(mediaId, photo, new AbortController().signal);
  return mediaId;
}

/** Shares the last days of `account` with all its friends. An existing day keeps its cards. */
export async function seedSharedDays(
  account: SampleAccount,
  { photos, ...options }: { endDate: LocalDate; seed: number; photos: Blob[] },
): Promise<void> {
  const storedBoards = (await pullRecords(account)).flatMap((record) =>
    record.entityType === 'board' ? [record.row] : [],
  );
  const sharedWith = await listFriendIds(account);
  const mediaIds = await Promise.all(photos.map((photo) => uploadPhoto(account, photo)));
  const journal = generateSampleJournal({ ...options, dayCount: SHARED_DAY_COUNT, mediaIds });

  const changes = journal.boards.flatMap((board): RowChange[] => {
    const before = storedBoards.find(({ id }) => id === board.id) ?? null;
    const sharing = { sharedWithCircle: true, sharedWith, sharingChangeId: randomUUID() };
    const after = { ...(before ?? board), ...sharing, updatedAt: new Date().toISOString() };
    const newCards = before ? [] : journal.cards.filter(({ boardId }) => boardId === board.id);
    return [
      { entityType: 'board', before, after },
      ...newCards.map((card) => ({ entityType: 'card' as const, before: null, after: card })),
    ];
  });
  await pushChanges(account, account.userId, changes);
}

/** Adds the reaction and the comments of `friend` to the `dates` that `ownerId` has shared. */
export async function seedResponses(
  { api, userId, reaction, comments }: SampleFriend & SampleAccount,
  ownerId: string,
  dates: LocalDate[],
): Promise<void> {
  for (const [index, date] of dates.entries()) {
    const params = { path: { owner_id: ownerId, date } };
    await api.request((http) =>
      http.PUT('/circle/days/{owner_id}/{date}/reaction', { params, body: { emoji: reaction } }),
    );
    const text = comments[index];
    if (text === undefined) continue;
    // A derived id makes a repeated request add no second comment.
    const id = deriveImportedId('sample', `${userId}:${ownerId}:${date}`, index);
    await api.request((http) =>
      http.POST('/circle/days/{owner_id}/{date}/comments', { params, body: { id, text } }),
    );
  }
}
