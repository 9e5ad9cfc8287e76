/** The groups of WMO weather interpretation codes. Choosing a group stores its first code. */
export const WEATHER_GROUPS = {
  clear: { label: 'Clear', codes: [0] },
  mostlyClear: { label: 'Mostly clear', codes: [1] },
  partlyCloudy: { label: 'Partly cloudy', codes: [2] },
  cloudy: { label: 'Cloudy', codes: [3] },
  fog: { label: 'Fog', codes: [45, 48] },
  drizzle: { label: 'Drizzle', codes: [51, 53, 55] },
  freezingRain: { label: 'Freezing rain', codes: [56, 57, 66, 67] },
  rain: { label: 'Rain', codes: [63, 61, 65] },
  snow: { label: 'Snow', codes: [73, 71, 75, 77] },
  rainShowers: { label: 'Showers', codes: [80, 81, 82] },
  snowShowers: { label: 'Snow showers', codes: [85, 86] },
  thunderstorm: { label: 'Storm', codes: [95, 97] },
  hail: { label: 'Hailstorm', codes: [96, 99] },
  unknown: { label: 'Unsettled', codes: [] },
} as const;

export type WeatherGroup = keyof typeof WEATHER_GROUPS;

const GROUP_NAMES = Object.keys(WEATHER_GROUPS) as WeatherGroup[];

export function getWeatherGroup(weatherCode: number | null): WeatherGroup {
  return (
    GROUP_NAMES.find((name) => WEATHER_GROUPS[name].codes.some((code) => code === weatherCode)) ??
    'unknown'
  );
}
