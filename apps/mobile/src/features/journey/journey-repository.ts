import type { CardType } from '@dayleaf/types';
import { and, countDistinct, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Connection } from '../../infrastructure/database/database';
import { cards, routines } from '../../infrastructure/database/schema/journal';
import { isJournalCardInRange } from '../../infrastructure/journal/date-selection';
import type { DateRange, LocalDate } from '../../shared/dates/local-date';

/** A routine is compared only with this many days done, and as many skipped, that have a mood. */
export const MIN_COMPARISON_DAY_COUNT = 5;

export interface DailyMood {
  date: LocalDate;
  meanLevel: number;
}

export interface DailyTasks {
  date: LocalDate;
  doneCount: number;
  itemCount: number;
}

export interface DailySpending {
  date: LocalDate;
  currency: string;
  hundredths: number;
}

export interface RoutineMood {
  routineId: string;
  text: string;
  doneDayCount: number;
  doneMeanLevel: number;
  skippedMeanLevel: number;
}

export interface Journey {
  range: DateRange;
  activeDayCount: number;
  moods: DailyMood[];
  tasks: DailyTasks[];
  spending: DailySpending[];
  routineMoods: RoutineMood[];
}

const checklistItems = sql`${cards}, json_each(${cards.payload}, '$.items') AS item`;

function isCardOfType(type: CardType, range: DateRange): SQL | undefined {
  return and(isJournalCardInRange(range), eq(cards.type, type));
}

async function countActiveDays(connection: Connection, range: DateRange): Promise<number> {
  const [row] = await connection
    .select({ dayCount: countDistinct(cards.date) })
    .from(cards)
    .where(isJournalCardInRange(range));
  return row?.dayCount ?? 0;
}

/** The result can be awaited, or embedded in another statement. */
function selectDailyMoods(
  connection: Connection,
  range: DateRange,
): SQLWrapper & PromiseLike<DailyMood[]> {
  return connection
    .select({
      date: cards.date,
      meanLevel: sql<number>`avg(${cards.payload} ->> 'level')`.as('mean_level'),
    })
    .from(cards)
    .where(isCardOfType('mood', range))
    .groupBy(cards.date);
}

async function listDailyTasks(connection: Connection, range: DateRange): Promise<DailyTasks[]> {
  const rows = await connection.values<[LocalDate, number, number]>(sql`
    SELECT date, sum(item.value ->> 'done'), count(*)
    FROM ${checklistItems}
    WHERE ${isCardOfType('checklist', range)}
    GROUP BY date`);
  return rows.map(([date, doneCount, itemCount]) => ({ date, doneCount, itemCount }));
}

function listDailySpending(connection: Connection, range: DateRange): Promise<DailySpending[]> {
  const currency = sql<string>`${cards.payload} ->> 'currency'`;
  // Each amount becomes an integer before it is added, so the sum is exact.
  const hundredths = sql<number>`sum(CAST(round((${cards.payload} ->> 'amount') * 100) AS INTEGER))`;
  return connection
    .select({ date: cards.date, currency, hundredths })
    .from(cards)
    .where(isCardOfType('expense', range))
    .groupBy(cards.date, currency);
}

async function listRoutineMoods(connection: Connection, range: DateRange): Promise<RoutineMood[]> {
  const rows = await connection.values<[string, string, number, number, number]>(sql`
    WITH daily_moods AS ${selectDailyMoods(connection, range)},
    routine_days AS (
      SELECT date, item.value ->> 'routineId' AS routine_id, max(item.value ->> 'done') AS is_done
      FROM ${checklistItems}
      WHERE ${isCardOfType('checklist', range)} AND routine_id IS NOT NULL
      GROUP BY date, routine_id
    )
    SELECT routine_id, ${routines.text}, sum(is_done) AS done_day_count,
      avg(mean_level) FILTER (WHERE is_done), avg(mean_level) FILTER (WHERE NOT is_done)
    FROM routine_days
    JOIN ${routines} ON ${routines.id} = routine_id AND ${routines.deletedAt} IS NULL
    LEFT JOIN daily_moods USING (date)
    GROUP BY routine_id
    HAVING count(mean_level) FILTER (WHERE is_done) >= ${MIN_COMPARISON_DAY_COUNT}
      AND count(mean_level) FILTER (WHERE NOT is_done) >= ${MIN_COMPARISON_DAY_COUNT}
    ORDER BY done_day_count DESC`);
  return rows.map(([routineId, text, doneDayCount, doneMeanLevel, skippedMeanLevel]) => ({
    routineId,
    text,
    doneDayCount,
    doneMeanLevel,
    skippedMeanLevel,
  }));
}

/** A day without data has no entry in a list. */
export async function getJourney(connection: Connection, range: DateRange): Promise<Journey> {
  return {
    range,
    activeDayCount: await countActiveDays(connection, range),
    moods: await selectDailyMoods(connection, range),
    tasks: await listDailyTasks(connection, range),
    spending: await listDailySpending(connection, range),
    routineMoods: await listRoutineMoods(connection, range),
  };
}
