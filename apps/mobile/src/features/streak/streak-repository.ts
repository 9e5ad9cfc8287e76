import { sql, type SQL } from 'drizzle-orm';

import type { Connection } from '../../infrastructure/database/database';
import { cards } from '../../infrastructure/database/schema/journal';
import { isLiveJournalCard } from '../../infrastructure/journal/row-selection';
import { addCalendarDays, type LocalDate } from '../../shared/dates/local-date';

function hasCardOn(date: SQL | LocalDate): SQL {
  return sql`EXISTS (SELECT 1 FROM ${cards} WHERE ${isLiveJournalCard} AND ${cards.date} = ${date})`;
}

/** Counts the consecutive days with a card that end on `endDate`, with one index lookup a day. */
export async function countConsecutiveDays(
  connection: Connection,
  endDate: LocalDate,
): Promise<number> {
  const previousDay = sql`date(active_days.day, '-1 day')`;
  const [row] = await connection.values<[number]>(sql`
    WITH RECURSIVE active_days (day) AS (
      SELECT ${endDate} WHERE ${hasCardOn(endDate)}
      UNION ALL
      SELECT ${previousDay} FROM active_days WHERE ${hasCardOn(previousDay)}
    )
    SELECT count(*) FROM active_days`);
  return row?.[0] ?? 0;
}

/** An empty `today` does not break the streak, which then ends yesterday. */
export async function getStreak(connection: Connection, today: LocalDate): Promise<number> {
  const dayCount = await countConsecutiveDays(connection, today);
  return dayCount > 0 ? dayCount : countConsecutiveDays(connection, addCalendarDays(today, -1));
}

/** Returns the longest streak up to `today`. It reads only the date index. */
export async function getBestStreak(connection: Connection, today: LocalDate): Promise<number> {
  // Consecutive days have the same difference between their day number and their row number.
  const [row] = await connection.values<[number]>(sql`
    SELECT count(*) AS day_count
    FROM (
      SELECT julianday(date) - row_number() OVER (ORDER BY date) AS streak_id
      FROM (SELECT DISTINCT date FROM ${cards} WHERE ${isLiveJournalCard} AND date <= ${today})
    )
    GROUP BY streak_id ORDER BY day_count DESC LIMIT 1`);
  return row?.[0] ?? 0;
}
