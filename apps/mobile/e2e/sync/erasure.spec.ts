import { expect, test } from '@playwright/test';

import { deleteCard } from '../../src/features/cards/storage/card-repository';
import {
  countDeletedCards,
  eraseCards,
} from '../../src/features/recently-deleted/recently-deleted-repository';
import { cards } from '../../src/infrastructure/database/schema/journal';
import { purgeDeletedCards } from '../../src/infrastructure/sync/purge';
import { createBlobDocuments } from '../../test/fakes/blob-documents';
import { fakeImageProcessor } from '../../test/fakes/fake-photo-services';
import { exportToBytes, importFile, listLiveCards } from '../../test/test-archive';
import { addTestCard, TEST_DATE } from '../../test/test-store';
import type { SimulatedDevice } from './simulated-device';
import { Simulation } from './simulation';

let simulation: Simulation;
let firstDevice: SimulatedDevice;
let secondDevice: SimulatedDevice;
let cardId: string;
let archive: Uint8Array<ArrayBuffer>;

function buildArchiveDependencies({ app }: SimulatedDevice) {
  return { ...app, imageProcessor: fakeImageProcessor, documents: createBlobDocuments() };
}

function countRestorableCards({ app }: SimulatedDevice): Promise<number> {
  return app.store.write(({ connection, timestamp }) =>
    countDeletedCards(connection, new Date(timestamp)),
  );
}

async function eraseOnFirstDevice(): Promise<void> {
  const { store, files } = firstDevice.app;
  await store.write((writer) => eraseCards(writer, files, { cardIds: [cardId], today: TEST_DATE }));
  await simulation.syncAllDevices();
}

async function runLaunchPurges(): Promise<void> {
  for (const { app } of simulation.devices) {
    await app.store.write(({ connection, timestamp }) =>
      purgeDeletedCards(connection, new Date(timestamp)),
    );
  }
}

test.beforeEach('export a card, then delete it on both devices', async () => {
  simulation = new Simulation();
  firstDevice = await simulation.addDevice();
  secondDevice = await simulation.addDevice();
  const card = await addTestCard(firstDevice.app.store, 'mood');
  cardId = card.id;
  archive = await exportToBytes(buildArchiveDependencies(firstDevice));
  await firstDevice.app.store.write((writer) => deleteCard(writer, card));
  await simulation.syncAllDevices();
});
test.afterEach(() => simulation.shutDown());

test('"Delete now" removes a card from Recently deleted on the second device', async () => {
  expect(await countRestorableCards(secondDevice)).toBe(1);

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

test('an archive restores an erased card on both devices', async () => {
  await eraseOnFirstDevice();
  await runLaunchPurges();

  await importFile(buildArchiveDependencies(firstDevice), archive);
  await simulation.syncAllDevices();

  for (const device of simulation.devices) {
    expect(await listLiveCards(buildArchiveDependencies(device))).toMatchObject([{ id: cardId }]);
  }
});
