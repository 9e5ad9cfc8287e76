import type { Card, Routine } from '@dayleaf/types';
import { desc, ne } from 'drizzle-orm';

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
  isOneOf,
  profileSettingsColumns,
  routineColumns,
  selectCards,
} from '../../infrastructure/journal/row-selection';
import { ROWS_PER_STATEMENT } from '../../infrastructure/journal/row-storage';
import { findAccountLink } from '../../infrastructure/sync/account-link';
import { removeCardsOfOtherBoxes, SYNCED_TABLES } from '../../infrastructure/sync/record-storage';
import { rejectChanges } from '../../infrastructure/sync/rejected-rows';
import { splitIntoChunks } from '../../shared/collections/chunk';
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

/** The newest days go first, so that a restore on another device also shows them first. */
async function enqueueCards({ connection, createUuid }: JournalWriter): Promise<void> {
  const routineRows = await connection.select(routineColumns).from(routines);
  const idRows = await connection.select({ id: cards.id }).from(cards).orderBy(desc(cards.date));
  // Chunks bound the memory in use, and let the UI run between them.
  for (const chunk of splitIntoChunks(idRows, ROWS_PER_STATEMENT)) {
    const ids = chunk.map(({ id }) => id);
    const cardRows = await selectCards(connection, { where: isOneOf(cards.id, ids) });
    const changes = cardRows.flatMap((card) => buildCardChanges(card, routineRows));
    await appendToOutbox(connection, changes, createUuid);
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
