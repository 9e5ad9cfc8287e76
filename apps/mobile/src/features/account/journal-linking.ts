import { asc, gt } from 'drizzle-orm';

import type { Connection } from '../../infrastructure/database/database';
import {
  boards,
  cards,
  profileSettings,
  routines,
} from '../../infrastructure/database/schema/journal';
import { accountLink, outbox } from '../../infrastructure/database/schema/sync';
import type { JournalWriter } from '../../infrastructure/journal/journal-store';
import { appendToOutbox } from '../../infrastructure/journal/outbox';
import type { RowChange } from '../../infrastructure/journal/row-change';
import {
  boardColumns,
  profileSettingsColumns,
  routineColumns,
  selectCards,
} from '../../infrastructure/journal/row-selection';
import { ROWS_PER_STATEMENT } from '../../infrastructure/journal/row-storage';
import { buildDefaultBoard } from '../cards/storage/board-repository';
import { DEFAULT_PROFILE_SETTINGS } from '../profile-settings/profile-settings-repository';

async function listNonCardChanges(connection: Connection): Promise<RowChange[]> {
  const settingsRows = await connection.select(profileSettingsColumns).from(profileSettings);
  const routineRows = await connection.select(routineColumns).from(routines);
  const boardRows = await connection.select(boardColumns).from(boards);
  return [
    ...settingsRows.map((after): RowChange => ({
      entityType: 'profileSettings',
      before: DEFAULT_PROFILE_SETTINGS,
      after,
    })),
    ...routineRows.map((after): RowChange => ({ entityType: 'routine', before: null, after })),
    ...boardRows.map((after): RowChange => ({
      entityType: 'board',
      before: buildDefaultBoard(after.date),
      after,
    })),
  ];
}

/** Reads one page at a time, which bounds memory and lets the UI run between pages. */
async function enqueueCards({ connection, createUuid }: JournalWriter): Promise<void> {
  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    const page = await selectCards(connection, {
      where: gt(cards.id, lastId),
      orderBy: [asc(cards.id)],
      limit: ROWS_PER_STATEMENT,
    });
    const changes: RowChange[] = page.map((after) => ({ entityType: 'card', before: null, after }));
    await appendToOutbox(connection, changes, createUuid);
    lastId = changes.at(-1)?.after.id;
  }
}

/** Makes the journal belong to `userId` and queues all its rows. Any former link is discarded. */
export async function linkJournal(writer: JournalWriter, userId: string): Promise<void> {
  const { connection, createUuid } = writer;
  await connection.delete(outbox);
  await connection.delete(accountLink);
  await connection.insert(accountLink).values({ userId });
  for (const table of [boards, cards, routines, profileSettings]) {
    await connection.update(table).set({ revision: 0 });
  }
  // The recipients of a shared day were the former account's friends.
  await connection
    .update(boards)
    .set({ sharedWithCircle: false, sharedWith: [], sharingChangeId: null });
  await appendToOutbox(connection, await listNonCardChanges(connection), createUuid);
  await enqueueCards(writer);
}
