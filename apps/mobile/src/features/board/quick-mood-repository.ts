import type { MoodLevel } from '@dayleaf/types';

import type { JournalWriter } from '../../infrastructure/journal/journal-store';
import type { LocalDate } from '../../shared/dates/local-date';
import { addCard, listBoardCards } from '../cards/storage/card-repository';

export interface QuickMood {
  date: LocalDate;
  level: MoodLevel;
}

/** Checks within the transaction, so that a double tap adds one card. */
export async function addMoodIfMissing(
  writer: JournalWriter,
  { date, level }: QuickMood,
): Promise<void> {
  const cards = await listBoardCards(writer.connection, date);
  if (cards.some((card) => card.type === 'mood')) return;
  await addCard(writer, {
    id: writer.createUuid(),
    date,
    content: { type: 'mood', payload: { level, tag: null } },
    size: 'small',
  });
}
