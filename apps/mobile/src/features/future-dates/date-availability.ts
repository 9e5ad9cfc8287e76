import type { Connection } from '../../infrastructure/database/database';
import type { LocalDate } from '../../shared/dates/local-date';
import { listFutureDates } from '../board/calendar-repository';
import { listBoxDates } from '../cards/storage/box-card-repository';

/** A date after `today` is available only if the journal, or the box `boxId`, has a card on it. */
export async function isDateAvailable(
  connection: Connection,
  { date, boxId }: { date: LocalDate; boxId: string | null },
  today: LocalDate,
): Promise<boolean> {
  if (date <= today) return true;
  const activeDates =
    boxId === null
      ? await listFutureDates(connection, today)
      : await listBoxDates(connection, boxId, date);
  return activeDates.includes(date);
}
