import type { MoodLevel } from '@dayleaf/types';
import { and, gt, sql } from 'drizzle-orm';

import type { Connection } from '../../infrastructure/database/database';
import { cards } from '../../infrastructure/database/schema/journal';
import { isJournalCardInRange, listCardDates } from '../../infrastructure/journal/date-selection';
import { isLiveJournalCard } from '../../infrastructure/journal/row-selection';
import type { DateRange, LocalDate } from '../../shared/dates/local-date';

export interface ActiveDay {
  date: LocalDate;
  /** The rounded mean of the day's moods, or null if it has none. */
  moodLevel: MoodLevel | null;
}

/** Returns the days of `range` that have a card. */
export function listActiveDays(connection: Connection, range: DateRange): Promise<ActiveDay[]> {
  const level = sql`CASE WHEN ${cards.type} = 'mood' THEN json_extract(${cards.payload}, '$.level') END`;
  return connection
    .select({ date: cards.date, moodLevel: sql<MoodLevel | null>`round(avg(${level}))` })
    .from(cards)
    .where(isJournalCardInRange(range))
    .groupBy(cards.date);
}

/** Returns the dates after `today` that have a card, which westward travel can produce. */
export function listFutureDates(connection: Connection, today: LocalDate): Promise<LocalDate[]> {
  return listCardDates(connection, and(isLiveJournalCard, gt(cards.date, today)));
}
