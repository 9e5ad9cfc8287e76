export const chartColors = {
  light: { mood: '#215E48', moodArea: '#E4EEDB', tasks: '#215E48', spending: '#B9714A' },
  dark: { mood: '#7DCB9E', moodArea: '#22352A', tasks: '#7DCB9E', spending: '#DDA17E' },
} as const;

/** By card type. They are stronger than the cards' own colors, which fade at a few points wide. */
export const miniatureCardColors = {
  light: {
    note: '#F0DCA0',
    checklist: '#C3DBC9',
    expense: '#EAC3AB',
    link: '#CFC8E6',
    weather: '#B5D2E1',
  },
  dark: {
    note: '#7A6B39',
    checklist: '#3F6450',
    expense: '#7D5642',
    link: '#58547F',
    weather: '#3E6277',
  },
} as const;
