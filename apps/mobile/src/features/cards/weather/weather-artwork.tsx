import { weatherColors } from '@dayleaf/tokens';
import Svg, { Circle, Path } from 'react-native-svg';

import { getWeatherGroup, type WeatherGroup } from './weather-codes';

const CLOUD_PATH = 'M13.5 33a8 8 0 0 1-.6-15.98 11.2 11.2 0 0 1 21.5 2.4A6.8 6.8 0 0 1 34 33z';
const SUN_RAYS_PATH = 'M24 3v4M24 41v4M3 24h4M41 24h4M9 9l3 3M36 36l3 3M9 39l3-3M36 12l3-3';
const LIGHTNING_PATH = 'M25 25l-8 12h5.5L21 46l10-13h-6l3-8z';

const STROKES = {
  sunRays: { d: SUN_RAYS_PATH, stroke: weatherColors.sun, strokeWidth: 3 },
  fog: {
    d: 'M9 38h22M36 38h3M14 43h3M22 43h13',
    stroke: weatherColors.darkCloud,
    strokeWidth: 2.6,
  },
  drizzle: {
    d: 'M15 38v.8M23 38v.8M31 38v.8M19 43v.8M27 43v.8',
    stroke: weatherColors.rain,
    strokeWidth: 2.2,
  },
  rain: {
    d: 'M16 37.5l-2 6M24 37.5l-2 6M32 37.5l-2 6',
    stroke: weatherColors.rain,
    strokeWidth: 2.6,
  },
  sleet: {
    d: 'M16 37.5l-2 6M24 38h.01M22 43h.01M32 37.5l-2 6',
    stroke: weatherColors.snow,
    strokeWidth: 3,
  },
  snow: {
    d: 'M13 38h.01M23 38h.01M33 38h.01M18 44h.01M28 44h.01',
    stroke: weatherColors.snow,
    strokeWidth: 4.2,
  },
  hail: {
    d: 'M11 38h.01M15 44h.01M35 38h.01M30 44h.01',
    stroke: weatherColors.snow,
    strokeWidth: 3.6,
  },
};

interface Drawing {
  sun?: { cx: number; cy: number; r: number };
  /** From back to front. */
  clouds: { transform: string; fill: string }[];
  strokes?: keyof typeof STROKES;
  hasLightning?: boolean;
}

const CLOUD = { transform: 'translate(0 0)', fill: weatherColors.cloud };
const DARK_CLOUD = { ...CLOUD, fill: weatherColors.darkCloud };
const LOW_CLOUD = { ...CLOUD, transform: 'translate(-2 7)' };
const PARTIAL_SUN = { cx: 35, cy: 13, r: 9 };

const DRAWINGS: Record<WeatherGroup, Drawing> = {
  clear: { sun: { cx: 24, cy: 24, r: 12 }, clouds: [], strokes: 'sunRays' },
  mostlyClear: {
    sun: { cx: 26, cy: 22, r: 15 },
    clouds: [{ ...CLOUD, transform: 'translate(0 19) scale(0.66)' }],
  },
  partlyCloudy: { sun: { cx: 31, cy: 18, r: 11 }, clouds: [LOW_CLOUD] },
  cloudy: { clouds: [{ ...DARK_CLOUD, transform: 'translate(15 3) scale(0.75)' }, LOW_CLOUD] },
  fog: { clouds: [CLOUD], strokes: 'fog' },
  drizzle: { clouds: [CLOUD], strokes: 'drizzle' },
  freezingRain: { clouds: [DARK_CLOUD], strokes: 'sleet' },
  rain: { clouds: [CLOUD], strokes: 'rain' },
  snow: { clouds: [CLOUD], strokes: 'snow' },
  rainShowers: { sun: PARTIAL_SUN, clouds: [CLOUD], strokes: 'rain' },
  snowShowers: { sun: PARTIAL_SUN, clouds: [CLOUD], strokes: 'snow' },
  thunderstorm: { clouds: [DARK_CLOUD], hasLightning: true },
  hail: { clouds: [DARK_CLOUD], strokes: 'hail', hasLightning: true },
  unknown: { clouds: [{ ...CLOUD, transform: 'translate(1 3)' }] },
};

export function WeatherArtwork({ code, size }: { code: number | null; size: number }) {
  const { sun, clouds, strokes, hasLightning } = DRAWINGS[getWeatherGroup(code)];
  return (
    <Svg aria-hidden viewBox="0 0 48 48" width={size} height={size}>
      {sun && <Circle {...sun} fill={weatherColors.sun} />}
      {clouds.map((cloud) => (
        <Path key={cloud.transform} d={CLOUD_PATH} {...cloud} />
      ))}
      {strokes && <Path {...STROKES[strokes]} fill="none" strokeLinecap="round" />}
      {hasLightning && <Path d={LIGHTNING_PATH} fill={weatherColors.sun} />}
    </Svg>
  );
}
