import { buildErrorResponse, FAKE_API_URL } from '../../../../test/fakes/fake-api-server';
import { createApiClient } from '../../../infrastructure/api/api-client';
import { ApiError } from '../../../infrastructure/api/api-error';
import { createMediaApi } from './media-api';

const { signal } = new AbortController();
const HTML_HEADERS = { 'Content-Type': 'text/html' };
const PHOTO = { ownerId: 'owner', mediaId: 'media', variant: 'thumbnail' };

function createApi(response) {
  return createMediaApi(createApiClient({ baseUrl: FAKE_API_URL, fetch: async () => response }));
}

describe('createMediaApi', () => {
  it('resolves with null for a photo that the server does not have', async () => {
    const api = createApi(buildErrorResponse(404, 'media_not_found'));

    expect(await api.downloadPhoto(PHOTO, signal)).toBeNull();
  });

  it('rejects a captive portal’s page instead of returning it as a photo', async () => {
    const api = createApi(new Response('<html>', { headers: HTML_HEADERS }));

    await expect(api.downloadPhoto(PHOTO, signal)).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it.each([
    ['a captive portal’s page', new Response('<html>', { headers: HTML_HEADERS })],
    ['status 429', buildErrorResponse(429, 'rate_limited')],
    ['status 503', buildErrorResponse(503, 'database_unavailable')],
  ])('rejects an upload that is answered with %s', async (_fault, response) => {
    const api = createApi(response);

    await expect(api.uploadPhoto('media', new Blob(['jpeg']), signal)).rejects.toThrow(ApiError);
  });

  it.each([
    ['pixels', buildErrorResponse(422, 'image_too_large')],
    ['bytes', new Response('Content Too Large', { status: 413 })],
  ])('reports an upload with too many %s as too large', async (_unit, response) => {
    const api = createApi(response);

    expect(await api.uploadPhoto('media', new Blob(['jpeg']), signal)).toBe('tooLarge');
  });
});
