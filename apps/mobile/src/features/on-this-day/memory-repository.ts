import { and, inArray } from 'drizzle-orm';

import type { Connection } from '../../infrastructure/database/database';
import { cards } from '../../infrastructure/database/schema/journal';
import { findJournalRange, listCardDates } from '../../infrastructure/journal/date-selection';
import { isLiveJournalCard } from '../../infrastructure/journal/row-selection';
import { addCalendarDays, type LocalDate } from '../../shared/dates/local-date';
import { getYear } from '../../shared/dates/year-month';

/** In a common year, 28 February is also the anniversary of 29 February. */
function listAnniversaryDates(today: LocalDate, firstYear: number): LocalDate[] {
  const includesLeapDay = today.endsWith('02-28') && addCalendarDays(today, 1).endsWith('03-01');
  const monthDays = includesLeapDay ? ['02-28', '02-29'] : [today.slice(5)];
  const years = Array.from({ length: getYear(today) - firstYear }, (_, index) => firstYear + index);
  return years.flatMap((year) => monthDays.map((monthDay) => `${year}-${monthDay}`));
}

/** Returns the anniversaries of `today` in earlier years that have a card, newest first. */
export async function listMemoryDates(
  connection: Connection,
  today: LocalDate,
): Promise<LocalDate[]> {
  const range = await findJournalRange(connection);
  if (!range) return [];
  const anniversaries = listAnniversaryDates(today, getYear(range.startDate));
  const isMemory = and(isLiveJournalCard, inArray(cards.date, anniversaries));
  return (await listCardDates(connection, isMemory)).reverse();
}
