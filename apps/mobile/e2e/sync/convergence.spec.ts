import { expect, test } from '@playwright/test';
import * as fc from 'fast-check';

import { listBoardCards } from '../../src/features/cards/storage/card-repository';
import { isTextCard } from '../../src/features/conflicts/conflict-resolution';
import type { Connection } from '../../src/infrastructure/database/database';
import { outbox, rejectedRows } from '../../src/infrastructure/database/schema/sync';
import { SYNCED_TABLES } from '../../src/infrastructure/sync/record-storage';
import { TEST_DATE } from '../../test/factories';
import { scenarioArbitrary, Simulation } from './simulation';
import { listCardTexts } from './text-tracker';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 20);

async function readSnapshot(connection: Connection): Promise<unknown[]> {
  return Promise.all([
    ...SYNCED_TABLES.map((table) => connection.select().from(table).orderBy(table.id)),
    connection.select().from(outbox),
    connection.select().from(rejectedRows),
  ]);
}

async function expectConvergence(simulation: Simulation): Promise<void> {
  await simulation.syncAllDevices();
  // A new device holds exactly the server's rows, and neither an outbox nor rejected rows.
  const { store: referenceStore } = (await simulation.addDevice()).app;
  await simulation.syncAllDevices();

  const expectedSnapshot = await referenceStore.read(readSnapshot);
  for (const { app } of simulation.devices) {
    expect(app.engine.status.getState().error).toBeNull();
    expect(await app.store.read(readSnapshot)).toEqual(expectedSnapshot);
  }

  const cards = await referenceStore.read((connection) => listBoardCards(connection, TEST_DATE));
  const texts = cards.filter(isTextCard).flatMap(listCardTexts);
  const lostTexts = [...simulation.tracker.expectedTexts].filter((text) => !texts.includes(text));
  expect(lostTexts).toEqual([]);

  const routineIds = cards
    .flatMap((card) => (card.type === 'checklist' ? card.payload.items : []))
    .flatMap(({ routineId }) => routineId ?? []);
  expect(routineIds).toEqual([...new Set(routineIds)]);
}

const convergenceProperty = fc.asyncProperty(fc.noBias(scenarioArbitrary), async (scenario) => {
  const simulation = new Simulation();
  try {
    await simulation.runScenario(scenario);
    await expectConvergence(simulation);
  } finally {
    simulation.shutDown();
  }
});

for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
  test(`three devices converge and lose no typed text, seed ${seed}`, async () => {
    await fc.assert(convergenceProperty, { seed, numRuns: 1 });
  });
}
