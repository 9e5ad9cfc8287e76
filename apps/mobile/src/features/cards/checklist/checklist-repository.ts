import type { JournalWriter } from '../../../infrastructure/journal/journal-store';
import type { LocalDate } from '../../../shared/dates/local-date';
import { deleteRoutine, startRoutines } from '../../routines/routine-repository';
import { deleteCard, findCard, updateCard } from '../storage/card-repository';
import { listSavedItems, type ChecklistDraft } from './checklist-draft';

export interface ItemReference {
  cardId: string;
  itemId: string;
}

/** Reads the card inside the transaction, so that taps in quick succession all take effect. */
export async function toggleItem(
  writer: JournalWriter,
  { cardId, itemId }: ItemReference,
): Promise<void> {
  const card = await findCard(writer.connection, cardId);
  if (card?.type !== 'checklist') return;
  const items = card.payload.items.map((item) =>
    item.id === itemId ? { ...item, done: !item.done } : item,
  );
  await updateCard<'checklist'>(writer, card, { payload: { ...card.payload, items } });
}

export async function saveRepeatChanges(
  writer: JournalWriter,
  draft: ChecklistDraft,
  startDate: LocalDate,
): Promise<void> {
  const newRoutines = listSavedItems(draft).flatMap(({ routineId, text }) =>
    routineId !== null && draft.repeatChanges[routineId] ? { id: routineId, text, startDate } : [],
  );
  await startRoutines(writer, newRoutines);
  for (const [routineId, isRepeating] of Object.entries(draft.repeatChanges)) {
    if (!isRepeating) await deleteRoutine(writer, routineId);
  }
}

export async function deleteChecklistIfEmpty(writer: JournalWriter, cardId: string): Promise<void> {
  const card = await findCard(writer.connection, cardId);
  if (card?.type === 'checklist' && card.payload.items.length === 0) await deleteCard(writer, card);
}
