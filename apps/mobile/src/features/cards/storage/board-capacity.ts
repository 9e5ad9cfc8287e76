import type { LocalDate } from '../../../shared/dates/local-date';
import { RuleViolationError } from '../../../shared/errors/rule-violation-error';

export const MAX_CARDS_PER_BOARD = 40;
export const BOARD_FULL_MESSAGE = `A day holds up to ${MAX_CARDS_PER_BOARD} cards. Delete one to make room.`;

export function assertBoardHasCapacity(date: LocalDate, cardCount: number): void {
  if (cardCount < MAX_CARDS_PER_BOARD) return;
  throw new RuleViolationError(
    `board date=${date} is full: cardCount=${cardCount}`,
    BOARD_FULL_MESSAGE,
  );
}
