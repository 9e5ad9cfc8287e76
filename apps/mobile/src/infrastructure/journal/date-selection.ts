import { and, between, max, min, type SQL } from 'drizzle-orm';

import type { DateRange, LocalDate } from '../../shared/dates/local-date';
import type { Connection } from '../database/database';
import { cards } from '../database/schema/journal';
import { isLiveJournalCard } from './row-selection';

export function isJournalCardInRange({ startDate, endDate }: DateRange): SQL | undefined {
  return and(isLiveJournalCard, between(cards.date, startDate, endDate));
}

/** Returns the distinct dates of the cards that match `where`, in ascending order. */
export async function listCardDates(
  connection: Connection,
  where: SQL | undefined,
): Promise<LocalDate[]> {
  const rows = await connection
    .selectDistinct({ date: cards.date })
    .from(cards)
    .where(where)
    .orderBy(cards.date);
  return rows.map(({ date }) => date);
}

/** Returns the dates of the first and the last card, or null for an empty journal. */
export async function findJournalRange(connection: Connection): Promise<DateRange | null> {
  // SQLite answers a lone min() or max() with one index lookup, but scans for both together.
  const [first] = await connection
    .select({ date: min(cards.date) })
    .from(cards)
    .where(isLiveJournalCard);
  const [last] = await connection
    .select({ date: max(cards.date) })
    .from(cards)
    .where(isLiveJournalCard);
  return first?.date && last?.date ? { startDate: first.date, endDate: last.date } : null;
}
