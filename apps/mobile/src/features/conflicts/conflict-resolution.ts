import type { Card } from '@dayleaf/types';

import type { JournalWriter } from '../../infrastructure/journal/journal-store';
import type { RowChange } from '../../infrastructure/journal/row-change';
import { buildItem } from '../cards/checklist/checklist-draft';
import { updateCard } from '../cards/storage/card-repository';

/** The card types whose merge can produce `conflictTexts`. */
export type TextCard = Card<'note' | 'checklist'>;

export type ConflictResolution =
  | { kind: 'all' }
  | { kind: 'current' }
  | { kind: 'replace'; text: string }
  /** A checklist's conflict text does not record its item, so the user selects `itemId`. */
  | { kind: 'replaceItem'; itemId: string; text: string };

export function isTextCard(card: Card): card is TextCard {
  return card.type === 'note' || card.type === 'checklist';
}

/** Each text becomes a note of its own, because the joined texts could exceed the length limit. */
async function splitNote(writer: JournalWriter, card: Card<'note'>): Promise<void> {
  const newNotes = card.conflictTexts.map((text): RowChange => ({
    entityType: 'card',
    before: null,
    after: {
      ...card,
      id: writer.createUuid(),
      y: card.y + card.h,
      payload: { text },
      conflictTexts: [],
      updatedAt: writer.timestamp,
    },
  }));
  await updateCard(writer, card, { conflictTexts: [] });
  await writer.applyChanges(newNotes);
}

function appendConflictItems(writer: JournalWriter, card: Card<'checklist'>): Promise<void> {
  const newItems = card.conflictTexts.map((text) => buildItem(writer.createUuid(), text));
  const payload = { ...card.payload, items: [...card.payload.items, ...newItems] };
  return updateCard(writer, card, { payload, conflictTexts: [] });
}

async function replaceItemText(
  writer: JournalWriter,
  card: TextCard,
  { itemId, text }: { itemId: string; text: string },
): Promise<void> {
  if (card.type !== 'checklist') throw new Error(`a card with type=${card.type} has no items`);
  const items = card.payload.items.map((item) => (item.id === itemId ? { ...item, text } : item));
  const conflictTexts = card.conflictTexts.filter((conflictText) => conflictText !== text);
  await updateCard(writer, card, { payload: { ...card.payload, items }, conflictTexts });
}

/** Keeping all versions ignores the limits on cards and items, so that it can never be refused. */
export function resolveConflict(
  writer: JournalWriter,
  card: TextCard,
  resolution: ConflictResolution,
): Promise<void> {
  switch (resolution.kind) {
    case 'all':
      return card.type === 'note' ? splitNote(writer, card) : appendConflictItems(writer, card);
    case 'current':
      return updateCard(writer, card, { conflictTexts: [] });
    case 'replace':
      return updateCard(writer, card, { payload: { text: resolution.text }, conflictTexts: [] });
    case 'replaceItem':
      return replaceItemText(writer, card, resolution);
  }
}
