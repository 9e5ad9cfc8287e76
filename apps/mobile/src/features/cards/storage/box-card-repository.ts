import type { Card } from '@dayleaf/types';
import { and, asc, eq, gte, isNull, type SQL } from 'drizzle-orm';

import type { Connection } from '../../../infrastructure/database/database';
import { cards } from '../../../infrastructure/database/schema/journal';
import { listCardDates } from '../../../infrastructure/journal/date-selection';
import type { JournalWriter } from '../../../infrastructure/journal/journal-store';
import { selectCards } from '../../../infrastructure/journal/row-selection';
import { findAccountLink } from '../../../infrastructure/sync/account-link';
import type { LocalDate } from '../../../shared/dates/local-date';
import { isPersonalCardType } from '../card-types';
import { CARD_SPANS } from '../grid/card-size';
import { packItems } from '../grid/grid-layout';
import { assertBoxDayHasCapacity } from './board-capacity';
import { findCard, type NewCard } from './card-repository';

export interface BoxDay {
  date: LocalDate;
  personalCards: Card[];
  /** Packed oldest first. Stored positions are unused, because no member can move another's card. */
  sharedCards: Card[];
}

interface BoxCardInput extends NewCard {
  boxId: string;
  /** The card as the user saw it when the editor opened, or null for a new card. */
  before: Card | null;
}

function isLiveBoxCard(boxId: string): SQL | undefined {
  return and(eq(cards.boxId, boxId), isNull(cards.deletedAt));
}

export async function getBoxDay(
  connection: Connection,
  boxId: string,
  date: LocalDate,
): Promise<BoxDay> {
  const dayCards = await selectCards(connection, {
    where: and(isLiveBoxCard(boxId), eq(cards.date, date)),
    orderBy: [asc(cards.createdAt), asc(cards.id)],
  });
  return {
    date,
    personalCards: dayCards.filter(({ type }) => isPersonalCardType(type)),
    sharedCards: packItems(dayCards.filter(({ type }) => !isPersonalCardType(type))),
  };
}

/** Returns the dates from `startDate` onward on which the box has a card, in ascending order. */
export function listBoxDates(
  connection: Connection,
  boxId: string,
  startDate: LocalDate,
): Promise<LocalDate[]> {
  return listCardDates(connection, and(isLiveBoxCard(boxId), gte(cards.date, startDate)));
}

/** Adds or edits a card of the linked account. A box has no manual resizing, so an edit also sets `size`. */
export async function saveBoxCard(writer: JournalWriter, input: BoxCardInput): Promise<Card> {
  const { connection, timestamp } = writer;
  const { id, boxId, date, content, size } = input;
  const link = await findAccountLink(connection);
  if (!link) throw new Error(`no linked account to author a card in boxId=${boxId}`);

  // The derived id of a new personal card can belong to a deleted row, or to another device's.
  const before = input.before ?? (await findCard(connection, id));
  if (!before) await assertBoxDayHasCapacity(connection, boxId, { date, type: content.type });

  const after: Card = {
    id,
    boardId: null,
    boxId,
    authorId: link.userId,
    date,
    x: 0,
    y: 0,
    ...CARD_SPANS[isPersonalCardType(content.type) ? 'wide' : size],
    ...content,
    conflictTexts: before?.conflictTexts ?? [],
    createdAt: before?.createdAt ?? timestamp,
    updatedAt: timestamp,
    deletedAt: null,
  };
  await writer.applyChanges([{ entityType: 'card', before, after }]);
  return after;
}
