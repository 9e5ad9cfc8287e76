import type { Card } from '@dayleaf/types';
import { and, eq, inArray } from 'drizzle-orm';

import type { Connection } from '../../infrastructure/database/database';
import { boards, cards, routines } from '../../infrastructure/database/schema/journal';
import { media } from '../../infrastructure/database/schema/media';
import type { JournalWriter } from '../../infrastructure/journal/journal-store';
import { DEFAULT_ROW_TIMESTAMP, type RowChange } from '../../infrastructure/journal/row-change';
import {
  boardColumns,
  isLiveJournalCard,
  isOneOf,
  selectCards,
} from '../../infrastructure/journal/row-selection';
import { findAccountLink } from '../../infrastructure/sync/account-link';
import { groupItems } from '../../shared/collections/group-items';
import type { LocalDate } from '../../shared/dates/local-date';
import type { ExportedBoard } from '../archive/export-format';
import { resolveLayout } from '../cards/grid/grid-layout';
import { buildDefaultBoard } from '../cards/storage/board-repository';
import { getProfileSettings } from '../profile-settings/profile-settings-repository';
import { buildDefaultRoutineCard, isRoutineCard } from '../routines/routine-card';
import { getImportAction, mergeRoutineCard } from './card-merge';
import { buildRestorationChanges } from './card-restoration';
import type { ImportContent, SourceApp } from './import-content';
import { positionCards } from './import-layout';

export interface ImportDay {
  date: LocalDate;
  cards: Card[];
  board?: ExportedBoard;
}

export async function listStoredMediaIds(connection: Connection): Promise<string[]> {
  const rows = await connection
    .select({ id: media.id })
    .from(media)
    .where(eq(media.storedVariant, 'full'));
  return rows.map((row) => row.id);
}

/** Includes deleted cards. */
export async function findStoredCards(
  connection: Connection,
  importedCards: readonly Card[],
): Promise<Map<string, Card>> {
  const ids = importedCards.map((card) => card.id);
  const storedCards = await selectCards(connection, { where: isOneOf(cards.id, ids) });
  return new Map(storedCards.map((card) => [card.id, card]));
}

/** Returns the boards of `content` that were decorated there and are not on this device. */
export async function listNewBoards(
  connection: Connection,
  content: ImportContent,
): Promise<ExportedBoard[]> {
  const rows = await connection
    .select({ date: boards.date, updatedAt: boards.updatedAt })
    .from(boards);
  const editedDates = new Set(rows.filter(isEdited).map((row) => row.date));
  return content.boards.filter((board) => isEdited(board) && !editedDates.has(board.date));
}

function isEdited({ updatedAt }: { updatedAt: string }): boolean {
  return Date.parse(updatedAt) > Date.parse(DEFAULT_ROW_TIMESTAMP);
}

/** Returns the changes that add the routines, and set the settings, that this device lacks. */
export async function listSettingChanges(
  connection: Connection,
  content: ImportContent,
): Promise<RowChange[]> {
  const routineRows = await connection.select({ id: routines.id }).from(routines);
  const routineIds = new Set(routineRows.map((row) => row.id));
  const changes = content.routines
    .filter((routine) => !routineIds.has(routine.id))
    .map((after): RowChange => ({ entityType: 'routine', before: null, after }));
  if (!content.settings) return changes;

  const before = await getProfileSettings(connection);
  const defaultCurrency = before.defaultCurrency ?? content.settings.defaultCurrency;
  // Once the settings were edited on this device, null means that the reminder is switched off.
  const { reminderTime, updatedAt } = isEdited(before) ? before : content.settings;
  if (defaultCurrency === before.defaultCurrency && reminderTime === before.reminderTime) {
    return changes;
  }
  const after = { ...before, defaultCurrency, reminderTime, updatedAt };
  return [...changes, { entityType: 'profileSettings', before, after }];
}

interface StoredDay {
  boardId: string;
  boardCards: readonly Card[];
  storedCardsById: ReadonlyMap<string, Card>;
}

function listCardChanges(
  sourceApp: SourceApp,
  importedCards: readonly Card[],
  { boardId, boardCards, storedCardsById }: StoredDay,
): RowChange[] {
  const newCards = importedCards.filter(
    (card) => getImportAction(card, storedCardsById.get(card.id)) === 'add',
  );
  const additions = positionCards(sourceApp, newCards, boardCards).map((card): RowChange => ({
    entityType: 'card',
    before:
      storedCardsById.get(card.id) ??
      (isRoutineCard(card) ? buildDefaultRoutineCard(card.date) : null),
    after: { ...card, boardId, authorId: null },
  }));
  const merges = importedCards.flatMap((card): RowChange[] => {
    const before = storedCardsById.get(card.id);
    const after = before && mergeRoutineCard(card, before);
    return after ? [{ entityType: 'card', before, after }] : [];
  });
  return [...additions, ...merges];
}

/**
 * Stores whole days with a constant number of queries. It compares with the stored rows again,
 * because a sync can have added some since the preview. The 40-card limit does not apply.
 */
export async function storeDays(
  { connection, timestamp, applyChanges }: JournalWriter,
  sourceApp: SourceApp,
  days: readonly ImportDay[],
): Promise<void> {
  const dates = days.map((day) => day.date);
  const storedCardsById = await findStoredCards(
    connection,
    days.flatMap((day) => day.cards),
  );
  const liveCardsByDate = groupItems(
    await selectCards(connection, { where: and(isLiveJournalCard, inArray(cards.date, dates)) }),
    (card) => card.date,
  );
  const storedBoards = await connection
    .select(boardColumns)
    .from(boards)
    .where(inArray(boards.date, dates));

  const changes = days.flatMap((day): RowChange[] => {
    const storedBoard = storedBoards.find(({ date }) => date === day.date);
    const before = storedBoard ?? buildDefaultBoard(day.date);
    const cardChanges = listCardChanges(sourceApp, day.cards, {
      boardId: before.id,
      boardCards: resolveLayout(liveCardsByDate.get(day.date) ?? []),
      storedCardsById,
    });
    if (storedBoard && (!day.board || isEdited(storedBoard))) return cardChanges;
    return [{ entityType: 'board', before, after: { ...before, ...day.board } }, ...cardChanges];
  });
  const link = await findAccountLink(connection);
  await applyChanges(
    changes.flatMap((change) => {
      const isMissingCard = change.entityType === 'card' && !storedCardsById.has(change.after.id);
      return isMissingCard && link?.lastSyncedAt
        ? buildRestorationChanges(change.after, timestamp)
        : change;
    }),
  );
}
