import type { Card, Routine } from '@dayleaf/types';
import { asc, gt, ne } from 'drizzle-orm';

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
import { findAccountLink } from '../../infrastructure/sync/account-link';
import { removeCardsOfOtherBoxes, SYNCED_TABLES } from '../../infrastructure/sync/record-storage';
import { rejectChanges } from '../../infrastructure/sync/rejected-rows';
import { buildDefaultBoard } from '../cards/storage/board-repository';
import { resetUploadState } from '../media/media-repository';
import { DEFAULT_PROFILE_SETTINGS } from '../profile-settings/profile-settings-repository';
import {
  buildDefaultRoutineCard,
  buildGeneratedRoutineCard,
  isRoutineCard,
} from '../routines/routine-card';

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

/** A routine card is sent as generated and then as edited, so that it merges with another device's. */
function buildCardChanges(card: Card, routineRows: Routine[]): RowChange[] {
  if (!isRoutineCard(card)) return [{ entityType: 'card', before: null, after: card }];
  const generatedCard = buildGeneratedRoutineCard(card, routineRows);
  return [
    { entityType: 'card', before: buildDefaultRoutineCard(card.date), after: generatedCard },
    { entityType: 'card', before: generatedCard, after: card },
  ];
}

/** Reads one page at a time, which bounds memory and lets the UI run between pages. */
async function enqueueCards({ connection, createUuid }: JournalWriter): Promise<void> {
  const routineRows = await connection.select(routineColumns).from(routines);
  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    const page: Card[] = await selectCards(connection, {
      where: gt(cards.id, lastId),
      orderBy: [asc(cards.id)],
      limit: ROWS_PER_STATEMENT,
    });
    const changes = page.flatMap((card) => buildCardChanges(card, routineRows));
    await appendToOutbox(connection, changes, createUuid);
    lastId = page.at(-1)?.id;
  }
}

/** Removes everything that has a meaning only for the account `userId`. */
async function unlinkJournal(connection: Connection, userId: string): Promise<void> {
  // Unsent box cards cannot be delivered by another account, but their text is kept.
  await rejectChanges(connection, ne(outbox.scopeId, userId), 'changes_forbidden');
  await removeCardsOfOtherBoxes(connection, []);
  await connection.delete(outbox);
  await connection.delete(accountLink);
  await resetUploadState(connection);
  for (const table of SYNCED_TABLES) await connection.update(table).set({ revision: 0 });
  await connection
    .update(boards)
    .set({ sharedWithCircle: false, sharedWith: [], sharingChangeId: null });
}

/** Makes the journal belong to `userId` and queues all its rows, unless it does already. */
export async function linkJournal(writer: JournalWriter, userId: string): Promise<void> {
  const { connection, createUuid } = writer;
  const link = await findAccountLink(connection);
  if (link?.userId === userId) return;
  if (link) await unlinkJournal(connection, link.userId);
  await connection.insert(accountLink).values({ userId });
  await appendToOutbox(connection, await listNonCardChanges(connection), createUuid);
  await enqueueCards(writer);
}
