import type { Card } from '@dayleaf/types';

import type { Connection } from '../../infrastructure/database/database';
import { deriveRoutineItemId } from '../../infrastructure/journal/derived-ids';
import type { LocalDate } from '../../shared/dates/local-date';
import { listBoardCards } from '../cards/storage/card-repository';
import { getProfileSettings } from '../profile-settings/profile-settings-repository';
import { isRoutineCard } from '../routines/routine-card';
import type { ReminderSchedule } from './reminder-planner';

/** The generated routine card counts only after the user has checked or added an item. */
function isUserEntry(card: Card): boolean {
  if (!isRoutineCard(card)) return true;
  return card.payload.items.some(
    ({ id, done, routineId }) =>
      done || routineId === null || id !== deriveRoutineItemId(routineId, card.date),
  );
}

export async function getReminderSchedule(
  connection: Connection,
  today: LocalDate,
): Promise<ReminderSchedule> {
  const { reminderTime } = await getProfileSettings(connection);
  const cards = await listBoardCards(connection, today);
  return { reminderTime, today, hasEntryToday: cards.some(isUserEntry) };
}
