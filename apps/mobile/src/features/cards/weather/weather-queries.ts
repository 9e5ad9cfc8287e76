import type { Card } from '@dayleaf/types';
import { useMutation } from '@tanstack/react-query';

import { useJournalMutation } from '../../../infrastructure/journal/journal-hooks';
import { useIsOnline } from '../../../infrastructure/network/use-is-online';
import { updatePreferences } from '../../../infrastructure/preferences/preferences-store';
import { useApiClient } from '../../../infrastructure/session/session-hooks';
import { toLocalDate } from '../../../shared/dates/local-date';
import { showToast } from '../../../shared/feedback/feedback';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import { fetchWeather, type WeatherQuery, type WeatherResult } from './weather-api';
import { saveFetchedWeather } from './weather-repository';

/** Null while signed out. */
export function useFetchWeather(): ((query: WeatherQuery) => Promise<WeatherResult>) | null {
  const api = useApiClient();
  const { timeZone } = useDeviceLocale();
  if (!api) return null;
  return async (query) => {
    // Read now, because midnight can pass while a permission prompt is open.
    const result = await fetchWeather(api, query, toLocalDate(new Date(), timeZone));
    if (result.attribution !== undefined) {
      updatePreferences({ weatherAttribution: result.attribution });
    }
    return result;
  };
}

export interface WeatherRetry {
  isPending: boolean;
  start: () => void;
}

/** Null when a request cannot succeed: signed out, offline or without coordinates. */
export function useWeatherRetry({
  id,
  date,
  payload: { lat, lon },
}: Card<'weather'>): WeatherRetry | null {
  const requestWeather = useFetchWeather();
  const isOnline = useIsOnline();
  const saveMutation = useJournalMutation(saveFetchedWeather);
  const { mutate, isPending } = useMutation({
    mutationFn: async (query: WeatherQuery) => {
      if (!requestWeather) return;
      const { edits, error } = await requestWeather(query);
      if (error) showToast({ message: error.message });
      if (!error?.isRetryable) saveMutation.mutate({ cardId: id, edits });
    },
  });
  if (!requestWeather || !isOnline || lat === null || lon === null) return null;
  return { isPending, start: () => mutate({ lat, lon, date }) };
}
