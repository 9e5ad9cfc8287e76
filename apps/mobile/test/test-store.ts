import type { Card, CardContent, CardPayload, CardType } from '@dayleaf/types';
import { randomUUID } from 'node:crypto';

import type { CardSize } from '../src/features/cards/grid/card-size';
import { addCard } from '../src/features/cards/storage/card-repository';
import { openDatabase } from '../src/infrastructure/database/database';
import type { SqlDriver } from '../src/infrastructure/database/sql-driver';
import { createJournalStore, type JournalStore } from '../src/infrastructure/journal/journal-store';
import { buildCard, TEST_DATE } from './factories';
import { createNodeSqlDriver } from './node-sql-driver';

export { TEST_DATE };

/** A journal on real SQLite, in memory unless `driver` is given. */
export async function createTestStore({
  driver = createNodeSqlDriver(),
  getCurrentTime,
}: { driver?: SqlDriver; getCurrentTime?: () => Date } = {}): Promise<JournalStore> {
  return createJournalStore({
    database: await openDatabase(driver),
    createUuid: randomUUID,
    getCurrentTime,
  });
}

/** Adds a card through the repository, as an editor does. */
export function addTestCard<Type extends CardType>(
  store: JournalStore,
  type: Type,
  {
    date = TEST_DATE,
    size = 'small',
    payload = buildCard(type).payload,
  }: { date?: string; size?: CardSize; payload?: CardPayload<Type> } = {},
): Promise<Card> {
  const content = { type, payload } as CardContent;
  return store.write((writer) => addCard(writer, { id: randomUUID(), date, content, size }));
}

/** Stores `cards` as new rows exactly as given, without a board or a free position. */
export function saveTestCards(store: JournalStore, cards: readonly Card[]): Promise<void> {
  return store.write((writer) =>
    writer.applyChanges(cards.map((after) => ({ entityType: 'card', before: null, after }))),
  );
}
