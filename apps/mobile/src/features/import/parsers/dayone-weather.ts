import { payloadSchemas, type CardPayload } from '@dayleaf/types';
import { z } from 'zod/v3';

/** WMO codes by the words in Day One's `weatherCode`. The first match applies. */
const WMO_CODES: [RegExp, number][] = [
  [/thunder|storm|lightning|tornado|hurricane/, 95],
  [/sleet|freezing|hail|mix/, 66],
  [/snow|flurries|blizzard/, 73],
  [/drizzle/, 53],
  [/rain|shower/, 63],
  [/fog|haz[ey]|mist|smok|dust/, 45],
  [/partly/, 2],
  [/cloud|overcast/, 3],
  [/mostly|fair/, 1],
  [/clear|sun/, 0],
];

const { place, lat, lon, tempC } = payloadSchemas.weather.shape;

export const weatherFieldsSchema = z.object({
  weather: z
    .object({ temperatureCelsius: tempC.catch(null), weatherCode: z.string().catch('') })
    .nullish(),
  // `placeName` is not read: it is often a street address, which friends would see.
  location: z
    .object({
      localityName: place.catch(''),
      latitude: lat.catch(null),
      longitude: lon.catch(null),
    })
    .nullish(),
});

/** Returns null for an entry that has neither a place nor conditions. */
export function buildWeatherPayload(
  { weather, location }: z.infer<typeof weatherFieldsSchema>,
  createdAt: string,
): CardPayload<'weather'> | null {
  const weatherCode = weather?.weatherCode.toLowerCase() ?? '';
  const code = WMO_CODES.find(([pattern]) => pattern.test(weatherCode))?.[1] ?? null;
  const temperature = weather?.temperatureCelsius ?? null;
  const hasConditions = code !== null || temperature !== null;
  if (!hasConditions && !location?.localityName) return null;
  return {
    place: location?.localityName ?? '',
    lat: location?.latitude ?? null,
    lon: location?.longitude ?? null,
    tempC: temperature,
    code,
    fetchedAt: hasConditions ? createdAt : null,
  };
}
