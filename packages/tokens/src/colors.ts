export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#F4F1E9',
  surface: '#FCFAF5',
  surfaceMuted: '#EBE8DE',
  border: '#E1DDD1',
  borderStrong: '#C4BFB0',
  textPrimary: '#1F2622',
  textSecondary: '#535F58',
  accent: '#215E48',
  accentSubtle: '#DFECE3',
  onAccent: '#FCFAF5',
  highlight: '#D6A447',
  highlightSubtle: '#F4E7C3',
  highlightText: '#6F500E',
  danger: '#A2433A',
  dangerSubtle: '#F6E4DF',
  scrim: 'rgba(31, 38, 34, 0.40)',
  cardNote: '#FAF0D2',
  cardChecklist: '#FCFAF5',
  cardExpense: '#F4E1D5',
  cardLink: '#E8E5F1',
  cardWeather: '#DAE8EF',
  cardWakeup: '#FBE6C6',
  cardBedtime: '#DEE0F0',
  cardPhoto: '#DFECE3',
  surfaceInput: '#F2EFE6',
  surfaceRaised: '#FCFAF5',
  cardBorder: 'rgba(31, 38, 34, 0.06)',
  shadow: 'rgba(31, 38, 34, 0.10)',
  inverseSurface: '#1F2622',
  onInverseSurface: '#EFF1EA',
  inverseAccent: '#9ADBB6',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#121714',
  surface: '#1C231F',
  surfaceMuted: '#262E29',
  border: '#303A34',
  borderStrong: '#4C5951',
  textPrimary: '#EFF1EA',
  textSecondary: '#B0BBB2',
  accent: '#7DCB9E',
  accentSubtle: '#21362B',
  onAccent: '#0F1F18',
  highlight: '#E2B95F',
  highlightSubtle: '#3A3220',
  highlightText: '#EBC97C',
  danger: '#E48C81',
  dangerSubtle: '#3B2523',
  scrim: 'rgba(0, 0, 0, 0.60)',
  cardNote: '#332E1F',
  cardChecklist: '#212A25',
  cardExpense: '#362923',
  cardLink: '#29283A',
  cardWeather: '#1F2F38',
  cardWakeup: '#392D1C',
  cardBedtime: '#24273B',
  cardPhoto: '#21362B',
  surfaceInput: '#262E29',
  surfaceRaised: '#39443D',
  cardBorder: 'rgba(255, 255, 255, 0.07)',
  shadow: 'rgba(0, 0, 0, 0.35)',
  inverseSurface: '#EFF1EA',
  onInverseSurface: '#1F2622',
  inverseAccent: '#215E48',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Face colors by mood level. */
export const moodColors = {
  '1': '#98A2CE',
  '2': '#96BDD3',
  '3': '#E3CF96',
  '4': '#A3C98B',
  '5': '#F2B655',
} as const;

/** Card backgrounds by color scheme and mood level. */
export const moodCardColors = {
  light: { '1': '#E2E4F1', '2': '#DFEAF0', '3': '#F2ECD9', '4': '#E2EDD7', '5': '#FBE7C2' },
  dark: { '1': '#262939', '2': '#213038', '3': '#312E22', '4': '#25321F', '5': '#3A2E1A' },
} as const;

export const avatarColors = [
  '#557263',
  '#85655A',
  '#5B6C86',
  '#86627A',
  '#4F7375',
  '#7C6A43',
] as const;

/** Colors of artwork and of controls drawn over photos, which are the same in both schemes. */
export const staticColors = {
  white: '#FFFFFF',
  black: '#000000',
  faceStroke: '#26302A',
  photoScrim: 'rgba(18, 23, 20, 0.62)',
  logoGreen: '#A3C98B',
  logoYellow: '#E3AE4C',
  logoOrange: '#D9A488',
} as const;
