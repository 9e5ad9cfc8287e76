import { buildErrorResponse, FAKE_API_URL } from '../../../../test/fakes/fake-api-server';
import { createApiClient } from '../../../infrastructure/api/api-client';
import { createMediaApi } from './media-api';

const { signal } = new AbortController();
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
    const api = createApi(new Response('<html>', { headers: { 'Content-Type': 'text/html' } }));

    await expect(api.downloadPhoto(PHOTO, signal)).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('reports an upload with too many pixels as too large', async () => {
    const api = createApi(buildErrorResponse(422, 'image_too_large'));

    expect(await api.uploadPhoto('media', new Blob(['jpeg']), signal)).toBe('tooLarge');
  });
});
