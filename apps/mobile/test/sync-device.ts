import { randomUUID } from 'node:crypto';

import type { AccountDependencies } from '../src/features/account/account-actions';
import type { Fetch } from '../src/infrastructure/api/api-client';
import { openDatabase } from '../src/infrastructure/database/database';
import type { SqlDriver } from '../src/infrastructure/database/sql-driver';
import { createJournalStore } from '../src/infrastructure/journal/journal-store';
import { loadSession } from '../src/infrastructure/session/session';
import type { TokenStorage } from '../src/infrastructure/session/token-storage';
import { SyncEngine } from '../src/infrastructure/sync/sync-engine';
import { createBlobFileStorage } from './fakes/blob-file-storage';
import { FAKE_API_URL } from './fakes/fake-api-server';
import { createFakeTokenStorage } from './fakes/fake-token-storage';
import { createNodeSqlDriver } from './node-sql-driver';

interface SyncDeviceOptions {
  fetch: Fetch;
  apiUrl?: string;
  driver?: SqlDriver;
  tokenStorage?: TokenStorage;
  getCurrentTime?: () => Date;
  createUuid?: () => string;
}

export interface SyncDevice extends AccountDependencies {
  driver: SqlDriver;
  engine: SyncEngine;
  stop: () => void;
  /** Abandons this process without warning, and starts another on the same storage. */
  relaunch: () => Promise<SyncDevice>;
}

/** The app without its screens: real SQLite, session and a running sync engine. */
export async function launchSyncDevice(options: SyncDeviceOptions): Promise<SyncDevice> {
  const {
    fetch,
    apiUrl = FAKE_API_URL,
    driver = createNodeSqlDriver(),
    tokenStorage = createFakeTokenStorage(),
    getCurrentTime,
    createUuid = randomUUID,
  } = options;
  const database = await openDatabase(driver);
  const store = createJournalStore({ database, createUuid, getCurrentTime });
  const session = await loadSession({ database, tokenStorage, apiUrl, fetch });
  const engine = new SyncEngine({ store, session, onRowsChanged: () => undefined });
  const stop = engine.start();
  function relaunch(): Promise<SyncDevice> {
    stop();
    return launchSyncDevice({ ...options, driver, tokenStorage });
  }
  const storage = { store, files: createBlobFileStorage(), updatePreferences: () => undefined };
  return { ...storage, session, driver, engine, stop, relaunch };
}
