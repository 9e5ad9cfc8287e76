import { buildErrorResponse, FAKE_API_URL } from '../../../../test/fakes/fake-api-server';
import { createApiClient } from '../../../infrastructure/api/api-client';
import { fetchWeather } from './weather-api';

const TODAY = '2027-01-08';
const CONDITIONS = { tempC: 14.2, code: 2, fetchedAt: '2027-01-08T09:00:00Z' };

async function requestWeather(response, date = TODAY) {
  const fetch = jest.fn(async () => response);
  const api = createApiClient({ baseUrl: FAKE_API_URL, fetch });
  const result = await fetchWeather(api, { lat: 43.26, lon: -2.93, date }, TODAY);
  return { ...result, query: new URL(fetch.mock.lastCall[0].url).search };
}

describe('fetchWeather', () => {
  it('requests the current conditions for today', async () => {
    expect(await requestWeather(Response.json({ ...CONDITIONS, attribution: 'Provider' }))).toEqual(
      {
        query: '?lat=43.26&lon=-2.93',
        edits: CONDITIONS,
        attribution: 'Provider',
      },
    );
  });

  it('requests the summary of a past day', async () => {
    const { query } = await requestWeather(Response.json(CONDITIONS), '2027-01-07');

    expect(query).toContain('date=2027-01-07');
  });

  it('keeps the coordinates when the provider is unavailable', async () => {
    const { edits, error } = await requestWeather(buildErrorResponse(502, 'weather_unavailable'));

    expect(edits).toEqual({});
    expect(error.isRetryable).toBe(true);
  });

  it.each([
    [503, 'weather_not_configured'],
    [404, 'weather_not_found'],
  ])('offers no retry after %d %s', async (status, code) => {
    const { edits, error } = await requestWeather(buildErrorResponse(status, code));

    expect(edits).toEqual({ lat: null, lon: null });
    expect(error.isRetryable).toBe(false);
  });
});
