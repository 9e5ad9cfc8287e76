import type { Card, CardContent, CardPayload, CardType } from '@dayleaf/types';
import { randomUUID } from 'node:crypto';

import type { CardSize } from '../src/features/cards/grid/card-size';
import { addCard } from '../src/features/cards/storage/card-repository';
import { generateRoutineItems } from '../src/features/routines/routine-generation';
import { startRoutines } from '../src/features/routines/routine-repository';
import { openDatabase } from '../src/infrastructure/database/database';
import { accountLink, outbox } from '../src/infrastructure/database/schema/sync';
import type { SqlDriver } from '../src/infrastructure/database/sql-driver';
import { createJournalStore, type JournalStore } from '../src/infrastructure/journal/journal-store';
import type { Services } from '../src/infrastructure/services';
import { buildCard, TEST_DATE } from './factories';
import { createNodeSqlDriver } from './node-sql-driver';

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

/** The journal that the app opens when it is rendered with `services`. */
export async function openDeviceStore(services: Services): Promise<JournalStore> {
  return createTestStore({ driver: await services.openSqlDriver() });
}

/** A journal that holds exactly `cards`, at the positions that they specify. */
export async function createStoreWithCards(cards: readonly Card[]): Promise<JournalStore> {
  const store = await createTestStore();
  await saveTestCards(store, cards);
  return store;
}

/** Makes later writes reach the outbox. Unlike a sign-in, it queues no existing row. */
export async function linkTestAccount(store: JournalStore, userId: string): Promise<void> {
  await store.write(({ connection }) => connection.insert(accountLink).values({ userId }));
}

export function listOutboxEntries(store: JournalStore): Promise<(typeof outbox.$inferSelect)[]> {
  return store.read((connection) => connection.select().from(outbox));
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

/** Starts a routine with `text` on `date`, and generates its item for that day. */
export function addRoutineCard(store: JournalStore, text: string, date = TEST_DATE): Promise<void> {
  return store.write(async (writer) => {
    await startRoutines(writer, [{ id: writer.createUuid(), text, startDate: date }]);
    await generateRoutineItems(writer, date);
  });
}

/** Stores `cards` as new rows exactly as given, without a board or a free position. */
export function saveTestCards(store: JournalStore, cards: readonly Card[]): Promise<void> {
  return store.write((writer) =>
    writer.applyChanges(cards.map((after) => ({ entityType: 'card', before: null, after }))),
  );
}
