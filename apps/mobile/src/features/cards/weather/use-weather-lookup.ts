import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '../../../infrastructure/services';
import type { LocalDate } from '../../../shared/dates/local-date';
import type { WeatherResult } from './weather-api';
import { useFetchWeather } from './weather-queries';

const POSITION_ERROR = { message: 'Dayleaf couldn’t find where you are.', isRetryable: true };

type ApplyEdits = (edits: WeatherResult['edits']) => void;

export interface WeatherLookup {
  isPending: boolean;
  isPermissionDenied: boolean;
  error: WeatherResult['error'];
  /** Calls `applyEdits` as the coordinates, the place name and the conditions arrive. */
  start: (applyEdits: ApplyEdits) => void;
}

/** Signed out, a lookup reads only the position: geocoding and conditions use the network. */
export function useWeatherLookup(date: LocalDate): WeatherLookup {
  const { location } = useServices();
  const requestWeather = useFetchWeather();
  // A stale query runs again on foreground, which picks up a change in the system settings.
  const permissionQuery = useQuery({
    queryKey: ['location-permission'],
    queryFn: location.getPermission,
    staleTime: 0,
  });

  async function lookUpWeather(applyEdits: ApplyEdits): Promise<WeatherResult['error']> {
    const isGranted = await location.requestPermission();
    await permissionQuery.refetch();
    if (!isGranted) return undefined;

    const coordinates = await location.getCoordinates();
    const position = { lat: coordinates.latitude, lon: coordinates.longitude };
    applyEdits(position);
    if (!requestWeather) return undefined;

    const [{ edits, error }] = await Promise.all([
      requestWeather({ ...position, date }),
      location.findPlaceName(coordinates).then((place) => place && applyEdits({ place })),
    ]);
    applyEdits(edits);
    return error;
  }

  const lookup = useMutation({ mutationFn: lookUpWeather });
  return {
    isPending: lookup.isPending,
    isPermissionDenied: permissionQuery.data === 'denied',
    error: lookup.isError ? POSITION_ERROR : lookup.data,
    start: lookup.mutate,
  };
}
