/** The palette of the weather drawings, which is the same in both color schemes. */
export const weatherColors = {
  sun: '#F2B655',
  cloud: '#FFFFFF',
  darkCloud: '#A9BAC6',
  rain: '#5E9BC0',
  snow: '#8FB4D6',
} as const;
