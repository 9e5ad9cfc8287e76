import type { Card } from '@dayleaf/types';
import { and, eq, inArray, isNull } from 'drizzle-orm';

import type { Connection } from '../../../infrastructure/database/database';
import { cards } from '../../../infrastructure/database/schema/journal';
import type { LocalDate } from '../../../shared/dates/local-date';
import { RuleViolationError } from '../../../shared/errors/rule-violation-error';
import { isPersonalCardType, SHARED_CARD_TYPES } from '../card-types';

export const MAX_CARDS_PER_BOARD = 40;
export const BOARD_FULL_MESSAGE = `A day holds up to ${MAX_CARDS_PER_BOARD} cards. Delete one to make room.`;

export function assertBoardHasCapacity(date: LocalDate, cardCount: number): void {
  if (cardCount < MAX_CARDS_PER_BOARD) return;
  throw new RuleViolationError(
    `board date=${date} is full: cardCount=${cardCount}`,
    BOARD_FULL_MESSAGE,
  );
}

/** Only shared cards count toward the limit of a box's day. */
export async function assertBoxDayHasCapacity(
  connection: Connection,
  boxId: string,
  { date, type }: Pick<Card, 'date' | 'type'>,
): Promise<void> {
  if (isPersonalCardType(type)) return;
  const sharedCardCount = await connection.$count(
    cards,
    and(
      eq(cards.boxId, boxId),
      eq(cards.date, date),
      isNull(cards.deletedAt),
      inArray(cards.type, SHARED_CARD_TYPES),
    ),
  );
  assertBoardHasCapacity(date, sharedCardCount);
}
