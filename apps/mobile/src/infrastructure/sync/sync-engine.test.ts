import { buildCard } from '../../../test/factories';
import { buildErrorResponse } from '../../../test/fakes/fake-api-server';
import { createSyncFixture } from '../../../test/sync-fixture';
import { MAX_RETRY_DELAY_MS } from './retry-delay';

let fixture;
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  fixture = await createSyncFixture();
  await fixture.signIn();
  fixture.server.requestLog.length = 0;
});
afterEach(() => {
  fixture.stop();
  jest.useRealTimers();
});

function storeServerCards(count) {
  const payload = { text: 'x'.repeat(500) };
  Array.from({ length: count }, () => fixture.storeServerCard(buildCard('note', { payload })));
}

describe('sync engine', () => {
  it('pushes and then pulls after a local write', async () => {
    await fixture.saveCards(buildCard('note'));
    await jest.advanceTimersByTimeAsync(0);

    expect(fixture.server.requestLog).toEqual(['POST /sync/push', 'GET /sync/pull']);
  });

  it('increments photoCardVersion for a photo card from a socket event', async () => {
    const row = buildCard('photo');

    await fixture.device.engine.applyRecord({ entityType: 'card', revision: 1, row });

    expect(fixture.device.engine.status.getState().photoCardVersion).toBe(1);
  });

  it('answers all requests that arrive during a sync with one more sync', async () => {
    await Promise.all([fixture.runSync(), fixture.runSync(), fixture.runSync()]);

    expect(fixture.server.requestLog).toEqual(['GET /sync/pull', 'GET /sync/pull']);
  });

  it('stores nothing from a response that arrives after sign-out', async () => {
    storeServerCards(1);
    fixture.interceptRequest('/sync/pull', async (request) => {
      await fixture.device.session.end();
      return fixture.server.fetch(request);
    });

    await fixture.runSync();
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(await fixture.listCards()).toEqual([]);
  });

  it('stops after a 401 and keeps the outbox', async () => {
    fixture.server.revokeSessions();

    await fixture.saveCards(buildCard('note'));
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(fixture.device.session.state.getState().status).toBe('expired');
    expect(fixture.server.requestLog).toHaveLength(1);
    expect(await fixture.listOutbox()).toHaveLength(1);
  });
});

describe.each([
  ['a network failure', () => Promise.reject(new TypeError('Network request failed'))],
  [
    'a captive portal',
    async () => new Response('<h1>Hotel Wi-Fi</h1>', { headers: { 'Content-Type': 'text/html' } }),
  ],
  ['a hanging request', () => new Promise(() => undefined)],
  ['status 429', async () => buildErrorResponse(429, 'rate_limited')],
  ['status 503', async () => buildErrorResponse(503, 'database_unavailable')],
])('after %s', (_fault, handler) => {
  it('sends a card again by itself', async () => {
    const card = buildCard('note');
    fixture.interceptRequest('/sync/push', handler);

    await fixture.saveCards(card);
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(fixture.server.records).toMatchObject([{ row: card }]);
    expect(await fixture.listOutbox()).toEqual([]);
    expect(fixture.device.engine.status.getState().error).toBeNull();
  });

  it('pulls again by itself', async () => {
    const { row } = fixture.storeServerCard(buildCard('note'));
    fixture.interceptRequest('/sync/pull', handler);

    void fixture.runSync();
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(await fixture.listCards()).toEqual([row]);
  });
});

describe('recovery', () => {
  it('sends nothing until Retry-After has passed, even after a local write', async () => {
    const response = buildErrorResponse(429, 'rate_limited');
    response.headers.set('Retry-After', '60');
    fixture.interceptRequest('/sync/pull', async () => response);
    await fixture.runSync();

    await fixture.saveCards(buildCard('note'));
    await jest.advanceTimersByTimeAsync(59_000);
    expect(fixture.server.requestLog).toEqual([]);

    await jest.advanceTimersByTimeAsync(2000);
    expect(fixture.server.records).toHaveLength(1);
  });

  it('keeps the cursor while the disk is full, and restores every card afterwards', async () => {
    const { driver, engine } = fixture.device;
    storeServerCards(100);
    // SQLite raises a limit below the current size to that size.
    await driver.runScript('PRAGMA max_page_count = 1');
    await fixture.runSync();
    expect(engine.status.getState().error.cause.message).toMatch('disk is full');

    await driver.runScript('PRAGMA max_page_count = 100000');
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(await fixture.listCards()).toHaveLength(100);
  });
});
