import type { CardPayload } from '@dayleaf/types';

import type { DeviceLocale } from '../../../shared/locale/device-locale';
import { getWeatherGroup, WEATHER_GROUPS } from './weather-codes';

export const CONDITIONS_UNAVAILABLE = 'Conditions unavailable';

export function hasConditions({ code, tempC }: CardPayload<'weather'>): boolean {
  return code !== null || tempC !== null;
}

export function formatTemperature(tempC: number | null, locale: DeviceLocale): string | null {
  if (tempC === null) return null;
  const degrees = Math.round(locale.temperatureUnit === 'fahrenheit' ? tempC * 1.8 + 32 : tempC);
  return `${degrees < 0 ? '−' : ''}${Math.abs(degrees)}°`;
}

export function describeWeatherCode(code: number | null): string | null {
  return code === null ? null : WEATHER_GROUPS[getWeatherGroup(code)].label;
}

export function describeWeather(weather: CardPayload<'weather'>, locale: DeviceLocale): string {
  const conditions = hasConditions(weather)
    ? [formatTemperature(weather.tempC, locale), describeWeatherCode(weather.code)]
    : [CONDITIONS_UNAVAILABLE];
  return [weather.place, ...conditions].filter(Boolean).join(', ');
}
