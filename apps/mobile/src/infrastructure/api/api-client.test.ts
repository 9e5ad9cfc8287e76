import { buildErrorResponse, FAKE_API_URL } from '../../../test/fakes/fake-api-server';
import { createApiClient, DEFAULT_TIMEOUT_MS } from './api-client';

function requestProfile(respond, clientOptions = {}) {
  const fetch = async (request) => respond(request);
  const api = createApiClient({ baseUrl: FAKE_API_URL, fetch, ...clientOptions });
  return api.request((http) => http.GET('/profile'));
}

function buildHtmlResponse(status) {
  return new Response('<h1>Hotel Wi-Fi</h1>', { status, headers: { 'Content-Type': 'text/html' } });
}

afterEach(() => jest.useRealTimers());

describe('API client', () => {
  it('sends the token as a bearer header', async () => {
    const echoHeader = (request) => Response.json(request.headers.get('Authorization'));

    expect(await requestProfile(echoHeader, { token: 'abc' })).toBe('Bearer abc');
  });

  it('reports a refusal with its code and Retry-After', async () => {
    const response = buildErrorResponse(429, 'rate_limited');
    response.headers.set('Retry-After', '30');

    await expect(requestProfile(() => response)).rejects.toMatchObject({
      kind: 'refused',
      code: 'rate_limited',
      retryAfterMs: 30_000,
    });
  });

  it('calls onUnauthorized for a 401 from the server', async () => {
    const onUnauthorized = jest.fn();

    const request = requestProfile(() => buildErrorResponse(401, 'invalid_session'), {
      onUnauthorized,
    });

    await expect(request).rejects.toMatchObject({ kind: 'unauthorized' });
    expect(onUnauthorized).toHaveBeenCalled();
  });

  it.each([
    ['a network failure', () => Promise.reject(new TypeError('Network request failed'))],
    ['HTML with status 200', () => buildHtmlResponse(200)],
    ['HTML with status 401', () => buildHtmlResponse(401)],
    ['an empty body with status 200', () => new Response('')],
    ['truncated JSON', () => new Response('{"id":')],
  ])('treats %s as unreachable', async (_description, respond) => {
    await expect(requestProfile(respond)).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('does not accept HTML as a binary body', async () => {
    const api = createApiClient({
      baseUrl: FAKE_API_URL,
      fetch: async () => buildHtmlResponse(200),
    });

    const request = api.request((http) => http.GET('/media/key', { parseAs: 'arrayBuffer' }));

    await expect(request).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it.each([
    ['headers', () => new Promise(() => undefined)],
    ['body', () => new Response(new ReadableStream())],
  ])('times out while it waits for the %s', async (_part, respond) => {
    jest.useFakeTimers();
    const failure = requestProfile(respond).catch((error) => error);

    await jest.advanceTimersByTimeAsync(DEFAULT_TIMEOUT_MS);

    expect(await failure).toMatchObject({ kind: 'unreachable' });
  });

  it('sends nothing after its signal was aborted', async () => {
    const respond = jest.fn();

    const request = requestProfile(respond, { signal: AbortSignal.abort() });

    await expect(request).rejects.toMatchObject({ kind: 'canceled' });
    expect(respond).not.toHaveBeenCalled();
  });
});
