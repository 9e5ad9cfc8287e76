import type { CardPayload } from '@dayleaf/types';

import type { ApiClient } from '../../../infrastructure/api/api-client';
import { describeApiError, getApiErrorCode } from '../../../infrastructure/api/api-error';
import type { LocalDate } from '../../../shared/dates/local-date';

const PERMANENT_ERROR_MESSAGES = {
  weather_not_configured: 'Dayleaf can’t look up the weather. Pick the sky yourself.',
  weather_not_found: 'There’s no weather on record for this day. Pick the sky yourself.',
};
const ERROR_MESSAGES = {
  ...PERMANENT_ERROR_MESSAGES,
  weather_unavailable: 'The weather isn’t available right now. Try again in a minute.',
};

export interface WeatherQuery {
  lat: number;
  lon: number;
  date: LocalDate;
}

export interface WeatherResult {
  edits: Partial<CardPayload<'weather'>>;
  attribution?: string;
  error?: { message: string; isRetryable: boolean };
}

/**
 * Fetches the current conditions if `date` is `today`, and otherwise that day's summary. A card
 * offers Retry while it has coordinates, so a permanent failure removes them.
 */
export async function fetchWeather(
  api: ApiClient,
  { lat, lon, date }: WeatherQuery,
  today: LocalDate,
): Promise<WeatherResult> {
  const query = { lat, lon, date: date === today ? undefined : date };
  try {
    const { attribution, tempC, code, fetchedAt } = await api.request((http) =>
      http.GET('/weather', { params: { query } }),
    );
    return { edits: { tempC, code, fetchedAt }, attribution };
  } catch (error) {
    const isRetryable = !((getApiErrorCode(error) ?? '') in PERMANENT_ERROR_MESSAGES);
    return {
      edits: isRetryable ? {} : { lat: null, lon: null },
      error: { message: describeApiError(error, ERROR_MESSAGES), isRetryable },
    };
  }
}
