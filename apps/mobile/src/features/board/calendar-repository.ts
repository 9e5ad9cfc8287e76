import type { MoodLevel } from '@dayleaf/types';
import { and, between, gt, sql } from 'drizzle-orm';

import type { Connection } from '../../infrastructure/database/database';
import { cards } from '../../infrastructure/database/schema/journal';
import { isLiveJournalCard } from '../../infrastructure/journal/row-selection';
import type { DateRange, LocalDate } from '../../shared/dates/local-date';

export interface ActiveDay {
  date: LocalDate;
  /** The rounded mean of the day's moods, or null if it has none. */
  moodLevel: MoodLevel | null;
}

/** Returns the days from `startDate` to `endDate` that have a card. */
export function listActiveDays(
  connection: Connection,
  { startDate, endDate }: DateRange,
): Promise<ActiveDay[]> {
  const level = sql`CASE WHEN ${cards.type} = 'mood' THEN json_extract(${cards.payload}, '$.level') END`;
  return connection
    .select({ date: cards.date, moodLevel: sql<MoodLevel | null>`round(avg(${level}))` })
    .from(cards)
    .where(and(isLiveJournalCard, between(cards.date, startDate, endDate)))
    .groupBy(cards.date);
}

/** Returns the dates after `today` that have a card, which westward travel can produce. */
export async function listFutureDates(
  connection: Connection,
  today: LocalDate,
): Promise<LocalDate[]> {
  const rows = await connection
    .selectDistinct({ date: cards.date })
    .from(cards)
    .where(and(isLiveJournalCard, gt(cards.date, today)))
    .orderBy(cards.date);
  return rows.map(({ date }) => date);
}
