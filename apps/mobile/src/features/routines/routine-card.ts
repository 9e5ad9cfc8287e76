import type { Card, ChecklistItem, Routine } from '@dayleaf/types';

import {
  deriveBoardId,
  deriveRoutineCardId,
  deriveRoutineItemId,
} from '../../infrastructure/journal/derived-ids';
import { DEFAULT_ROW_TIMESTAMP } from '../../infrastructure/journal/row-change';
import type { LocalDate } from '../../shared/dates/local-date';
import { CARD_SPANS } from '../cards/grid/card-size';

type RoutineSource = Pick<Routine, 'id' | 'text'>;

export function isRoutineCard(card: Card): card is Card<'checklist'> {
  return card.type === 'checklist' && card.id === deriveRoutineCardId(card.date);
}

/** The `before` row of a new routine card. It depends on `date` alone. */
export function buildDefaultRoutineCard(date: LocalDate): Card<'checklist'> {
  return {
    id: deriveRoutineCardId(date),
    boardId: deriveBoardId(date),
    boxId: null,
    authorId: null,
    date,
    type: 'checklist',
    x: 0,
    y: 0,
    ...CARD_SPANS.square,
    payload: { items: [], appliedRoutineIds: [] },
    conflictTexts: [],
    createdAt: `${date}T00:00:00.000Z`,
    updatedAt: DEFAULT_ROW_TIMESTAMP,
    deletedAt: null,
  };
}

function buildRoutineItem({ id, text }: RoutineSource, date: LocalDate): ChecklistItem {
  return { id: deriveRoutineItemId(id, date), text, done: false, routineId: id };
}

/**
 * Appends an unchecked item for each of `routines`. `updatedAt` is unchanged, so that every device
 * generates the same row and a generation never wins against an edit.
 */
export function appendRoutineItems(
  card: Card<'checklist'>,
  routines: readonly RoutineSource[],
): Card<'checklist'> {
  const { items, appliedRoutineIds } = card.payload;
  return {
    ...card,
    payload: {
      items: [...items, ...routines.map((routine) => buildRoutineItem(routine, card.date))],
      appliedRoutineIds: [...appliedRoutineIds, ...routines.map((routine) => routine.id)],
    },
  };
}

/**
 * Reconstructs the routine card `card` as it was generated, before the user's edits. Texts come
 * from `routines`, deleted ones included, so that text typed into an item counts as an edit.
 */
export function buildGeneratedRoutineCard(
  card: Card<'checklist'>,
  routines: readonly RoutineSource[],
): Card<'checklist'> {
  const appliedRoutines = card.payload.appliedRoutineIds.map((id) => {
    const source =
      routines.find((routine) => routine.id === id) ??
      card.payload.items.find((item) => item.routineId === id);
    return { id, text: source?.text ?? '' };
  });
  return appendRoutineItems(buildDefaultRoutineCard(card.date), appliedRoutines);
}
