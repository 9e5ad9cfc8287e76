import { inArray } from 'drizzle-orm';

import { saveRecipients } from '../../src/features/circle/sharing/sharing-repository';
import { getPhotoPath } from '../../src/features/media/media-paths';
import type { MediaDependencies } from '../../src/features/media/photo-storage';
import { routines } from '../../src/infrastructure/database/schema/journal';
import type { JournalStore } from '../../src/infrastructure/journal/journal-store';
import type { SyncEngine } from '../../src/infrastructure/sync/sync-engine';
import { addCalendarDays, toLocalDate, type LocalDate } from '../../src/shared/dates/local-date';
import { generateSampleJournal } from './generate-sample-journal';
import { openSampleAccount, type SampleAccount } from './sample-accounts';
import { seedSampleBox } from './sample-box';
import {
  createFriendships,
  seedResponses,
  seedSharedDays,
  SHARED_DAY_COUNT,
} from './sample-circle';
import { createSampleCommands } from './sample-commands';
import { SAMPLE_FRIENDS } from './sample-friends';

async function hasSampleJournal(store: JournalStore, endDate: LocalDate): Promise<boolean> {
  const ids = generateSampleJournal({ endDate, dayCount: 1 }).routines.map(({ id }) => id);
  const rows = await store.read((connection) =>
    connection.select().from(routines).where(inArray(routines.id, ids)),
  );
  return rows.length > 0;
}

function shareDays(store: JournalStore, dates: LocalDate[], recipientIds: string[]): Promise<void> {
  return store.write(async (writer) => {
    for (const date of dates) await saveRecipients(writer, date, recipientIds);
  });
}

/** Gives `user` the sample journal, friends and box. Running it again duplicates nothing. */
export async function loadSampleAccount(
  dependencies: MediaDependencies,
  syncEngine: SyncEngine,
  user: SampleAccount,
  dayCount?: number,
): Promise<void> {
  const { store, files } = dependencies;
  const sampleCommands = createSampleCommands(dependencies);
  const endDate = toLocalDate(new Date(), undefined);
  const dates = Array.from({ length: SHARED_DAY_COUNT }, (_, index) =>
    addCalendarDays(endDate, -index),
  );
  const friends = await Promise.all(
    SAMPLE_FRIENDS.map(async (friend) => ({
      ...friend,
      ...(await openSampleAccount(friend.name)),
    })),
  );
  // `user` can be one of the sample friends.
  const listFriendsOf = (account: SampleAccount) =>
    friends.filter(({ userId }) => userId !== account.userId);

  await createFriendships([user, ...friends]);
  await seedSampleBox(user, friends, endDate);
  for (const [index, friend] of friends.entries()) {
    const mediaIds = await sampleCommands.storeSamplePhotos(friend.pictures);
    const photos = mediaIds.map((mediaId) => files.getBlob(getPhotoPath(mediaId, 'full')));
    const seed = Number(`${endDate.replaceAll('-', '')}${index}`);
    await seedSharedDays(friend, { endDate, seed, photos });
  }

  await syncEngine.requestSync();
  if (!(await hasSampleJournal(store, endDate))) {
    await sampleCommands.loadSampleJournal({ dayCount });
  }
  const recipientIds = listFriendsOf(user).map(({ userId }) => userId);
  await shareDays(store, dates, recipientIds);
  await syncEngine.requestSync();

  for (const owner of [...friends, user]) {
    for (const friend of listFriendsOf(owner)) await seedResponses(friend, owner.userId, dates);
  }
}
