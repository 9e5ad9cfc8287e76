import { buildCard } from '../../../test/factories';
import { buildErrorResponse } from '../../../test/fakes/fake-api-server';
import { createSyncFixture } from '../../../test/sync-fixture';
import { addTestCard } from '../../../test/test-store';
import { MAX_RETRY_DELAY_MS } from './retry-delay';

const REFUSED_CARD = buildCard('note', { payload: { text: 'Refused text' } });
const hasRefusedText = (body) => body.includes(REFUSED_CARD.payload.text);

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

function buildProxyResponse() {
  const headers = { 'Content-Type': 'text/html' };
  return new Response('<h1>Request Entity Too Large</h1>', { status: 413, headers });
}

/** Refuses every push whose body satisfies `isRefused`. Returns the function that ends the fault. */
function refusePushes(isRefused, buildResponse = buildProxyResponse) {
  const { routes } = fixture.server;
  const handlePush = routes['POST /sync/push'];
  routes['POST /sync/push'] = async (request) =>
    isRefused(await request.clone().text()) ? buildResponse() : handlePush(request);
  return () => (routes['POST /sync/push'] = handlePush);
}

/** Resolves after the one sync that the write starts. */
async function saveAndSync(...cards) {
  await fixture.saveCards(...cards);
  await jest.advanceTimersByTimeAsync(0);
}

const buildCards = (count) => Array.from({ length: count }, () => buildCard('mood'));
const listServerRows = () => fixture.server.records.map(({ row }) => row);

describe('a push that is refused without naming a change', () => {
  it('is sent in order, in batches that fit a limit on the body size', async () => {
    const cards = buildCards(100);
    refusePushes((body) => body.length > 5000);

    await saveAndSync(...cards);

    expect(listServerRows()).toEqual(cards);
    expect(fixture.device.engine.status.getState().error).toBeNull();
  });

  it.each([
    ['a proxy’s 413', buildProxyResponse],
    ['invalid_request', () => buildErrorResponse(422, 'invalid_request')],
    ['empty changeIds', () => buildErrorResponse(422, 'changes_invalid', { changeIds: [] })],
  ])('sends the other cards when one card causes %s', async (_refusal, buildResponse) => {
    const cards = buildCards(20);
    refusePushes(hasRefusedText, buildResponse);

    await saveAndSync(...cards.toSpliced(7, 0, REFUSED_CARD));

    expect(listServerRows()).toEqual(cards);
    expect(await fixture.listOutbox()).toMatchObject([{ entityId: REFUSED_CARD.id }]);
  });

  it('returns to large batches after the refused card', async () => {
    refusePushes(hasRefusedText);

    await saveAndSync(REFUSED_CARD, ...buildCards(200));

    expect(listServerRows()).toHaveLength(200);
    expect(fixture.server.requestLog.length).toBeLessThan(25);
  });

  it('does not send a later change of the refused card first', async () => {
    refusePushes(hasRefusedText);

    await saveAndSync(REFUSED_CARD, { ...REFUSED_CARD, payload: { text: 'Edited' } });

    expect(listServerRows()).toEqual([]);
  });

  it('pulls while a card is refused', async () => {
    const { row } = fixture.storeServerCard(buildCard('mood'));
    refusePushes(hasRefusedText);

    await saveAndSync(REFUSED_CARD);

    expect(await fixture.listCards()).toEqual([REFUSED_CARD, row]);
  });

  it('does not pull while a board is refused', async () => {
    refusePushes(() => true);

    await addTestCard(fixture.device.store, 'note');
    await fixture.runSync();

    expect(fixture.server.requestLog).not.toContain('GET /sync/pull');
  });

  it('reports the refusal of a card in the status', async () => {
    refusePushes(hasRefusedText);

    await saveAndSync(REFUSED_CARD);

    expect(fixture.device.engine.status.getState().error).toMatchObject({ status: 413 });
  });

  it('sends the refused card by itself once the server accepts it', async () => {
    const endFault = refusePushes(hasRefusedText);
    await saveAndSync(REFUSED_CARD);

    endFault();
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(listServerRows()).toEqual([REFUSED_CARD]);
  });
});

describe('a server that refuses every push', () => {
  const cards = buildCards(200);
  let endFault;
  beforeEach(async () => {
    endFault = refusePushes(() => true);
    await saveAndSync(...cards);
  });

  it('receives a bounded number of requests in one sync', () => {
    expect(fixture.server.requestLog.length).toBeLessThanOrEqual(20);
  });

  it('removes no card from the journal', async () => {
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(await fixture.listCards()).toEqual(cards);
  });

  it('receives every card once it is repaired', async () => {
    endFault();

    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(listServerRows()).toEqual(cards);
  });
});
