import type { Card } from '@dayleaf/types';
import { between, countDistinct, sql } from 'drizzle-orm';

import type { Connection } from '../../infrastructure/database/database';
import { boards, cards } from '../../infrastructure/database/schema/journal';
import { isJournalCardInRange } from '../../infrastructure/journal/date-selection';
import { selectCards } from '../../infrastructure/journal/row-selection';
import { listDates, type LocalDate } from '../../shared/dates/local-date';
import { getMonthRange, type YearMonth } from '../../shared/dates/year-month';
import { resolveLayout } from '../cards/grid/grid-layout';

export interface HistoryDay {
  date: LocalDate;
  background: string | undefined;
  /** At their displayed positions, in reading order. */
  cards: Card[];
}

/** Returns the days of `month` that have a card, in date order. */
export async function listHistoryDays(
  connection: Connection,
  month: YearMonth,
): Promise<HistoryDay[]> {
  const range = getMonthRange(month);
  const monthCards = await selectCards(connection, { where: isJournalCardInRange(range) });
  const monthBoards = await connection
    .select({ date: boards.date, background: boards.background })
    .from(boards)
    .where(between(boards.date, range.startDate, range.endDate));
  return listDates(range)
    .map((date) => ({
      date,
      background: monthBoards.find((board) => board.date === date)?.background,
      cards: resolveLayout(monthCards.filter((card) => card.date === date)),
    }))
    .filter((day) => day.cards.length > 0);
}

export async function countActiveDaysByMonth(
  connection: Connection,
  year: number,
): Promise<Record<YearMonth, number>> {
  const month = sql<YearMonth>`substr(${cards.date}, 1, 7)`;
  const rows = await connection
    .select({ month, dayCount: countDistinct(cards.date) })
    .from(cards)
    .where(isJournalCardInRange({ startDate: `${year}-01-01`, endDate: `${year}-12-31` }))
    .groupBy(month);
  return Object.fromEntries(rows.map((row) => [row.month, row.dayCount]));
}
