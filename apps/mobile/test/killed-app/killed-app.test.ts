import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MIGRATIONS } from '../../src/infrastructure/database/migrations';
import { applyMigrations } from '../../src/infrastructure/database/migrator';
import { buildCard } from '../factories';
import { createFakeTokenStorage } from '../fakes/fake-token-storage';
import { createNodeSqlDriver } from '../node-sql-driver';
import { launchSyncDevice } from '../sync-device';
import { createSyncFixture } from '../sync-fixture';
import {
  buildLongDaylioCsv,
  createArchiveDevice,
  importFile,
  listLiveCards,
} from '../test-archive';
import { createTestStore, saveTestCards } from '../test-store';
import { killAppDuringTask } from './kill-app';
import { startLoopbackServer } from './loopback-server';

const CARDS = Array.from({ length: 1100 }, () => buildCard('note'));

let databasePath;
beforeEach(() => {
  databasePath = path.join(mkdtempSync(path.join(tmpdir(), 'dayleaf-')), 'journal.db');
});
afterEach(() => rmSync(path.dirname(databasePath), { recursive: true }));

function listRows(driver, tableName) {
  return driver.runStatement(`SELECT * FROM ${tableName}`, []);
}

describe('an app that is killed during a migration', () => {
  // It fails or moves the cards twice if any of its statements is repeated.
  const migrations = [...MIGRATIONS, 'ALTER TABLE cards ADD title; UPDATE cards SET y = y + 1'];
  let originalDriver, driver;
  beforeEach(async () => {
    originalDriver = createNodeSqlDriver();
    await saveTestCards(await createTestStore({ driver: originalDriver }), CARDS);
    const task = { name: 'migrate', migrations };
    driver = await killAppDuringTask(originalDriver, { databasePath, task, commitCount: 0 });
  });

  it('discards the pages that the migration had written', async () => {
    expect(statSync(`${databasePath}-wal`).size).toBeGreaterThan(0);
    expect(await listRows(driver, 'cards')).toEqual(await listRows(originalDriver, 'cards'));
  });

  it('migrates every card once at the next launch', async () => {
    await applyMigrations(driver, migrations);

    const rows = await driver.runStatement('SELECT id, y, title FROM cards', []);
    expect(rows).toEqual(CARDS.map(({ id, y }) => [id, y + 1, null]));
  });
});

describe('an app that is killed during a sync', () => {
  let fixture, httpServer, token;
  beforeEach(async () => {
    fixture = await createSyncFixture();
    await fixture.signIn();
    fixture.stop();
    token = fixture.device.session.state.getState().token;
    httpServer = await startLoopbackServer(fixture.server.fetch);
  });
  afterEach(() => {
    fixture.stop();
    httpServer.close();
  });

  function killWhileStoringSecondResponse() {
    const task = { name: 'sync', token, apiUrl: `http://127.0.0.1:${httpServer.address().port}` };
    return killAppDuringTask(fixture.device.driver, { databasePath, task, commitCount: 1 });
  }

  async function launchAndSync(driver) {
    const tokenStorage = createFakeTokenStorage(token);
    fixture.device = await launchSyncDevice({ driver, tokenStorage, fetch: fixture.server.fetch });
    await fixture.runSync();
  }

  it('completes an upload from the batch whose response it had not stored', async () => {
    await fixture.saveCards(...CARDS);
    const driver = await killWhileStoringSecondResponse();
    expect(await listRows(driver, 'outbox')).toHaveLength(600);

    await launchAndSync(driver);

    expect(fixture.server.records.map(({ row }) => row)).toEqual(CARDS);
    expect(await fixture.listCards()).toEqual(CARDS);
    expect(await fixture.listOutbox()).toEqual([]);
  });

  it('completes a pull from the page that it had not stored', async () => {
    fixture.server.pageSize = 400;
    CARDS.forEach(fixture.storeServerCard);
    const driver = await killWhileStoringSecondResponse();
    expect(await listRows(driver, 'cards')).toHaveLength(400);
    expect(await driver.runStatement('SELECT cursor FROM account_link', [])).toEqual([['400']]);

    await launchAndSync(driver);

    expect(await fixture.listCards()).toEqual(CARDS);
  });
});

describe('an app that is killed during an import', () => {
  it('has the cards of one complete import after the file is imported again', async () => {
    const fileText = buildLongDaylioCsv();
    const referenceDevice = await createArchiveDevice();
    await importFile(referenceDevice, fileText);
    const emptyDriver = createNodeSqlDriver();
    await applyMigrations(emptyDriver, MIGRATIONS);
    const task = { name: 'import', fileText };
    const driver = await killAppDuringTask(emptyDriver, { databasePath, task, commitCount: 1 });
    const device = { ...referenceDevice, store: await createTestStore({ driver }) };

    const { existingCardCount } = await importFile(device, fileText);

    expect(existingCardCount).toBeGreaterThan(0);
    expect(await listLiveCards(device)).toEqual(await listLiveCards(referenceDevice));
  });
});
