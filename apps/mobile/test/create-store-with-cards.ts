import type { Card } from '@dayleaf/types';

import type { JournalStore } from '../src/infrastructure/journal/journal-store';
import { createTestStore, saveTestCards } from './test-store';

/** A journal that holds exactly `cards`, at the positions that they specify. */
export async function createStoreWithCards(cards: readonly Card[]): Promise<JournalStore> {
  const store = await createTestStore();
  await saveTestCards(store, cards);
  return store;
}
