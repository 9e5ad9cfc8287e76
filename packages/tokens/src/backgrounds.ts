import { colorsByScheme } from './colors';

export type BackgroundPatternName =
  'dots' | 'lines' | 'grid' | 'stars' | 'leaves' | 'waves' | 'checks' | 'confetti' | 'stripes';

export interface BackgroundColors {
  color: string;
  patternColor?: string;
}

export interface BackgroundDefinition {
  /** Stored on boards, so it never changes. */
  id: string;
  label: string;
  patternName?: BackgroundPatternName;
  /** The light variant is a dark color too, so content on it always uses the dark scheme. */
  isAlwaysDark?: boolean;
  light: BackgroundColors;
  dark: BackgroundColors;
}

/** In display order. The free plan includes those at the start. */
export const backgrounds: readonly [BackgroundDefinition, ...BackgroundDefinition[]] = [
  {
    id: 'paper',
    label: 'Paper',
    light: { color: colorsByScheme.light.background },
    dark: { color: colorsByScheme.dark.background },
  },
  {
    id: 'sage',
    label: 'Sage dots',
    patternName: 'dots',
    light: { color: '#DAE3D3', patternColor: '#ADBFA6' },
    dark: { color: '#121C16', patternColor: '#2D4235' },
  },
  { id: 'blush', label: 'Blush', light: { color: '#F3D6CF' }, dark: { color: '#241718' } },
  {
    id: 'notebook',
    label: 'Notebook',
    patternName: 'lines',
    light: { color: '#F8F3E3', patternColor: '#D5DAD9' },
    dark: { color: '#181813', patternColor: '#30322C' },
  },
  { id: 'mist', label: 'Mist', light: { color: '#CFDEE8' }, dark: { color: '#111B23' } },
  {
    id: 'midnight',
    label: 'Midnight',
    patternName: 'stars',
    isAlwaysDark: true,
    light: { color: '#171F36', patternColor: '#4A5273' },
    dark: { color: '#0C1121', patternColor: '#394060' },
  },
  {
    id: 'meadow',
    label: 'Meadow',
    patternName: 'leaves',
    light: { color: '#CFE0C5', patternColor: '#B8CFAC' },
    dark: { color: '#0F1D16', patternColor: '#1E3527' },
  },
  {
    id: 'picnic',
    label: 'Picnic',
    patternName: 'checks',
    light: { color: '#F9EAE2', patternColor: '#F3D9CF' },
    dark: { color: '#1C1413', patternColor: '#261A19' },
  },
  {
    id: 'tide',
    label: 'Tide',
    patternName: 'waves',
    light: { color: '#C8E0DC', patternColor: '#ABCEC9' },
    dark: { color: '#0E1C1E', patternColor: '#1E383B' },
  },
  {
    id: 'honey',
    label: 'Honey',
    patternName: 'stripes',
    light: { color: '#F6E5B7', patternColor: '#F1DBA0' },
    dark: { color: '#1D180C', patternColor: '#251E0F' },
  },
  {
    id: 'graph',
    label: 'Graph paper',
    patternName: 'grid',
    light: { color: '#F1F2EC', patternColor: '#D8DFD6' },
    dark: { color: '#131719', patternColor: '#242C30' },
  },
  {
    id: 'lilac',
    label: 'Lilac confetti',
    patternName: 'confetti',
    light: { color: '#DDD3EA', patternColor: '#C3B3DA' },
    dark: { color: '#1A1625', patternColor: '#3A3153' },
  },
];
