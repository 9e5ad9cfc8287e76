import { randomUUID } from 'node:crypto';

import { buildErrorResponse, FAKE_API_URL } from '../../../../test/fakes/fake-api-server';
import { addTestCard, createTestStore } from '../../../../test/test-store';
import { createApiClient } from '../../../infrastructure/api/api-client';
import { findCard, updateCard } from '../storage/card-repository';
import { MAX_LINKS_PER_RUN, runLinkPreviewJob } from './link-preview-job';

const DAY_MS = 86_400_000;
const PREVIEW = { url: 'https://example.com/', title: 'Walks', imageUrl: null };
const OTHER_LINK = { url: 'https://example.org/', title: null, imageUrl: null };

async function createFixture(buildResponse) {
  let time = Date.parse('2027-01-08T09:00:00Z');
  const store = await createTestStore({ getCurrentTime: () => new Date(time++) });
  const card = await addTestCard(store, 'link');
  const fetch = jest.fn(async () => buildResponse());
  const api = createApiClient({ baseUrl: FAKE_API_URL, fetch });
  return {
    store,
    card,
    fetch,
    readCard: () => store.read((connection) => findCard(connection, card.id)),
    changeUrl: () => store.write((writer) => updateCard(writer, card, { payload: OTHER_LINK })),
    runJob(elapsedMs = 0) {
      time += elapsedMs;
      return runLinkPreviewJob({
        store,
        api,
        userId: randomUUID(),
        timestamp: new Date(time).toISOString(),
      });
    },
  };
}

describe('runLinkPreviewJob', () => {
  it('stores the preview without advancing updatedAt', async () => {
    const { card, runJob, readCard } = await createFixture(() => Response.json(PREVIEW));

    await runJob();

    expect(await readCard()).toEqual({ ...card, payload: PREVIEW });
  });

  it.each([
    ['a page with a title', () => Response.json(PREVIEW), 1],
    ['a page without a title', () => Response.json({ ...PREVIEW, title: null }), 1],
    ['a refused link', () => buildErrorResponse(422, 'link_not_allowed'), 1],
    ['an unavailable link', () => buildErrorResponse(502, 'link_unavailable'), 4],
  ])('stops requesting %s', async (_description, buildResponse, expectedCount) => {
    const { fetch, runJob } = await createFixture(buildResponse);

    for (let dayIndex = 0; dayIndex < 10; dayIndex++) await runJob(DAY_MS);

    expect(fetch).toHaveBeenCalledTimes(expectedCount);
  });

  it('waits before it retries an unavailable link', async () => {
    const { fetch, runJob } = await createFixture(() =>
      buildErrorResponse(502, 'link_unavailable'),
    );

    await runJob();
    await runJob(60_000);

    expect(fetch).toHaveBeenCalledTimes(1);
  });

  it('uses no attempt when the server is unreachable', async () => {
    const { fetch, runJob, readCard } = await createFixture(() => Response.json(PREVIEW));
    fetch.mockRejectedValueOnce(new TypeError('network request failed'));

    await expect(runJob()).rejects.toMatchObject({ kind: 'unreachable' });
    await runJob();

    expect((await readCard()).payload).toEqual(PREVIEW);
  });

  it('requests a refused link again after it is edited', async () => {
    const { fetch, runJob, changeUrl } = await createFixture(() =>
      buildErrorResponse(422, 'link_not_allowed'),
    );
    await runJob();

    await changeUrl();
    await runJob();

    expect(fetch).toHaveBeenCalledTimes(2);
  });

  it('discards a preview whose URL changed during the request', async () => {
    const { runJob, readCard, changeUrl } = await createFixture(async () => {
      await changeUrl();
      return Response.json(PREVIEW);
    });

    await runJob();

    expect((await readCard()).payload).toEqual(OTHER_LINK);
  });

  it('limits the number of requests in one run', async () => {
    const { store, fetch, runJob } = await createFixture(() => Response.json(PREVIEW));
    for (let index = 0; index < MAX_LINKS_PER_RUN; index++) await addTestCard(store, 'link');

    await runJob();

    expect(fetch).toHaveBeenCalledTimes(MAX_LINKS_PER_RUN);
  });
});
