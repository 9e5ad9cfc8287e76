import { expect, test } from '@playwright/test';

import { listBoardCards, updateCard } from '../../src/features/cards/storage/card-repository';
import { generateRoutineItems } from '../../src/features/routines/routine-generation';
import { startRoutines } from '../../src/features/routines/routine-repository';
import { boards } from '../../src/infrastructure/database/schema/journal';
import type { JournalWriter } from '../../src/infrastructure/journal/journal-store';
import { TEST_DATE } from '../../test/factories';
import { createArchiveDevice, exportToBytes, importFile } from '../../test/test-archive';
import { addRoutineCard, addTestCard } from '../../test/test-store';
import type { SimulatedDevice } from './simulated-device';
import { Simulation } from './simulation';

let simulation: Simulation;
let firstDevice: SimulatedDevice;
let secondDevice: SimulatedDevice;

test.beforeEach(async () => {
  simulation = new Simulation();
  firstDevice = await simulation.addDevice();
  secondDevice = await simulation.addDevice();
});
test.afterEach(() => simulation.shutDown());

function listCards({ app }: SimulatedDevice) {
  return app.store.read((connection) => listBoardCards(connection, TEST_DATE));
}

async function checkAllItems(writer: JournalWriter): Promise<void> {
  const [card] = await listBoardCards(writer.connection, TEST_DATE);
  if (card?.type !== 'checklist') throw new Error(`expected a checklist, type=${card?.type}`);
  const items = card.payload.items.map((item) => ({ ...item, done: true }));
  await updateCard(writer, card, { payload: { ...card.payload, items } });
}

test('a routine that two offline devices generate and one checks ends as one checked item', async () => {
  await firstDevice.app.store.write((writer) =>
    startRoutines(writer, [{ id: writer.createUuid(), text: 'Stretch', startDate: TEST_DATE }]),
  );
  await simulation.syncAllDevices();
  for (const { app } of simulation.devices) {
    await app.store.write((writer) => generateRoutineItems(writer, TEST_DATE));
  }
  await firstDevice.app.store.write(checkAllItems);

  await simulation.syncAllDevices();
  await firstDevice.completeSync();

  for (const device of simulation.devices) {
    expect(await listCards(device)).toMatchObject([
      { payload: { items: [{ text: 'Stretch', done: true }] } },
    ]);
    expect(await device.app.store.read((connection) => connection.$count(boards))).toBe(1);
  }
});

test('an imported routine card adds its items to the one that another device generated', async () => {
  const sourceDevice = await createArchiveDevice();
  await addRoutineCard(sourceDevice.store, 'Read');
  await simulation.syncAllDevices();
  await addRoutineCard(secondDevice.app.store, 'Stretch');
  await secondDevice.completeSync();

  await importFile(firstDevice.buildArchiveDependencies(), await exportToBytes(sourceDevice));
  await simulation.syncAllDevices();

  for (const device of simulation.devices) {
    expect(await listCards(device)).toMatchObject([
      { payload: { items: [{ text: 'Stretch' }, { text: 'Read' }] } },
    ]);
  }
});

test('a note of 500 code points that ends in an emoji reaches the second device', async () => {
  const payload = { text: `${'a'.repeat(499)}🌿` };
  await addTestCard(firstDevice.app.store, 'note', { payload });

  await simulation.syncAllDevices();

  expect(await listCards(secondDevice)).toMatchObject([{ payload }]);
});
