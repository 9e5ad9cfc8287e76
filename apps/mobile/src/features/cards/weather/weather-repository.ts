import type { CardPayload } from '@dayleaf/types';

import type { JournalWriter } from '../../../infrastructure/journal/journal-store';
import { findCard, updateCard } from '../storage/card-repository';
import { hasConditions } from './weather-format';

/** Has no effect if the card has received conditions since they were requested. */
export async function saveFetchedWeather(
  writer: JournalWriter,
  { cardId, edits }: { cardId: string; edits: Partial<CardPayload<'weather'>> },
): Promise<void> {
  const card = await findCard(writer.connection, cardId);
  if (card?.type !== 'weather' || hasConditions(card.payload)) return;
  await updateCard<'weather'>(writer, card, { payload: { ...card.payload, ...edits } });
}
