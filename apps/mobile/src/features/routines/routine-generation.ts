import type { Card, Routine } from '@dayleaf/types';

import { deriveRoutineCardId } from '../../infrastructure/journal/derived-ids';
import type { JournalWriter } from '../../infrastructure/journal/journal-store';
import type { LocalDate } from '../../shared/dates/local-date';
import { findFreeRect } from '../cards/grid/grid-layout';
import { MAX_CARDS_PER_BOARD } from '../cards/storage/board-capacity';
import { createBoardIfMissing } from '../cards/storage/board-repository';
import { findCard, listBoardCards } from '../cards/storage/card-repository';
import { appendRoutineItems, buildDefaultRoutineCard } from './routine-card';
import { listRoutines } from './routine-repository';

/** Stores `card` at the first free cells. Has no effect on a full board. */
async function addToBoard(
  writer: JournalWriter,
  before: Card<'checklist'>,
  card: Card<'checklist'>,
): Promise<void> {
  const boardCards = await listBoardCards(writer.connection, card.date);
  if (boardCards.length >= MAX_CARDS_PER_BOARD) return;
  await createBoardIfMissing(writer, card.date);
  const after = { ...card, ...findFreeRect(boardCards, card) };
  await writer.applyChanges([{ entityType: 'card', before, after }]);
}

function createRoutineCard(
  writer: JournalWriter,
  date: LocalDate,
  routines: readonly Routine[],
): Promise<void> {
  const before = buildDefaultRoutineCard(date);
  return addToBoard(writer, before, appendRoutineItems(before, routines));
}

/** Removing its last item deletes a card. One that the user deleted with its items stays deleted. */
async function restoreEmptiedCard(
  writer: JournalWriter,
  before: Card<'checklist'>,
  routines: readonly Routine[],
): Promise<void> {
  if (before.payload.items.length > 0) return;
  const restoredCard = { ...before, updatedAt: writer.timestamp, deletedAt: null };
  await addToBoard(writer, before, appendRoutineItems(restoredCard, routines));
}

/** Adds an item for each routine that is due on `date` and has not been applied to it yet. */
export async function generateRoutineItems(writer: JournalWriter, date: LocalDate): Promise<void> {
  const routines = await listRoutines(writer.connection);
  const dueRoutines = routines.filter(({ active, startDate }) => active && startDate <= date);
  if (dueRoutines.length === 0) return;

  const card = await findCard(writer.connection, deriveRoutineCardId(date));
  if (!card) return createRoutineCard(writer, date, dueRoutines);
  if (card.type !== 'checklist') return;

  const pendingRoutines = dueRoutines.filter(
    ({ id }) => !card.payload.appliedRoutineIds.includes(id),
  );
  if (pendingRoutines.length === 0) return;
  if (card.deletedAt !== null) return restoreEmptiedCard(writer, card, pendingRoutines);
  const after = appendRoutineItems(card, pendingRoutines);
  await writer.applyChanges([{ entityType: 'card', before: card, after }]);
}
