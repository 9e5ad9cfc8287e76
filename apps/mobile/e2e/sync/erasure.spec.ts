import type { Card } from '@dayleaf/types';
import { expect, test } from '@playwright/test';

import { deleteCard, listBoardCards } from '../../src/features/cards/storage/card-repository';
import {
  countDeletedCards,
  eraseCards,
} from '../../src/features/recently-deleted/recently-deleted-repository';
import { cards } from '../../src/infrastructure/database/schema/journal';
import { purgeDeletedCards } from '../../src/infrastructure/sync/purge';
import { addCalendarDays } from '../../src/shared/dates/local-date';
import { TEST_DATE } from '../../test/factories';
import { exportToBytes, importFile } from '../../test/test-archive';
import { addRoutineCard, addTestCard } from '../../test/test-store';
import { runServerPurge } from './server-purge';
import type { SimulatedDevice } from './simulated-device';
import { Simulation } from './simulation';

// Today's routine card keeps an empty row when it is erased.
const PAST_DATE = addCalendarDays(TEST_DATE, -1);

let simulation: Simulation;
let firstDevice: SimulatedDevice;
let secondDevice: SimulatedDevice;
let exportedCards: Card[];
let archive: Uint8Array<ArrayBuffer>;

function listCards({ app }: SimulatedDevice): Promise<Card[]> {
  return app.store.read((connection) => listBoardCards(connection, PAST_DATE));
}

function countRestorableCards({ app }: SimulatedDevice): Promise<number> {
  return app.store.write(({ connection, timestamp }) =>
    countDeletedCards(connection, new Date(timestamp)),
  );
}

async function eraseOnFirstDevice(): Promise<void> {
  const { store, files } = firstDevice.app;
  const cardIds = exportedCards.map(({ id }) => id);
  await store.write((writer) => eraseCards(writer, files, { cardIds, today: TEST_DATE }));
  await simulation.syncAllDevices();
}

async function runLaunchPurges(): Promise<void> {
  for (const { app } of simulation.devices) {
    await app.store.write(({ connection, timestamp }) =>
      purgeDeletedCards(connection, new Date(timestamp)),
    );
  }
}

async function expectExportedCardsOnAllDevices(): Promise<void> {
  const expected = exportedCards.map(({ id, payload }) => ({ id, payload }));
  for (const device of simulation.devices) expect(await listCards(device)).toMatchObject(expected);
}

test.beforeEach('export a mood and a routine card, then delete them on both devices', async () => {
  simulation = new Simulation();
  firstDevice = await simulation.addDevice();
  secondDevice = await simulation.addDevice();
  const { store } = firstDevice.app;
  await addTestCard(store, 'mood', { date: PAST_DATE });
  await addRoutineCard(store, 'Read', PAST_DATE);
  exportedCards = await listCards(firstDevice);
  archive = await exportToBytes(firstDevice.buildArchiveDependencies());
  for (const card of exportedCards) await store.write((writer) => deleteCard(writer, card));
  await simulation.syncAllDevices();
});
test.afterEach(() => simulation.shutDown());

test('"Delete now" removes a card from Recently deleted on the second device', async () => {
  expect(await countRestorableCards(secondDevice)).toBe(2);

  await eraseOnFirstDevice();

  expect(await countRestorableCards(secondDevice)).toBe(0);
});

test('neither device holds an erased card after its next launch', async () => {
  await eraseOnFirstDevice();

  await runLaunchPurges();
  await simulation.syncAllDevices();

  for (const { app } of simulation.devices) {
    expect(await app.store.read((connection) => connection.$count(cards))).toBe(0);
  }
});

test('an archive restores erased cards that the server has not purged yet', async () => {
  await eraseOnFirstDevice();
  await runLaunchPurges();

  await importFile(firstDevice.buildArchiveDependencies(), archive);
  await simulation.syncAllDevices();

  await expectExportedCardsOnAllDevices();
});

test('an archive restores cards that the server has purged', async () => {
  await eraseOnFirstDevice();
  await runServerPurge();
  await simulation.syncAllDevices();
  expect(await firstDevice.app.store.read((connection) => connection.$count(cards))).toBe(0);

  await importFile(firstDevice.buildArchiveDependencies(), archive);
  await simulation.syncAllDevices();

  await expectExportedCardsOnAllDevices();
});
