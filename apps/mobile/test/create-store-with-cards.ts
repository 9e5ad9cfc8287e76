import type { Card } from '@dayleaf/types';

import type { JournalStore } from '../src/infrastructure/journal/journal-store';
import { createTestStore } from './test-store';

/** A journal that holds exactly `cards`, at the positions that they specify. */
export async function createStoreWithCards(cards: readonly Card[]): Promise<JournalStore> {
  const store = await createTestStore();
  await store.write((writer) =>
    writer.applyChanges(cards.map((after) => ({ entityType: 'card', before: null, after }))),
  );
  return store;
}
