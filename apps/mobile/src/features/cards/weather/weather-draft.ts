import { payloadSchemas, sanitizeText, TEXT_LIMITS, type CardPayload } from '@dayleaf/types';
import { z } from 'zod/v3';

import { getLengthError } from '../../../shared/text/length-error';
import type { ParsedDraft } from '../editor/use-card-editor';
import type { CardSize } from '../grid/card-size';
import { hasConditions } from './weather-format';

export const EMPTY_WEATHER: CardPayload<'weather'> = {
  place: '',
  lat: null,
  lon: null,
  tempC: null,
  code: null,
  fetchedAt: null,
};

/** Only the fields that the user has set, so that an automatic lookup never overwrites them. */
export const weatherDraftSchema = payloadSchemas.weather.extend({ place: z.string() }).partial();
type WeatherDraft = z.infer<typeof weatherDraftSchema>;

export function parseWeatherDraft(
  draft: WeatherDraft,
  baseWeather: CardPayload<'weather'>,
): ParsedDraft<'weather', WeatherDraft> {
  const payload = {
    ...baseWeather,
    ...draft,
    place: sanitizeText(draft.place ?? baseWeather.place),
  };
  const isEmpty = payload.place === '' && payload.lat === null && !hasConditions(payload);
  const error = isEmpty
    ? 'Type a place or pick the sky.'
    : getLengthError(payload.place, TEXT_LIMITS.place);
  return error === undefined ? { payload } : { errors: { place: error } };
}

/** A card that has coordinates and no conditions needs room for Retry. */
export function getWeatherSize(weather: CardPayload<'weather'>): CardSize {
  return weather.lat !== null && !hasConditions(weather) ? 'square' : 'wide';
}
