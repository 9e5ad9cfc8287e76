import type { Card, CardContent, CardPayload, CardType } from '@dayleaf/types';
import { and, eq } from 'drizzle-orm';

import type { Connection } from '../../../infrastructure/database/database';
import { cards } from '../../../infrastructure/database/schema/journal';
import { deriveBoardId } from '../../../infrastructure/journal/derived-ids';
import type { JournalWriter } from '../../../infrastructure/journal/journal-store';
import type { RowChange } from '../../../infrastructure/journal/row-change';
import { isLiveJournalCard, selectCards } from '../../../infrastructure/journal/row-selection';
import type { LocalDate } from '../../../shared/dates/local-date';
import { CARD_SPANS, type CardSize } from '../grid/card-size';
import {
  compactLayout,
  findFreeRect,
  placeItem,
  resolveLayout,
  type LayoutItem,
} from '../grid/grid-layout';
import { assertBoardHasCapacity, assertBoxDayHasCapacity } from './board-capacity';
import { createBoardIfMissing } from './board-repository';

type CardEdits = Partial<Pick<Card, 'x' | 'y' | 'w' | 'h' | 'conflictTexts' | 'deletedAt'>>;

export interface NewCard {
  id: string;
  date: LocalDate;
  content: CardContent;
  size: CardSize;
}

function buildCardChange(writer: JournalWriter, before: Card, edits: CardEdits): RowChange {
  return {
    entityType: 'card',
    before,
    after: { ...before, ...edits, updatedAt: writer.timestamp },
  };
}

function listStoredCards(connection: Connection, date: LocalDate): Promise<Card[]> {
  return selectCards(connection, { where: and(isLiveJournalCard, eq(cards.date, date)) });
}

/** Returns the cards of a day at their displayed positions, in reading order. */
export async function listBoardCards(connection: Connection, date: LocalDate): Promise<Card[]> {
  return resolveLayout(await listStoredCards(connection, date));
}

/** Also returns a deleted card. */
export async function findCard(connection: Connection, cardId: string): Promise<Card | null> {
  const [card] = await selectCards(connection, { where: eq(cards.id, cardId) });
  return card ?? null;
}

/** Adds a card at the first free cells of its day's board, and creates the board if needed. */
export async function addCard(
  writer: JournalWriter,
  { id, date, content, size }: NewCard,
): Promise<Card> {
  const boardCards = await listBoardCards(writer.connection, date);
  assertBoardHasCapacity(date, boardCards.length);
  await createBoardIfMissing(writer, date);
  const card: Card = {
    id,
    boardId: deriveBoardId(date),
    boxId: null,
    authorId: null,
    date,
    ...findFreeRect(boardCards, CARD_SPANS[size]),
    ...content,
    conflictTexts: [],
    createdAt: writer.timestamp,
    updatedAt: writer.timestamp,
    deletedAt: null,
  };
  // The free cells were found in the displayed layout, which can differ from the stored one.
  await saveLayout(writer, date, boardCards);
  await writer.applyChanges([{ entityType: 'card', before: null, after: card }]);
  return card;
}

/** `before` is the card as the user saw it when they began the edit. */
export async function updateCard<Type extends CardType>(
  writer: JournalWriter,
  before: Card & { type: Type },
  edits: { payload?: CardPayload<Type>; conflictTexts?: string[] },
): Promise<void> {
  // The card can have moved since then, and the stored row is replaced as a whole.
  const { x, y, w, h } = (await findCard(writer.connection, before.id)) ?? before;
  await writer.applyChanges([buildCardChange(writer, { ...before, x, y, w, h }, edits)]);
}

/** Stores the positions and sizes in `layout` that differ from the stored ones. */
export async function saveLayout(
  writer: JournalWriter,
  date: LocalDate,
  layout: readonly LayoutItem[],
): Promise<void> {
  const storedCards = await listStoredCards(writer.connection, date);
  const changes = layout.flatMap(({ id, x, y, w, h }) => {
    const card = storedCards.find((storedCard) => storedCard.id === id);
    if (!card || (card.x === x && card.y === y && card.w === w && card.h === h)) return [];
    return buildCardChange(writer, card, { x, y, w, h });
  });
  await writer.applyChanges(changes);
}

export async function deleteCard(writer: JournalWriter, card: Card): Promise<void> {
  await writer.applyChanges([buildCardChange(writer, card, { deletedAt: writer.timestamp })]);
  if (card.boxId !== null) return;
  const remainingCards = await listBoardCards(writer.connection, card.date);
  await saveLayout(writer, card.date, compactLayout(remainingCards));
}

/** Puts a deleted card back at its former position. */
export async function restoreCard(writer: JournalWriter, cardId: string): Promise<void> {
  const card = await findCard(writer.connection, cardId);
  if (!card?.deletedAt) return;
  const changes = [buildCardChange(writer, card, { deletedAt: null })];
  if (card.boxId !== null) {
    await assertBoxDayHasCapacity(writer.connection, card.boxId, card);
    return writer.applyChanges(changes);
  }
  const boardCards = await listBoardCards(writer.connection, card.date);
  assertBoardHasCapacity(card.date, boardCards.length);
  await writer.applyChanges(changes);
  await saveLayout(writer, card.date, placeItem(boardCards, card));
}
