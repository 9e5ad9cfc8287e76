import type { Card, SyncRecord } from '@dayleaf/types';

import { completeSignIn } from '../src/features/account/account-actions';
import { findCard } from '../src/features/cards/storage/card-repository';
import type { Fetch } from '../src/infrastructure/api/api-client';
import { selectCards } from '../src/infrastructure/journal/row-selection';
import { createFakeApiServer } from './fakes/fake-api-server';
import { launchSyncDevice } from './sync-device';
import { listOutboxEntries, saveTestCards } from './test-store';

/** A device and an in-memory server. A test file calls `stop` after each test. */
export async function createSyncFixture() {
  const server = createFakeApiServer();
  const interceptors: { path: string; handler: Fetch }[] = [];
  const device = await launchSyncDevice({
    fetch(request) {
      const index = interceptors.findIndex(({ path }) => path === new URL(request.url).pathname);
      const [interceptor] = index === -1 ? [] : interceptors.splice(index, 1);
      return (interceptor?.handler ?? server.fetch)(request);
    },
  });
  const userId = server.createSession('Alex').profile.id;

  const fixture = {
    server,
    device,
    userId,
    /** Signs in and waits for the first sync. */
    async signIn(name = 'Alex'): Promise<void> {
      await completeSignIn(fixture.device, server.createSession(name));
      await fixture.runSync();
    },
    runSync: (): Promise<void> => fixture.device.engine.requestSync(),
    async relaunch(): Promise<void> {
      fixture.device = await fixture.device.relaunch();
    },
    stop: (): void => fixture.device.stop(),
    /** `handler` answers the next request for `path` in place of the server. */
    interceptRequest(path: string, handler: Fetch): void {
      interceptors.push({ path, handler });
    },
    storeServerCard: (row: Card): SyncRecord =>
      server.storeRecord({ scopeId: row.boxId ?? userId, entityType: 'card', row }),
    saveCards: (...cards: Card[]): Promise<void> => saveTestCards(fixture.device.store, cards),
    findCard: (id: string): Promise<Card | null> =>
      fixture.device.store.read((connection) => findCard(connection, id)),
    listCards: (): Promise<Card[]> =>
      fixture.device.store.read((connection) => selectCards(connection, { where: undefined })),
    listOutbox: () => listOutboxEntries(fixture.device.store),
  };
  return fixture;
}
