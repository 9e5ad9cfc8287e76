import type { Card, CardContent } from '@dayleaf/types';

import type { JournalWriter } from '../../infrastructure/journal/journal-store';
import { discardRejectedRow, type RejectedRow } from '../../infrastructure/sync/rejected-rows';
import { getCardSize } from '../cards/grid/card-size';
import { addCard, updateCard } from '../cards/storage/card-repository';
import { startRoutines } from '../routines/routine-repository';

/** Converts the types that exist only in a box, and detaches checklist items from their ids. */
function buildJournalContent(card: Card, createUuid: () => string): CardContent {
  switch (card.type) {
    case 'spending':
      return { type: 'expense', payload: { ...card.payload, category: 'other', note: '' } };
    case 'wakeup':
      return { type: 'note', payload: { text: `Woke up at ${card.payload.time}` } };
    case 'bedtime':
      return { type: 'note', payload: { text: `Went to bed at ${card.payload.time}` } };
    case 'checklist': {
      const items = card.payload.items.map((item) => ({
        ...item,
        id: createUuid(),
        routineId: null,
      }));
      return { type: 'checklist', payload: { items, appliedRoutineIds: [] } };
    }
    default:
      // TypeScript does not correlate two properties that are read from one member of a union.
      return { type: card.type, payload: card.payload } as CardContent;
  }
}

/** A deletion, a board's look and a setting hold nothing that the user wrote. */
export function isReusable({ change }: RejectedRow): boolean {
  const hasContent = change.entityType === 'card' || change.entityType === 'routine';
  return hasContent && change.after.deletedAt === null;
}

/** Adds the content of the rejected row to the user's own journal, under a new id. */
export async function reuseRejectedRow(
  writer: JournalWriter,
  rejectedRow: RejectedRow,
): Promise<void> {
  if (!(await discardRejectedRow(writer.connection, rejectedRow.id))) return;
  const { entityType, after } = rejectedRow.change;
  const id = writer.createUuid();
  if (entityType === 'card') {
    const content = buildJournalContent(after, writer.createUuid);
    const { date, conflictTexts } = after;
    const card = await addCard(writer, { id, date, content, size: getCardSize(after) });
    if (conflictTexts.length > 0) await updateCard(writer, card, { conflictTexts });
  }
  if (entityType === 'routine') {
    await startRoutines(writer, [{ id, text: after.text, startDate: after.startDate }]);
  }
}
