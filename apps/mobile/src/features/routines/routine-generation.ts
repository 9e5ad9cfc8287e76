import type { Routine } from '@dayleaf/types';

import { deriveRoutineCardId } from '../../infrastructure/journal/derived-ids';
import type { JournalWriter } from '../../infrastructure/journal/journal-store';
import type { LocalDate } from '../../shared/dates/local-date';
import { findFreeRect } from '../cards/grid/grid-layout';
import { MAX_CARDS_PER_BOARD } from '../cards/storage/board-capacity';
import { createBoardIfMissing } from '../cards/storage/board-repository';
import { findCard, listBoardCards } from '../cards/storage/card-repository';
import { appendRoutineItems, buildDefaultRoutineCard } from './routine-card';
import { listRoutines } from './routine-repository';

async function createRoutineCard(
  writer: JournalWriter,
  date: LocalDate,
  routines: readonly Routine[],
): Promise<void> {
  const boardCards = await listBoardCards(writer.connection, date);
  if (boardCards.length >= MAX_CARDS_PER_BOARD) return;
  await createBoardIfMissing(writer, date);
  const before = buildDefaultRoutineCard(date);
  const after = { ...appendRoutineItems(before, routines), ...findFreeRect(boardCards, before) };
  await writer.applyChanges([{ entityType: 'card', before, after }]);
}

/** Adds an item for each routine that is due on `date` and has not been applied to it yet. */
export async function generateRoutineItems(writer: JournalWriter, date: LocalDate): Promise<void> {
  const routines = await listRoutines(writer.connection);
  const dueRoutines = routines.filter(({ active, startDate }) => active && startDate <= date);
  if (dueRoutines.length === 0) return;

  const card = await findCard(writer.connection, deriveRoutineCardId(date));
  if (!card) return createRoutineCard(writer, date, dueRoutines);
  if (card.type !== 'checklist' || card.deletedAt !== null) return;

  const pendingRoutines = dueRoutines.filter(
    ({ id }) => !card.payload.appliedRoutineIds.includes(id),
  );
  if (pendingRoutines.length === 0) return;
  const after = appendRoutineItems(card, pendingRoutines);
  await writer.applyChanges([{ entityType: 'card', before: card, after }]);
}
